import type { Point, Rect } from '@/lib/geometry';

// These functions return SVG path data, which can be concatenated. Every command is absolute, and a comma
// occurs only between the x and y of a point. `translatePath` and `getPathBounds` rely on both.

const POINT_PATTERN = /(-?[\d.]+),(-?[\d.]+)/g;

/** Rounds to 2 decimals, which is below one device pixel at the maximum zoom. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function formatPoint(x: number, y: number): string {
  return `${roundCoordinate(x)},${roundCoordinate(y)}`;
}

export function createLinePath(x1: number, y1: number, x2: number, y2: number): string {
  return `M${formatPoint(x1, y1)}L${formatPoint(x2, y2)}`;
}

export function createPolylinePath(points: readonly Point[]): string {
  let data = '';
  for (const { x, y } of points) data += (data === '' ? 'M' : 'L') + formatPoint(x, y);
  return data;
}

export function createPolygonPath(points: readonly Point[]): string {
  return `${createPolylinePath(points)}Z`;
}

export function createRectPath({ x, y, width, height }: Rect): string {
  const right = x + width;
  const bottom = y + height;
  return `M${formatPoint(x, y)}L${formatPoint(right, y)}L${formatPoint(right, bottom)}L${formatPoint(x, bottom)}Z`;
}

/** Each radius is limited to half of the corresponding side of `rect`. */
export function createRoundedRectPath(rect: Rect, radiusX: number, radiusY: number = radiusX): string {
  const { x, y } = rect;
  const right = x + rect.width;
  const bottom = y + rect.height;
  const rx = Math.min(radiusX, rect.width / 2);
  const ry = Math.min(radiusY, rect.height / 2);
  const arc = createArcCommand(rx, ry, true);
  return (
    `M${formatPoint(x + rx, y)}L${formatPoint(right - rx, y)}${arc}${formatPoint(right, y + ry)}` +
    `L${formatPoint(right, bottom - ry)}${arc}${formatPoint(right - rx, bottom)}` +
    `L${formatPoint(x + rx, bottom)}${arc}${formatPoint(x, bottom - ry)}` +
    `L${formatPoint(x, y + ry)}${arc}${formatPoint(x + rx, y)}Z`
  );
}

export function createEllipsePath(rect: Rect): string {
  return `${createArcPath(rect, 0, -360)}Z`;
}

export function createCirclePath(center: Point, radius: number): string {
  return createEllipsePath({
    x: center.x - radius,
    y: center.y - radius,
    width: 2 * radius,
    height: 2 * radius,
  });
}

/**
 * An open arc of the ellipse in `rect`. Angles are in degrees, 0 at three o'clock and positive counterclockwise.
 * With `firstCommand` `L` the arc continues the preceding subpath.
 */
export function createArcPath(
  rect: Rect,
  startAngle: number,
  sweepAngle: number,
  firstCommand: 'M' | 'L' = 'M',
): string {
  const radiusX = rect.width / 2;
  const radiusY = rect.height / 2;
  const formatPointAt = (angle: number): string => {
    const radians = (angle * Math.PI) / 180;
    return formatPoint(
      rect.x + radiusX * (1 + Math.cos(radians)),
      rect.y + radiusY * (1 - Math.sin(radians)),
    );
  };
  const isClockwise = sweepAngle < 0;
  const arc = createArcCommand(radiusX, radiusY, isClockwise);
  const endAngle = startAngle + sweepAngle;

  // One command per quadrant: the center of a longer arc is sensitive to the rounding of its ends.
  let data = firstCommand + formatPointAt(startAngle);
  let angle = startAngle;
  while (isClockwise ? angle > endAngle : angle < endAngle) {
    angle = isClockwise
      ? Math.max(endAngle, (Math.ceil(angle / 90) - 1) * 90)
      : Math.min(endAngle, (Math.floor(angle / 90) + 1) * 90);
    data += arc + formatPointAt(angle);
  }
  return data;
}

/** The command for an arc of less than 180 degrees, without its end point. */
export function createArcCommand(radiusX: number, radiusY: number, isClockwise: boolean): string {
  return `A${roundCoordinate(radiusX)} ${roundCoordinate(radiusY)} 0 0 ${isClockwise ? 1 : 0} `;
}

export function translatePath(data: string, offsetX: number, offsetY: number): string {
  return data.replace(POINT_PATTERN, (_, x: string, y: string) =>
    formatPoint(Number(x) + offsetX, Number(y) + offsetY),
  );
}

/** The box of all points in `data`, control points included. */
export function getPathBounds(data: string): Rect {
  const points = [...data.matchAll(POINT_PATTERN)];
  const xValues = points.map((match) => Number(match[1]));
  const yValues = points.map((match) => Number(match[2]));
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}
