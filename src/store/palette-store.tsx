import type { ReactNode } from 'react';

import type { Property } from '@/lib/model/model';

import { useWorkspaceActions } from './workspace-store';

export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function usePalette(): {
  searchText: (query: string) => void;
  searchProperty: (property: Property) => void;
} {
  const { openPanel } = useWorkspaceActions();
  return { searchText: () => openPanel('palette'), searchProperty: () => openPanel('palette') };
}
