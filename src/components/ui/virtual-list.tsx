import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spacing } from '@/constants/theme';

import { VirtualListCell } from './virtual-list-cell';

/** A scroll offset relative to a row, because the heights of the rows above it are estimates after a remount. */
export interface ScrollPosition {
  /** The result of `keyExtractor` for the row. */
  readonly rowKey: string;
  /** The distance from the top of the row down to the top of the viewport. */
  readonly offset: number;
}

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onLoad' | 'onScroll'> {
  ref?: RefObject<FlashListRef<Item> | null>;
  /** Called on mount only. Requires `keyExtractor`. */
  getInitialPosition?: () => ScrollPosition | undefined;
  /** Requires `keyExtractor`. */
  onPositionChange?: (position: ScrollPosition) => void;
  /** Called once, when the first rows are measured and the initial position is applied. */
  onReady?: () => void;
}

/** Returns the scroll position of `list` relative to the row at `index`. */
export function getScrollPosition<Item>(list: FlashListRef<Item>, index: number): ScrollPosition | undefined {
  const item = list.props.data?.[index];
  const layout = list.getLayout(index);
  const rowKey = item === undefined ? undefined : list.props.keyExtractor?.(item, index);
  if (rowKey === undefined || !layout) return undefined;
  return { rowKey, offset: list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() - layout.y };
}

interface ScrollTarget {
  readonly index: number;
  /** The distance from the top of the row down to the top of the viewport. */
  readonly viewOffset: number;
}

/** `scrollToIndex` measures the rows on the way but stops short near the end, where an exact scroll follows it. */
export async function scrollToRow<Item>(list: FlashListRef<Item>, target: ScrollTarget): Promise<void> {
  await list.scrollToIndex(target);
  const offset = (list.getLayout(target.index)?.y ?? 0) + target.viewOffset;
  const isNearEnd = offset > list.getChildContainerDimensions().height - list.getWindowSize().height;
  if (isNearEnd) list.scrollToOffset({ offset, animated: false, skipFirstItemOffset: false });
}

/** A virtualized list that fills the rest of its panel. */
export function VirtualList<Item>({
  ref,
  getInitialPosition,
  onPositionChange,
  onReady,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const [initialScroll] = useState(() => findScrollTarget(listProps, getInitialPosition?.()));
  const [isLoaded, setIsLoaded] = useState(false);

  const finishLoading = useEffectEvent(async () => {
    if (initialScroll && listRef.current) await scrollToRow(listRef.current, initialScroll);
    onReady?.();
  });
  // `initialScrollIndex` has no offset, and FlashList reapplies it in a timeout after each render that has it.
  useEffect(() => {
    if (!isLoaded) return;
    const timeoutId = setTimeout(() => finishLoading(), 0);
    return () => clearTimeout(timeoutId);
  }, [isLoaded]);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        CellRendererComponent={VirtualListCell}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        initialScrollIndex={isLoaded ? undefined : initialScroll?.index}
        onLoad={() => setIsLoaded(true)}
        onScroll={() => {
          const list = onPositionChange && listRef.current;
          const position = list && getScrollPosition(list, list.getFirstVisibleIndex());
          if (position) onPositionChange(position);
        }}
        {...listProps}
      />
    </View>
  );
}

function findScrollTarget<Item>(
  { data, keyExtractor }: FlashListProps<Item>,
  position: ScrollPosition | undefined,
): ScrollTarget | undefined {
  if (!position || !data) return undefined;
  const index = data.findIndex((item, itemIndex) => keyExtractor?.(item, itemIndex) === position.rowKey);
  return index < 0 ? undefined : { index, viewOffset: position.offset };
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: Spacing.lg },
});
