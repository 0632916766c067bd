import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { Primitives } from '@/components/diagram/scene-items';
import { FindMinimapMarks } from '@/components/find/find-minimap-marks';
import { Toolbar } from '@/components/ui/toolbar';
import { DiagramColors, Radius, Spacing } from '@/constants/theme';
import { buildOverview } from '@/lib/diagram/overview';
import type { Scene } from '@/lib/diagram/scene';
import { alignViewport, toDiagramRect, type Viewport } from '@/lib/diagram/viewport';
import { getViewBox } from '@/lib/export/svg-elements';
import { clamp, getCenter, type Point } from '@/lib/geometry';
import { useTranslator } from '@/store/language-store';
import { useTheme } from '@/store/theme-store';
import { useWorkspace } from '@/store/workspace-store';

import { MINIMAP_PADDING, useMinimapLayout } from './use-minimap-layout';

const MIN_INDICATOR_SIZE = 6;

interface MinimapProps {
  scene: Scene;
  liveViewport: SharedValue<Viewport>;
  onMoveEnd: (viewport: Viewport) => void;
}

export function Minimap({ scene, liveViewport, onMoveEnd }: MinimapProps): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const { size, visibleRect } = useWorkspace().frame;
  const { position, mapSize, region, zoom } = useMinimapLayout(scene);
  const visibleCenter = getCenter(visibleRect);

  const centerOn = ({ x, y }: Point): void => {
    'worklet';
    const diagramPoint = {
      x: region.x + clamp(x, 0, mapSize.width) / zoom,
      y: region.y + clamp(y, 0, mapSize.height) / zoom,
    };
    liveViewport.set(alignViewport(diagramPoint, visibleCenter, liveViewport.get().zoom, size));
  };
  const drag = Gesture.Pan()
    .withTestId('minimap-pan')
    .minDistance(0)
    .onBegin(centerOn)
    .onUpdate(centerOn)
    .onFinalize(() => scheduleOnRN(onMoveEnd, liveViewport.get()));

  const indicatorStyle = useAnimatedStyle(() => {
    const shown = toDiagramRect(visibleRect, liveViewport.get(), size);
    const left = clamp((shown.x - region.x) * zoom, 0, mapSize.width - MIN_INDICATOR_SIZE);
    const top = clamp((shown.y - region.y) * zoom, 0, mapSize.height - MIN_INDICATOR_SIZE);
    const right = clamp((shown.x + shown.width - region.x) * zoom, left + MIN_INDICATOR_SIZE, mapSize.width);
    const bottom = clamp(
      (shown.y + shown.height - region.y) * zoom,
      top + MIN_INDICATOR_SIZE,
      mapSize.height,
    );
    return { left, top, width: right - left, height: bottom - top };
  });

  return (
    <Toolbar style={[styles.frame, position]}>
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="img"
          aria-label={t('workspace.minimap')}
          style={[styles.map, mapSize, { backgroundColor: colors.diagramBackground }]}
        >
          <View style={styles.content}>
            <Svg {...mapSize} viewBox={getViewBox(region)}>
              <Primitives primitives={buildOverview(scene, zoom)} />
              <FindMinimapMarks zoom={zoom} />
            </Svg>
            <Animated.View style={[styles.indicator, indicatorStyle]} />
          </View>
        </View>
      </GestureDetector>
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', padding: MINIMAP_PADDING - 1, borderRadius: Radius.md },
  map: { borderRadius: Radius.md - MINIMAP_PADDING, overflow: 'hidden' },
  content: { pointerEvents: 'none' },
  indicator: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: Spacing.xs + 2,
    borderColor: DiagramColors.highlight,
  },
});
