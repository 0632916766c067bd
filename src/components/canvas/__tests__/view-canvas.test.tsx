import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { toScreenRect } from '@/lib/diagram/viewport';
import { getCenter } from '@/lib/geometry';
import { orderModel } from '@/test/fixtures/order-model';
import { getWorkspace, renderWorkspace } from '@/test/render-app';

const NODE_ID = 'packing-node';

async function fireGestureOnNode(gestureTestId) {
  const { scene, camera, frame } = getWorkspace();
  const point = getCenter(toScreenRect(scene.itemsById.get(NODE_ID).bounds, camera.viewport, frame.size));
  fireGestureHandler(getByGestureTestId(gestureTestId), [point]);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => renderWorkspace({ model: orderModel }));

it('marks a shape as soon as the finger lifts', async () => {
  await fireGestureOnNode('canvas-press');
  expect(screen.getByTestId('press-mark')).toBeOnTheScreen();
});

describe('after a press that no single tap follows', () => {
  beforeEach(async () => {
    await fireGestureOnNode('canvas-press');
    await act(() => jest.advanceTimersByTimeAsync(1000));
  });

  it('removes the mark', () => {
    expect(screen.queryByTestId('press-mark')).toBeNull();
  });

  it('selects nothing', () => {
    expect(getWorkspace().selectedItem).toBeNull();
  });
});

it('selects a shape on a single tap', async () => {
  await fireGestureOnNode('canvas-tap');
  expect(getWorkspace().selectedItem.id).toBe(NODE_ID);
});
