import type { ViewStyle } from 'react-native';

import { Sizes, Spacing } from '@/constants/theme';
import { useCanvasInset } from '@/hooks/use-canvas-inset';
import { useLayout } from '@/hooks/use-layout';
import { useScreenMargins } from '@/hooks/use-screen-margins';
import type { Raster } from '@/lib/diagram/raster-plan';
import type { Scene } from '@/lib/diagram/scene';
import { getFitZoom, toDiagramRect } from '@/lib/diagram/viewport';
import { getCenter, type Size } from '@/lib/geometry';
import { getVisibleRect } from '@/lib/workspace/canvas-insets';
import { useWorkspace } from '@/store/workspace-store';

export const MINIMAP_PADDING = 5;

const INSET_ID = 'minimap';
const MAX_SIZES = {
  portrait: { width: 104, height: 84 },
  landscape: { width: 104, height: 72 },
  wide: { width: 152, height: 104 },
} as const;

interface MinimapLayout extends Raster {
  readonly position: ViewStyle;
  readonly mapSize: Size;
}

/** Puts the minimap in the bottom right corner that the toolbars and panels leave, or at the top during Find. */
export function useMinimapLayout(scene: Scene): MinimapLayout {
  const layout = useLayout();
  const margins = useScreenMargins();
  const { frame, insets, visiblePanels } = useWorkspace();
  const { [INSET_ID]: _ownInset, ...otherInsets } = insets;
  const freeRect = getVisibleRect(frame.size, Object.values(otherInsets));

  const zoom = getFitZoom(scene.bounds, MAX_SIZES[layout]);
  const mapSize = {
    width: Math.max(Sizes.touchTarget, Math.round(scene.bounds.width * zoom)),
    height: Math.max(Sizes.touchTarget, Math.round(scene.bounds.height * zoom)),
  };
  const region = toDiagramRect({ x: 0, y: 0, ...mapSize }, { ...getCenter(scene.bounds), zoom }, mapSize);

  const rightInset = frame.size.width - freeRect.x - freeRect.width;
  const bottomInset = frame.size.height - freeRect.y - freeRect.height;
  const right = Math.max(margins.right, rightInset + (layout === 'wide' ? Spacing.md : 0));
  const bottom = layout === 'wide' ? margins.bottom : bottomInset + Spacing.sm;
  const isAtTop = layout !== 'wide' && visiblePanels.includes('find');

  // A fitted view stays clear of the minimap, on the axis on which the window has room to spare.
  const isBeside = layout === 'landscape';
  const extent = (isBeside ? right + mapSize.width : bottom + mapSize.height) + 2 * MINIMAP_PADDING;
  useCanvasInset(INSET_ID, isBeside ? 'right' : 'bottom', isAtTop ? 0 : extent);

  return { position: isAtTop ? { right, top: margins.top } : { right, bottom }, mapSize, region, zoom };
}
