import type { PathPrimitive, Scene, SceneConnection, SceneItem } from './scene';

/** The selection's connections, redrawn thicker. Paths of one style are merged, so many connections need few elements. */
interface Emphasis {
  /** The path data of all lines without their ends, for the halo. */
  readonly trackData: string;
  readonly lines: readonly PathPrimitive[];
  readonly ends: readonly PathPrimitive[];
}

const EXTRA_LINE_WIDTH = 1.5;
const EXTRA_END_WIDTH = 1;
/** Dashes grow with the line, since a thick line with short dashes no longer reads as dashed. */
const DASH_SCALE = 1.5;

/** `scale` enlarges the added width, to keep it visible at a low zoom. */
export function buildEmphasis(scene: Scene, selectedItem: SceneItem, scale: number): Emphasis {
  const paths = getEmphasizedConnections(scene, selectedItem).map(({ primitives }) =>
    primitives.filter((primitive) => primitive.kind === 'path'),
  );
  const lines = paths.flatMap((connectionPaths) => connectionPaths.slice(0, 1));
  const ends = paths.flatMap((connectionPaths) => connectionPaths.slice(1));
  return {
    trackData: lines.map(({ data }) => data).join(''),
    lines: mergePaths(lines).map((line) => thickenPath(line, EXTRA_LINE_WIDTH * scale)),
    ends: mergePaths(ends).map((end) => thickenPath(end, EXTRA_END_WIDTH)),
  };
}

function getEmphasizedConnections(scene: Scene, item: SceneItem): SceneConnection[] {
  if (item.kind === 'connection') return [item];
  return scene.connections.filter(({ sourceId, targetId }) => sourceId === item.id || targetId === item.id);
}

function mergePaths(paths: readonly PathPrimitive[]): PathPrimitive[] {
  const pathsByStyle = new Map<string, PathPrimitive>();
  for (const { data, ...style } of paths) {
    const key = JSON.stringify(style);
    pathsByStyle.set(key, { ...style, data: (pathsByStyle.get(key)?.data ?? '') + data });
  }
  return [...pathsByStyle.values()];
}

function thickenPath(path: PathPrimitive, extraWidth: number): PathPrimitive {
  return {
    ...path,
    strokeWidth: (path.strokeWidth ?? 1) + extraWidth,
    dashArray: path.dashArray?.map((length) => length * DASH_SCALE),
  };
}
