import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import type { Scene } from '@/lib/diagram/scene';
import { normalizeText } from '@/lib/search/normalize-text';
import { getSubjectOfItem } from '@/lib/workspace/workspace-state';
import { useFind, useFindControls } from '@/store/find-store';
import { useTranslator } from '@/store/language-store';
import { usePalette } from '@/store/palette-store';
import { useShortcuts } from '@/store/shortcut-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import { describeMatch, type MatchContext } from './describe-match';
import { FindBar } from './find-bar';
import { MatchList } from './match-list';

const ANNOUNCED_COLUMN_COUNT = 80;

export function FindPanel(): ReactNode {
  const { scene, openPanels, visiblePanels, hasModalPanel, isPresenting } = useWorkspace();
  const { openPanel, closePanel } = useWorkspaceActions();
  const [focusRequestCount, setFocusRequestCount] = useState(0);

  // A bar that stays on screen beneath a dialog takes the focus back, or else typing would fire shortcuts.
  const isBeneathDialog = hasModalPanel && visiblePanels.includes('find');
  const [wasBeneathDialog, setWasBeneathDialog] = useState(false);
  if (isBeneathDialog !== wasBeneathDialog) {
    setWasBeneathDialog(isBeneathDialog);
    if (!isBeneathDialog && openPanels.at(-1) === 'find') setFocusRequestCount(focusRequestCount + 1);
  }

  function focusBar(): void {
    closePanel('matchList');
    openPanel('find');
    setFocusRequestCount(focusRequestCount + 1);
  }

  useShortcuts({ findInView: focusBar }, scene !== null && !isPresenting);
  if (!scene || !openPanels.includes('find')) return null;
  return <OpenFindPanel scene={scene} focusRequestCount={focusRequestCount} />;
}

function OpenFindPanel({ scene, focusRequestCount }: { scene: Scene; focusRequestCount: number }): ReactNode {
  const { t } = useTranslator();
  const { model, openPanels, visiblePanels } = useWorkspace();
  const actions = useWorkspaceActions();
  const { matches } = useFind();
  const { query, currentIndex, stepMatch, revealMatch } = useFindControls();
  const { searchText } = usePalette();
  const isWide = useLayout() === 'wide';
  const context: MatchContext = { model, scene, matches, query, t };

  const isBarVisible = visiblePanels.includes('find');
  const isListVisible = visiblePanels.includes('matchList');
  // A bar that comes back from under another panel leaves the keyboard closed, until the next focus request.
  const [coveredRequestCount, setCoveredRequestCount] = useState<number>();
  if (!isBarVisible && coveredRequestCount !== focusRequestCount) setCoveredRequestCount(focusRequestCount);
  // The toolbar button raises the bar above a panel that stays open, which is a focus request too.
  const shouldFocus = coveredRequestCount !== focusRequestCount || openPanels.indexOf('find') > 0;

  const hasNoMatches = isBarVisible && matches.length === 0 && normalizeText(query) !== '';
  const currentLabel =
    currentIndex < 0 ? null : describeMatch(context, currentIndex, ANNOUNCED_COLUMN_COUNT).accessibilityLabel;
  useAnnouncement(hasNoMatches ? t('find.noMatches') : currentLabel);
  useShortcuts({ nextMatch: () => stepMatch(1), previousMatch: () => stepMatch(-1) }, matches.length > 0);
  usePropertiesOfSelectedMatch(scene);

  function openList(): void {
    actions.closePanel('properties');
    actions.openPanel('matchList');
    // The list replaces the bar and the minimap, so the canvas gives the overview.
    if (!isWide) actions.fitView();
  }

  function closeList(): void {
    actions.closePanel('matchList');
    if (!isWide && currentIndex >= 0) revealMatch(matches[currentIndex]);
  }

  function searchWholeModel(): void {
    actions.closePanel('find');
    searchText(query);
  }

  return (
    <>
      {isBarVisible && (
        <FindBar
          context={context}
          focusKey={focusRequestCount}
          shouldFocus={shouldFocus}
          isListVisible={isListVisible}
          onToggleList={isListVisible ? closeList : openList}
          onSearchWholeModel={searchWholeModel}
        />
      )}
      {isListVisible && (
        <MatchList context={context} onClose={closeList} onSearchWholeModel={searchWholeModel} />
      )}
    </>
  );
}

/** Makes a properties panel that is open beside the bar follow the current match. */
function usePropertiesOfSelectedMatch(scene: Scene): void {
  const { selectedItem, visiblePanels, subjects } = useWorkspace();
  const { showProperties } = useWorkspaceActions();
  const { matchedNodeIds } = useFind();

  const followSelection = useEffectEvent(() => {
    if (!selectedItem || !matchedNodeIds.has(selectedItem.id) || !visiblePanels.includes('properties'))
      return;
    const subject = getSubjectOfItem(selectedItem, scene.viewId);
    const shownSubject = subjects.at(-1);
    // The panel's own rows select a shape too, and their history must survive.
    const isShown = shownSubject && 'id' in shownSubject && 'id' in subject && shownSubject.id === subject.id;
    if (!isShown) showProperties(subject);
  });
  useEffect(() => followSelection(), [selectedItem]);
}
