import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toScreenRect } from '@/lib/diagram/viewport';
import { containsRect, getCenter } from '@/lib/geometry';
import { createElement, createModel, createNode, createView } from '@/test/fixtures/model-builder';
import {
  getWorkspace,
  LANDSCAPE_SIZE,
  PHONE_SIZE,
  pressButton,
  pressKey,
  renderWorkspace,
  WIDE_SIZE,
} from '@/test/render-app';

const elements = [
  { id: 'customer', name: 'Customer' },
  { id: 'placement', name: 'Order placement', type: 'BusinessService' },
  { id: 'intake', name: 'Order intake', type: 'BusinessProcess' },
  { id: 'tracking-7f3a', name: 'Order tracking', type: 'ApplicationService' },
  { id: 'record', name: 'Order record', type: 'DataObject' },
].map(createElement);
const nodes = [
  createNode({ id: 'n0', refId: 'customer' }),
  createNode({ id: 'n1', refId: 'placement', x: 900 }),
  createNode({ id: 'n2', refId: 'intake', y: 600 }),
  createNode({ id: 'n3', refId: 'tracking-7f3a', x: 1800, y: 1200 }),
  createNode({
    id: 'group',
    kind: 'group',
    label: 'Back office',
    y: 1800,
    width: 2000,
    height: 900,
    children: [createNode({ id: 'n4', refId: 'record', x: 20, y: 40 })],
  }),
];
const model = createModel({
  elements,
  views: [
    createView({ id: 'first', name: 'First', nodes }),
    createView({ id: 'second', name: 'Second', nodes: [createNode({ id: 'other', refId: 'record' })] }),
  ],
});

const getField = () => screen.getByRole('searchbox', { name: 'Find in view' });
const typeQuery = (text) => fireEvent.changeText(getField(), text);

async function openFind(windowSize = PHONE_SIZE) {
  const services = await renderWorkspace({ model, windowSize });
  pressButton('Find in view');
  return services;
}

function getScreenRect(diagramRect) {
  const { camera, frame } = getWorkspace();
  return toScreenRect(diagramRect, camera.viewport, frame.size);
}

describe('stepping', () => {
  it('selects the first match and wraps in both directions', async () => {
    await openFind();
    typeQuery('order');
    expect(screen.getByText('1 of 4')).toBeTruthy();
    pressButton('Previous match');
    expect(getWorkspace().selectedItem.id).toBe('n4');
    pressButton('Next match');
    expect(getWorkspace().selectedItem.id).toBe('n1');
  });

  it('steps on Enter without closing the keyboard', async () => {
    await openFind();
    typeQuery('order');
    fireEvent(getField(), 'submitEditing');
    expect(screen.getByText('2 of 4')).toBeTruthy();
    expect(getField().props.submitBehavior).toBe('submit');
  });

  it('opens and steps with the keyboard shortcuts', async () => {
    const { hardwareKeys } = await renderWorkspace({ model });
    pressKey(hardwareKeys, 'f', { hasCommand: true });
    typeQuery('order');
    pressKey(hardwareKeys, 'g', { hasCommand: true, hasShift: true });
    expect(screen.getByText('4 of 4')).toBeTruthy();
  });

  it('keeps the current match while the query changes, also across a typing error', async () => {
    await openFind();
    typeQuery('tracking');
    typeQuery('trackinx');
    expect(getWorkspace().selectedItem).toBeNull();
    typeQuery('order');
    expect(screen.getByText('3 of 4')).toBeTruthy();
  });

  it('makes a selected match current', async () => {
    await openFind();
    typeQuery('order');
    act(() => getWorkspace().actions.selectItem('n3'));
    expect(screen.getByText('3 of 4')).toBeTruthy();
  });

  it('continues from the current match after the selection is cleared', async () => {
    await openFind();
    typeQuery('order');
    pressButton('Next match');
    act(() => getWorkspace().actions.clearSelection());
    pressButton('Next match');
    expect(getWorkspace().selectedItem.id).toBe('n3');
  });

  it('announces the current match', async () => {
    const { screenReader } = await openFind();
    typeQuery('order');
    pressButton('Next match');
    await waitFor(() =>
      expect(screenReader.announcements).toContain('2 of 4, Order intake, Business Process'),
    );
  });
});

