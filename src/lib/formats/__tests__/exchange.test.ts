import { describe, expect, it } from 'vitest';

import { writeExchangeItem, writeExchangeModel, writeLibraryModel } from '@/test/fixtures/exchange-file';
import { writeTag, writeTextTag } from '@/test/fixtures/native-file';

import { getOccurrences } from '../../model/lookup';
import { readFile, readFileModel } from './read-fixture';

const ELEMENTS = ['a', 'b'].map((id) => writeExchangeItem('element', 'Goal', { id }));

const writeNode = (typeName, attributes, ...children) =>
  writeExchangeItem('node', typeName, { id: 'node', x: 0, y: 0, w: 100, h: 50, ...attributes }, ...children);

function readViewModel(...children) {
  return readFileModel(
    writeExchangeModel({
      elements: ELEMENTS,
      relationships: [
        writeExchangeItem('relationship', 'Composition', { id: 'part', source: 'a', target: 'b' }),
      ],
      views: [writeExchangeItem('view', 'Diagram', { id: 'view' }, ...children)],
    }),
  );
}

const readView = async (...children) => (await readViewModel(...children)).views.get('view');

describe('exchange model', () => {
  it.each([
    [{}, '3.0'],
    [{ xmlns: 'http://www.opengroup.org/xsd/archimate/3.2/' }, '3.2'],
    [{ 'xsi:schemaLocation': 'ns http://www.opengroup.org/xsd/archimate/3.1/archimate3_Diagram.xsd' }, '3.1'],
  ])('with the root attributes %o has version %s', async (rootAttributes, formatVersion) => {
    expect(await readFile(writeExchangeModel({ rootAttributes }))).toMatchObject({
      format: 'exchange',
      formatVersion,
    });
  });

  it('names properties by definitions that follow them', async () => {
    const { elements } = await readFileModel(writeLibraryModel());
    expect(elements.get('lending').properties).toEqual([{ key: 'Owner', value: 'Front desk' }]);
  });

  it('puts listed items in their folder', async () => {
    const { folders, views, elements } = await readFileModel(writeLibraryModel());
    expect(folders.get(views.get('loans').folderId).name).toBe('Views');
    expect(elements.get('catalog').folderId).toBeNull();
  });

  it.each([
    ['de', 'Ziel'],
    ['ja', 'Doel'],
  ])('in language %s selects the name %s', async (language, expected) => {
    const names = [
      writeTextTag('name', 'Doel', { 'xml:lang': 'nl' }),
      writeTextTag('name', '\n Ziel ', { 'xml:lang': 'DE-ch' }),
    ];
    const xml = writeExchangeModel({
      elements: [writeExchangeItem('element', 'Goal', { id: 'a' }, ...names)],
    });
    expect((await readFileModel(xml, language)).elements.get('a').name).toBe(expected);
  });

  it('reads the specialization property as a specialization', async () => {
    const property = writeTag(
      'property',
      { propertyDefinitionRef: 'specialization' },
      writeTextTag('value', 'Target'),
    );
    const element = writeExchangeItem('element', 'Goal', { id: 'a' }, writeTag('properties', {}, property));
    const { elements } = await readFileModel(writeExchangeModel({ elements: [element] }));
    expect(elements.get('a')).toMatchObject({ specialization: 'Target', properties: [] });
  });

  it.each([
    ['Access', {}, { type: 'access', accessType: 'access' }],
    ['Access', { accessType: 'ReadWrite' }, { accessType: 'readwrite' }],
    ['Influence', { modifier: '-' }, { influenceStrength: '-' }],
    ['Association', { isDirected: 1 }, { isDirected: true }],
  ])('reads %s with %o', async (typeName, attributes, expected) => {
    const relationship = writeExchangeItem('relationship', typeName, {
      id: 'r',
      source: 'a',
      target: 'b',
      ...attributes,
    });
    const model = await readFileModel(
      writeExchangeModel({ elements: ELEMENTS, relationships: [relationship] }),
    );
    expect(model.relationships.get('r')).toMatchObject(expected);
  });

  it('reads the names of schema 2.1', async () => {
    const { model, formatVersion } = await readFile(`
      <model xmlns="http://www.opengroup.org/xsd/archimate" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance">
        <elements><element identifier="j" xsi:type="Junction"><label>Either</label><properties>
          <property identifierref="propid-junctionType"><value>OR</value></property>
        </properties></element></elements>
        <relationships><relationship identifier="r" xsi:type="UsedByRelationship" source="j" target="j"/></relationships>
        <organization><item identifier="f"><label>Other</label><item identifierref="j"/></item></organization>
        <propertydefs><propertydef identifier="propid-junctionType" name="Kind"/></propertydefs>
        <views><view identifier="v"><node identifier="g" type="group"/><node identifier="n" elementref="j"/>
          <connection identifier="c" relationshipref="r" source="n" target="n"/>
        </view></views>
      </model>`);
    expect(formatVersion).toBe('2.1');
    expect(model.elements.get('j')).toMatchObject({
      type: 'OrJunction',
      name: 'Either',
      folderId: 'f',
      properties: [{ key: 'Kind' }],
    });
    expect(model.views.get('v')).toMatchObject({
      nodes: [{ kind: 'group' }, { refId: 'j' }],
      connections: [{ relationshipId: 'r' }],
    });
  });
});

