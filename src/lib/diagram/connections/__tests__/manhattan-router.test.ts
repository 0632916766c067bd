import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { createManhattanRouter } from '../manhattan-router';
import { buildLine, buildLines, createShape, formatRoute, ROW } from './connection-fixture';

const DIAGONAL = { a: createShape(0, 0), b: createShape(300, 150) };

/** Routes between fixed anchors on the shapes of `DIAGONAL`. */
function routeBetween(sourceAnchor, targetAnchor) {
  const source = { ...DIAGONAL.a, fixedAnchor: sourceAnchor };
  const target = { ...DIAGONAL.b, fixedAnchor: targetAnchor };
  return formatRoute({ points: createManhattanRouter()(null, source, target) });
}

it('ignores bendpoints and keeps coincident corners', () => {
  const line = buildLine(ROW, { bendpoints: [{ x: 200, y: 200 }] }, 'manhattan');
  expect(formatRoute(line)).toBe('100,25 200,25 200,25 300,25');
});

it('leaves a corner anchor vertically and crosses halfway', () => {
  expect(formatRoute(buildLine(DIAGONAL, {}, 'manhattan'))).toBe('100,50 100,100 300,100 300,150');
});

it('joins two stubs if opposite normals point away from each other', () => {
  expect(routeBetween({ x: 50, y: 0 }, { x: 350, y: 200 })).toBe(
    '50,0 50,-10 200,-10 200,210 350,210 350,200',
  );
});

it('takes one corner if perpendicular normals face each other', () => {
  expect(routeBetween({ x: 100, y: 25 }, { x: 350, y: 150 })).toBe('100,25 350,25 350,150');
});

it('takes three corners if one of two perpendicular normals points away', () => {
  expect(routeBetween({ x: 100, y: 25 }, { x: 340, y: 200 })).toBe('100,25 220,25 220,210 340,210 340,200');
});

it('crosses at the stub of the source if equal normals point towards the target', () => {
  expect(routeBetween({ x: 50, y: 50 }, { x: 350, y: 200 })).toBe('50,50 50,60 350,60 350,200');
});

it('crosses at the stub of the target if equal normals point away from it', () => {
  expect(routeBetween({ x: 50, y: 0 }, { x: 350, y: 150 })).toBe('50,0 50,140 350,140 350,150');
});

it('gives each connection a row of its own', () => {
  const lines = buildLines(DIAGONAL, [{}, {}, {}, {}], 'manhattan');
  expect(lines.map((line) => line.points[1].y)).toEqual([100, 102, 98, 104]);
});

it('reuses a row when the gap between the shapes is full', () => {
  const lines = buildLines(DIAGONAL, Array(80).fill({}), 'manhattan');
  expect(lines[79].points[1].y).toBe(148);
});

it('produces only horizontal and vertical segments', () => {
  const coordinate = fc.integer({ min: -200, max: 200 });
  fc.assert(
    fc.property(coordinate, coordinate, (x, y) => {
      const { points } = buildLine({ a: ROW.a, b: createShape(x, y, { radius: 10 }) }, {}, 'manhattan');
      const diagonals = points
        .slice(1)
        .filter((end, index) => end.x !== points[index].x && end.y !== points[index].y);
      expect(diagonals).toEqual([]);
    }),
  );
});
