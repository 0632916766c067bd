import { describe, expect, it } from 'vitest';

import { buildLine, buildLines, createShape, formatRoute, ROW } from './connection-fixture';

describe('bendpoints', () => {
  it('passes through absolute bendpoints', () => {
    const bendpoints = [
      { x: 20, y: 100 },
      { x: 380, y: 100 },
    ];
    expect(formatRoute(buildLine(ROW, { bendpoints }))).toBe('20,50 20,100 380,100 380,50');
  });

  it('interpolates between the offsets from the two centers', () => {
    const bendpoints = [{ startX: 100, startY: 100, endX: -100, endY: 200 }];
    expect(buildLine(ROW, { bendpoints }).points[1]).toEqual({ x: 200, y: 175 });
  });

  it('rounds down with a single-precision weight', () => {
    const bendpoint = { startX: 150, startY: 100, endX: -300, endY: 100 };
    expect(buildLine(ROW, { bendpoints: [bendpoint, bendpoint] }).points[1]).toEqual({ x: 149, y: 125 });
  });
});

describe('parallel connections', () => {
  it('bends all but the first, alternately above and below, in either direction', () => {
    expect(buildLines(ROW, [{}, {}, { sourceId: 'b', targetId: 'a' }, {}]).map(formatRoute)).toEqual([
      '100,25 300,25',
      '100,25 200,15 300,25',
      '300,25 200,35 100,25',
      '100,25 200,5 300,25',
    ]);
  });

  it('bends a vertical connection to the right first', () => {
    const column = { a: createShape(0, 250), b: createShape(0, 0) };
    expect(formatRoute(buildLines(column, [{}, {}])[1])).toBe('50,250 60,150 50,50');
  });

  it('does not count a connection with bendpoints', () => {
    const lines = buildLines(ROW, [{ bendpoints: [{ x: 200, y: 100 }] }, {}]);
    expect(formatRoute(lines[1])).toBe('100,25 300,25');
  });
});

describe('self-loops', () => {
  it('runs around the bottom-right corner without bendpoints', () => {
    expect(formatRoute(buildLine(ROW, { targetId: 'a' }))).toBe('100,25 125,25 125,75 50,75 50,50');
  });

  it('widens each further loop', () => {
    expect(buildLines(ROW, [{ targetId: 'a' }, { targetId: 'a' }])[1].points[2]).toEqual({ x: 135, y: 85 });
  });
});
