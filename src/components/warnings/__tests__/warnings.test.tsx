import { screen } from '@testing-library/react-native';

import { createModel, createView } from '@/test/fixtures/model-builder';
import { pressButton, renderWorkspace } from '@/test/render-app';

const brokenNode = {
  kind: 'brokenReference',
  itemKind: 'node',
  itemId: 'shape-1',
  missingId: 'element-9',
  viewId: 'second',
};
const views = [createView({ id: 'first', name: 'First' }), createView({ id: 'second', name: 'Second' })];
const renderWarnings = (...warnings) => renderWorkspace({ model: createModel({ views, warnings }) });

it('reports one broken reference until it is dismissed', async () => {
  await renderWarnings(brokenNode);
  expect(screen.getByText('1 broken reference')).toBeOnTheScreen();
  pressButton('Dismiss warning');
  expect(screen.queryByTestId('warning-banner')).toBeNull();
});

it('reports unknown types and a large model', async () => {
  await renderWarnings(
    { kind: 'unknownType', typeName: 'Widget', count: 3 },
    { kind: 'largeModel', elementCount: 20_001 },
  );
  expect(screen.getByText('1 unknown type')).toBeOnTheScreen();
  expect(screen.getByText('Large model: 20,001 elements')).toBeOnTheScreen();
});

it('opens the view of a warning from the details', async () => {
  await renderWarnings(brokenNode);
  pressButton('Details');
  pressButton(/A shape was left out.*missing item element-9/s);
  expect(screen.getByRole('button', { name: 'Properties of Second' })).toBeOnTheScreen();
});

it("lists a missing image in the model's properties, without a banner", async () => {
  await renderWarnings({ kind: 'missingImage', imagePath: 'images/logo.png' });
  expect(screen.queryByTestId('warning-banner')).toBeNull();
  pressButton('Model browser');
  pressButton('Properties of the model Model');
  pressButton('1 warning');
  expect(screen.getByText('images/logo.png')).toBeOnTheScreen();
});
