import { describe, expect, it } from 'vitest';

import { getCenter } from '@/lib/geometry';

import { buildLine, createShape, ROW } from './connection-fixture';

const COLUMN = { a: createShape(0, 0), b: createShape(0, 250) };

function getLabelEdges(shapes, overrides) {
  const { x, y, width, height } = buildLine(shapes, { label: 'pays', ...overrides }).labelBounds;
  return { left: x, top: y, right: x + width, bottom: y + height };
}

function expectEdges(edges, expected) {
  for (const [edge, value] of Object.entries(expected)) expect(edges[edge]).toBeCloseTo(value);
}

describe('a middle label', () => {
  it('is centered on the central segment', () => {
    expectEdges(getCenter(buildLine(ROW, { label: 'pays' }).labelBounds), { x: 200, y: 25 });
  });

  it('is centered on the central point, not at half the length', () => {
    const line = buildLine(ROW, { label: 'pays', bendpoints: [{ x: 130, y: 25 }] });
    expectEdges(getCenter(line.labelBounds), { x: 130, y: 25 });
  });

  it('moves to the given side with a gap of 5', () => {
    expectEdges(getLabelEdges(ROW, { labelDirection: { x: 1, y: -1 } }), { left: 205, bottom: 20 });
  });

  it('interrupts its line', () => {
    const [line, text] = buildLine(ROW, { label: 'pays' }).primitives;
    expect(line.data).toMatch(/^M100,25L18\d[.\d]*,25M21\d[.\d]*,25L300,25$/);
    expect(text.lines.map((textLine) => textLine.text)).toEqual(['pays']);
  });
});

describe('an end label', () => {
  it.each([
    ['right', ROW, 'source', { left: 114, top: 29 }],
    ['left', ROW, 'target', { right: 286, top: 29 }],
    ['bottom', COLUMN, 'source', { left: 54, top: 64 }],
    ['top', COLUMN, 'target', { left: 54, bottom: 236 }],
  ])('lies outside the %s side of its shape', (_side, shapes, labelAnchor, expected) => {
    expectEdges(getLabelEdges(shapes, { labelAnchor }), expected);
  });
});

it('breaks a label only at line feeds and aligns its lines', () => {
  const longLine = 'a long line that is wider than the gap between the two shapes';
  const text = buildLine(ROW, { label: `${longLine}\nend`, textAlignment: 'right' }).primitives[1];
  expect(text.lines.map((line) => line.text)).toEqual([longLine, 'end']);
  expect(text.anchor).toBe('end');
});

it('has no text primitive without a label', () => {
  expect(buildLine(ROW)).toMatchObject({ label: '', labelBounds: null, primitives: [{ kind: 'path' }] });
});
