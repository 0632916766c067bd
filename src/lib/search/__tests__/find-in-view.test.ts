import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildScene } from '@/lib/diagram/build-scene';
import { createElement, createModel, createNode, createView } from '@/test/fixtures/model-builder';

import { buildFindIndex, findMatches, stepMatchIndex } from '../find-in-view';

/** Stacks `nodes` in one column, so that their order is the reading order. */
function createIndex(nodes, elements = []) {
  const view = createView({ nodes: nodes.map((node, index) => createNode({ y: index * 100, ...node })) });
  const views = [view, createView({ id: 'target', name: 'Billing overview' })];
  const model = createModel({ views, elements: elements.map(createElement) });
  return buildFindIndex(model, buildScene(model, view));
}

function listMatches(index, query) {
  return findMatches(index, query).map(({ node, field }) => `${node.id} ${field}`);
}

describe('findMatches', () => {
  const index = createIndex(
    [
      { id: 'n-00de7a', refId: 'e-4711' },
      { id: 'n2', refId: 'e-0815', labelExpression: 'Step 1: ${name}' },
      { id: 'n3', label: 'Ask the\nhelp desk' },
      { id: 'n4', kind: 'viewRef', refId: 'target' },
      {
        id: 'n5',
        kind: 'group',
        label: 'Back office',
        labelExpression: 'Zone B',
        children: [createNode({ id: 'n6', children: [createNode({ id: 'n7', label: 'Ticket 4711' })] })],
      },
      { id: 'de' },
    ],
    [
      { id: 'e-4711', name: 'Customer' },
      { id: 'e-0815', name: 'Shipping' },
    ],
  );

  it.each([
    ['the name of an element', 'custom', ['n-00de7a name']],
    ['the result of a label expression', 'step 1', ['n2 label']],
    ['the text of a note', 'the help', ['n3 name']],
    ['a view reference', 'billing', ['n4 name']],
    ['the name of a group that displays other text', 'back office', ['n5 name']],
    ['a deeply nested node', 'ticket', ['n7 name']],
    ['a part of a node ID', '0DE7', ['n-00de7a id']],
    ['a part of an element ID', '0815', ['n2 id']],
    ['a short part of an ID if no name matches', '7a', ['n-00de7a id']],
    ['nothing for whitespace', '  ', []],
  ])('finds %s', (_, query, expected) => {
    expect(listMatches(index, query)).toEqual(expected);
  });

  it('lists ID-only matches after the others', () => {
    expect(listMatches(index, '4711')).toEqual(['n7 name', 'n-00de7a id']);
  });

  it('omits partial ID matches, but not a whole ID, if a short query matches a name', () => {
    expect(listMatches(index, 'de')).toEqual(['n3 name', 'de id']);
  });

  it('returns the ID that matched', () => {
    expect(findMatches(index, '0815')[0].text).toBe('e-0815');
  });

  it('finds exactly the labels that contain the query, in reading order', () => {
    const word = fc.string({ unit: fc.constantFrom(...'xyXY.*'), minLength: 1, maxLength: 4 });
    fc.assert(
      fc.property(fc.array(word), word, (labels, query) => {
        const nodes = labels.map((label, nodeIndex) => ({ id: `n${nodeIndex}`, label }));
        const expected = nodes.filter(({ label }) => label.toLowerCase().includes(query.toLowerCase()));
        expect(listMatches(createIndex(nodes), query)).toEqual(expected.map(({ id }) => `${id} name`));
      }),
    );
  });
});

describe('stepMatchIndex', () => {
  it.each([
    [0, 1, 1],
    [3, 1, 0],
    [0, -1, 3],
    [-1, 1, 0],
    [-1, -1, 3],
  ] as const)('from %i by %i of four gives %i', (index, step, expected) => {
    expect(stepMatchIndex(index, step, 4)).toBe(expected);
  });
});
