import { describe, expect, it } from 'vitest';

import { createNode, createView } from '@/test/fixtures/model-builder';

import { getPathBounds } from '../../path';
import { buildTestElement, buildTestNode } from './build-test-node';

const RECTANGLE = 'M0.5,0.5L119.5,0.5L119.5,54.5L0.5,54.5Z';
const DEFAULT_SIZE = { width: null, height: null };

describe('default sizes', () => {
  it.each([
    ['group', 400, 140],
    ['note', 185, 80],
    ['legend', 210, 320],
    ['viewRef', 120, 55],
    ['image', 200, 150],
    ['sketchSticky', 135, 70],
    ['sketchActor', 75, 100],
    ['canvasBlock', 200, 200],
    ['canvasSticky', 75, 63],
  ])('makes a %s %d × %d', (kind, width, height) => {
    expect(buildTestNode({ kind, ...DEFAULT_SIZE }).bounds).toMatchObject({ width, height });
  });

  it.each([
    ['BusinessFunction', false, 120, 55],
    ['BusinessFunction', true, 55, 55],
    ['Principle', true, 55, 55],
    ['OrJunction', false, 15, 15],
    ['Grouping', false, 400, 140],
  ])('makes a %s (alternative figure: %s) %d × %d', (type, hasAlternativeFigure, width, height) => {
    expect(buildTestElement(type, { hasAlternativeFigure, ...DEFAULT_SIZE }).bounds).toMatchObject({
      width,
      height,
    });
  });

  it('grows a container to 10 px beyond its children', () => {
    const children = [createNode({ id: 'child', x: 100, y: 100, ...DEFAULT_SIZE })];
    expect(buildTestElement('Node', { children, ...DEFAULT_SIZE }).bounds).toMatchObject({
      width: 295,
      height: 190,
    });
  });
});

describe('groups', () => {
  it('has a darker tab of half its width', () => {
    const [tab, body] = buildTestNode({ kind: 'group', width: 201 }).paths;
    expect(getPathBounds(tab.data)).toMatchObject({ width: 100, height: 18 });
    expect([tab.fill, body.fill]).toEqual(['#bdc1c1', '#d2d7d7']);
  });

  it('grows the tab around text at the top', () => {
    const [tab] = buildTestNode({ kind: 'group', label: '顧客管理', fontSize: 20 }).paths;
    expect(getPathBounds(tab.data)).toMatchObject({ width: 88, height: 24 });
  });

  it('starts the text at y 2', () => {
    expect(buildTestNode({ kind: 'group', label: 'Name' }).labelBounds.y).toBe(2);
  });

  it('can be a plain rectangle', () => {
    expect(buildTestNode({ kind: 'group', borderType: 'rectangle' }).paths).toMatchObject([
      { data: RECTANGLE },
    ]);
  });
});

describe('notes', () => {
  it('cuts the bottom right corner', () => {
    expect(buildTestNode({ kind: 'note' }).paths[0].data).toContain('L119.5,41.5L106.5,54.5');
  });

  it('has a text margin of 5', () => {
    expect(buildTestNode({ kind: 'note', label: 'Text', textAlignment: 'left' }).labelBounds).toMatchObject({
      x: 5,
      y: 5,
    });
  });

  it('keeps its fill without a border', () => {
    expect(buildTestNode({ kind: 'note', borderType: 'none' }).paths).toMatchObject([
      { fill: '#ffffff', stroke: undefined },
    ]);
  });

  it('shows no gradient as a rectangle', () => {
    expect(buildTestNode({ kind: 'note', borderType: 'rectangle', gradientEdge: 'top' }).paths[0].fill).toBe(
      '#ffffff',
    );
  });
});

describe('view references', () => {
  function buildReference(type) {
    return buildTestNode(
      { kind: 'viewRef', refId: 'target' },
      { views: [createView({ id: 'target', name: 'Overview', type })] },
    );
  }

  it("shows the target's name and a blue icon", () => {
    expect(buildReference('archimate').primitives).toMatchObject([
      { fill: '#dcebeb' },
      { stroke: '#1469ab' },
      { lines: [{ text: 'Overview' }] },
    ]);
  });

  it('has an icon for each type of view', () => {
    const icons = ['archimate', 'sketch', 'canvas'].map((type) => buildReference(type).paths[1].data);
    expect(new Set(icons).size).toBe(3);
  });
});

describe('sketch and canvas objects', () => {
  it('indents the text of a sketch sticky by 10', () => {
    expect(buildTestNode({ kind: 'sketchSticky', label: 'Text', textAlignment: 'left' }).labelBounds.x).toBe(
      10,
    );
  });

  it('strokes a sketch actor in its fill color, above its name', () => {
    const actor = buildTestNode({ kind: 'sketchActor', label: 'Name', height: 100, fillColor: '#ff0000' });
    expect(actor.paths).toMatchObject([{ fill: undefined, stroke: '#ff0000', strokeWidth: 2 }]);
    expect(actor.labelBounds.y).toBe(86);
  });

  it('outlines a canvas block only in its border color', () => {
    expect(buildTestNode({ kind: 'canvasBlock' }).paths[0].stroke).toBeUndefined();
    expect(buildTestNode({ kind: 'canvasBlock', borderColor: '#123456' }).paths[0].stroke).toBe('#123456');
  });

  it('shades a canvas sticky and lightens two of its edges', () => {
    expect(
      buildTestNode({ kind: 'canvasSticky', fillColor: '#5a5af0', borderColor: '#525252' }).paths,
    ).toMatchObject([
      { fill: { startColor: '#5a5af0', endColor: '#6464ff' }, stroke: '#525252' },
      { stroke: '#646464' },
    ]);
  });

  it('does not split a word in a canvas object', () => {
    expect(
      buildTestNode({ kind: 'canvasSticky', width: 40, label: 'Insurance' }).texts[0].lines,
    ).toHaveLength(1);
  });
});
