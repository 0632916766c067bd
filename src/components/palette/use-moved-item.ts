import { useState } from 'react';

import { clamp } from '@/lib/geometry';
import type { SearchableItem } from '@/lib/search/model-index';
import { getRowItem, type PaletteRow } from '@/lib/search/palette-rows';
import type { ModelQuery } from '@/lib/search/search-model';
import { useShortcuts } from '@/store/shortcut-store';

/** Returns the item of `rows` to which the up and down arrows have moved from `startItem` during this `query`. */
export function useMovedItem(
  query: ModelQuery,
  rows: readonly PaletteRow[],
  startItem: SearchableItem | undefined,
  isEnabled: boolean,
): SearchableItem | undefined {
  const [move, setMove] = useState<{ query: ModelQuery; item: SearchableItem | undefined }>();
  const items = rows.flatMap((row) => getRowItem(row) ?? []);
  const movedItem = move?.query === query ? items.find((item) => item === move.item) : undefined;

  function stepItem(step: -1 | 1): void {
    const index = items.findIndex((item) => item === (movedItem ?? startItem));
    setMove({ query, item: items.at(clamp(index + step, 0, items.length - 1)) });
  }

  useShortcuts({ moveUp: () => stepItem(-1), moveDown: () => stepItem(1) }, isEnabled);
  return movedItem;
}
