import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { HighlightedText } from '@/components/ui/highlighted-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { TypeTile } from '@/components/ui/type-tile';
import { Sizes, Spacing } from '@/constants/theme';
import { formatFolderPath, countNodes } from '@/lib/model/lookup';
import type { Model, View } from '@/lib/model/model';
import type { GroupName, SearchableItem } from '@/lib/search/model-index';
import type { PaletteRow } from '@/lib/search/palette-rows';
import type { ModelQuery, SearchResult } from '@/lib/search/search-model';
import { getDisplayName } from '@/locales/item-names';
import { useTranslator } from '@/store/language-store';
import { useWorkspace } from '@/store/workspace-store';

import { describeResult } from './describe-result';

interface PaletteRowViewProps {
  model: Model;
  row: PaletteRow;
  /** The query that produced `row`. */
  query: ModelQuery;
  /** True for the row that Enter chooses. */
  isActive: boolean;
  onChoose: (item: SearchableItem) => void;
  onExpand: (groupName: GroupName) => void;
}

export function PaletteRowView({ row, onExpand, ...resultProps }: PaletteRowViewProps): ReactNode {
  const { t, formatNumber } = useTranslator();
  switch (row.kind) {
    case 'groupHeader':
      return (
        <SectionHeader title={t(`palette.groups.${row.groupName}`)} detail={formatNumber(row.totalCount)} />
      );
    case 'visitedHeader':
      return <SectionHeader title={t('palette.visitedViews')} />;
    case 'result':
      return <ResultRow {...resultProps} result={row.result} />;
    case 'visitedView':
      return <VisitedViewRow {...resultProps} view={row.view} />;
    case 'showMore':
      return (
        <Button
          variant="text"
          label={t('palette.showMore', { count: row.hiddenCount })}
          onPress={() => onExpand(row.groupName)}
          style={styles.showMore}
        />
      );
  }
}

type ItemRowProps = Omit<PaletteRowViewProps, 'row' | 'onExpand'>;

const ENTER_ICON = <Icon name="corner-down-left" size={Sizes.smallIcon} color="accent" />;

function ResultRow({
  model,
  result,
  query,
  isActive,
  onChoose,
}: ItemRowProps & { result: SearchResult }): ReactNode {
  const { t } = useTranslator();
  const { title, subtitle, accessibilityLabel } = describeResult(model, result, query, t);
  return (
    <ListRow
      aria-label={accessibilityLabel}
      title={<HighlightedText {...title} />}
      subtitle={<HighlightedText {...subtitle} />}
      leading={<TypeTile item={result.item} />}
      trailing={isActive && ENTER_ICON}
      isCurrent={isActive}
      onPress={() => onChoose(result.item)}
    />
  );
}

function VisitedViewRow({ model, view, isActive, onChoose }: ItemRowProps & { view: View }): ReactNode {
  const { t } = useTranslator();
  const { view: currentView } = useWorkspace();
  const title = getDisplayName(view, t);
  const subtitle = formatFolderPath(model, view) || t('common.shapeCount', { count: countNodes(view) });
  const isCurrent = view === currentView;
  return (
    <ListRow
      aria-label={`${title}, ${subtitle}`}
      aria-selected={isCurrent}
      title={title}
      subtitle={subtitle}
      leading={<TypeTile item={view} />}
      trailing={isActive ? ENTER_ICON : isCurrent && <Icon name="check" color="accent" />}
      isCurrent={isActive}
      onPress={() => onChoose(view)}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the label with the titles of the rows above.
  showMore: { justifyContent: 'flex-start', marginHorizontal: Spacing.sm, paddingLeft: 52 },
});
