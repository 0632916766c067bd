import { describe, expect, it } from 'vitest';

import {
  createConnection,
  createElement,
  createFolder,
  createModel,
  createNode,
  createRelationship,
  createView,
} from '@/test/fixtures/model-builder';

import { createLabelResolver } from '../label-resolver';

const crmNode = createNode({ id: 'crm-node', refId: 'crm' });
const group = createNode({ id: 'group', kind: 'group', label: 'Front office', children: [crmNode] });
const note = createNode({ id: 'note', label: 'Replace in spring' });
const view = createView({
  name: 'Landscape',
  folderId: 'views',
  nodes: [group, note, createNode({ id: 'desk-node', refId: 'desk' })],
  connections: [
    createConnection({
      id: 'line',
      relationshipId: 'serves-desk',
      sourceId: 'crm-node',
      targetId: 'desk-node',
    }),
    createConnection({ id: 'plain-line', sourceId: 'note', targetId: 'crm-node' }),
  ],
});
const model = createModel({
  name: 'Bookshop',
  documentation: 'Purpose',
  folders: [createFolder({ id: 'views', name: 'Overview' }), createFolder({ id: 'apps', name: 'Apps' })],
  elements: [
    createElement({
      id: 'crm',
      name: 'CRM',
      type: 'ApplicationComponent',
      folderId: 'apps',
      documentation: '**Accounts**',
      specialization: 'Hosted',
      properties: [
        { key: 'Owner', value: 'Sales' },
        { key: 'Owner', value: 'IT' },
        { key: 'Loop', value: '+${property:Loop}' },
      ],
    }),
    createElement({ id: 'desk', name: 'Desk', properties: [{ key: 'Floor', value: '1' }] }),
    createElement({ id: 'depot', name: 'Depot' }),
    createElement({ id: 'junction', name: 'Split', type: 'AndJunction' }),
  ],
  relationships: [
    createRelationship({ id: 'serves-depot', type: 'serving', sourceId: 'crm', targetId: 'depot' }),
    createRelationship({
      id: 'serves-desk',
      name: ' helps ',
      type: 'serving',
      sourceId: 'crm',
      targetId: 'desk',
    }),
    createRelationship({ id: 'flow', type: 'flow', sourceId: 'depot', targetId: 'crm' }),
    createRelationship({ id: 'influence', name: 'lifts', type: 'influence', influenceStrength: '++' }),
    createRelationship({ id: 'unnamed-influence', type: 'influence', influenceStrength: '-' }),
    createRelationship({ id: 'access', type: 'access', accessType: 'readwrite' }),
  ],
  views: [view, createView({ id: 'sketch', name: 'Ideas', type: 'sketch' })],
});
const { getNodeLabel, getConnectionLabel } = createLabelResolver(model, view);

describe('getNodeLabel', () => {
  it.each([
    ['an element', crmNode, 'CRM'],
    ['a group', group, 'Front office'],
    ['a note', note, 'Replace in spring'],
    ['a view reference', createNode({ kind: 'viewRef', refId: 'sketch' }), 'Ideas'],
    ['a junction', createNode({ refId: 'junction' }), ''],
    ['an image', createNode({ kind: 'image', label: 'Logo' }), ''],
    ['a legend', createNode({ kind: 'legend', label: 'Key' }), ''],
  ])('returns the default text of %s', (_description, node, expected) => {
    expect(getNodeLabel(node)).toBe(expected);
  });

  it.each([
    ['${name} (${type}, ${specialization})', 'CRM (Application Component, Hosted)'],
    ['${doc} ${documentation}', '**Accounts** **Accounts**'],
    ['${property:Owner}', 'Sales'],
    ['${property:Missing}', ''],
    ['${properties: + :Owner}', 'Sales + IT'],
    ['$serving:target{properties} $serving:target{propertiesvalues}', 'Floor: 1 1'],
    ['${viewpoint}', 'None'],
    ['$model{name}: $model{doc}', 'Bookshop: Purpose'],
    ['$view{name} $view{type}', 'Landscape View'],
    ['$mfolder{name} $vfolder{name}', 'Apps Overview'],
    ['$parent{name} $parent{type}', 'Front office Group'],
    ['$connection:source{content}', 'Replace in spring'],
    ['$source{name}', ''],
    ['$source{properties}', '$source{properties}'],
    ['$other{name} ${Name} ${strength}', '$other{name} ${Name} ${strength}'],
  ])('evaluates %s on an element', (labelExpression, expected) => {
    expect(getNodeLabel({ ...crmNode, labelExpression })).toBe(expected);
  });

  it('prefers a neighbor in the view to an earlier one in the model', () => {
    expect(getNodeLabel({ ...crmNode, labelExpression: '$serving:target{name}' })).toBe('Desk');
  });

  it('finds a neighbor in the model if the view has none', () => {
    expect(getNodeLabel({ ...crmNode, labelExpression: '$flow:source{name}' })).toBe('Depot');
  });

  it('takes the view as the parent of a top-level node', () => {
    expect(getNodeLabel({ ...note, labelExpression: '${content} in $parent{name}' })).toBe(
      'Replace in spring in Landscape',
    );
  });

  it('reads the target view of a view reference', () => {
    const node = createNode({ kind: 'viewRef', refId: 'sketch', labelExpression: '${type} ${name}' });
    expect(getNodeLabel(node)).toBe('Sketch Ideas');
  });

  it('shows the name if the expression does not converge', () => {
    expect(getNodeLabel({ ...crmNode, labelExpression: '${property:Loop}' })).toBe('CRM');
  });
});

describe('getConnectionLabel', () => {
  it.each([
    ['the trimmed name', { relationshipId: 'serves-desk' }, 'helps'],
    ['the name of a plain connection', { label: 'see also' }, 'see also'],
    ['nothing if the label is hidden', { relationshipId: 'influence', isLabelHidden: true }, ''],
    ['the name and the strength', { relationshipId: 'influence' }, 'lifts ++'],
    ['the strength alone', { relationshipId: 'unnamed-influence' }, '-'],
    ['the strength once', { relationshipId: 'influence', labelExpression: '[${strength}]' }, '[++]'],
    ['the access type', { relationshipId: 'access', labelExpression: '${accessType}' }, 'Read/Write'],
    ['the type of a plain connection', { labelExpression: '${type}' }, 'Connection'],
    ['the ends', { ...view.connections[0], labelExpression: '$source{name} > $target{name}' }, 'CRM > Desk'],
  ])('returns %s', (_description, overrides, expected) => {
    expect(getConnectionLabel(createConnection(overrides))).toBe(expected);
  });
});
