import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';

import { ModelLibrary } from '@/lib/library/model-library';
import type { StoredRecords } from '@/lib/library/model-storage';

import { createRequiredContext } from './create-required-context';
import { useServices } from './services-store';

interface RecentModels extends StoredRecords {
  readonly setLastView: ModelLibrary['setLastView'];
}

const [LibraryContext, useModelLibrary] = createRequiredContext<ModelLibrary>('RecentModelsProvider');
const [RecentContext, useRecentModels] = createRequiredContext<RecentModels>('RecentModelsProvider');

export { useModelLibrary, useRecentModels };

/** Renders `children` only after Recent has loaded, so Home never flashes its empty state. */
export function RecentModelsProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [library] = useState(() => new ModelLibrary(services));
  const recent = useSyncExternalStore(library.subscribe, library.getRecent);
  useEffect(() => void library.loadRecent(), [library]);

  if (!recent) return null;
  return (
    <LibraryContext value={library}>
      <RecentContext value={{ ...recent, setLastView: library.setLastView }}>{children}</RecentContext>
    </LibraryContext>
  );
}
