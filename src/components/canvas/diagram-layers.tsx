import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { Primitives, SceneItems } from '@/components/diagram/scene-items';
import { DiagramColors, Radius } from '@/constants/theme';
import { createGridPath } from '@/lib/diagram/grid';
import { buildOverview } from '@/lib/diagram/overview';
import { type DetailPlan, planOverview } from '@/lib/diagram/raster-plan';
import type { Scene } from '@/lib/diagram/scene';
import { getIntersection } from '@/lib/geometry';
import { useTheme } from '@/store/theme-store';

import { RasterLayer } from './raster-layer';

/** The whole view in low detail. It shows only where a gesture has moved beyond the detail layer. */
export function OverviewLayer({ scene }: { scene: Scene }): ReactNode {
  const { colors } = useTheme();
  const { x, y, width, height } = scene.bounds;
  return (
    <>
      <View
        testID="diagram"
        style={[
          styles.background,
          { left: x, top: y, width, height, backgroundColor: colors.diagramBackground },
        ]}
      />
      <RasterLayer raster={planOverview(scene, PixelRatio.get())}>
        <Primitives primitives={buildOverview(scene)} />
      </RasterLayer>
    </>
  );
}

interface DetailLayerProps {
  scene: Scene;
  plan: DetailPlan;
  showsGrid: boolean;
}

export function DetailLayer({ scene, plan, showsGrid }: DetailLayerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <RasterLayer testID="detail-layer" raster={plan}>
      <Rect {...scene.bounds} rx={Radius.sm} fill={colors.diagramBackground} />
      {showsGrid && (
        <Path
          testID="grid"
          d={createGridPath(getIntersection(scene.bounds, plan.region), plan.zoom)}
          stroke={DiagramColors.ink}
          strokeOpacity={0.08}
          strokeWidth={1 / plan.zoom}
        />
      )}
      {plan.items ? (
        <SceneItems items={plan.items} />
      ) : (
        <Primitives primitives={buildOverview(scene, plan.zoom)} />
      )}
    </RasterLayer>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', borderRadius: Radius.sm },
});
