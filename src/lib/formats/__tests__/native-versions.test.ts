import { describe, expect, it } from 'vitest';

import {
  writeNativeConnection,
  writeNativeItem,
  writeNativeModel,
  writeNativeNode,
  writeNativeView,
  writeTag,
} from '@/test/fixtures/native-file';

import { getFolderPath } from '../../model/lookup';
import { readFileModel } from './read-fixture';

const readItems = (version, ...items) =>
  readFileModel(writeNativeModel({ version }, writeTag('folder', {}, ...items)));

async function readNode(version, typeName, attributes, ...children) {
  const model = await readItems(
    version,
    writeNativeView({ id: 'view' }, writeNativeNode(typeName, { id: 'node', ...attributes }, ...children)),
    ...['Device', 'Grouping', 'Goal'].map((type) => writeNativeItem(type, { id: type })),
  );
  return model.views.get('view').nodes[0];
}

describe('old native versions', () => {
  it('accepts the namespace of Archi 2', async () => {
    const xml = writeNativeModel({ name: 'Old', 'xmlns:archimate': 'http://www.bolton.ac.uk/archimate' });
    expect((await readFileModel(xml)).name).toBe('Old');
  });

  it.each([
    ['Network', 'CommunicationNetwork'],
    ['CommunicationPath', 'Path'],
    ['InfrastructureService', 'TechnologyService'],
    ['BusinessActivity', 'BusinessProcess'],
    ['OrJunction', 'OrJunction'],
    ['UsedByRelationship', 'serving'],
    ['RealisationRelationship', 'realization'],
    ['SpecialisationRelationship', 'specialization'],
  ])('reads %s as %s', async (typeName, expected) => {
    const ends = typeName.endsWith('Relationship') ? { source: 'end', target: 'end' } : {};
    const model = await readItems(
      '3.1.1',
      writeNativeItem('Goal', { id: 'end' }),
      writeNativeItem(typeName, { id: 'a', ...ends }),
    );
    expect((model.elements.get('a') ?? model.relationships.get('a')).type).toBe(expected);
  });

  it.each([
    ['2.6.0', 'Note', { width: -1, height: 80 }, { width: null, height: null }],
    ['3.0.0', 'Note', { width: -1, height: 80 }, { width: null, height: 80 }],
    ['2.6.0', 'DiagramModelImage', { width: -1, height: 80 }, { width: null, height: 80 }],
    ['3.1.1', 'Note', {}, { textAlignment: 'left' }],
    ['3.1.1', 'Note', { textAlignment: 2 }, { textAlignment: undefined }],
    ['4.0.0', 'Note', {}, { textAlignment: undefined }],
    ['3.1.1', 'CanvasModelSticky', { textPosition: 5 }, { textPosition: 'middle', textAlignment: 'right' }],
    ['4.0.1', 'Group', { textAlignment: 2 }, { textAlignment: 'left' }],
    ['4.4.0', 'Group', { textAlignment: 2 }, { textAlignment: undefined }],
    ['4.0.1', 'DiagramObject', { archimateElement: 'Grouping' }, { textAlignment: 'left' }],
    ['4.4.0', 'Note', { alpha: 51 }, { fillOpacity: 0.2, lineOpacity: 0.2 }],
    ['4.9.0', 'DiagramObject', { archimateElement: 'Device' }, { hasAlternativeFigure: true }],
    ['4.9.0', 'DiagramObject', { archimateElement: 'Device', type: 1 }, { hasAlternativeFigure: undefined }],
    ['4.9.0', 'DiagramObject', { archimateElement: 'Goal' }, { hasAlternativeFigure: undefined }],
    ['10.0.0', 'DiagramObject', { archimateElement: 'Device', type: 1 }, { hasAlternativeFigure: true }],
    [undefined, 'DiagramObject', { archimateElement: 'Device' }, { hasAlternativeFigure: true }],
  ])('in version %s converts a %s with %o', async (version, typeName, attributes, expected) => {
    expect(await readNode(version, typeName, attributes)).toMatchObject(expected);
  });

  it.each([
    ['3.1.0', 28],
    ['3.1.1', 10],
  ])("in version %s puts a group's child with y 10 at y %i", async (version, expected) => {
    const group = await readNode(version, 'Group', {}, writeNativeNode('Note', { id: 'child', y: 10 }));
    expect(group.children[0].y).toBe(expected);
  });

  it('replaces default names by the text of the connection', async () => {
    const ends = { source: 'a', target: 'a' };
    const node = writeNativeNode(
      'Note',
      { id: 'a' },
      writeNativeConnection({ id: 'line', relationship: 'labeled', text: 'Pays', ...ends }),
      writeNativeConnection({ id: 'plain', name: 'Connection', ...ends }),
    );
    const model = await readItems(
      '2.0.0',
      writeNativeItem('Goal', { id: 'a' }),
      ...['unlabeled', 'labeled'].map((id) =>
        writeNativeItem('UsedByRelationship', { id, name: 'Used By relation', ...ends }),
      ),
      writeNativeView({ id: 'view' }, node),
    );
    expect([...model.relationships.values()].map(({ name }) => name)).toEqual(['', 'Pays']);
    expect(model.views.get('view').connections).toMatchObject([
      { relationshipId: 'labeled' },
      { label: undefined },
    ]);
  });

  it.each([
    ['Connectors', 'Junction', 'Other'],
    ['Technology', 'Device', 'Technology & Physical'],
    ['Business', 'Location', 'Other'],
    ['Business', 'Value', 'Motivation'],
  ])('moves from %s a %s to %s', async (name, typeName, expected) => {
    const folder = writeTag('folder', { name }, writeNativeItem(typeName, { id: 'a' }));
    const model = await readFileModel(writeNativeModel({ version: '3.1.1' }, folder));
    expect(getFolderPath(model, model.elements.get('a').folderId)).toEqual([expected]);
  });
});
