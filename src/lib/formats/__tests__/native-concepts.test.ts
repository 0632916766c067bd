import { describe, expect, it } from 'vitest';

import {
  writeFerryModel,
  writeNativeItem,
  writeNativeModel,
  writeNativeNode,
  writeNativeView,
  writeTag,
  writeTextTag,
} from '@/test/fixtures/native-file';

import { ELEMENT_TYPES, isJunction, RELATIONSHIP_TYPES } from '../../model/element-types';
import { getFolderPath } from '../../model/lookup';
import { readFile, readFileModel } from './read-fixture';

const readItems = (...items) =>
  readFileModel(writeNativeModel({}, writeTag('folder', { id: 'folder' }, ...items)));

async function readRelationship(typeName, attributes = {}) {
  const model = await readItems(
    writeNativeItem('Node', { id: 'a' }),
    writeNativeItem(typeName, { id: 'r', source: 'a', target: 'a', ...attributes }),
  );
  return model.relationships.get('r');
}

describe('native model', () => {
  it('reports the format and its version', async () => {
    expect(await readFile(writeFerryModel())).toMatchObject({ format: 'archimate', formatVersion: '5.0.0' });
  });

  it('reads the purpose as the documentation of the model', async () => {
    const model = await readFileModel(writeNativeModel({ name: 'Port' }, writeTextTag('purpose', 'Scope')));
    expect(model).toMatchObject({ id: 'model', name: 'Port', documentation: 'Scope' });
  });

  it('gives a folder with a repeated ID its own ID', async () => {
    const inner = writeTag('folder', { id: 'same', name: 'Inner' }, writeNativeItem('Goal', { id: 'goal' }));
    const model = await readFileModel(
      writeNativeModel({}, writeTag('folder', { id: 'same', name: 'Outer' }, inner)),
    );
    expect(getFolderPath(model, model.elements.get('goal').folderId)).toEqual(['Outer', 'Inner']);
  });

  it('warns about a model with more than 20,000 elements', async () => {
    const elements = Array.from({ length: 20_001 }, (_, id) => writeNativeItem('Goal', { id }));
    const model = await readItems(elements.join(''));
    expect(model.warnings).toEqual([{ kind: 'largeModel', elementCount: 20_001 }]);
  });
});

describe('native elements', () => {
  it('reads every field', async () => {
    const { elements } = await readFileModel(writeFerryModel());
    expect(elements.get('boarding')).toEqual({
      kind: 'element',
      id: 'boarding',
      name: 'Boarding',
      type: 'BusinessProcess',
      layer: 'business',
      documentation: 'Check tickets.\n  Count cars > 2 m.',
      properties: [{ key: 'Code', value: 'FER-01' }],
      specialization: null,
      folderId: 'business',
    });
  });

  it('reads every type', async () => {
    const types = ELEMENT_TYPES.filter((type) => type !== 'Unknown' && !isJunction(type));
    const { elements } = await readItems(...types.map((type) => writeNativeItem(type, { id: type })));
    expect([...elements.values()].map(({ type }) => type)).toEqual(types);
  });

  it.each([
    [undefined, 'AndJunction'],
    ['or', 'OrJunction'],
  ])('reads a junction of type %s as %s', async (type, expected) => {
    const { elements } = await readItems(writeNativeItem('Junction', { id: 'junction', type }));
    expect(elements.get('junction').type).toBe(expected);
  });

  it('takes the specialization from a profile that follows it', async () => {
    expect((await readFileModel(writeFerryModel())).elements.get('crew').specialization).toBe('Team');
  });

  it('keeps IDs that look like numbers or object members', async () => {
    const ids = ['007', '1e3', '__proto__', 'constructor'];
    const { elements } = await readItems(...ids.map((id) => writeNativeItem('Goal', { id })));
    expect([...elements.keys()]).toEqual(ids);
  });

  it('turns escaped Windows line ends into line feeds', async () => {
    const { elements } = await readItems(
      writeNativeItem('Goal', { id: 'a' }, writeTextTag('documentation', ' x\r\ny ')),
    );
    expect(elements.get('a').documentation).toBe(' x\ny ');
  });

  it('keeps the first declaration of an ID', async () => {
    const model = await readItems(
      ...['First', 'Second', 'Third'].map((name) => writeNativeItem('Goal', { id: 'a', name })),
    );
    expect(model.elements.get('a').name).toBe('First');
    expect(model.warnings).toEqual([{ kind: 'duplicateId', id: 'a' }]);
  });
});

describe('native relationships', () => {
  it.each(RELATIONSHIP_TYPES)('reads %s', async (type) => {
    const relationship = await readRelationship(`${type[0].toUpperCase()}${type.slice(1)}Relationship`);
    expect([relationship.type, relationship.unknownTypeName]).toEqual([type, undefined]);
  });

  it.each([
    ['Access', {}, { accessType: 'write' }],
    ['Access', { accessType: 1 }, { accessType: 'read' }],
    ['Access', { accessType: 2 }, { accessType: 'access' }],
    ['Access', { accessType: 3 }, { accessType: 'readwrite' }],
    ['Influence', { strength: '++' }, { influenceStrength: '++' }],
    ['Association', { directed: true }, { isDirected: true }],
  ])('reads %s with %o', async (typeName, attributes, expected) => {
    expect(await readRelationship(`${typeName}Relationship`, attributes)).toMatchObject(expected);
  });
});

describe('unknown types', () => {
  it('loads elements with one warning per type', async () => {
    const model = await readItems(
      writeNativeItem('Robot', { id: 'a' }),
      writeNativeItem('Robot', { id: 'b' }),
    );
    expect(model.elements.get('a')).toMatchObject({
      type: 'Unknown',
      layer: 'other',
      unknownTypeName: 'Robot',
    });
    expect(model.warnings).toEqual([{ kind: 'unknownType', typeName: 'Robot', count: 2 }]);
  });

  it('loads a relationship as an association', async () => {
    expect(await readRelationship('Orbit')).toMatchObject({ type: 'association', unknownTypeName: 'Orbit' });
  });

  it('loads views and nodes', async () => {
    const model = await readItems(
      writeNativeItem('Poster', { id: 'poster' }, writeNativeNode('Note', { id: 'note' })),
      writeNativeView({ id: 'view' }, writeNativeNode('Lane', { id: 'lane', name: 'Lane 1' })),
    );
    expect(model.views.get('poster').nodes).toMatchObject([{ id: 'note' }]);
    expect(model.views.get('view').nodes).toMatchObject([{ kind: 'group', label: 'Lane 1' }]);
    expect(model.warnings).toMatchObject([{ typeName: 'Poster' }, { typeName: 'Lane' }]);
  });
});
