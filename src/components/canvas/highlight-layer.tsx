import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Primitives } from '@/components/diagram/scene-items';
import { FindHighlights } from '@/components/find/find-highlights';
import { DiagramColors, Radius } from '@/constants/theme';
import { buildEmphasis } from '@/lib/diagram/emphasis';
import type { Raster } from '@/lib/diagram/raster-plan';
import type { Scene, SceneItem } from '@/lib/diagram/scene';
import { clamp, expandRect } from '@/lib/geometry';
import { useFind } from '@/store/find-store';
import { useTheme } from '@/store/theme-store';

import { RasterLayer } from './raster-layer';

const OUTLINE_WIDTH_PX = 2.5;
const OUTLINE_GAP_PX = 4;
const MAX_EMPHASIS_SCALE = 2.5;

interface HighlightLayerProps {
  scene: Scene;
  raster: Raster;
  selectedItem: SceneItem | null;
}

/** The selection and Find's marks, in a bitmap of their own so that changing them redraws no shape. */
export function HighlightLayer({ scene, raster, selectedItem }: HighlightLayerProps): ReactNode {
  const { matchedNodeIds } = useFind();
  if (!selectedItem && matchedNodeIds.size === 0) return null;
  return (
    <RasterLayer testID="highlight-layer" raster={raster}>
      <FindHighlights region={raster.region} zoom={raster.zoom} />
      {selectedItem && !matchedNodeIds.has(selectedItem.id) && (
        <SelectionMarks scene={scene} item={selectedItem} zoom={raster.zoom} />
      )}
    </RasterLayer>
  );
}

function SelectionMarks({ scene, item, zoom }: { scene: Scene; item: SceneItem; zoom: number }): ReactNode {
  const { colors } = useTheme();
  const scale = clamp(0.7 / zoom, 1, MAX_EMPHASIS_SCALE);
  const { trackData, lines, ends } = buildEmphasis(scene, item, scale);
  const trackProps = { d: trackData, fill: 'none', strokeLinejoin: 'round' } as const;

  return (
    <>
      {item.kind === 'node' ? (
        <>
          <Rect
            testID="selection-outline"
            {...expandRect(item.visibleBounds, OUTLINE_GAP_PX / zoom)}
            rx={Radius.sm * Math.min(1, 1 / zoom)}
            fill="none"
            stroke={DiagramColors.highlight}
            strokeWidth={OUTLINE_WIDTH_PX / zoom}
          />
          <Path
            {...trackProps}
            stroke={DiagramColors.highlight}
            strokeOpacity={0.45}
            strokeWidth={10 * scale}
            strokeDasharray={[1.5 * scale, 2.5 * scale]}
          />
        </>
      ) : (
        <Path
          {...trackProps}
          testID="selection-outline"
          stroke={DiagramColors.highlight}
          strokeWidth={9 * scale}
        />
      )}
      {/* Clears the thin line and the halo from the gaps of the thick line's dash pattern. */}
      <Path {...trackProps} stroke={colors.diagramBackground} strokeWidth={5 * scale} />
      <G testID="emphasized-line">
        <Primitives primitives={lines} />
      </G>
      <Primitives primitives={ends} />
    </>
  );
}
