import { describe, expect, it } from 'vitest';

import { buildLine, buildLines, createShape, ROW } from './connection-fixture';

const BLACK = '#000000';
const WHITE = '#ffffff';
const LINE = 'M100,25L300,25';
const SOURCE_DIAMOND = 'M100,25L110,31L120,25L110,19Z';
const SOURCE_ARROW = 'M107,28L100,25L107,22';
const TARGET_ARROW = 'M293,22L300,25L293,28';
const TARGET_TRIANGLE = 'M290,18L300,25L290,32Z';

function createPath(data, overrides = {}) {
  return { kind: 'path', data, stroke: BLACK, ...overrides };
}

function buildPrimitives(relationship, shapes = ROW) {
  return buildLine(shapes, { relationship }).primitives;
}

it('acceptance check 5: a composition and a flow are drawn with their ends and dashes', () => {
  const shapes = { ...ROW, c: createShape(300, 150) };
  const [composition, flow] = buildLines(shapes, [
    { relationship: { type: 'composition' } },
    { relationship: { type: 'flow' }, sourceId: 'b', targetId: 'c' },
  ]);
  expect(composition.primitives).toEqual([createPath(LINE), createPath(SOURCE_DIAMOND, { fill: BLACK })]);
  expect(flow.primitives).toEqual([
    createPath('M350,50L350,150', { dashArray: [6, 3] }),
    createPath('M353,143L350,150L347,143Z', { fill: BLACK }),
  ]);
});

describe('relationships', () => {
  const dotted = createPath(LINE, { dashArray: [2, 2] });

  it.each([
    [{ type: 'aggregation' }, [createPath(LINE), createPath(SOURCE_DIAMOND, { fill: WHITE })]],
    [{ type: 'specialization' }, [createPath(LINE), createPath(TARGET_TRIANGLE, { fill: WHITE })]],
    [
      { type: 'realization' },
      [createPath(LINE, { dashArray: [5, 3] }), createPath(TARGET_TRIANGLE, { fill: WHITE })],
    ],
    [{ type: 'serving' }, [createPath(LINE + TARGET_ARROW)]],
    [{ type: 'triggering' }, [createPath(LINE), createPath(`${TARGET_ARROW}Z`, { fill: BLACK })]],
    [{ type: 'influence' }, [createPath(LINE, { dashArray: [6, 3] }), createPath(TARGET_ARROW)]],
    [{ type: 'association' }, [createPath(LINE)]],
    [{ type: 'association', isDirected: true }, [createPath(`${LINE}M291,21L300,25`)]],
    [{ type: 'access' }, [dotted, createPath(TARGET_ARROW)]],
    [{ type: 'access', accessType: 'read' }, [dotted, createPath(SOURCE_ARROW)]],
    [{ type: 'access', accessType: 'readwrite' }, [dotted, createPath(SOURCE_ARROW + TARGET_ARROW)]],
    [{ type: 'access', accessType: 'access' }, [dotted]],
  ])('draws %j', (relationship, expected) => {
    expect(buildPrimitives(relationship)).toEqual(expected);
  });

  it('draws the disc and the arrow of an assignment as one filled path', () => {
    const [, ends] = buildPrimitives({ type: 'assignment' });
    expect(ends.fill).toBe(BLACK);
    expect(ends.data).toMatch(/^M106,25A3 3 .*ZM293,22L300,25L293,28Z$/);
  });

  it('applies the color to the ends, and the width only to the line', () => {
    const line = buildLine(ROW, { relationship: { type: 'serving' }, lineColor: '#ff0000', lineWidth: 3 });
    expect(line.primitives).toEqual([
      createPath(LINE, { stroke: '#ff0000', strokeWidth: 3 }),
      createPath(TARGET_ARROW, { stroke: '#ff0000' }),
    ]);
  });
});

describe('a junction that hides arrows', () => {
  const hidesEnds = { hidesJunctionArrows: true };
  const junctions = { a: createShape(0, 0, hidesEnds), b: createShape(300, 0, hidesEnds) };

  it('removes both ends of an assignment', () => {
    expect(buildPrimitives({ type: 'assignment' }, junctions)).toEqual([createPath(LINE)]);
  });

  it('keeps the arrow at the other end', () => {
    expect(buildPrimitives({ type: 'triggering' }, { ...junctions, b: ROW.b })).toHaveLength(2);
  });

  it('keeps the triangle of a specialization', () => {
    expect(buildPrimitives({ type: 'specialization' }, junctions)[1].data).toBe(TARGET_TRIANGLE);
  });
});

describe('plain connections', () => {
  it('draws a dashed line with a filled and a hollow end', () => {
    expect(
      buildLine(ROW, { lineStyle: 'dashed', sourceEnd: 'filled', targetEnd: 'hollow' }).primitives,
    ).toEqual([
      createPath(LINE, { dashArray: [4, 4] }),
      createPath('M110,31L100,25L110,19Z', { fill: BLACK }),
      createPath(TARGET_TRIANGLE, { fill: WHITE }),
    ]);
  });

  it('draws a dotted line with an open end', () => {
    expect(buildLine(ROW, { lineStyle: 'dotted', targetEnd: 'open' }).primitives).toEqual([
      createPath(LINE, { dashArray: [1, 4] }),
      createPath('M292,20L300,25L292,30'),
    ]);
  });
});
