import { act, fireEvent, screen } from '@testing-library/react-native';

import { createElement, createModel, createNode, createView } from '@/test/fixtures/model-builder';
import { pressButton, pressKey, renderWorkspace, WIDE_SIZE } from '@/test/render-app';

const model = createModel({
  elements: [
    createElement({ id: 'customer', name: 'Customer' }),
    createElement({ id: 'clerk', name: 'Clerk' }),
  ],
  views: [
    createView({
      id: 'first',
      name: 'First',
      nodes: [
        createNode({ id: 'lower', refId: 'clerk', y: 200 }),
        createNode({ id: 'upper', refId: 'customer' }),
      ],
    }),
    createView({ id: 'second', name: 'Second', nodes: [createNode({ id: 'note' })] }),
    createView({ id: 'third', name: 'Third' }),
  ],
});

const getCanvas = () => screen.getByTestId('canvas');
const performAction = (actionName) =>
  fireEvent(getCanvas(), 'accessibilityAction', { nativeEvent: { actionName } });

describe('states', () => {
  it('says that a model has no views', async () => {
    await renderWorkspace({ model: createModel(), windowSize: WIDE_SIZE });
    expect(screen.getByText('This model has no views')).toBeOnTheScreen();
  });

  it('says that a view is empty', async () => {
    await renderWorkspace({ model, lastViewId: 'third' });
    expect(screen.getByText('This view is empty')).toBeOnTheScreen();
  });

  it('disables Back and Forward at the ends of the history', async () => {
    await renderWorkspace({ model });
    expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Forward' })).toBeDisabled();
  });
});

describe('a screen reader', () => {
  it('goes through the shapes in reading order', async () => {
    await renderWorkspace({ model });
    performAction('increment');
    expect(getCanvas()).toHaveAccessibilityValue({ text: '1 of 2, Customer, Business Actor' });
    performAction('increment');
    expect(getCanvas()).toHaveAccessibilityValue({ text: '2 of 2, Clerk, Business Actor' });
  });

  it('opens the properties of the current shape', async () => {
    await renderWorkspace({ model });
    performAction('increment');
    performAction('activate');
    expect(screen.getByRole('heading', { name: 'Customer' })).toBeOnTheScreen();
  });

  it("opens them with VoiceOver's double-tap", async () => {
    await renderWorkspace({ model });
    performAction('increment');
    fireEvent(getCanvas(), 'accessibilityTap');
    expect(screen.getByRole('heading', { name: 'Customer' })).toBeOnTheScreen();
  });

  it('has its focus moved into a sheet and back', async () => {
    const services = await renderWorkspace({ model });
    pressButton('Export or print');
    await act(() => jest.advanceTimersByTimeAsync(200));
    expect(services.screenReader.focusedViews).toHaveLength(1);
    pressButton('Close');
    expect(services.screenReader.focusedViews).toHaveLength(2);
  });
});

describe('Present', () => {
  it('replaces the toolbars with one bar', async () => {
    await renderWorkspace({ model, windowSize: WIDE_SIZE });
    pressButton('Present');
    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Back',
      'Previous view',
      'Next view',
      'Exit',
    ]);
  });

  it('keeps the screen awake until it ends', async () => {
    const services = await renderWorkspace({ model, windowSize: WIDE_SIZE });
    pressButton('Present');
    expect(services.keepAwake.activeCount).toBe(1);
    pressButton('Exit');
    expect(services.keepAwake.activeCount).toBe(0);
  });

  it('goes to the next view on Page Down', async () => {
    const services = await renderWorkspace({ model });
    pressKey(services.hardwareKeys, 'p');
    pressKey(services.hardwareKeys, 'PageDown');
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });
});

it('returns an expanded sheet to half height when the selection changes', async () => {
  await renderWorkspace({ model });
  performAction('increment');
  performAction('activate');
  pressButton('Expand panel');
  performAction('increment');
  expect(screen.getByRole('button', { name: 'Expand panel' })).toBeOnTheScreen();
});

describe('keys', () => {
  it('zoom to 100%', async () => {
    const services = await renderWorkspace({ model });
    pressKey(services.hardwareKeys, '0', { hasCommand: true });
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it('do not change the view beneath a dialog', async () => {
    const services = await renderWorkspace({ model, windowSize: WIDE_SIZE });
    pressButton('Export or print');
    pressKey(services.hardwareKeys, 'PageDown');
    expect(screen.getByLabelText('Diagram: First', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('toggle the grid', async () => {
    const services = await renderWorkspace({ model });
    pressKey(services.hardwareKeys, 'g');
    expect(screen.getByTestId('grid')).toBeOnTheScreen();
  });

  it('toggle the minimap', async () => {
    const services = await renderWorkspace({ model });
    pressKey(services.hardwareKeys, 'm');
    expect(screen.queryByRole('img', { name: 'Minimap' })).toBeNull();
  });
});

it("Android's Back closes the panel, clears the selection, steps back and then leaves", async () => {
  const services = await renderWorkspace({ model, lastViewId: 'second' });
  const pressBack = () => {
    let isHandled;
    act(() => void (isHandled = services.backButton.press()));
    return isHandled;
  };
  pressKey(services.hardwareKeys, 'PageUp');
  performAction('increment');
  performAction('activate');

  pressBack();
  expect(screen.queryByRole('heading', { name: 'Customer' })).toBeNull();
  expect(screen.getByTestId('selection-outline')).toBeOnTheScreen();
  pressBack();
  expect(screen.queryByTestId('selection-outline')).toBeNull();
  pressBack();
  expect(getCanvas()).toHaveAccessibleName('Diagram: Second');
  expect(pressBack()).toBe(false);
});
