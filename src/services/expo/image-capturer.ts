import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { type CaptureOptions, captureRef, releaseCapture } from 'react-native-view-shot';

import type { Size } from '@/lib/geometry';

import type { ImageCapturer } from '../export';

/** iOS rounds points × scale up, so a rounding error in 1000 / 3 would add a transparent row of pixels. */
const ROUNDING_ALLOWANCE = 0.01;

/** `width` and `height` are pixels on Android and points on iOS. */
function getSizeOptions({ width, height }: Size): CaptureOptions {
  if (Platform.OS !== 'ios') return { width, height };
  return {
    width: (width - ROUNDING_ALLOWANCE) / PixelRatio.get(),
    height: (height - ROUNDING_ALLOWANCE) / PixelRatio.get(),
    // The default method returns a blank image for a large or off-screen view.
    useRenderInContext: true,
  };
}

export const imageCapturer: ImageCapturer = {
  async capturePng(view, pixelSize) {
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      ...getSizeOptions(pixelSize),
    });
    try {
      // iOS returns a path, and Android a URI.
      return await new File(location.startsWith('/') ? `file://${location}` : location).bytes();
    } finally {
      releaseCapture(location);
    }
  },
};
