import { act, screen } from '@testing-library/react-native';

import { createElement, createModel, createNode, createView } from '@/test/fixtures/model-builder';
import { orderModel } from '@/test/fixtures/order-model';
import { getWorkspace, pressButton, renderWorkspace } from '@/test/render-app';

async function openItem(itemId, model = orderModel) {
  const services = await renderWorkspace({ model });
  act(() => getWorkspace().actions.activateItem(itemId));
  return services;
}

async function openViewProperties() {
  await renderWorkspace({ model: orderModel });
  pressButton('Properties of Overview');
}

const expectTitle = (name) => expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const getSelection = () => [getWorkspace().view.id, getWorkspace().selectedItem?.id];

describe('an element', () => {
  it('shows its name, type, specialization, documentation and relationships', async () => {
    await openItem('packing-node');
    expectTitle('Packing');
    [
      'Business Process · «Manual step»',
      'Puts the books into a box.',
      '→ Flows to · Parcel',
      '← Served by',
      '→ Reads',
    ].forEach(expectText);
  });

  it('says that it is on no view in a model without views', async () => {
    await renderWorkspace({ model: createModel({ elements: [createElement({ id: 'clerk' })] }) });
    act(() => getWorkspace().actions.showProperties({ kind: 'concept', id: 'clerk' }));
    expectText('Not on any view');
  });

  it('copies its ID', async () => {
    const { clipboard } = await openItem('packing-node');
    pressButton('Copy ID');
    await screen.findByText('ID copied');
    expect(clipboard.copiedTexts).toEqual(['packing']);
  });

  it('reports a failure to copy', async () => {
    const { clipboard } = await openItem('packing-node');
    clipboard.copyText = () => Promise.reject(new Error('The clipboard is unavailable.'));
    pressButton('Copy ID');
    expect(await screen.findByText('The ID could not be copied')).toBeOnTheScreen();
  });

  it('opens the palette from a property', async () => {
    await openItem('packing-node');
    pressButton('Owner: Logistics');
    expect(getWorkspace().visiblePanels).toEqual(['palette']);
  });

  it('expands and collapses long documentation', async () => {
    const elements = [createElement({ documentation: `${'word '.repeat(200)}ending` })];
    await openItem(
      'node',
      createModel({ elements, views: [createView({ nodes: [createNode({ refId: 'element' })] })] }),
    );
    pressButton('Show more');
    expectText(/ending$/);
    pressButton('Show less');
    expect(screen.queryByText(/ending$/)).toBeNull();
  });
});

describe('a relationship row', () => {
  it('selects the other end if it is on this view', async () => {
    const { screenReader } = await openItem('packing-node');
    pressButton(/^Shipping, Flows to/);
    expect(getSelection()).toEqual(['overview', 'shipping-node']);
    expect(screenReader.announcements).toContain('Shipping · Business Process');
  });

  it('changes only the panel if the other end is elsewhere, and says so', async () => {
    await openItem('packing-node');
    const { camera } = getWorkspace();
    pressButton('Stock, Served by');
    expectTitle('Stock');
    expectText('Not on this view');
    expect([...getSelection(), getWorkspace().camera]).toEqual(['overview', 'packing-node', camera]);
  });

  it('says that the other end is on no view', async () => {
    await openItem('packing-node');
    pressButton('Archive, Reads');
    expectText('Not on any view');
  });

  it('opens the relationship with its button', async () => {
    await openItem('packing-node');
    pressButton('Open the relationship: Flow, Shipping');
    expectTitle('Parcel');
    expect(getSelection()).toEqual(['overview', 'flow-line']);
  });

  it('selects the nested shape for a hidden connection', async () => {
    await openItem('packing-node');
    pressButton('Open the relationship: Composition, Wrapping');
    expectText('Shown by nesting, without a line');
    expect(getSelection()).toEqual(['overview', 'wrapping-node']);
  });
});

describe('a view row', () => {
  it('selects the first occurrence, and cycles through the others', async () => {
    await openItem('packing-node');
    pressButton(/^Detail, 2 occurrences/);
    expect(getSelection()).toEqual(['detail', 'packing-1']);
    pressButton('Next occurrence');
    expectText('2 of 2 on this view');
    pressButton('Next occurrence');
    expect(getSelection()).toEqual(['detail', 'packing-1']);
  });
});

describe("the panel's Back", () => {
  it('restores the previous subject with its view, selection and viewport', async () => {
    await openItem('packing-node');
    const { viewport } = getWorkspace().camera;
    pressButton('Stock, Served by');
    pressButton('Go to a view');
    expect(getSelection()).toEqual(['detail', 'stock-1']);
    pressButton('Previous properties');
    pressButton('Previous properties');
    expectTitle('Packing');
    expect([...getSelection(), getWorkspace().camera.viewport]).toEqual([
      'overview',
      'packing-node',
      viewport,
    ]);
    expect(screen.queryByRole('button', { name: 'Previous properties' })).toBeNull();
  });

  it('clears the selection on the way back to a view', async () => {
    await openViewProperties();
    pressButton('Remarks, Group');
    expect(getSelection()).toEqual(['overview', 'group']);
    pressButton('Previous properties');
    expect(getSelection()).toEqual(['overview', undefined]);
  });
});

describe('a view', () => {
  it('starts presenting', async () => {
    await openViewProperties();
    pressButton('Present');
    expect(getWorkspace().isPresenting).toBe(true);
  });

  it('opens a referenced view with its properties', async () => {
    await openViewProperties();
    pressButton('Detail, View reference');
    expectTitle('Detail');
    expect(getWorkspace().view.id).toBe('detail');
  });
});

it('shows a note under its type', async () => {
  await openItem('note');
  expectTitle('Note');
  expectText('Closed on Sundays');
});

it('leads from a plain connection to its ends', async () => {
  await openItem('plain-line');
  pressButton(/^Shipping, Target/);
  expect(getSelection()).toEqual(['overview', 'shipping-node']);
});
