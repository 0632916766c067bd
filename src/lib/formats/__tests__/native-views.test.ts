import { describe, expect, it } from 'vitest';

import { MAX_COORDINATE } from '@/lib/model/diagram-content';
import {
  writeFeatures,
  writeFerryModel,
  writeNativeConnection,
  writeNativeItem,
  writeNativeModel,
  writeNativeNode,
  writeTag,
  writeTextTag,
} from '@/test/fixtures/native-file';

import { readFileModel } from './read-fixture';

async function readView(typeName, attributes, ...children) {
  const folder = writeTag(
    'folder',
    {},
    writeNativeItem(typeName, { id: 'view', ...attributes }, ...children),
    writeNativeItem('Goal', { id: 'goal', profiles: 'profile' }),
  );
  const profile = writeTag('profile', { id: 'profile', name: 'Target', imagePath: 'profile.png' });
  return (await readFileModel(writeNativeModel({}, folder, profile))).views.get('view');
}

async function readNode(typeName, attributes, ...children) {
  const node = writeNativeNode(typeName, { id: 'node', ...attributes }, ...children);
  return (await readView('ArchimateDiagramModel', {}, node)).nodes[0];
}

async function readConnection(attributes, ...children) {
  const connection = writeNativeConnection(
    { id: 'line', source: 'a', target: 'a', ...attributes },
    ...children,
  );
  return (await readView('ArchimateDiagramModel', {}, writeNativeNode('Note', { id: 'a' }, connection)))
    .connections[0];
}

describe('native views', () => {
  it('reads nested nodes, references and connections', async () => {
    const { nodes, connections } = (await readFileModel(writeFerryModel())).views.get('overview');
    expect(nodes).toMatchObject([
      { kind: 'element', refId: 'crew', x: 20, y: 40, width: 120, height: 55 },
      { kind: 'group', label: 'Quay', children: [{ refId: 'boarding', x: 20, y: 30 }] },
      { kind: 'viewRef', refId: 'details' },
    ]);
    expect(connections).toEqual([
      {
        id: 'performs-line',
        relationshipId: 'performs',
        sourceId: 'crew-node',
        targetId: 'boarding-node',
        bendpoints: [{ startX: 100, startY: 80, endX: -120, endY: 80 }],
      },
    ]);
  });

  it.each([
    ['SketchModel', {}, { type: 'sketch', router: 'manual', viewpoint: null }],
    ['CanvasModel', { connectionRouterType: 2 }, { type: 'canvas', router: 'manhattan' }],
    ['ArchimateDiagramModel', { viewpoint: 'application_usage' }, { viewpoint: 'Application Usage' }],
    ['ArchimateDiagramModel', { viewpoint: 'capability' }, { viewpoint: 'Capability Map' }],
    ['DiagramModel', { viewpoint: 7 }, { type: 'archimate', viewpoint: null }],
  ])('reads %s with %o', async (typeName, attributes, expected) => {
    expect(await readView(typeName, attributes)).toMatchObject(expected);
  });
});

