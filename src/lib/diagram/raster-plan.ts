import { countPrimitiveElements } from '../export/svg-elements';
import { expandRect, getIntersection, intersectsRect, type Rect, type Size } from '../geometry';
import type { Scene, SceneItem } from './scene';
import { toDiagramRect, toScreenRect, type Viewport } from './viewport';

/** A part of the diagram that one `Svg` draws into a bitmap. */
export interface Raster {
  /** In diagram coordinates. */
  readonly region: Rect;
  /** Layout pixels per diagram pixel. */
  readonly zoom: number;
}

export interface DetailPlan extends Raster {
  /** The items to mount, in paint order, or `null` if the low-detail paths stand in for them. */
  readonly items: readonly SceneItem[] | null;
}

/** Every SVG element is a native view. With the overview, minimap and highlights the total stays below 1,500. */
const ELEMENT_BUDGET = 1300;
/** Below this zoom, default text is about 5 px high. */
const MIN_LEGIBLE_ZOOM = 0.45;
/** 32 MB at four bytes per pixel. Android crashes near 100 MB per bitmap. */
const MAX_DEVICE_PIXELS = 8_000_000;
const MAX_OVERVIEW_DEVICE_SIDE = 1600;
const MAX_MARGIN_PX = 160;
/** Room for outlines and badges on the shapes at the view's edge. */
const HIGHLIGHT_OVERHANG_PX = 24;

/** Plans the sharp layer: the canvas plus as much margin as the bitmap size and the element budget allow. */
export function planDetail(scene: Scene, viewport: Viewport, size: Size, pixelRatio: number): DetailPlan {
  const { zoom } = viewport;
  for (const margin of [getMaxMargin(size, pixelRatio), 0]) {
    const region = getRegion(scene, viewport, size, margin);
    const items = getItemsIn(scene, region);
    if (countElements(items) <= ELEMENT_BUDGET || (margin === 0 && zoom >= MIN_LEGIBLE_ZOOM))
      return { region, zoom, items };
  }
  return {
    region: getRegion(scene, viewport, size, getMaxMargin(size, pixelRatio)),
    zoom,
    items: null,
  };
}

/** Plans the layer that shows the whole view in low detail wherever the sharp layer is not drawn yet. */
export function planOverview({ bounds }: Scene, pixelRatio: number): Raster {
  return {
    region: bounds,
    zoom: Math.min(1, MAX_OVERVIEW_DEVICE_SIDE / pixelRatio / Math.max(bounds.width, bounds.height)),
  };
}

function getMaxMargin({ width, height }: Size, pixelRatio: number): number {
  const getDevicePixels = (margin: number): number =>
    (width + 2 * margin) * (height + 2 * margin) * pixelRatio ** 2;
  return (
    [MAX_MARGIN_PX, MAX_MARGIN_PX / 2].find((margin) => getDevicePixels(margin) <= MAX_DEVICE_PIXELS) ?? 0
  );
}

function getRegion(scene: Scene, viewport: Viewport, size: Size, margin: number): Rect {
  const { x, y, width, height } = getIntersection(
    expandRect({ x: 0, y: 0, ...size }, margin),
    expandRect(toScreenRect(scene.bounds, viewport, size), HIGHLIGHT_OVERHANG_PX),
  );
  // A bitmap at a fractional screen position would be resampled and look blurred.
  const screenRect = {
    x: Math.floor(x),
    y: Math.floor(y),
    width: Math.ceil(width) + 1,
    height: Math.ceil(height) + 1,
  };
  return toDiagramRect(screenRect, viewport, size);
}

function getItemsIn({ nodes, connections }: Scene, region: Rect): SceneItem[] {
  return [...nodes, ...connections].filter(({ bounds }) => intersectsRect(bounds, region));
}

function countElements(items: readonly SceneItem[]): number {
  let count = 0;
  for (const { primitives } of items) {
    count += countPrimitiveElements(primitives);
    if (count > ELEMENT_BUDGET) break;
  }
  return count;
}
