import type { ReactNode } from 'react';
import { Keyboard, PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { FADE_IN } from '@/components/ui/overlay';
import { findItemAt } from '@/lib/diagram/hit-test';
import { planDetail } from '@/lib/diagram/raster-plan';
import type { Scene, SceneItem } from '@/lib/diagram/scene';
import { toDiagramPoint, type Viewport } from '@/lib/diagram/viewport';
import type { Point } from '@/lib/geometry';
import { useFind } from '@/store/find-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import { DetailLayer, OverviewLayer } from './diagram-layers';
import { HighlightLayer } from './highlight-layer';
import { Minimap } from './minimap';
import { useCanvasAccessibility } from './use-canvas-accessibility';
import { useCanvasGestures } from './use-canvas-gestures';
import { useLiveViewport } from './use-live-viewport';
import { useMouseWheel } from './use-mouse-wheel';
import { usePressedItem } from './use-pressed-item';

interface ViewCanvasProps {
  scene: Scene;
  viewport: Viewport;
  showsGrid: boolean;
  showsMinimap: boolean;
}

/** Draws one view and handles its gestures. Give it a `key` per view. */
export function ViewCanvas({ scene, viewport, showsGrid, showsMinimap }: ViewCanvasProps): ReactNode {
  const { selectedItem, frame } = useWorkspace();
  const { size } = frame;
  const actions = useWorkspaceActions();
  const { matchedNodeIds } = useFind();
  const accessibilityProps = useCanvasAccessibility(scene);
  const { liveViewport, settledViewport, commitViewport } = useLiveViewport(viewport);
  const [pressedItem, setPressedItem] = usePressedItem();
  useMouseWheel();
  const plan = planDetail(scene, settledViewport, size, PixelRatio.get());

  function findTappedItem(screenPoint: Point, tapViewport: Viewport): SceneItem | null {
    return findItemAt(scene, toDiagramPoint(screenPoint, tapViewport, size), tapViewport.zoom);
  }

  function handleTap(screenPoint: Point, tapViewport: Viewport): void {
    Keyboard.dismiss();
    const item = findTappedItem(screenPoint, tapViewport);
    if (!item) actions.clearSelection();
    else if (matchedNodeIds.has(item.id)) actions.selectItem(item.id);
    else actions.activateItem(item.id);
  }

  const gesture = useCanvasGestures({
    liveViewport,
    bounds: scene.bounds,
    frame,
    onMoveEnd: commitViewport,
    onPress: (screenPoint, tapViewport) => setPressedItem(findTappedItem(screenPoint, tapViewport)),
    onTap: handleTap,
    onDoubleTap: actions.toggleFit,
  });

  const diagramToScreen = useAnimatedStyle(() => {
    const { x, y, zoom } = liveViewport.get();
    return {
      transform: [
        { translateX: size.width / 2 - x * zoom },
        { translateY: size.height / 2 - y * zoom },
        // `scale` would also scale the z axis, and Android drops a matrix with that small a determinant.
        { scaleX: zoom },
        { scaleY: zoom },
      ],
    };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View testID="canvas" collapsable={false} style={styles.canvas} {...accessibilityProps}>
          <Animated.View entering={FADE_IN} style={styles.content}>
            <Animated.View style={[styles.diagram, diagramToScreen]}>
              <OverviewLayer scene={scene} />
              <DetailLayer scene={scene} plan={plan} showsGrid={showsGrid} />
              <HighlightLayer
                scene={scene}
                raster={plan}
                selectedItem={selectedItem}
                pressedItem={pressedItem}
              />
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      {showsMinimap && <Minimap scene={scene} liveViewport={liveViewport} onMoveEnd={commitViewport} />}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
  diagram: { flex: 1, transformOrigin: 'top left' },
});
