import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { containsPoint, containsRect } from '@/lib/geometry';

import { buildLine, buildLines, createShape, formatRoute, ROW } from './connection-fixture';

const SHAPES = { ...ROW, c: createShape(150, 200) };

function listIds(shapes, lines) {
  return buildLines(shapes, lines).map((line) => line.id);
}

describe('hidden connections', () => {
  const nested = {
    ...SHAPES,
    a: createShape(0, 0, { width: 500, height: 100 }),
    b: createShape(10, 10, { parentId: 'a' }),
    grandchild: createShape(20, 20, { width: 20, height: 20, parentId: 'b' }),
    sibling: createShape(300, 10, { parentId: 'a' }),
  };

  it('hides a connection between a parent and its child in either direction', () => {
    expect(listIds(nested, [{}, { sourceId: 'b', targetId: 'a' }])).toEqual([]);
  });

  it('draws connections to a grandchild and between siblings', () => {
    expect(listIds(nested, [{ targetId: 'grandchild' }, { sourceId: 'sibling' }])).toEqual([
      'line0',
      'line1',
    ]);
  });

  it('hides the connections that end on a hidden one', () => {
    const lines = [{}, { sourceId: 'c', targetId: 'line0' }, { sourceId: 'line1', targetId: 'c' }];
    expect(listIds(nested, lines)).toEqual([]);
  });
});

describe('connections that end on a connection', () => {
  it('ends at the middle point', () => {
    const lines = buildLines(SHAPES, [{}, { sourceId: 'c', targetId: 'line0' }]);
    expect(formatRoute(lines[1])).toBe('200,200 200,25');
  });

  it('keeps the file order if the other connection comes later', () => {
    expect(listIds(SHAPES, [{ sourceId: 'line1', targetId: 'c' }, {}])).toEqual(['line0', 'line1']);
  });

  it('omits cycles and draws the rest', () => {
    const lines = [{ targetId: 'line1' }, { targetId: 'line0' }, { targetId: 'line2' }, {}];
    expect(listIds(SHAPES, lines)).toEqual(['line3']);
  });

  it('resolves a very long chain of forward references', () => {
    const chain = Array.from({ length: 20_000 }, (_, index) => ({ targetId: `line${index + 1}` }));
    expect(buildLines(SHAPES, [...chain, {}])).toHaveLength(20_001);
  });
});

it('encloses the ends and the label in the bounds', () => {
  const line = buildLine(ROW, {
    relationship: { type: 'realization', name: 'builds' },
    labelAnchor: 'source',
  });
  expect(containsRect(line.bounds, line.labelBounds)).toBe(true);
  expect(containsPoint(line.bounds, { x: 290, y: 18 })).toBe(true);
});

it('produces finite geometry for degenerate shapes and bendpoints', () => {
  const coordinate = fc.constantFrom(0, 1, -40, 50.5, 200, 1e9);
  const size = fc.constantFrom(0, 1, 60, 1e7);
  const shape = fc
    .tuple(coordinate, coordinate, fc.record({ width: size, height: size, isCircle: fc.boolean() }))
    .map(([x, y, overrides]) => createShape(x, y, { ...overrides, radius: 10 }));
  const endId = fc.constantFrom('a', 'b', 'line0', 'line1');
  const line = fc.record({
    sourceId: endId,
    targetId: endId,
    bendpoints: fc.array(fc.record({ x: coordinate, y: coordinate }), { maxLength: 3 }),
    relationship: fc.record({ type: fc.constantFrom('assignment', 'flow'), name: fc.constantFrom('', 'x') }),
    labelAnchor: fc.constantFrom(undefined, 'source', 'target'),
  });
  fc.assert(
    fc.property(
      shape,
      shape,
      fc.array(line),
      fc.constantFrom('manual', 'manhattan'),
      (a, b, lines, router) => {
        const text = JSON.stringify(buildLines({ a, b }, lines, router), (_key, value) =>
          typeof value === 'number' ? String(value) : value,
        );
        expect(text).not.toMatch(/NaN|Infinity/);
      },
    ),
    { numRuns: 500 },
  );
});
