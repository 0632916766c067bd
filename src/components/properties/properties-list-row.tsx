import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Sizes, Spacing } from '@/constants/theme';
import type { View } from '@/lib/model/model';
import type { PropertiesRow, SectionName } from '@/lib/properties/rows';
import { getViewpointName } from '@/locales/item-names';
import { useTranslator } from '@/store/language-store';

import { IdRow } from './id-row';
import { EndRow, ItemRow, RelationshipRow, ViewRow, WarningsRow } from './link-rows';
import { PropertyRow, TableRow } from './table-rows';
import type { SubjectNavigation } from './use-subject-navigation';

interface PropertiesListRowProps {
  row: PropertiesRow;
  navigation: SubjectNavigation;
  onToggleSection: (section: SectionName) => void;
  onOpenView: (view: View) => void;
}

export function PropertiesListRow({
  row,
  navigation,
  onToggleSection,
  onOpenView,
}: PropertiesListRowProps): ReactNode {
  const { t, formatNumber } = useTranslator();
  switch (row.kind) {
    case 'header':
      return (
        <SectionHeader
          title={t(`properties.sections.${row.section}`)}
          detail={row.count === undefined ? undefined : formatNumber(row.count)}
        />
      );
    case 'toggle':
      return <ToggleRow isExpanded={row.isExpanded} onPress={() => onToggleSection(row.section)} />;
    case 'text':
      return (
        <AppText selectable style={styles.text}>
          {row.text}
        </AppText>
      );
    case 'noShapes':
      return (
        <AppText color="textMuted" style={styles.text}>
          {t('properties.noShapes')}
        </AppText>
      );
    case 'detail':
      return (
        <TableRow
          name={t(`properties.details.${row.name}`)}
          value={typeof row.value === 'number' ? formatNumber(row.value) : row.value}
        />
      );
    case 'viewpoint':
      return <TableRow name={t('properties.details.viewpoint')} value={getViewpointName(row.viewpoint, t)} />;
    case 'accessType':
      return (
        <TableRow
          name={t('properties.details.accessType')}
          value={t(`properties.accessTypes.${row.accessType}`)}
        />
      );
    case 'property':
      return <PropertyRow property={row.property} displayedValue={row.displayedValue} />;
    case 'relationship':
      return <RelationshipRow row={row} onOpenConcept={navigation.openConcept} />;
    case 'end':
      return <EndRow row={row} onPress={() => navigation.openConcept(row.concept.id, row.relationship.id)} />;
    case 'item':
      return <ItemRow row={row} onPress={() => navigation.openItem(row.viewId, row.item)} />;
    case 'view':
      return <ViewRow row={row} onPress={() => onOpenView(row.view)} />;
    case 'warnings':
      return <WarningsRow count={row.count} />;
    case 'id':
      return <IdRow id={row.id} />;
  }
}

function ToggleRow({ isExpanded, onPress }: { isExpanded: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslator();
  const label = t(isExpanded ? 'properties.showLess' : 'properties.showMore');
  return (
    <Touchable aria-label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.toggle}>
      <AppText variant="heading" color="accent">
        {label}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={Sizes.smallIcon} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: Spacing.lg },
  toggle: {
    minHeight: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    marginHorizontal: Spacing.sm,
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.md,
  },
});
