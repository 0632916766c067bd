import { createLineEnds, createLinePrimitives } from './connections/line-ends';
import type { PathPrimitive, Scene, SceneConnection, SceneItem } from './scene';

/** The selection's connections, redrawn thicker. Paths of one style are merged, so many connections need few elements. */
interface Emphasis {
  /** The path data of all lines without their ends, for the halo. */
  readonly trackData: string;
  readonly lines: readonly PathPrimitive[];
  readonly ends: readonly PathPrimitive[];
}

const EXTRA_LINE_WIDTH = 1.5;
// Dashes and ends grow with the line. Otherwise a dashed line would look solid, and an open arrow filled.
const GROWTH_PER_LINE_WIDTH = 0.64;

/** `scale` enlarges the added width, to keep it visible at a low zoom. */
export function buildEmphasis(scene: Scene, selectedItem: SceneItem, scale: number): Emphasis {
  const paths = getEmphasizedConnections(scene, selectedItem).map((connection) =>
    redrawConnection(connection, scale),
  );
  const lines = paths.map(([line]) => line);
  return {
    trackData: lines.map(({ data }) => data).join(''),
    lines: mergePaths(lines),
    ends: mergePaths(paths.flatMap(([, ...ends]) => ends)),
  };
}

function getEmphasizedConnections(scene: Scene, item: SceneItem): SceneConnection[] {
  if (item.kind === 'connection') return [item];
  return scene.connections.filter(({ sourceId, targetId }) => sourceId === item.id || targetId === item.id);
}

/** Returns the line, then its ends. */
function redrawConnection({ line, points }: SceneConnection, scale: number): PathPrimitive[] {
  const width = line.width + EXTRA_LINE_WIDTH * scale;
  const growth = width * GROWTH_PER_LINE_WIDTH;
  const stroke = {
    color: line.color,
    width,
    dashArray: line.style.dashArray?.map((length) => length * growth),
  };
  return createLinePrimitives(line.data, stroke, createLineEnds(line.style, points, growth)).map((path) => ({
    strokeWidth: growth,
    ...path,
  }));
}

function mergePaths(paths: readonly PathPrimitive[]): PathPrimitive[] {
  const pathsByStyle = new Map<string, PathPrimitive>();
  for (const { data, ...style } of paths) {
    const key = JSON.stringify(style);
    pathsByStyle.set(key, { ...style, data: (pathsByStyle.get(key)?.data ?? '') + data });
  }
  return [...pathsByStyle.values()];
}
