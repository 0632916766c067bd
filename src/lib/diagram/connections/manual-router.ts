import { getDistance, type Point, type Rect } from '@/lib/geometry';
import type { Bendpoint, DiagramConnection } from '@/lib/model/diagram-content';

import { floorToPixel, getAnchor, getPixelCenter, getPixelMidpoint } from './anchors';
import type { Router } from './router';

const PARALLEL_SPACING = 10;
const SELF_LOOP_MARGIN = 25;

function resolveBendpoints(bendpoints: readonly Bendpoint[], source: Rect, target: Rect): Point[] {
  const start = getPixelCenter(source);
  const end = getPixelCenter(target);
  return bendpoints.map((bendpoint, index) => {
    if ('x' in bendpoint) return bendpoint;
    // Archi holds the weight in single precision, which can move an anchor to another side.
    const weight = Math.fround((index + 1) / (bendpoints.length + 1));
    const interpolate = (a: number, b: number): number => floorToPixel(a * (1 - weight) + b * weight);
    return {
      x: interpolate(start.x + bendpoint.startX, end.x + bendpoint.endX),
      y: interpolate(start.y + bendpoint.startY, end.y + bendpoint.endY),
    };
  });
}

/** Returns bendpoints around the bottom-right corner of `bounds`. A higher `loopIndex` gives a wider loop. */
function createSelfLoopBendpoints(bounds: Rect, loopIndex: number): Point[] {
  const center = getPixelCenter(bounds);
  const margin = SELF_LOOP_MARGIN + loopIndex * PARALLEL_SPACING;
  const right = bounds.x + bounds.width + margin;
  const bottom = bounds.y + bounds.height + margin;
  return [
    { x: right, y: center.y },
    { x: right, y: bottom },
    { x: center.x, y: bottom },
  ];
}

/** Bends every parallel connection but the first, alternately above and below, or right and left. */
function separateParallel(start: Point, end: Point, parallelIndex: number): Point[] {
  const length = getDistance(start, end);
  if (parallelIndex === 0 || length === 0) return [start, end];

  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const orientation = Math.sign(Math.abs(deltaX) > Math.abs(deltaY) ? deltaX : deltaY);
  const side = parallelIndex % 2 === 1 ? 1 : -1;
  const scale = (orientation * side * Math.ceil(parallelIndex / 2) * PARALLEL_SPACING) / length;
  const middle = getPixelMidpoint(start, end);
  return [start, { x: Math.trunc(middle.x + deltaY * scale), y: Math.trunc(middle.y - deltaX * scale) }, end];
}

export function createManualRouter(): Router {
  const countsByEndPair = new Map<string, number>();

  function takeParallelIndex({ sourceId, targetId }: DiagramConnection): number {
    const endPair = sourceId < targetId ? `${sourceId}\0${targetId}` : `${targetId}\0${sourceId}`;
    const index = countsByEndPair.get(endPair) ?? 0;
    countsByEndPair.set(endPair, index + 1);
    return index;
  }

  return (connection, source, target) => {
    const hasBendpoints = connection.bendpoints.length > 0;
    if (!hasBendpoints && connection.sourceId !== connection.targetId) {
      const parallelIndex = takeParallelIndex(connection);
      return separateParallel(getAnchor(source, target), getAnchor(target, source), parallelIndex);
    }
    const bendpoints = hasBendpoints
      ? resolveBendpoints(connection.bendpoints, source.bounds, target.bounds)
      : createSelfLoopBendpoints(source.bounds, takeParallelIndex(connection));
    return [
      getAnchor(source, target, bendpoints[0]),
      ...bendpoints,
      getAnchor(target, source, bendpoints[bendpoints.length - 1]),
    ];
  };
}
