import type { ViewStyle } from 'react-native';

import { Sizes, Spacing } from '@/constants/theme';
import { useCanvasInset } from '@/hooks/use-canvas-inset';
import { useLayout } from '@/hooks/use-layout';
import { useScreenMargins } from '@/hooks/use-screen-margins';
import { useSideMargins } from '@/hooks/use-side-margins';
import type { Raster } from '@/lib/diagram/raster-plan';
import type { Scene } from '@/lib/diagram/scene';
import { getFitZoom, toDiagramRect } from '@/lib/diagram/viewport';
import { getCenter, type Size } from '@/lib/geometry';
import { useWorkspace } from '@/store/workspace-store';

export const MINIMAP_PADDING = 5;

/** With less room between the side panels, the minimap lies above the zoom toolbar and not beside it. */
const MIN_WIDTH_BESIDE_TOOLBAR = 460;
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
  const { left, right } = useSideMargins();
  const { frame, visiblePanels } = useWorkspace();

  const zoom = getFitZoom(scene.bounds, MAX_SIZES[layout]);
  const mapSize = {
    width: Math.max(Sizes.touchTarget, Math.round(scene.bounds.width * zoom)),
    height: Math.max(Sizes.touchTarget, Math.round(scene.bounds.height * zoom)),
  };
  const region = toDiagramRect({ x: 0, y: 0, ...mapSize }, { ...getCenter(scene.bounds), zoom }, mapSize);

  const isBesideToolbar = layout === 'wide' && frame.size.width - left - right >= MIN_WIDTH_BESIDE_TOOLBAR;
  const bottom = margins.bottom + (isBesideToolbar ? 0 : Sizes.toolbar + Spacing.sm);
  const isAtTop = layout !== 'wide' && visiblePanels.includes('find');

  // A fitted view stays clear of the minimap, on the axis on which the window has room to spare.
  const freeAspectRatio = (frame.size.width - left - right - 2 * mapSize.width) / frame.size.height;
  const isBesideView =
    layout === 'landscape' ||
    (layout === 'wide' && scene.bounds.width / scene.bounds.height < freeAspectRatio);
  const extent = (isBesideView ? right + mapSize.width : bottom + mapSize.height) + 2 * MINIMAP_PADDING;
  useCanvasInset('minimap', isBesideView ? 'right' : 'bottom', isAtTop ? 0 : extent);

  return { position: isAtTop ? { right, top: margins.top } : { right, bottom }, mapSize, region, zoom };
}
