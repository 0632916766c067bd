import { describe, expect, it } from 'vitest';

import { createTranslator } from '@/locales/translator';
import { createElement, createFolder, createModel, createView } from '@/test/fixtures/model-builder';

import { filterTree, flattenTree, setExpanded } from '../browser-rows';
import { getBrowserTree, listAncestorIds } from '../browser-tree';

const translator = createTranslator('en');
const model = createModel({
  folders: [
    createFolder({ id: 'root', name: 'Views' }),
    createFolder({ id: 'sales', name: 'Sales', parentId: 'root' }),
    createFolder({ id: 'unnamed', parentId: 'sales' }),
  ],
  views: [
    createView({ id: 'map', name: 'Map', folderId: 'root' }),
    createView({ id: 'step-10', name: 'Step 10', folderId: 'sales' }),
    createView({ id: 'step-2', name: 'Step 2', folderId: 'sales' }),
    createView({ id: 'cafe', name: 'Café', folderId: 'unnamed' }),
  ],
  elements: [
    createElement({ id: 'node-10', name: 'Server 10', type: 'Node' }),
    createElement({ id: 'node-2', name: 'Server 2', type: 'Node' }),
    createElement({ id: 'device', type: 'Device' }),
    createElement({ id: 'actor', name: 'Customer', type: 'BusinessActor' }),
  ],
});

function formatRows(tab, { query = '', expansion = new Map() }: any = {}) {
  const tree = filterTree(getBrowserTree(model, tab, translator), query);
  return flattenTree(tree, expansion, query !== '').map(
    (row) =>
      '  '.repeat(row.depth) +
      (row.kind === 'group' ? `${row.group.name} (${row.group.entryCount})` : row.entry.name),
  );
}

describe('views', () => {
  it('starts with collapsed folders, which count their views at every depth', () => {
    expect(formatRows('views')).toEqual(['Sales (3)', 'Map']);
  });

  it('shows a view once its ancestors are expanded', () => {
    const expansion = setExpanded(new Map(), listAncestorIds(model, model.views.get('cafe')), true);
    expect(formatRows('views', { expansion })).toEqual([
      'Sales (3)',
      '  Unnamed folder (1)',
      '    Café',
      '  Step 2',
      '  Step 10',
      'Map',
    ]);
  });

  it('filters regardless of case and accents, and counts the matches', () => {
    expect(formatRows('views', { query: ' CAFE ' })).toEqual([
      'Sales (1)',
      '  Unnamed folder (1)',
      '    Café',
    ]);
  });

  it('keeps the whole content of a folder that matches', () => {
    expect(formatRows('views', { query: 'sales' })).toHaveLength(5);
  });

  it('has no rows if nothing matches', () => {
    expect(formatRows('views', { query: 'missing' })).toEqual([]);
  });
});

describe('elements', () => {
  it('groups by layer in the order of the standard, then by type name', () => {
    expect(formatRows('elements')).toEqual([
      'Business (1)',
      '  Business Actor (1)',
      'Technology (3)',
      '  Device (1)',
      '  Node (2)',
    ]);
  });

  it('sorts numbers in numeric order', () => {
    const expansion = setExpanded(new Map(), ['Node'], true);
    expect(formatRows('elements', { expansion }).slice(-2)).toEqual(['    Server 2', '    Server 10']);
  });

  it('shows and finds an unnamed element by its type', () => {
    expect(formatRows('elements', { query: 'device' })).toEqual([
      'Technology (1)',
      '  Device (1)',
      '    Device',
    ]);
  });

  it('collapses a group of the filtered tree', () => {
    const expansion = setExpanded(new Map(), ['technology'], false);
    expect(formatRows('elements', { query: 'server', expansion })).toEqual(['Technology (2)']);
  });
});
