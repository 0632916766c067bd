import { type ComposedGesture, Gesture, type TapGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type CanvasFrame, panViewport, type Viewport, zoomViewport } from '@/lib/diagram/viewport';
import type { Point, Rect } from '@/lib/geometry';

/** Android's own double-tap timeout. */
export const DOUBLE_TAP_DELAY_MS = 300;
const MAX_TAP_DISTANCE_PX = 12;
const MIN_FLING_SPEED_PX_PER_S = 150;
const INERTIA_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };
/** A cubic ease-out starts at three times its mean speed, so this distance continues at the finger's speed. */
const INERTIA_SECONDS = INERTIA_TIMING.duration / 1000 / 3;

interface CanvasGestureOptions {
  liveViewport: SharedValue<Viewport>;
  /** The view's bounds, which limit panning. */
  bounds: Rect;
  frame: CanvasFrame;
  /** Called once, after the last finger has lifted and any inertia has ended. */
  onMoveEnd: (viewport: Viewport) => void;
  /** Called as soon as a finger lifts, before it is known whether `onTap` or `onDoubleTap` follows. */
  onPress: (screenPoint: Point, viewport: Viewport) => void;
  onTap: (screenPoint: Point, viewport: Viewport) => void;
  onDoubleTap: (screenPoint: Point) => void;
}

export function useCanvasGestures({
  liveViewport,
  bounds,
  frame,
  onMoveEnd,
  onPress,
  onTap,
  onDoubleTap,
}: CanvasGestureOptions): ComposedGesture {
  const activeGestureCount = useSharedValue(0);
  const hasInertia = useSharedValue(false);

  const startMove = (): void => {
    'worklet';
    cancelAnimation(liveViewport);
    activeGestureCount.set(activeGestureCount.get() + 1);
  };

  const endMove = (velocity: Point): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() > 0) return;
    if (Math.hypot(velocity.x, velocity.y) < MIN_FLING_SPEED_PX_PER_S) {
      scheduleOnRN(onMoveEnd, liveViewport.get());
      return;
    }
    const offset = { x: velocity.x * INERTIA_SECONDS, y: velocity.y * INERTIA_SECONDS };
    const destination = panViewport(liveViewport.get(), offset, bounds, frame);
    hasInertia.set(true);
    liveViewport.set(
      withTiming({ ...destination }, INERTIA_TIMING, (isFinished) => {
        hasInertia.set(false);
        if (isFinished) scheduleOnRN(onMoveEnd, destination);
      }),
    );
  };

  // A touch stops the inertia. If that touch moves nothing, the viewport is reported when it ends.
  const hasStoppedInertia = useSharedValue(false);
  const pan = Gesture.Pan()
    .withTestId('canvas-pan')
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(() => {
      hasStoppedInertia.set(hasInertia.get());
      if (hasInertia.get()) cancelAnimation(liveViewport);
    })
    .onStart(startMove)
    .onChange(({ changeX, changeY }) =>
      liveViewport.set(panViewport(liveViewport.get(), { x: changeX, y: changeY }, bounds, frame)),
    )
    .onEnd(({ velocityX, velocityY }) => endMove({ x: velocityX, y: velocityY }))
    .onFinalize((_, hasMoved) => {
      if (!hasMoved && hasStoppedInertia.get()) scheduleOnRN(onMoveEnd, liveViewport.get());
    });

  const pinch = Gesture.Pinch()
    .withTestId('canvas-pinch')
    .onStart(startMove)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const viewport = liveViewport.get();
      liveViewport.set(
        zoomViewport(viewport, viewport.zoom * scaleChange, { x: focalX, y: focalY }, frame.size),
      );
    })
    .onEnd(() => endMove({ x: 0, y: 0 }));

  const doubleTap = Gesture.Tap()
    .withTestId('canvas-double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(3 * MAX_TAP_DISTANCE_PX)
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful) scheduleOnRN(onDoubleTap, { x, y });
    });

  const createTap = (testId: string, onEnd: CanvasGestureOptions['onTap']): TapGesture =>
    Gesture.Tap()
      .withTestId(testId)
      .maxDistance(MAX_TAP_DISTANCE_PX)
      .onEnd(({ x, y }, isSuccessful) => {
        if (isSuccessful && !hasStoppedInertia.get()) scheduleOnRN(onEnd, { x, y }, liveViewport.get());
      });

  const taps = Gesture.Exclusive(doubleTap, createTap('canvas-tap', onTap));
  return Gesture.Race(
    Gesture.Simultaneous(pan, pinch),
    Gesture.Simultaneous(createTap('canvas-press', onPress), taps),
  );
}
