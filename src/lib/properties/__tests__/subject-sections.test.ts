import { describe, expect, it } from 'vitest';

import { createElement, createModel, createRelationship, createView } from '@/test/fixtures/model-builder';
import { orderModel } from '@/test/fixtures/order-model';

import { resolveSubject } from '../resolve-subject';
import { flattenSections } from '../rows';
import { buildSections } from '../subject-sections';

function buildRows(subject, { model = orderModel, viewId = 'overview', expandedSections = [] } = {}): any[] {
  const sections = buildSections(
    model,
    resolveSubject(model, subject),
    model.views.get(viewId) ?? null,
    'en',
  );
  return flattenSections(sections, expandedSections);
}

const getSectionRows = (rows, section) => rows.filter((row) => new RegExp(`^${section}:\\d`).test(row.key));
const getOtherEndIds = (rows, section) => getSectionRows(rows, section).map((row) => row.otherEnd.id);
const getItemIds = (rows, section) => getSectionRows(rows, section).map((row) => row.item.id);
const createConceptSubject = (id) => ({ kind: 'concept', id });
const createItemSubject = (id) => ({ kind: 'item', id, viewId: 'overview' });

function buildElementRows(overrides, expandedSections = []) {
  const model = createModel({ elements: [createElement(overrides)] });
  return buildRows(createConceptSubject('element'), { model, expandedSections });
}

describe('an element', () => {
  it('has its relationships split into on the view and elsewhere', () => {
    const rows = buildRows(createConceptSubject('packing'));
    expect(getOtherEndIds(rows, 'relationshipsOnView')).toEqual(['wrapping', 'shipping']);
    expect(getOtherEndIds(rows, 'relationshipsElsewhere')).toEqual(['archive', 'stock']);
  });

  it('has a section for relationships whose other end is on the view without a connection', () => {
    const rows = buildRows(createConceptSubject('packing'), { viewId: 'detail' });
    expect(getSectionRows(rows, 'relationshipsOnView')).toMatchObject([
      { otherEnd: { id: 'stock' }, direction: 'incoming' },
    ]);
    expect(getSectionRows(rows, 'relationshipsNotDrawn')).toMatchObject([
      { otherEnd: { id: 'shipping' }, direction: 'outgoing' },
    ]);
  });

  it('lists its views in browser order with the number of occurrences', () => {
    expect(getSectionRows(buildRows(createConceptSubject('packing')), 'views')).toMatchObject([
      { view: { name: 'Detail' }, occurrenceCount: 2 },
      { view: { name: 'Overview' }, occurrenceCount: 1 },
    ]);
  });

  it('has no list of views if it is on none', () => {
    expect(getSectionRows(buildRows(createConceptSubject('archive')), 'views')).toEqual([]);
  });

  it('repeats a name that the header can truncate', () => {
    const name = 'A requirement that is written as one whole long sentence';
    expect(getSectionRows(buildElementRows({ name }), 'name')).toMatchObject([{ text: name }]);
  });
});

