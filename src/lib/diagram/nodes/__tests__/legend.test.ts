import { describe, expect, it } from 'vitest';

import { DEFAULT_LEGEND_OPTIONS } from '@/lib/model/diagram-content';
import {
  createConnection,
  createElement,
  createNode,
  createRelationship,
} from '@/test/fixtures/model-builder';

import { buildTestNode } from './build-test-node';

function buildLegend(options = {}, overrides = {}) {
  const elements = [
    createElement({ id: 'server', type: 'Node', specialization: 'App server' }),
    createElement({ id: 'object', type: 'DataObject' }),
    createElement({ id: 'other-object', type: 'DataObject' }),
    createElement({ id: 'resource', type: 'Resource' }),
  ];
  return buildTestNode(
    {
      kind: 'legend',
      width: null,
      height: null,
      legend: { ...DEFAULT_LEGEND_OPTIONS, ...options },
      ...overrides,
    },
    {
      elements: [...elements, createElement({ id: 'unused', type: 'Goal' })],
      relationships: [createRelationship({ type: 'access' })],
    },
    {
      nodes: elements.map(({ id }) => createNode({ id: `${id}-node`, refId: id })),
      connections: [createConnection({ relationshipId: 'relationship' })],
    },
  );
}

function getLines(legend) {
  return legend.texts.flatMap((text) => text.lines);
}

describe('a legend', () => {
  it.each([
    [{}, ['Resource', 'Data Object', 'App server', 'Access relation']],
    [{ sortOrder: 'name' }, ['App server', 'Data Object', 'Resource', 'Access relation']],
    [{ showsElementSpecializations: false }, ['Resource', 'Data Object', 'Node', 'Access relation']],
    [{ showsElements: false, showsRelationships: false }, ['App server']],
  ])('with %j lists %j', (options, expectedLabels) => {
    expect(getLines(buildLegend(options)).map((line) => line.text)).toEqual(expectedLabels);
  });

  it('sorts the types of one layer by name', () => {
    const elements = ['Node', 'Artifact'].map((type) => createElement({ id: type, type }));
    const nodes = elements.map(({ id }) => createNode({ id: `${id}-node`, refId: id }));
    const legend = buildTestNode({ kind: 'legend', legend: DEFAULT_LEGEND_OPTIONS }, { elements }, { nodes });
    expect(getLines(legend).map((line) => line.text)).toEqual(['Artifact', 'Node']);
  });

  it('fills one column after the other', () => {
    const legend = buildLegend({ rowsPerColumn: 3, columnWidthOffset: 10 });
    expect(getLines(legend)).toMatchObject([{ x: 31, y: 20 }, { y: 42 }, { y: 64 }, { x: 154, y: 20 }]);
    expect(legend.bounds).toMatchObject({ width: 256, height: 76 });
  });

  it('fills icons only with colored icons', () => {
    const hasLayerFill = (legend) => legend.paths.some((path) => path.fill === '#b5ffff');
    expect(hasLayerFill(buildLegend())).toBe(true);
    expect(hasLayerFill(buildLegend({ hasColoredIcons: false }))).toBe(false);
  });

  it('clips the row at its edge and omits the rest', () => {
    const legend = buildLegend({}, { height: 35 });
    expect(legend.texts.map((text) => text.clip)).toEqual([undefined, legend.bounds]);
  });
});
