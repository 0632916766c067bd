import type { ScrollPosition } from '@/components/ui/virtual-list';
import type { SceneItem } from '@/lib/diagram/scene';
import type { View } from '@/lib/model/model';
import { findLinkedItemId } from '@/lib/properties/occurrences';
import { listSubjectItemIds, type ResolvedSubject } from '@/lib/properties/resolve-subject';
import type { SectionName } from '@/lib/properties/rows';
import { getSubjectOfItem, type HistoryEntry, type Subject } from '@/lib/workspace/workspace-state';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

/** What the panel restores when it shows a subject again. */
interface SubjectState {
  readonly expandedSections?: readonly SectionName[];
  readonly scrollPosition?: ScrollPosition;
  /** The canvas at the moment when the user left the subject. */
  readonly canvas?: HistoryEntry;
}

/** By the identity of the entries of `subjects`, so that opening the same item anew starts afresh. */
const statesBySubject = new WeakMap<Subject, SubjectState>();

export function getSubjectState(subject: Subject): SubjectState {
  return statesBySubject.get(subject) ?? {};
}

export function updateSubjectState(subject: Subject, changes: SubjectState): void {
  statesBySubject.set(subject, { ...getSubjectState(subject), ...changes });
}

export interface SubjectNavigation {
  /** Opens a relationship or one of its ends, and reveals it if it is on the current view. */
  readonly openConcept: (conceptId: string, relationshipId: string) => void;
  readonly openItem: (viewId: string, item: SceneItem) => void;
  /** Reveals the same subject on `view`. The list then starts at `scrollPosition`. */
  readonly showOnView: (view: View, scrollPosition?: ScrollPosition) => void;
  /** Opens the view and leaves the panel open. */
  readonly showView: (viewId: string) => void;
  readonly goBack: () => void;
}

export function useSubjectNavigation(subject: Subject, resolvedSubject: ResolvedSubject): SubjectNavigation {
  const { model, view, selectedItem, camera, subjects } = useWorkspace();
  const actions = useWorkspaceActions();

  function openSubject(nextSubject: Subject): void {
    const canvas = { viewId: view?.id ?? null, selectedItemId: selectedItem?.id ?? null, camera };
    updateSubjectState(subject, { canvas });
    actions.pushSubject(nextSubject);
  }

  function showView(viewId: string): void {
    actions.openView(viewId);
    actions.openPanel('properties');
  }

  function openConcept(conceptId: string, relationshipId: string): void {
    openSubject({ kind: 'concept', id: conceptId });
    if (!view) return;
    const itemId = findLinkedItemId(model, view, conceptId, {
      relationshipId,
      selectedItemId: selectedItem?.id,
    });
    if (itemId !== undefined) actions.revealItem(view.id, itemId);
  }

  function openItem(viewId: string, item: SceneItem): void {
    const nextSubject = getSubjectOfItem(item, viewId);
    openSubject(nextSubject);
    if (nextSubject.kind === 'view') showView(nextSubject.id);
    else actions.revealItem(viewId, item.id);
  }

  function showOnView(targetView: View, scrollPosition?: ScrollPosition): void {
    if (targetView !== view) {
      // A second entry for the same item lets Back return to the view that the user left.
      const nextSubject = { ...subject };
      const { expandedSections } = getSubjectState(subject);
      updateSubjectState(nextSubject, { expandedSections, scrollPosition });
      openSubject(nextSubject);
    }
    const itemIds = listSubjectItemIds(model, resolvedSubject, targetView);
    actions.revealItem(targetView.id, itemIds[0]);
  }

  function goBack(): void {
    const { canvas } = getSubjectState(subjects[subjects.length - 2]);
    actions.popSubject();
    if (!canvas || canvas.viewId === null) return;
    actions.returnToView(canvas.viewId);
    if (canvas.selectedItemId === null) actions.deselectItem();
    else actions.selectItem(canvas.selectedItemId);
    actions.restoreCamera(canvas.camera);
  }

  return { openConcept, openItem, showOnView, showView, goBack };
}
