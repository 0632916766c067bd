import { type ReactNode, useState } from 'react';

import type { Property } from '@/lib/model/model';
import { formatProperty } from '@/lib/search/model-index';
import { collapseWhitespace } from '@/lib/search/normalize-text';
import type { ModelQuery } from '@/lib/search/search-model';

import { createRequiredContext } from './create-required-context';
import { useWorkspaceActions } from './workspace-store';

interface PaletteActions {
  /** Opens the palette with `text` as its query. */
  readonly searchText: (text: string) => void;
  /** Opens the palette on the items that have the key of `property` with exactly its value. */
  readonly searchProperty: (property: Property) => void;
  readonly changeQuery: (text: string) => void;
}

const [ActionsContext, usePalette] = createRequiredContext<PaletteActions>('PaletteProvider');
const [QueryContext, usePaletteQuery] = createRequiredContext<ModelQuery>('PaletteProvider');

export { usePalette, usePaletteQuery };

export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  const { openPanel } = useWorkspaceActions();
  const [query, setQuery] = useState<ModelQuery>({ text: '', isExactProperty: false });
  const [actions] = useState<PaletteActions>(() => ({
    changeQuery: (text) => setQuery({ text, isExactProperty: false }),
    searchText(text) {
      setQuery({ text, isExactProperty: false });
      openPanel('palette');
    },
    searchProperty(property) {
      setQuery({ text: collapseWhitespace(formatProperty(property)), isExactProperty: true });
      openPanel('palette');
    },
  }));

  return (
    <ActionsContext value={actions}>
      <QueryContext value={query}>{children}</QueryContext>
    </ActionsContext>
  );
}
