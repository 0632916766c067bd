import { fireEvent, screen } from '@testing-library/react-native';

import { createElement, createModel } from '@/test/fixtures/model-builder';
import { orderModel } from '@/test/fixtures/order-model';
import { pressButton, renderWorkspace, WIDE_SIZE } from '@/test/render-app';

// FlashList updates its state in an animation frame, which must not run outside act().

async function openBrowser() {
  await renderWorkspace({ model: orderModel });
  pressButton('Model browser');
}

const getButton = (name) => screen.getByRole('button', { name });
const selectTab = (name) => fireEvent.press(screen.getByRole('tab', { name }));
const typeFilter = (text) => fireEvent.changeText(screen.getByRole('searchbox'), text);

it('reveals and marks the current view', async () => {
  await openBrowser();
  expect(getButton('Sales, 2 views')).toBeExpanded();
  expect(getButton('Overview, 6 shapes')).toBeSelected();
});

it('opens a view and closes on a phone', async () => {
  await openBrowser();
  pressButton('Detail, 5 shapes');
  expect(getButton('Properties of Detail')).toBeOnTheScreen();
  expect(screen.queryByTestId('browser-list')).toBeNull();
});

it('stays open on a wide screen', async () => {
  await renderWorkspace({ model: orderModel, windowSize: WIDE_SIZE });
  pressButton('Detail, 5 shapes');
  expect(getButton('Detail, 5 shapes')).toBeSelected();
});

it('keeps its tab and expansion while it is closed', async () => {
  await openBrowser();
  selectTab('Elements 5');
  pressButton('Business Process, 3 elements');
  pressButton('Close');
  pressButton('Model browser');
  expect(getButton('Packing, On 2 views')).toBeOnTheScreen();
});

it('reveals an element that is on the current view', async () => {
  await openBrowser();
  selectTab('Elements 5');
  typeFilter('ship');
  pressButton(/^Shipping/);
  expect(screen.getByRole('heading', { name: 'Shipping' })).toBeOnTheScreen();
  expect(screen.getByTestId('selection-outline', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('comes back after the properties of an element on another view', async () => {
  await openBrowser();
  selectTab('Elements 5');
  typeFilter('stock');
  pressButton(/^Stock/);
  expect(screen.getByText('Not on this view')).toBeOnTheScreen();
  pressButton('Close');
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('stock');
});

it('offers the palette if nothing matches', async () => {
  await openBrowser();
  typeFilter('logistics');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
  pressButton('Search the whole model');
  expect(screen.queryByTestId('browser-list')).toBeNull();
});

it("opens the model's properties from its header on a wide screen", async () => {
  await renderWorkspace({ model: orderModel, windowSize: WIDE_SIZE });
  pressButton('Properties of the model Shop');
  expect(screen.getByLabelText('Relationships: 4')).toBeOnTheScreen();
});

it('starts on Elements in a model without views', async () => {
  await renderWorkspace({ model: createModel({ elements: [createElement()] }) });
  expect(screen.getByRole('tab', { name: 'Elements 1' })).toBeSelected();
  selectTab('Views 0');
  expect(screen.getByText('No views')).toBeOnTheScreen();
});
