import { getOccurrences } from '../model/lookup';
import type { Model } from '../model/model';
import { listSelectableIds } from '../properties/occurrences';

interface Destination {
  readonly viewId: string;
  readonly itemId: string;
}

/** Returns where to show the concept: on `currentViewId` if it occurs there, and otherwise on its first view. */
export function findDestination(
  model: Model,
  conceptId: string,
  currentViewId: string | undefined,
): Destination | undefined {
  const occurrences = getOccurrences(model, conceptId);
  const occurrence = occurrences.find(({ viewId }) => viewId === currentViewId) ?? occurrences.at(0);
  const view = occurrence && model.views.get(occurrence.viewId);
  return view && { viewId: view.id, itemId: listSelectableIds(model, view, conceptId)[0] };
}
