import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { PanelProps } from '@/components/ui/panel-props';
import { getHalfSheetHeight, Sheet } from '@/components/ui/sheet';
import { useCanvasInset } from '@/hooks/use-canvas-inset';
import { useLayout } from '@/hooks/use-layout';
import { useWorkspace } from '@/store/workspace-store';

import { SidePanel } from './side-panel';

/** A panel beside which the canvas stays usable: a half-height sheet in portrait, and docked right otherwise. */
export function DetailPanel(props: PanelProps): ReactNode {
  return useLayout() === 'portrait' ? <HalfSheet {...props} /> : <SidePanel {...props} side="right" />;
}

function HalfSheet(props: PanelProps): ReactNode {
  useCanvasInset('half-sheet', 'bottom', getHalfSheetHeight(useWindowDimensions().height));
  const { view, selectedItem } = useWorkspace();
  // An expanded sheet would hide the view or the shape that one of its rows reveals.
  return <Sheet {...props} height="half" collapseKey={`${view?.id} ${selectedItem?.id}`} />;
}
