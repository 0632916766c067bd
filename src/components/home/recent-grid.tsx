import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { Shadows, Spacing } from '@/constants/theme';
import type { PageFrame } from '@/hooks/use-page-frame';
import { getCardGrid } from '@/lib/library/card-grid';
import { getNameQualifier, type ModelFile } from '@/lib/library/model-file';
import { useTranslator } from '@/store/language-store';
import { useOpenModel } from '@/store/open-model-store';

import { ModelCard } from './model-card';
import { useCurrentTime } from './use-current-time';

const CARD_GAP = Spacing.md;
/** The room for the Open button beneath the last row, at the default text size. */
const OPEN_BUTTON_CLEARANCE = 72;

interface RecentGridProps {
  files: readonly ModelFile[];
  frame: PageFrame;
  /** False if the header has the Open button. */
  hasOpenButton: boolean;
  onShowMenu: (fileId: string) => void;
}

export function RecentGrid({ files, frame, hasOpenButton, onShowMenu }: RecentGridProps): ReactNode {
  const { t } = useTranslator();
  const { pickModel, openRecent } = useOpenModel();
  const { fontScale } = useWindowDimensions();
  const now = useCurrentTime();
  const { columnCount, cardWidth } = getCardGrid(frame.contentWidth, CARD_GAP, fontScale);
  const paddingBottom =
    frame.paddingBottom + (hasOpenButton ? OPEN_BUTTON_CLEARANCE * Math.max(fontScale, 1) : 0);

  return (
    <>
      <FlatList
        // FlatList cannot change `numColumns` while it is mounted.
        key={columnCount}
        data={files}
        numColumns={columnCount}
        initialNumToRender={4}
        windowSize={3}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: frame.paddingHorizontal, paddingBottom }}
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        ListHeaderComponent={<SectionHeader title={t('home.recentModels')} style={styles.sectionHeader} />}
        renderItem={({ item: file }) => (
          <ModelCard
            file={file}
            qualifier={getNameQualifier(file, files)}
            width={cardWidth}
            now={now}
            onOpen={() => openRecent(file)}
            onShowMenu={() => onShowMenu(file.id)}
          />
        )}
      />
      {hasOpenButton && (
        <View style={[styles.buttonHost, { bottom: frame.paddingBottom }]}>
          <Button icon="folder" label={t('home.open')} onPress={pickModel} style={styles.openButton} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingHorizontal: 0, paddingBottom: Spacing.sm },
  row: { gap: CARD_GAP },
  buttonHost: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  openButton: { paddingHorizontal: Spacing.xxl, boxShadow: Shadows.panel },
});