describe('viewport', () => {
  it.each([
    ['portrait', PHONE_SIZE, 336, 106],
    ['landscape', LANDSCAPE_SIZE, 209, 58],
    ['wide', WIDE_SIZE, 400, 0],
  ])(
    'shows the match readable and clear of the keyboard in %s',
    async (_, size, keyboardHeight, barHeight) => {
      const { softKeyboard } = await openFind(size);
      typeQuery('tracking');
      act(() => softKeyboard.setHeight(keyboardHeight));

      const { selectedItem, camera, frame } = getWorkspace();
      const matchRect = getScreenRect(selectedItem.bounds);
      expect(matchRect.y + matchRect.height).toBeLessThan(size.height - keyboardHeight - barHeight);
      expect(containsRect(frame.visibleRect, matchRect)).toBe(true);
      expect(getCenter(matchRect).y).toBeCloseTo(getCenter(frame.visibleRect).y);
      expect(selectedItem.fontSize * camera.viewport.zoom).toBeGreaterThanOrEqual(10);
    },
  );

  it('shows the label of a match that is larger than the screen', async () => {
    await openFind();
    typeQuery('back office');
    const { selectedItem, frame } = getWorkspace();
    expect(containsRect(frame.visibleRect, getScreenRect(selectedItem.labelBounds))).toBe(true);
  });

  it('keeps the selection and the viewport on close', async () => {
    await openFind();
    typeQuery('tracking');
    const { viewport } = getWorkspace().camera;
    pressButton('Close Find');
    expect(getWorkspace().camera.viewport).toEqual(viewport);
    expect(getWorkspace().selectedItem.id).toBe('n3');
  });

  it('restores the earlier viewport and selection on close without a match', async () => {
    await renderWorkspace({ model });
    act(() => getWorkspace().actions.selectItem('n0'));
    act(() => getWorkspace().actions.moveViewport({ x: 300, y: 200, zoom: 0.5 }));
    pressButton('Find in view');
    typeQuery('tracking');
    typeQuery('trackinx');
    pressButton('Close Find');
    expect(getWorkspace().camera.viewport).toEqual({ x: 300, y: 200, zoom: 0.5 });
    expect(getWorkspace().selectedItem.id).toBe('n0');
  });
});

describe('query', () => {
  it('is offered again, selected, on reopening', async () => {
    await openFind();
    typeQuery('order');
    pressButton('Close Find');
    pressButton('Find in view');
    expect(getField().props).toMatchObject({ value: 'order', autoFocus: true, selectTextOnFocus: true });
  });

  it('gives the hardware keys back when its field closes', async () => {
    const { hardwareKeys } = await openFind();
    pressButton('Close Find');
    expect(hardwareKeys.resumeCount).toBe(1);
  });

  it('runs again on another view', async () => {
    await openFind();
    typeQuery('order');
    act(() => getWorkspace().actions.openView('second'));
    expect(screen.getByText('1 of 1')).toBeTruthy();
    expect(getWorkspace().selectedItem.id).toBe('other');
  });

  it('goes to the palette if nothing matches', async () => {
    await openFind();
    typeQuery('invoice');
    expect(screen.getByText('No matches on this view')).toBeTruthy();
    pressButton('Search the whole model');
    expect(screen.getByRole('searchbox', { name: 'Search the model' }).props.value).toBe('invoice');
  });

  it('marks the canvas only while Find is open', async () => {
    const queryOutlines = () => screen.queryByTestId('match-outlines', { includeHiddenElements: true });
    await openFind();
    typeQuery('order');
    expect(queryOutlines()).not.toBeNull();
    pressButton('Close Find');
    expect(queryOutlines()).toBeNull();
  });
});

describe('current match row', () => {
  it('names the type and the container', async () => {
    await openFind();
    typeQuery('order record');
    expect(screen.getByText('Data Object · in Back office')).toBeTruthy();
  });

  it('says when the ID matched', async () => {
    await openFind();
    typeQuery('7F3');
    expect(screen.getByText('ID tracking-7f3a · Application Service')).toBeTruthy();
    expect(screen.getByTestId('highlight')).toHaveTextContent('7f3');
  });

  it('opens the properties, after which the bar returns without the keyboard', async () => {
    await openFind();
    typeQuery('intake');
    pressButton('1 of 1, Order intake, Business Process');
    expect(getWorkspace().subjects).toEqual([{ kind: 'concept', id: 'intake' }]);
    pressButton('Close');
    expect(getField().props.autoFocus).toBe(false);
  });

  it('opens properties that follow the current match in the wide layout', async () => {
    await openFind(WIDE_SIZE);
    typeQuery('order');
    pressButton('1 of 4, Order placement, Business Service');
    pressButton('Next match');
    expect(getWorkspace().subjects).toEqual([{ kind: 'concept', id: 'intake' }]);
  });
});

describe('match list', () => {
  it('makes the chosen match current', async () => {
    await openFind();
    typeQuery('order');
    pressButton('Show all matches');
    expect(screen.getByText('4 matches on this view')).toBeTruthy();
    pressButton('3 of 4, Order tracking, Application Service');
    pressButton('Close');
    expect(screen.getByText('3 of 4')).toBeTruthy();
  });

  it('closes on Escape before the bar does', async () => {
    const { hardwareKeys } = await openFind();
    typeQuery('order');
    pressButton('Show all matches');
    pressKey(hardwareKeys, 'Escape');
    expect(getWorkspace().visiblePanels).toEqual(['find']);
    pressKey(hardwareKeys, 'Escape');
    expect(getWorkspace().visiblePanels).toEqual([]);
  });
});
