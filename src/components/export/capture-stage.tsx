import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Image, PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { SceneItems } from '@/components/diagram/scene-items';
import { DiagramColors } from '@/constants/theme';
import type { CaptureRequest } from '@/hooks/use-export';
import { listImageUris } from '@/lib/export/scene-content';
import { getViewBox } from '@/lib/export/svg-elements';

/** How long to wait for a missing image event after decoding. On iOS only a damaged image sends none. */
const IMAGE_SETTLE_MS = Platform.OS === 'ios' ? 5000 : 750;

/** Calls `callback` after the frame that mounts the current tree has been drawn. Returns a function that cancels. */
function scheduleAfterDraw(callback: () => void): () => void {
  let frameId = requestAnimationFrame(() => {
    frameId = requestAnimationFrame(callback);
  });
  return () => cancelAnimationFrame(frameId);
}

/**
 * Draws a scene beside the screen, at one device pixel per pixel of the PNG, and reports when it is complete.
 *
 * react-native-svg sends no event for an image that fails or that Android has cached. A plain `Image` of each
 * URI always reports the end of decoding, and so tells when no further event can be expected.
 */
export function CaptureStage({ job: { scene, size }, onReady }: CaptureRequest): ReactNode {
  const viewRef = useRef<View>(null);
  const [drawnImageCount, setDrawnImageCount] = useState(0);
  const [decodedUriCount, setDecodedUriCount] = useState(0);
  const imageUris = listImageUris(scene);
  const distinctUris = [...new Set(imageUris)];
  const pendingImageCount = imageUris.length - drawnImageCount;
  const isDecoded = decodedUriCount >= distinctUris.length;

  useEffect(() => {
    const reportReady = (): void => void (viewRef.current && onReady(viewRef.current));
    if (pendingImageCount <= 0) return scheduleAfterDraw(reportReady);
    if (!isDecoded) return;
    const timer = setTimeout(reportReady, IMAGE_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [pendingImageCount, isDecoded, onReady]);

  const layoutSize = { width: size.width / PixelRatio.get(), height: size.height / PixelRatio.get() };
  return (
    <View aria-hidden style={styles.host}>
      <View ref={viewRef} testID="capture-stage" collapsable={false} style={[styles.stage, layoutSize]}>
        {/* `Svg` truncates a numeric size to whole points, which would resample the picture. */}
        <Svg width="100%" height="100%" viewBox={getViewBox(scene.bounds)}>
          <SceneItems items={scene.nodes} onImageLoad={() => setDrawnImageCount((count) => count + 1)} />
          <SceneItems items={scene.connections} />
        </Svg>
      </View>
      {distinctUris.map((uri, index) => (
        <Image
          key={index}
          testID="image-probe"
          source={{ uri }}
          resizeMethod="none"
          onLoadEnd={() => setDecodedUriCount((count) => count + 1)}
          style={styles.probe}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  stage: { position: 'absolute', top: 0, left: '100%', backgroundColor: DiagramColors.paper },
  probe: { position: 'absolute', top: 0, left: '100%', width: 1, height: 1 },
});
