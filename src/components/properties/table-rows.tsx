import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Sizes, Spacing } from '@/constants/theme';
import type { Property } from '@/lib/model/model';
import { useTranslator } from '@/store/language-store';
import { usePalette } from '@/store/palette-store';
import { useTheme } from '@/store/theme-store';

/** In characters at the default text size. With a longer name or value, the value goes under the name. */
const MAX_COLUMN_LENGTH = { name: 15, value: 28 };

interface TableRowProps {
  name: string;
  value: string;
  /** Makes the row a button that searches. */
  onSearch?: () => void;
}

export function TableRow({ name, value, onSearch }: TableRowProps): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isStacked =
    name.length * fontScale > MAX_COLUMN_LENGTH.name ||
    value.length * fontScale > MAX_COLUMN_LENGTH.value ||
    value.includes('\n');
  const displayedValue = value || t('properties.noValue');
  const label = `${name}: ${displayedValue}`;

  const cells = (
    <View style={[styles.cells, !isStacked && styles.columns]}>
      <AppText
        variant={isStacked ? 'caption' : 'body'}
        color="textMuted"
        numberOfLines={3}
        style={!isStacked && styles.nameColumn}
      >
        {name}
      </AppText>
      <AppText color={value ? 'text' : 'textMuted'} style={!isStacked && styles.valueColumn}>
        {displayedValue}
      </AppText>
    </View>
  );
  return (
    <View>
      {onSearch ? (
        <Touchable
          aria-label={label}
          accessibilityHint={t('properties.searchPropertyHint')}
          onPress={onSearch}
          style={styles.row}
        >
          {cells}
          <Icon name="search" size={Sizes.smallIcon} color="textMuted" />
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.row}>
          {cells}
        </View>
      )}
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
    </View>
  );
}

export function PropertyRow({
  property,
  displayedValue,
}: {
  property: Property;
  displayedValue: string;
}): ReactNode {
  const { searchProperty } = usePalette();
  return <TableRow name={property.key} value={displayedValue} onSearch={() => searchProperty(property)} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    marginHorizontal: Spacing.sm,
    padding: Spacing.sm,
    borderRadius: Radius.md,
  },
  cells: { flex: 1 },
  columns: { flexDirection: 'row', gap: Spacing.sm },
  nameColumn: { width: 116 },
  valueColumn: { flex: 1 },
  divider: { height: 1, marginHorizontal: Spacing.lg },
});
