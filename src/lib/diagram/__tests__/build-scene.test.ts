import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sceneToSvg } from '@/lib/export/scene-to-svg';
import { ELEMENT_TYPES } from '@/lib/model/element-types';
import {
  createConnection,
  createElement,
  createModel,
  createNode,
  createView,
} from '@/test/fixtures/model-builder';
import { createScene } from '@/test/fixtures/scene-builder';

import { getScene } from '../build-scene';

function createGroup(overrides) {
  return createNode({ kind: 'group', width: 200, height: 100, ...overrides });
}

describe('buildScene', () => {
  it('adds the offsets of all ancestors', () => {
    const inner = createGroup({ id: 'inner', x: 10, y: 20, children: [createNode({ x: 1, y: 2 })] });
    const scene = createScene([createGroup({ id: 'outer', x: 100, y: 200, children: [inner] })]);
    expect(scene.itemsById.get('node')).toMatchObject({ parentId: 'inner', bounds: { x: 111, y: 222 } });
  });

  it('paints a parent before its children, and these before its next sibling', () => {
    const scene = createScene([
      createGroup({ id: 'first', children: [createNode({ id: 'child' })] }),
      createNode({ id: 'last' }),
    ]);
    expect(scene.nodes.map((node) => node.id)).toEqual(['first', 'child', 'last']);
  });

  it('clips a child that overflows its parent', () => {
    const [, child] = createScene([
      createGroup({ id: 'group', children: [createNode({ x: 150, label: 'Text' })] }),
    ]).nodes;
    const expectedClip = { x: 150, y: 0, width: 50, height: 55 };
    expect(child.visibleBounds).toEqual(expectedClip);
    expect(child.primitives.map((primitive) => primitive.clip)).toEqual([expectedClip, expectedClip]);
  });

  it('does not clip a child inside its parent', () => {
    const [, child] = createScene([
      createGroup({ id: 'group', children: [createNode({ label: 'Text' })] }),
    ]).nodes;
    expect(child.primitives.map((primitive) => primitive.clip)).toEqual([undefined, undefined]);
  });

  it('neither draws nor makes room for a child outside its parent', () => {
    const scene = createScene([createGroup({ id: 'group', children: [createNode({ x: 5000 })] })]);
    expect(scene.nodes[1].primitives).toEqual([]);
    expect(scene.bounds).toEqual({ x: -20, y: -20, width: 240, height: 140 });
  });

  it('includes connections in its bounds', () => {
    const nodes = [createNode({ id: 'source-node' }), createNode({ id: 'target-node', x: 300 })];
    const { bounds } = createScene(nodes, [createConnection({ bendpoints: [{ x: 200, y: 500 }] })]);
    expect(bounds.y + bounds.height).toBeGreaterThanOrEqual(520);
  });

  it('gives an empty view an area', () => {
    expect(createScene([]).bounds).toEqual({ x: 0, y: 0, width: 400, height: 300 });
  });

  it('finds the first node of a repeated ID', () => {
    const scene = createScene([createNode({ id: '__proto__', x: 1 }), createNode({ id: '__proto__', x: 2 })]);
    expect(scene.itemsById.get('__proto__').bounds.x).toBe(1);
  });

  it('yields decimal numbers for any bounds, line width and font size', () => {
    const number = fc.oneof(fc.double(), fc.integer({ min: -5, max: 60 }));
    const style = fc.record({
      x: number,
      y: number,
      width: number,
      height: number,
      lineWidth: fc.integer(),
      fontSize: fc.integer(),
      hasAlternativeFigure: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.constantFrom(...ELEMENT_TYPES), style, (type, overrides) => {
        const node = createNode({ refId: 'element', ...overrides });
        const svg = sceneToSvg(
          createScene([node], [], { elements: [createElement({ type, name: 'Two words' })] }),
        );
        expect(svg).not.toMatch(/NaN|Infinity|\de[+-]\d|(width|height)="-/);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('getScene', () => {
  const views = Array.from({ length: 20 }, (_, index) => createView({ id: `view-${index}` }));

  it('keeps a scene that is in use', () => {
    const model = createModel({ views });
    const scene = getScene(model, views[0]);
    for (const view of views) {
      getScene(model, view);
      expect(getScene(model, views[0])).toBe(scene);
    }
  });

  it('releases the least recently used scene', () => {
    const model = createModel({ views });
    const [firstScene] = views.map((view) => getScene(model, view));
    expect(getScene(model, views[0])).not.toBe(firstScene);
  });
});
