import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { HighlightedText } from '@/components/ui/highlighted-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { TypeTile } from '@/components/ui/type-tile';
import { Sizes, Spacing } from '@/constants/theme';
import type { BrowserRow } from '@/lib/browser/browser-rows';
import type { BrowserTab } from '@/lib/browser/browser-tree';
import { countNodes, getOccurrences } from '@/lib/model/lookup';
import type { Element, Model, View as ModelView } from '@/lib/model/model';
import { findMatchRanges } from '@/lib/search/normalize-text';
import type { Translate } from '@/locales/translator';
import { useTranslator } from '@/store/language-store';
import { useModel } from '@/store/workspace-store';

/** Names that differ only at the end must stay distinguishable. */
const MAX_NAME_LINES = 8;
const MAX_INDENT = 40;
const INDENT_DECAY = 0.6;
const CHEVRON_WIDTH = Sizes.smallIcon + Spacing.sm;

/** Each level adds less indentation than the one before, so that a deep folder leaves room for names. */
function getIndent(depth: number): number {
  return Spacing.sm + Math.round(MAX_INDENT * (1 - INDENT_DECAY ** depth));
}

interface GroupRowProps {
  row: Extract<BrowserRow, { kind: 'group' }>;
  tab: BrowserTab;
  query: string;
  onPress: () => void;
}

export function GroupRow({
  row: { group, depth, isExpanded },
  tab,
  query,
  onPress,
}: GroupRowProps): ReactNode {
  const { t, formatNumber } = useTranslator();
  const isFolder = group.kind === 'folder';
  return (
    <ListRow
      aria-label={t(`browser.groupLabel.${tab}`, { name: group.name, count: group.entryCount })}
      aria-expanded={isExpanded}
      title={
        group.kind === 'layer' ? (
          <AppText variant="heading">{group.name}</AppText>
        ) : (
          <HighlightedText text={group.name} ranges={isFolder ? findMatchRanges(group.name, query) : []} />
        )
      }
      maxTitleLines={MAX_NAME_LINES}
      leading={
        <View style={styles.groupIcons}>
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} size={Sizes.smallIcon} />
          {isFolder && <Icon name="folder" color="textMuted" />}
          {group.sampleElement && <TypeTile item={group.sampleElement} size={Spacing.xl} />}
        </View>
      }
      trailing={
        <AppText variant="caption" color="textMuted">
          {formatNumber(group.entryCount)}
        </AppText>
      }
      onPress={onPress}
      style={[styles.groupRow, { paddingLeft: getIndent(depth) }]}
    />
  );
}

interface EntryRowProps {
  row: Extract<BrowserRow, { kind: 'entry' }>;
  query: string;
  isCurrent: boolean;
  onPress: () => void;
}

export function EntryRow({ row: { entry, depth }, query, isCurrent, onPress }: EntryRowProps): ReactNode {
  const { t } = useTranslator();
  const model = useModel();
  const subtitle = getSubtitle(model, entry.item, t);
  return (
    <ListRow
      aria-label={`${entry.name}, ${subtitle}`}
      aria-selected={isCurrent}
      title={<HighlightedText text={entry.name} ranges={findMatchRanges(entry.name, query)} />}
      maxTitleLines={MAX_NAME_LINES}
      subtitle={subtitle}
      leading={<TypeTile item={entry.item} />}
      trailing={isCurrent && <Icon name="check" size={18} color="accent" />}
      isCurrent={isCurrent}
      onPress={onPress}
      style={depth > 0 && { paddingLeft: getIndent(depth - 1) + CHEVRON_WIDTH }}
    />
  );
}

/** The number of views tells elements with the same name apart. */
function getSubtitle(model: Model, item: ModelView | Element, t: Translate): string {
  if (item.kind === 'view') return t('common.shapeCount', { count: countNodes(item) });
  const viewCount = getOccurrences(model, item.id).length;
  return viewCount === 0 ? t('browser.onNoView') : t('browser.viewCount', { count: viewCount });
}

const styles = StyleSheet.create({
  groupRow: { gap: Spacing.sm },
  groupIcons: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
});
