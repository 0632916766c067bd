import { type ReactNode, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';

import { findMatchIndex, type FindMatch, getMatches, stepMatchIndex } from '@/lib/search/find-in-view';
import type { Camera } from '@/lib/workspace/camera';

import { createRequiredContext } from './create-required-context';
import { useWorkspace, useWorkspaceActions } from './workspace-store';

/** Both are empty while neither the bar nor the match list is on screen. */
interface FindResults {
  readonly matches: readonly FindMatch[];
  readonly matchedNodeIds: ReadonlySet<string>;
}

interface FindControls {
  readonly query: string;
  /** The index in `matches`, or -1 without matches. */
  readonly currentIndex: number;
  readonly changeQuery: (query: string) => void;
  readonly stepMatch: (step: -1 | 1) => void;
  readonly revealMatch: (match: FindMatch) => void;
}

/** The state of the current view before the first search on it. */
interface SearchOrigin {
  readonly camera: Camera;
  readonly selectedItemId: string | undefined;
}

const NO_RESULTS = createResults([]);

const [ResultsContext, useFind] = createRequiredContext<FindResults>('FindProvider');
const [ControlsContext, useFindControls] = createRequiredContext<FindControls>('FindProvider');

export { useFind, useFindControls };

export function FindProvider({ children }: { children: ReactNode }): ReactNode {
  const { model, scene, selectedItem, camera, openPanels, visiblePanels } = useWorkspace();
  const actions = useWorkspaceActions();
  const [query, setQuery] = useState('');
  // The match that was selected last. It stays current while the user selects something else or mistypes.
  const [lastMatchId, setLastMatchId] = useState<string>();
  const originRef = useRef<SearchOrigin | null>(null);

  const isOpen = openPanels.includes('find');
  const isVisible = visiblePanels.includes('find') || visiblePanels.includes('matchList');
  // The canvas renders again whenever the identity of the results changes.
  const results = useMemo(
    () => (scene && isOpen ? createResults(getMatches(model, scene, query)) : NO_RESULTS),
    [model, scene, isOpen, query],
  );
  const { matches } = results;
  const visibleResults = isVisible ? results : NO_RESULTS;
  const selectedItemId = selectedItem?.id;
  if (selectedItemId && selectedItemId !== lastMatchId && visibleResults.matchedNodeIds.has(selectedItemId))
    setLastMatchId(selectedItemId);
  const lastMatchIndex = findMatchIndex(matches, lastMatchId);

  function revealMatch({ node }: FindMatch): void {
    if (!scene) return;
    // A properties panel that the bar covers would come back describing the previous selection.
    if (openPanels.includes('properties') && !visiblePanels.includes('properties'))
      actions.closePanel('properties');
    actions.revealItem(scene.viewId, node.id);
  }

  /** Selects the current match if it is among `nextMatches`, and otherwise the first. */
  function showMatches(nextMatches: readonly FindMatch[]): void {
    if (!originRef.current) originRef.current = { camera, selectedItemId };
    const indexes = [selectedItemId, lastMatchId].map((id) => findMatchIndex(nextMatches, id));
    const match = nextMatches.at(indexes.find((index) => index >= 0) ?? 0);
    if (match) revealMatch(match);
    else if (selectedItemId && selectedItemId === lastMatchId) actions.clearSelection();
  }

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    if (scene) showMatches(getMatches(model, scene, nextQuery));
  }

  function stepMatch(step: -1 | 1): void {
    if (matches.length > 0) revealMatch(matches[stepMatchIndex(lastMatchIndex, step, matches.length)]);
  }

  function restoreOrigin({ camera: originCamera, selectedItemId: originItemId }: SearchOrigin): void {
    const hasNewSelection = selectedItemId !== undefined && selectedItemId !== originItemId;
    if (!scene || hasNewSelection || getMatches(model, scene, query).length > 0) return;
    if (originItemId) actions.selectItem(originItemId);
    actions.restoreCamera(originCamera);
  }

  const handleSceneChange = useEffectEvent(() => {
    originRef.current = null;
    // A selection or viewport that came with the view, from the history or the palette, takes precedence.
    if (matches.length > 0 && !selectedItem && camera.isFitted) showMatches(matches);
  });
  const handleOpenChange = useEffectEvent(() => {
    if (isOpen && query !== '') showMatches(matches);
    if (isOpen || !originRef.current) return;
    restoreOrigin(originRef.current);
    originRef.current = null;
  });
  useLayoutEffect(() => handleSceneChange(), [scene]);
  useLayoutEffect(() => handleOpenChange(), [isOpen]);

  const currentIndex = visibleResults.matches.length === 0 ? -1 : Math.max(lastMatchIndex, 0);
  return (
    <ResultsContext value={visibleResults}>
      <ControlsContext value={{ query, currentIndex, changeQuery, stepMatch, revealMatch }}>
        {children}
      </ControlsContext>
    </ResultsContext>
  );
}

function createResults(matches: readonly FindMatch[]): FindResults {
  return { matches, matchedNodeIds: new Set(matches.map((match) => match.node.id)) };
}
