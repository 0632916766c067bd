import { describe, expect, it } from 'vitest';

import { containsRect, expandRect } from '@/lib/geometry';
import { ELEMENT_TYPES, isJunction } from '@/lib/model/element-types';

import { getPathBounds } from '../../path';
import { buildTestElement } from './build-test-node';

const TYPES_WITH_ICON = ELEMENT_TYPES.filter((type) => !isJunction(type) && type !== 'Unknown');
const ALTERNATIVE = { hasAlternativeFigure: true };

function getPathsBounds(paths) {
  return getPathBounds(paths.map((path) => path.data).join(''));
}

describe('colors', () => {
  it.each([
    ['Resource', '#f5deaa', '#ab9b77'],
    ['BusinessActor', '#ffffb5', '#b2b27e'],
    ['DataObject', '#b5ffff', '#7eb2b2'],
    ['Node', '#c9e7b7', '#8ca180'],
    ['Equipment', '#c9e7b7', '#8ca180'],
    ['Goal', '#ccccff', '#8e8eb2'],
    ['Plateau', '#ffe0e0', '#b29c9c'],
    ['Location', '#edcfe2', '#a5909e'],
    ['Grouping', '#ffffff', '#b2b2b2'],
  ])('fills %s with %s', (type, fill, stroke) => {
    expect(buildTestElement(type).paths[0]).toMatchObject({ fill, stroke });
  });

  it("derives the outline from the file's fill", () => {
    expect(buildTestElement('Node', { fillColor: '#ff0064' }).paths[0]).toMatchObject({
      fill: '#ff0064',
      stroke: '#b20046',
    });
  });

  it("uses the file's line, icon and font colors", () => {
    const node = buildTestElement('Node', {
      lineColor: '#110000',
      iconColor: '#220000',
      fontColor: '#330000',
    });
    expect(node.primitives).toMatchObject([
      { stroke: '#110000' },
      { stroke: '#220000' },
      { color: '#330000' },
    ]);
  });

  it('applies opacity to the fill and the outline, and not to the icon', () => {
    const [box, icon] = buildTestElement('Node', { fillOpacity: 0.5, lineOpacity: 0.25 }).paths;
    expect(box).toMatchObject({ fillOpacity: 0.5, strokeOpacity: 0.25 });
    expect(icon.strokeOpacity).toBeUndefined();
  });

  it.each([
    [undefined, '#000000'],
    [0.5, '#7f7f7f'],
    [0, null],
  ])('has at opacity %s the low-detail color %s', (fillOpacity, expectedColor) => {
    expect(buildTestElement('Node', { fillColor: '#000000', fillOpacity }).fillColor).toBe(expectedColor);
  });

  it.each([
    ['top', { x: 0, y: 0 }, { x: 0, y: 115 }],
    ['left', { x: 0, y: 0 }, { x: 115, y: 0 }],
    ['right', { x: 100, y: 0 }, { x: -15, y: 0 }],
    ['bottom', { x: 0, y: 100 }, { x: 0, y: -15 }],
  ])('runs a gradient from the %s edge to white', (gradientEdge, start, end) => {
    expect(buildTestElement('Node', { width: 100, height: 100, gradientEdge }).paths[0].fill).toEqual({
      start,
      end: { x: expect.closeTo(end.x), y: expect.closeTo(end.y) },
      startColor: '#c9e7b7',
      endColor: '#ffffff',
    });
  });

  it('keeps the darker sides of a figure flat', () => {
    expect(buildTestElement('Node', { ...ALTERNATIVE, gradientEdge: 'top' }).paths[0].fill).toBe('#b4cfa4');
  });
});

describe('outlines', () => {
  it('draws the stroke inside the bounds', () => {
    expect(buildTestElement('Node', { lineWidth: 3 }).paths[0]).toMatchObject({
      data: 'M1.5,1.5L118.5,1.5L118.5,53.5L1.5,53.5Z',
      strokeWidth: 3,
    });
  });

  it('rounds the corners of behavior', () => {
    expect(buildTestElement('BusinessProcess').paths[0].data.match(/A10 10/g)).toHaveLength(4);
  });

  it('cuts the corners of motivation', () => {
    expect(buildTestElement('Goal').paths[0].data).toMatch(/^M10.5,0.5L109.5,0.5L119.5,10.5L/);
  });

  it.each([
    ['Node', { lineStyle: 'dashed' }, [8, 4]],
    ['Node', { lineStyle: 'dotted' }, [2, 4]],
    ['Node', { lineStyle: 'dashed', ...ALTERNATIVE }, undefined],
    ['Grouping', {}, [8, 4]],
    ['Grouping', ALTERNATIVE, [8, 4]],
    ['Grouping', { lineStyle: 'solid' }, undefined],
  ])('gives %s with %j the dashes %j', (type, overrides, expectedDashes) => {
    expect(buildTestElement(type, overrides).paths[0].dashArray).toEqual(expectedDashes);
  });

  it('has no stroke with the line style none', () => {
    expect(buildTestElement('Node', { lineStyle: 'none' }).paths[0].stroke).toBeUndefined();
  });
});

