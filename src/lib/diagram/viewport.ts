import { clamp, expandRect, getCenter, type Point, type Rect, type Size } from '../geometry';
import type { SceneItem } from './scene';

/** `x` and `y` are the diagram point at the canvas's center, so a resize keeps that point in place. */
export interface Viewport extends Point {
  readonly zoom: number;
}

export interface CanvasFrame {
  readonly size: Size;
  /** The part of the canvas that no safe area, toolbar, panel or keyboard covers, in screen pixels. */
  readonly visibleRect: Rect;
}

const MIN_ZOOM = 0.1;
const MAX_ZOOM = 8;
const MAX_FIT_ZOOM = 1.5;
const FIT_MARGIN_PX = 8;
const REVEAL_MARGIN_PX = 16;
const MIN_READABLE_FONT_PX = 10;
const TARGET_FONT_PX = 13;
/** This much of the view stays visible, however far the user pans. */
const MIN_OVERLAP_PX = 96;

export function toDiagramPoint(screenPoint: Point, viewport: Viewport, size: Size): Point {
  'worklet';
  return {
    x: viewport.x + (screenPoint.x - size.width / 2) / viewport.zoom,
    y: viewport.y + (screenPoint.y - size.height / 2) / viewport.zoom,
  };
}

export function toDiagramRect(screenRect: Rect, viewport: Viewport, size: Size): Rect {
  'worklet';
  const { x, y } = toDiagramPoint(screenRect, viewport, size);
  return { x, y, width: screenRect.width / viewport.zoom, height: screenRect.height / viewport.zoom };
}

export function toScreenRect(diagramRect: Rect, viewport: Viewport, size: Size): Rect {
  return {
    x: (diagramRect.x - viewport.x) * viewport.zoom + size.width / 2,
    y: (diagramRect.y - viewport.y) * viewport.zoom + size.height / 2,
    width: diagramRect.width * viewport.zoom,
    height: diagramRect.height * viewport.zoom,
  };
}

/** Returns the viewport with the given `zoom` that shows `diagramPoint` at `screenPoint`. */
export function alignViewport(diagramPoint: Point, screenPoint: Point, zoom: number, size: Size): Viewport {
  'worklet';
  return {
    x: diagramPoint.x - (screenPoint.x - size.width / 2) / zoom,
    y: diagramPoint.y - (screenPoint.y - size.height / 2) / zoom,
    zoom,
  };
}

/** Zooms about `focalPoint`. A viewport that Fit left below `MIN_ZOOM` cannot zoom out further. */
export function zoomViewport(viewport: Viewport, zoom: number, focalPoint: Point, size: Size): Viewport {
  'worklet';
  const limitedZoom = clamp(zoom, Math.min(MIN_ZOOM, viewport.zoom), MAX_ZOOM);
  return alignViewport(toDiagramPoint(focalPoint, viewport, size), focalPoint, limitedZoom, size);
}

/** Limits a shift of the shown range along one axis. `gap` runs from its start to the view's, in diagram pixels. */
function limitShift(
  shift: number,
  gap: number,
  viewLength: number,
  shownLength: number,
  zoom: number,
): number {
  'worklet';
  const overlap = Math.min(MIN_OVERLAP_PX / zoom, viewLength, shownLength / 2);
  // A view that a zoom or a panel has left beyond the limit does not jump back.
  return clamp(shift, Math.min(0, gap + overlap - shownLength), Math.max(0, gap + viewLength - overlap));
}

/** Moves the diagram by `offset` screen pixels, as far as a part of `bounds` stays in the visible rectangle. */
export function panViewport(
  viewport: Viewport,
  offset: Point,
  bounds: Rect,
  { size, visibleRect }: CanvasFrame,
): Viewport {
  'worklet';
  const { zoom } = viewport;
  const shown = toDiagramRect(visibleRect, viewport, size);
  const shiftX = limitShift(-offset.x / zoom, bounds.x - shown.x, bounds.width, shown.width, zoom);
  const shiftY = limitShift(-offset.y / zoom, bounds.y - shown.y, bounds.height, shown.height, zoom);
  return { x: viewport.x + shiftX, y: viewport.y + shiftY, zoom };
}

