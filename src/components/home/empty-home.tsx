import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { PageFrame } from '@/hooks/use-page-frame';
import { useTranslator } from '@/store/language-store';
import { useOpenModel } from '@/store/open-model-store';

import { HomeIllustration } from './home-illustration';

/** The bottom padding that shifts the content above the center, as a fraction of the window's height. */
const SHIFT_RATIO = 0.16;
const MIN_HEIGHT_FOR_SHIFT = 700;

export function EmptyHome({ frame }: { frame: PageFrame }): ReactNode {
  const { t } = useTranslator();
  const { pickModel, openSample } = useOpenModel();
  const { height } = useWindowDimensions();
  const isLandscape = useLayout() === 'landscape';
  const paddingBottom = frame.paddingBottom + (height < MIN_HEIGHT_FOR_SHIFT ? 0 : height * SHIFT_RATIO);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[
        styles.content,
        isLandscape && styles.sideBySide,
        { paddingHorizontal: frame.paddingHorizontal, paddingBottom },
      ]}
    >
      <HomeIllustration />
      <View style={[styles.column, isLandscape && styles.shrinking]}>
        <AppText role="heading" variant="title" style={styles.title}>
          {t('home.emptyTitle')}
        </AppText>
        <AppText color="textMuted" style={styles.message}>
          {t('home.emptyMessage')}
        </AppText>
        <Button icon="folder" label={t('home.open')} onPress={pickModel} />
        <Button variant="text" label={t('home.trySample')} onPress={openSample} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: Spacing.lg },
  sideBySide: { flexDirection: 'row', gap: Spacing.xxl },
  column: { width: '100%', maxWidth: 326, gap: Spacing.sm },
  shrinking: { flexShrink: 1 },
  title: { fontSize: 22, lineHeight: 28, textAlign: 'center' },
  message: { marginBottom: Spacing.md, paddingHorizontal: Spacing.sm, textAlign: 'center' },
});
