import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createConnection,
  createElement,
  createFolder,
  createModel,
  createNode,
  createRelationship,
  createView,
} from '@/test/fixtures/model-builder';
import { getWorkspace, pressButton, renderWorkspace } from '@/test/render-app';

const model = createModel({
  folders: [
    createFolder({ id: 'root' }),
    createFolder({ id: 'apps', name: 'Applications', parentId: 'root' }),
  ],
  elements: [
    { id: 'shop', name: 'Web shop', documentation: 'Sells books.' },
    { id: 'record', name: 'Customer record', properties: [{ key: 'System', value: 'CRM-01' }] },
    { id: 'archive', name: 'Archive', properties: [{ key: 'System', value: 'CRM-011' }] },
  ].map(createElement),
  relationships: [createRelationship({ id: 'sync', name: 'CRM sync', sourceId: 'shop', targetId: 'record' })],
  views: [
    createView({
      id: 'overview',
      name: 'Overview',
      folderId: 'root',
      nodes: [createNode({ id: 'n1', refId: 'shop' })],
    }),
    createView({
      id: 'integration',
      name: 'CRM integration',
      folderId: 'apps',
      nodes: [createNode({ id: 'n2', refId: 'shop' }), createNode({ id: 'n3', refId: 'record', x: 300 })],
      connections: [createConnection({ id: 'line', relationshipId: 'sync', sourceId: 'n2', targetId: 'n3' })],
    }),
  ],
});

const getField = () => screen.getByRole('searchbox', { name: 'Search the model' });

async function searchFor(text, options = {}) {
  const services = await renderWorkspace({ model, ...options });
  pressButton('Search the model');
  fireEvent.changeText(getField(), text);
  return services;
}

async function chooseResult(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('results', () => {
  it('are the visited views without a query', async () => {
    await renderWorkspace({ model });
    act(() => getWorkspace().actions.openView('integration'));
    pressButton('Search the model');
    await chooseResult('Overview, 1 shape');
    expect(getWorkspace().view.id).toBe('overview');
  });

  it('are pending, not empty, until the model is indexed', async () => {
    await searchFor('invoice');
    expect(screen.getByText('Searching the model…')).toBeTruthy();
    expect(await screen.findByText('No matches')).toBeTruthy();
  });

  it('are grouped and show the matched field', async () => {
    await searchFor('crm');
    await screen.findByText('Views');
    const expectedTexts = [
      'Name · Applications',
      'Elements',
      'Property · System = CRM-01',
      'Relationships',
      'Web shop → Customer record',
      'Name · CRM sync · Association',
    ];
    expect(expectedTexts.filter((text) => screen.queryByText(text))).toEqual(expectedTexts);
  });

  it('state the limit and the true total', async () => {
    const elements = Array.from({ length: 250 }, (_, index) =>
      createElement({ id: `${index}`, name: 'Item' }),
    );
    await searchFor('item', { model: { ...model, elements: createModel({ elements }).elements } });
    expect(await screen.findByText(/best 200 of 250 matches/)).toBeTruthy();
  });

  it('are announced', async () => {
    const { screenReader } = await searchFor('crm');
    await screen.findByText('Views');
    await waitFor(() => expect(screenReader.announcements).toContain('4 matches'));
  });

  it('are kept with the query for the next opening', async () => {
    await searchFor('books');
    await screen.findByText('Documentation · Sells books.');
    pressButton('Cancel');
    pressButton('Search the model');
    expect(getField().props.value).toBe('books');
    expect(screen.getByText('Documentation · Sells books.')).toBeTruthy();
  });

  it('have exactly the value of a pressed property row', async () => {
    await renderWorkspace({ model });
    act(() => getWorkspace().actions.showProperties({ kind: 'concept', id: 'record' }));
    pressButton(/System.*CRM-01/);
    await screen.findByText('Property · System = CRM-01');
    expect(screen.queryByText('Archive')).toBeNull();
  });
});

describe('choosing', () => {
  it('an element prefers the current view', async () => {
    await searchFor('web shop', { lastViewId: 'integration' });
    await chooseResult(/^Web shop/);
    expect([getWorkspace().view.id, getWorkspace().selectedItem.id]).toEqual(['integration', 'n2']);
  });

  it('a relationship opens a view and selects its connection', async () => {
    await searchFor('crm sync');
    await chooseResult(/^Web shop → Customer record/);
    expect([getWorkspace().view.id, getWorkspace().selectedItem.id]).toEqual(['integration', 'line']);
  });

  it('an element on no view opens its properties', async () => {
    await searchFor('archive');
    await chooseResult(/^Archive/);
    expect(getWorkspace()).toMatchObject({
      view: { id: 'overview' },
      visiblePanels: ['properties'],
      subjects: [{ kind: 'concept', id: 'archive' }],
    });
  });

  it('with Enter waits for the results of the typed query', async () => {
    await searchFor('overview');
    await screen.findByText('Views');
    fireEvent.changeText(getField(), 'customer');
    fireEvent(getField(), 'submitEditing');
    await waitFor(() => expect(getWorkspace().selectedItem?.id).toBe('n3'));
  });
});