/** Viewports that differ by less than half a screen pixel count as the same. */
export function isSameViewport(a: Viewport, b: Viewport): boolean {
  'worklet';
  return Math.abs(a.zoom / b.zoom - 1) < 1e-4 && Math.hypot(a.x - b.x, a.y - b.y) * a.zoom < 0.5;
}

/** Returns the largest scale at which `content` fits into `container` with `margin` on every side. */
export function getFitZoom(content: Size, container: Size, margin = 0): number {
  return Math.min(
    Math.max(1, container.width - 2 * margin) / Math.max(1, content.width),
    Math.max(1, container.height - 2 * margin) / Math.max(1, content.height),
  );
}

export function fitViewport(bounds: Rect, { size, visibleRect }: CanvasFrame): Viewport {
  const zoom = Math.min(getFitZoom(bounds, visibleRect, FIT_MARGIN_PX), MAX_FIT_ZOOM);
  return alignViewport(getCenter(bounds), getCenter(visibleRect), zoom, size);
}

/** Centers `item` at a zoom at which its text is readable. Of an item too large for that, it shows the label. */
export function centerItem(
  item: SceneItem,
  viewport: Viewport,
  { size, visibleRect }: CanvasFrame,
): Viewport {
  const minReadableZoom = Math.min(MIN_READABLE_FONT_PX / item.fontSize, MAX_ZOOM);
  const readableZoom = viewport.zoom < minReadableZoom ? TARGET_FONT_PX / item.fontSize : viewport.zoom;
  const itemFitZoom = getFitZoom(item.bounds, visibleRect, REVEAL_MARGIN_PX);
  const zoom = clamp(Math.min(readableZoom, Math.max(itemFitZoom, minReadableZoom)), MIN_ZOOM, MAX_ZOOM);
  if (zoom <= itemFitZoom) return alignViewport(getCenter(item.bounds), getCenter(visibleRect), zoom, size);

  // A label that is itself larger than the visible rectangle is shown from its start.
  const label = item.labelBounds ?? getUnlabeledFocusRect(item);
  const shownPart = {
    ...label,
    width: Math.min(label.width, (visibleRect.width - 2 * REVEAL_MARGIN_PX) / zoom),
    height: Math.min(label.height, (visibleRect.height - 2 * REVEAL_MARGIN_PX) / zoom),
  };
  const labelViewport = alignViewport(getCenter(shownPart), getCenter(visibleRect), zoom, size);
  // A shape contains its label, so filling the visible rectangle with the shape keeps the label in it.
  return item.kind === 'node'
    ? keepVisible(item.bounds, labelViewport, { size, visibleRect })
    : labelViewport;
}

/** The center of a bent connection's bounds can be far from its line, so its middle point stands for it. */
function getUnlabeledFocusRect(item: SceneItem): Rect {
  if (item.kind === 'node') return item.bounds;
  return { ...item.points[Math.floor(item.points.length / 2)], width: 0, height: 0 };
}

/** Pans the shortest distance that brings `bounds` into the visible rectangle, or makes it cover that. */
export function keepVisible(bounds: Rect, viewport: Viewport, { size, visibleRect }: CanvasFrame): Viewport {
  const target = expandRect(visibleRect, -FIT_MARGIN_PX);
  const actual = toScreenRect(bounds, viewport, size);
  const shiftX = getShortestShift(target.x - actual.x, target.width - actual.width);
  const shiftY = getShortestShift(target.y - actual.y, target.height - actual.height);
  return { ...viewport, x: viewport.x - shiftX / viewport.zoom, y: viewport.y - shiftY / viewport.zoom };
}

/** `startShift` aligns the start edges, and `startShift + spareLength` aligns the end edges. */
function getShortestShift(startShift: number, spareLength: number): number {
  const endShift = startShift + spareLength;
  return clamp(0, Math.min(startShift, endShift), Math.max(startShift, endShift));
}
