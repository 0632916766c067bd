import { listViewsInBrowserOrder } from '@/lib/model/view-tree';
import { useTranslator } from '@/store/language-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

interface ViewSequence {
  /** The current view's index in browser order. */
  readonly index: number;
  readonly viewCount: number;
  /** Does nothing at either end. */
  readonly stepView: (step: -1 | 1) => void;
}

export function useViewSequence(): ViewSequence {
  const { language } = useTranslator();
  const { model, view } = useWorkspace();
  const { openView } = useWorkspaceActions();
  const views = listViewsInBrowserOrder(model, language);
  const index = view ? views.indexOf(view) : -1;

  function stepView(step: -1 | 1): void {
    const nextView = views[index + step];
    if (nextView) openView(nextView.id);
  }

  return { index, viewCount: views.length, stepView };
}