describe('figures', () => {
  it.each(TYPES_WITH_ICON)('draws the icon of %s in the top right corner', (type) => {
    const iconBounds = getPathsBounds(buildTestElement(type).paths.slice(1));
    expect(containsRect({ x: 90, y: 0, width: 30, height: 30 }, iconBounds)).toBe(true);
  });

  it.each(TYPES_WITH_ICON)(
    'draws the alternative figure of %s within its bounds and without an icon',
    (type) => {
      const { paths, bounds } = buildTestElement(type, { ...ALTERNATIVE, x: 500, y: 300 });
      // The margin is for the control points of curves.
      expect(containsRect(expandRect(bounds, 8), getPathsBounds(paths))).toBe(true);
      expect(paths.map((path) => path.stroke)).not.toContain('#000000');
    },
  );

  it('hides the icon on request', () => {
    expect(buildTestElement('Node', { iconVisibility: 'never' }).paths).toHaveLength(1);
  });

  it('clips an icon and a figure that exceed a small node', () => {
    const size = { width: 30, height: 12 };
    expect(buildTestElement('BusinessActor', size).paths[1].clip).toMatchObject(size);
    expect(buildTestElement('ApplicationComponent', { ...size, ...ALTERNATIVE }).paths[1].clip).toMatchObject(
      size,
    );
  });

  it.each([
    ['left', 65.5],
    ['center', 33],
    ['right', 0.5],
  ])('moves a fixed-ratio figure away from %s text', (textAlignment, x) => {
    const { paths } = buildTestElement('BusinessInterface', { ...ALTERNATIVE, textAlignment });
    expect(getPathsBounds(paths)).toEqual({ x, y: 0.5, width: 54, height: 54 });
  });

  it('fills an AND junction and not an OR junction, and labels neither', () => {
    expect(buildTestElement('AndJunction').primitives).toMatchObject([{ fill: '#000000' }]);
    expect(buildTestElement('OrJunction').primitives).toMatchObject([{ fill: undefined, stroke: '#000000' }]);
  });

  it('draws an unknown type as a labeled rectangle', () => {
    expect(buildTestElement('Unknown', ALTERNATIVE).primitives).toMatchObject([
      { data: 'M0.5,0.5L119.5,0.5L119.5,54.5L0.5,54.5Z' },
      { lines: [{ text: 'Name' }] },
    ]);
  });

  it.each([
    ['BusinessProcess', {}, 10, 10],
    ['BusinessProcess', ALTERNATIVE, 0, 0],
    ['Goal', {}, 0, 0],
    ['BusinessService', ALTERNATIVE, 27.5, 27.5],
    ['Value', ALTERNATIVE, 60, 27.5],
  ])('anchors connections to %s with %j at radii %d and %d', (type, overrides, width, height) => {
    expect(buildTestElement(type, overrides).anchor.cornerRadius).toEqual({ width, height });
  });
});

describe('text area', () => {
  it.each([
    ['BusinessProcess', {}, { x: 60, y: 15 }],
    ['BusinessProcess', { textAlignment: 'left' }, { x: 4, y: 15 }],
    ['BusinessProcess', { textAlignment: 'right' }, { x: 100, y: 15 }],
    ['BusinessProcess', { textAlignment: 'right', iconVisibility: 'never' }, { x: 116, y: 15 }],
    ['BusinessProcess', { textAlignment: 'right', textPosition: 'bottom' }, { x: 116, y: 48 }],
    ['BusinessProcess', ALTERNATIVE, { x: 60, y: 26 }],
    ['BusinessActor', ALTERNATIVE, { x: 60, y: 11 }],
    ['DataObject', ALTERNATIVE, { x: 60, y: 23 }],
    ['Contract', { ...ALTERNATIVE, textPosition: 'bottom' }, { x: 60, y: 40 }],
    ['ApplicationComponent', { ...ALTERNATIVE, textAlignment: 'left' }, { x: 22, y: 15 }],
    ['Node', ALTERNATIVE, { x: 52.5, y: 29 }],
    ['Artifact', { ...ALTERNATIVE, textAlignment: 'right' }, { x: 98, y: 15 }],
  ])('starts the text of %s with %j at %j', (type, overrides, expectedPoint) => {
    expect(buildTestElement(type, overrides).texts[0].lines[0]).toMatchObject(expectedPoint);
  });

  it('leaves the icon inset free on both sides of centered text', () => {
    const { texts } = buildTestElement('BusinessProcess', { labelExpression: 'Customer order' });
    expect(texts[0].lines.map((line) => line.text)).toEqual(['Customer', 'order']);
  });

  it("uses the file's font", () => {
    const font = { fontSize: 20, isBold: true, isItalic: true };
    expect(buildTestElement('Node', font).texts[0]).toMatchObject(font);
  });
});
