import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Toolbar } from '@/components/ui/toolbar';
import { MAX_TOOLBAR_FONT_SCALE, Spacing } from '@/constants/theme';
import { usePageFrame } from '@/hooks/use-page-frame';
import { useTranslator } from '@/store/language-store';
import { useShortcuts } from '@/store/shortcut-store';

const MAX_PAGE_WIDTH = 560;

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The padding of the scrolling content beneath a `SettingsHeader`. */
export function useSettingsContentStyle(): ViewStyle {
  const { paddingHorizontal, paddingBottom } = usePageFrame(MAX_PAGE_WIDTH);
  return { paddingHorizontal, paddingBottom: paddingBottom + Spacing.lg };
}

interface SettingsHeaderProps {
  title: string;
  /** A subpage has a smaller title, because its text is longer. */
  isSubpage?: boolean;
  /** Stays visible beneath the title. */
  notice?: ReactNode;
}

export function SettingsHeader({ title, isSubpage = false, notice }: SettingsHeaderProps): ReactNode {
  const { t } = useTranslator();
  const { paddingHorizontal, paddingTop } = usePageFrame(MAX_PAGE_WIDTH);
  useShortcuts({ dismiss: goBack });

  return (
    <View style={[styles.header, { paddingHorizontal, paddingTop }]}>
      <View style={styles.titleRow}>
        <Toolbar>
          <IconButton icon="chevron-left" label={t('common.back')} onPress={goBack} />
        </Toolbar>
        <AppText
          role="heading"
          variant={isSubpage ? 'title' : 'display'}
          maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      {notice}
    </View>
  );
}

export function SettingsPage({
  children,
  ...headerProps
}: SettingsHeaderProps & { children: ReactNode }): ReactNode {
  const contentStyle = useSettingsContentStyle();
  return (
    <>
      <SettingsHeader {...headerProps} />
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={contentStyle}>
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: Spacing.md, paddingBottom: Spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  title: { flex: 1 },
});