describe('collapsing', () => {
  const properties = Array.from({ length: 12 }, (_, index) => ({ key: `Key ${index}`, value: 'Value' }));
  const leaves = Array.from({ length: 2000 }, (_, index) =>
    createElement({ id: `leaf-${index}`, name: `Leaf ${index}` }),
  );
  const hubModel = createModel({
    elements: [createElement({ id: 'hub' }), ...leaves],
    relationships: leaves
      .map(({ id }) => createRelationship({ id: `to-${id}`, sourceId: 'hub', targetId: id }))
      .reverse(),
  });

  it('shows the start of long documentation and a toggle', () => {
    const rows = buildElementRows({ documentation: 'word '.repeat(1000) });
    expect(rows.slice(0, 2)).toMatchObject([
      { kind: 'text', text: expect.stringMatching(/^.{100,181}$/) },
      { kind: 'toggle', isExpanded: false },
    ]);
  });

  it('shows three of twelve properties, under the full count', () => {
    const rows = buildElementRows({ properties });
    expect(rows[0]).toMatchObject({ kind: 'header', count: 12 });
    expect(getSectionRows(rows, 'properties')).toHaveLength(3);
  });

  it('shows all properties once expanded', () => {
    expect(getSectionRows(buildElementRows({ properties }, ['properties']), 'properties')).toHaveLength(12);
  });

  it('has no toggle for a few short properties', () => {
    expect(buildElementRows({ properties: properties.slice(0, 5) }).map((row) => row.kind)).not.toContain(
      'toggle',
    );
  });

  it('shortens a long value, and continues it in further rows once expanded', () => {
    const element = { properties: [{ key: 'Log', value: 'x'.repeat(5000) }] };
    expect(getSectionRows(buildElementRows(element), 'properties')[0].displayedValue).toHaveLength(181);
    const [first, second] = getSectionRows(buildElementRows(element, ['properties']), 'properties');
    expect(first.displayedValue + second.text).toBe(element.properties[0].value);
  });

  it('shows ten of 2,000 relationships', () => {
    expect(
      getSectionRows(buildRows(createConceptSubject('hub'), { model: hubModel }), 'relationships'),
    ).toHaveLength(10);
  });

  it('shows all relationships in numeric name order once expanded', () => {
    const rows = buildRows(createConceptSubject('hub'), {
      model: hubModel,
      expandedSections: ['relationships'],
    });
    expect(getOtherEndIds(rows, 'relationships')).toEqual(leaves.map(({ id }) => id));
  });
});

describe('a relationship', () => {
  it('has its access type and both ends', () => {
    const rows = buildRows(createConceptSubject('access'));
    expect(getSectionRows(rows, 'details')).toMatchObject([{ accessType: 'read' }]);
    expect(getSectionRows(rows, 'ends')).toMatchObject([
      { role: 'source', concept: { id: 'packing' } },
      { role: 'target', concept: { id: 'archive' } },
    ]);
  });

  it('has its influence strength', () => {
    const model = createModel({
      relationships: [createRelationship({ type: 'influence', influenceStrength: '++' })],
    });
    const rows = buildRows(createConceptSubject('relationship'), { model });
    expect(getSectionRows(rows, 'details')).toMatchObject([{ name: 'strength', value: '++' }]);
  });
});

describe('an item of a view', () => {
  it('shows the text of a note and what it is connected to', () => {
    const rows = buildRows(createItemSubject('note'));
    expect(rows[0].text).toBe('Closed on Sundays');
    expect(getItemIds(rows, 'connectedShapes')).toEqual(['shipping-node']);
  });

  it('lists the content of a group', () => {
    expect(getItemIds(buildRows(createItemSubject('group')), 'nestedShapes')).toEqual(['note']);
  });

  it('lists both ends of a plain connection', () => {
    expect(getItemIds(buildRows(createItemSubject('plain-line')), 'ends')).toEqual(['note', 'shipping-node']);
  });
});

describe('a view', () => {
  const rows = buildRows({ kind: 'view', id: 'overview' });

  it('has its folder path and viewpoint', () => {
    expect(getSectionRows(rows, 'details')).toMatchObject([{ value: 'Sales' }, { viewpoint: 'Layered' }]);
  });

  it('lists its shapes in reading order', () => {
    expect(getItemIds(rows, 'shapes')).toEqual([
      'packing-node',
      'wrapping-node',
      'shipping-node',
      'group',
      'note',
      'reference',
    ]);
  });

  it('has a notice if it is empty', () => {
    const emptyRows = buildRows(
      { kind: 'view', id: 'view' },
      { model: createModel({ views: [createView()] }) },
    );
    expect(getSectionRows(emptyRows, 'shapes')).toMatchObject([{ kind: 'noShapes' }]);
  });
});

describe('the model', () => {
  it('counts its views, elements and relationships', () => {
    expect(getSectionRows(buildRows({ kind: 'model' }), 'details').map((row) => row.value)).toEqual([
      2, 5, 4,
    ]);
  });
});
