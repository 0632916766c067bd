import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { ExportKind } from '@/lib/export/export-job';
import { useTranslator } from '@/store/language-store';
import { useTheme } from '@/store/theme-store';

export const EXPORT_ICONS: Readonly<Record<ExportKind, IconName>> = {
  png: 'image',
  pdf: 'file',
  allViews: 'copy',
  print: 'printer',
};

interface ExportOptionProps {
  kind: ExportKind;
  detail: string;
  isSelected: boolean;
  hasDivider: boolean;
  onSelect: () => void;
}

export function ExportOption({
  kind,
  detail,
  isSelected,
  hasDivider,
  onSelect,
}: ExportOptionProps): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const markStyle = isSelected
    ? [styles.selectedMark, { borderColor: colors.accent }]
    : { borderColor: colors.textMuted };
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={t(`exporting.kinds.${kind}`)}
      subtitle={detail}
      leading={<IconTile name={EXPORT_ICONS[kind]} />}
      trailing={<View style={[styles.mark, markStyle]} />}
      hasDivider={hasDivider}
      onPress={onSelect}
    />
  );
}

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, borderRadius: 11, borderWidth: 1.5 },
  selectedMark: { borderWidth: 7 },
});
