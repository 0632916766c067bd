import type { ViewProps } from 'react-native';

import { getSceneItemName } from '@/components/properties/descriptions';
import type { Scene } from '@/lib/diagram/scene';
import { clamp } from '@/lib/geometry';
import { getNodesInReadingOrder } from '@/lib/search/reading-order';
import { getDisplayName, getSceneItemTypeName } from '@/locales/item-names';
import { useTranslator } from '@/store/language-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

const ACTION_NAMES = ['increment', 'decrement', 'activate'] as const;

/**
 * Makes the canvas one adjustable element: a screen reader's swipe up and down goes through the shapes in
 * reading order, and its double-tap opens the current one. That costs no native view per shape.
 */
export function useCanvasAccessibility(scene: Scene): ViewProps {
  const { t } = useTranslator();
  const { model, view, selectedItem } = useWorkspace();
  const { revealItem, activateItem } = useWorkspaceActions();
  const selectedNode = selectedItem?.kind === 'node' ? selectedItem : null;
  const selectedIndex = selectedNode ? getNodesInReadingOrder(scene).indexOf(selectedNode) : -1;
  const total = scene.nodes.length;

  function handleAction(actionName: string): void {
    if (actionName === 'activate' && selectedItem) return activateItem(selectedItem.id);
    const index = clamp(selectedIndex + (actionName === 'decrement' ? -1 : 1), 0, total - 1);
    revealItem(scene.viewId, getNodesInReadingOrder(scene)[index].id);
  }

  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: ACTION_NAMES.map((name) => ({ name, label: t(`workspace.shapeActions.${name}`) })),
    // VoiceOver's double-tap arrives here, and TalkBack's as the action `activate`.
    onAccessibilityTap: () => handleAction('activate'),
    onAccessibilityAction: (event) => handleAction(event.nativeEvent.actionName),
    'aria-label': t('workspace.canvas', { name: view ? getDisplayName(view, t) : '' }),
    'aria-valuetext': selectedNode
      ? t('workspace.shapeAnnouncement', {
          index: selectedIndex + 1,
          total,
          name: getSceneItemName(model, selectedNode, t),
          type: getSceneItemTypeName(model, selectedNode, t),
        })
      : t('common.shapeCount', { count: total }),
  };
}