describe('native nodes', () => {
  it('leaves default styles absent', async () => {
    const node = await readNode('Note', {
      alpha: 255,
      lineWidth: 1,
      textAlignment: 2,
      fillColor: 'red',
      font: 'x',
    });
    expect(node).toEqual({
      id: 'node',
      kind: 'note',
      refId: null,
      x: 0,
      y: 0,
      width: 120,
      height: 55,
      children: [],
    });
  });

  it.each([
    ['Note', 'note', 'Content'],
    ['SketchModelSticky', 'sketchSticky', 'Content'],
    ['CanvasModelBlock', 'canvasBlock', 'Content'],
    ['CanvasModelSticky', 'canvasSticky', 'Content'],
    ['Group', 'group', 'Name'],
    ['SketchModelActor', 'sketchActor', 'Name'],
    ['CanvasModelImage', 'image', undefined],
  ])('reads the kind and label of %s', async (typeName, kind, label) => {
    expect(await readNode(typeName, { name: 'Name' }, writeTextTag('content', 'Content'))).toMatchObject({
      kind,
      label,
    });
  });

  it.each([
    [
      { fillColor: '#102030', alpha: 51 },
      { fillColor: '#102030', fillOpacity: 0.2 },
    ],
    [
      { lineColor: '#ff0000', lineWidth: 3 },
      { lineColor: '#ff0000', lineWidth: 3 },
    ],
    [
      { textAlignment: 4, textPosition: 2 },
      { textAlignment: 'right', textPosition: 'bottom' },
    ],
    [
      { borderType: 2, borderColor: '#00ff00' },
      { borderType: 'none', borderColor: '#00ff00' },
    ],
    [
      { imagePath: 'a.png', imagePosition: 0 },
      { imagePath: 'a.png', imagePosition: 0 },
    ],
    [{ font: '1|Arial|12.0|3|WINDOWS|1' }, { fontSize: 16, isBold: true, isItalic: true }],
    [
      { font: '1|Menlo|14.0|0|COCOA|1', fontColor: '#0000ff' },
      { fontSize: 14, fontColor: '#0000ff' },
    ],
  ])('reads the attributes %o', async (attributes, expected) => {
    expect(await readNode('Note', attributes)).toMatchObject(expected);
  });

  it.each([
    [
      { lineAlpha: 0, lineStyle: 2 },
      { lineOpacity: 0, lineStyle: 'dotted' },
    ],
    [
      { gradient: 1, iconVisible: 2 },
      { gradientEdge: 'left', iconVisibility: 'never' },
    ],
    [
      { iconColor: '#123456', hideJunctionArrows: true },
      { iconColor: '#123456', hidesJunctionArrows: true },
    ],
    [{ labelExpression: '${type}' }, { labelExpression: '${type}' }],
    [{ deriveElementLineColor: false }, { lineColor: '#5c5c5c' }],
  ])('reads the features %o', async (features, expected) => {
    expect(await readNode('Note', {}, writeFeatures(features))).toMatchObject(expected);
  });

  it('reads a legend', async () => {
    const node = await readNode(
      'Note',
      {},
      writeFeatures({ legend: 'display=5,rows=900,offset=-20,sort=0' }),
    );
    expect(node.kind).toBe('legend');
    expect(node.legend).toEqual({
      showsElements: true,
      showsRelationships: false,
      showsElementSpecializations: true,
      showsRelationshipSpecializations: false,
      rowsPerColumn: 100,
      columnWidthOffset: -20,
      hasColoredIcons: true,
      sortOrder: 'name',
    });
  });

  it.each([
    [0, 'profile.png'],
    [1, 'own.png'],
  ])('with image source %i shows %s', async (imageSource, expected) => {
    const attributes = { archimateElement: 'goal', imagePath: 'own.png' };
    expect((await readNode('DiagramObject', attributes, writeFeatures({ imageSource }))).imagePath).toBe(
      expected,
    );
  });

  it.each([
    [
      { width: 0, height: -7 },
      { width: null, height: null },
    ],
    [
      { x: 'left', y: '', width: 'NaN', height: 'Infinity' },
      { x: 0, y: 0, width: null, height: null },
    ],
    [
      { x: -1e30, width: 1e30 },
      { x: -MAX_COORDINATE, width: MAX_COORDINATE },
    ],
  ])('repairs the bounds %o', async (bounds, expected) => {
    expect(await readNode('Note', bounds)).toMatchObject(expected);
  });

  it('reads a label of 1 MB', async () => {
    const label = 'salt & pepper '.repeat(75_000);
    expect((await readNode('Note', {}, writeTextTag('content', label))).label).toBe(label);
  });
});

describe('native connections', () => {
  it.each([
    [
      { name: 'Sends', textPosition: 0 },
      { relationshipId: null, label: 'Sends', labelAnchor: 'source' },
    ],
    [{ type: 4 + 16 + 128 }, { lineStyle: 'dotted', targetEnd: 'hollow', sourceEnd: 'open' }],
    [{ type: 255 }, { lineStyle: 'dashed', targetEnd: 'filled', sourceEnd: 'filled' }],
  ])('reads the attributes %o', async (attributes, expected) => {
    expect(await readConnection(attributes)).toMatchObject(expected);
  });

  it('reads label features', async () => {
    const connection = await readConnection(
      {},
      writeFeatures({ nameVisible: false, textRelativePosition: 1 + 16 }),
    );
    expect(connection).toMatchObject({ isLabelHidden: true, labelDirection: { x: 1, y: -1 } });
  });

  it('reads a connection that is stored inside another', async () => {
    const inner = writeNativeConnection({ id: 'inner', source: 'outer', target: 'a' });
    const outer = writeNativeConnection({ id: 'outer', source: 'a', target: 'a' }, inner);
    const { connections } = await readView('SketchModel', {}, writeNativeNode('Note', { id: 'a' }, outer));
    expect(connections.map(({ id }) => id)).toEqual(['outer', 'inner']);
  });
});