describe('exchange views', () => {
  it('converts absolute coordinates to relative ones', async () => {
    const child = writeNode('Element', { id: 'child', elementRef: 'a', x: 130, y: 75.5 });
    const { nodes } = await readView(writeNode('Container', { x: 100, y: -20 }, child));
    expect(nodes).toMatchObject([{ kind: 'group', x: 100, y: -20, children: [{ x: 30, y: 95.5 }] }]);
  });

  it('reads a label as a note or a view reference', async () => {
    const { nodes } = await readView(
      writeNode('Label', {}, writeTextTag('label', 'Two\nlines')),
      writeNode('Label', { id: 'link' }, writeTag('viewRef', { ref: 'view' })),
    );
    expect(nodes).toMatchObject([
      { kind: 'note', label: 'Two\nlines', textAlignment: 'left' },
      { kind: 'viewRef', refId: 'view' },
    ]);
  });

  it.each([
    ['<fillColor r="0" g="128" b="255" a="50"/>', { fillColor: '#0080ff', fillOpacity: 0.5 }],
    ['<lineColor r="1" g="2" b="3" a="0"/>', { lineColor: '#010203', lineOpacity: 0 }],
    ['<lineColor r="92" g="92" b="92"/>', { lineColor: undefined }],
    ['<fillColor r="red" g="0" b="0"/>', { fillColor: undefined }],
    [
      '<font size="12" style="bold italic"><color r="9" g="9" b="9"/></font>',
      { fontSize: 16, isBold: true, isItalic: true, fontColor: '#090909' },
    ],
    ['<font name="Lucida Grande" size="14"/>', { fontSize: 14 }],
  ])('reads the style %s', async (style, expected) => {
    const { nodes } = await readView(writeNode('Label', {}, writeTag('style', {}, style)));
    expect(nodes[0]).toMatchObject(expected);
  });

  it.each([
    [
      ['sourceAttachment', 'bendpoint', 'targetAttachment'],
      [50, 100, 150],
    ],
    [['sourceAttachment', 'targetAttachment'], [50]],
    [['sourceAttachment'], []],
  ])('turns %o into bendpoints', async (tagNames, expectedXs) => {
    const points = tagNames.map((tagName, index) => writeTag(tagName, { x: index * 100, y: 8 }));
    const line = writeExchangeItem(
      'connection',
      'Line',
      { id: 'line', source: 'node', target: 'node' },
      ...points,
    );
    const { connections } = await readView(line, writeNode('Label', {}));
    expect(connections[0].bendpoints).toEqual(expectedXs.map((x) => ({ x, y: 8 })));
  });

  it('omits a line without ends, with no warning', async () => {
    const model = await readViewModel(writeExchangeItem('connection', 'Line', { id: 'line' }));
    expect([model.views.get('view').connections, model.warnings]).toEqual([[], []]);
  });

  it('counts nesting as one occurrence of the relationship, with or without a connection', async () => {
    const nested = writeNode(
      'Element',
      { elementRef: 'a' },
      writeNode('Element', { id: 'child', elementRef: 'b' }),
    );
    const attributes = { id: 'line', relationshipRef: 'part', source: 'node', target: 'child' };
    for (const children of [
      [nested],
      [nested, writeExchangeItem('connection', 'Relationship', attributes)],
    ]) {
      expect(getOccurrences(await readViewModel(...children), 'part')).toEqual([
        { viewId: 'view', itemIds: [expect.any(String)] },
      ]);
    }
  });
});
