import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Svg, { Image as SvgImage } from 'react-native-svg';

import { createPng } from '@/test/fixtures/archive-file';
import { createImage, createNode } from '@/test/fixtures/model-builder';
import { createScene } from '@/test/fixtures/scene-builder';
import { PHONE_SIZE, setWindowSize } from '@/test/render-app';

import { CaptureStage } from '../capture-stage';

const HIDDEN = { includeHiddenElements: true };

function renderStage(nodes) {
  const images = { logo: createImage({ bytes: createPng(2, 2), width: 2, height: 2 }) };
  const scene = createScene(nodes, [], { images });
  const onReady = jest.fn();
  setWindowSize(PHONE_SIZE);
  render(<CaptureStage job={{ scene, size: { width: 481, height: 285 } }} onReady={onReady} />);
  return onReady;
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

test('lays out one device pixel per pixel of the PNG, on white', () => {
  renderStage([createNode()]);
  expect(screen.getByTestId('capture-stage', HIDDEN)).toHaveStyle({
    width: 240.5,
    height: 142.5,
    backgroundColor: '#FFFFFF',
  });
});

test('draws the bounds of the scene', () => {
  renderStage([createNode()]);
  expect(screen.UNSAFE_getByType(Svg).props.viewBox).toBe('-20 -20 160 95');
});

test('is ready only after every image has loaded', () => {
  const onReady = renderStage(['a', 'b'].map((id) => createNode({ id, kind: 'image', imagePath: 'logo' })));
  const [firstImage, secondImage] = screen.UNSAFE_getAllByType(SvgImage);
  act(() => firstImage.props.onLoad());
  advanceTime(60_000);
  expect(onReady).not.toHaveBeenCalled();
  act(() => secondImage.props.onLoad());
  advanceTime(100);
  expect(onReady).toHaveBeenCalledTimes(1);
});

test('is ready after decoding has ended for an image that sends no load event', () => {
  const onReady = renderStage([createNode({ kind: 'image', imagePath: 'logo' })]);
  fireEvent(screen.getByTestId('image-probe', HIDDEN), 'loadEnd');
  advanceTime(5000);
  expect(onReady).toHaveBeenCalledTimes(1);
});
