import type { ReactNode } from 'react';
import { G, Path, Rect, type RectProps } from 'react-native-svg';

import { Primitives } from '@/components/diagram/scene-items';
import { FindHighlights } from '@/components/find/find-highlights';
import { DiagramColors, Radius } from '@/constants/theme';
import { buildEmphasis } from '@/lib/diagram/emphasis';
import type { Raster } from '@/lib/diagram/raster-plan';
import type { Scene, SceneItem, SceneNode } from '@/lib/diagram/scene';
import { clamp, expandRect } from '@/lib/geometry';
import { useFind } from '@/store/find-store';
import { useTheme } from '@/store/theme-store';

import { RasterLayer } from './raster-layer';

const OUTLINE_WIDTH_PX = 2.5;
const OUTLINE_GAP_PX = 4;
const MAX_EMPHASIS_SCALE = 2.5;
const PRESSED_OPACITY = 0.25;
const PRESSED_LINE_WIDTH_PX = 10;

interface HighlightLayerProps {
  scene: Scene;
  raster: Raster;
  selectedItem: SceneItem | null;
  pressedItem: SceneItem | null;
}

/** The marks of a press, the selection and Find, in a bitmap of their own so that changing them redraws no shape. */
export function HighlightLayer({ scene, raster, selectedItem, pressedItem }: HighlightLayerProps): ReactNode {
  const { matchedNodeIds } = useFind();
  if (!selectedItem && !pressedItem && matchedNodeIds.size === 0) return null;
  return (
    <RasterLayer testID="highlight-layer" raster={raster}>
      <FindHighlights region={raster.region} zoom={raster.zoom} />
      {pressedItem && <PressMark item={pressedItem} zoom={raster.zoom} />}
      {selectedItem && !matchedNodeIds.has(selectedItem.id) && (
        <SelectionMarks scene={scene} item={selectedItem} zoom={raster.zoom} />
      )}
    </RasterLayer>
  );
}

function PressMark({ item, zoom }: { item: SceneItem; zoom: number }): ReactNode {
  return item.kind === 'node' ? (
    <Rect
      testID="press-mark"
      {...getOutlineProps(item, zoom)}
      fill={DiagramColors.highlight}
      fillOpacity={PRESSED_OPACITY}
    />
  ) : (
    <Path
      testID="press-mark"
      d={item.line.data}
      fill="none"
      stroke={DiagramColors.highlight}
      strokeOpacity={PRESSED_OPACITY}
      strokeWidth={PRESSED_LINE_WIDTH_PX / zoom}
      strokeLinejoin="round"
    />
  );
}

function getOutlineProps(node: SceneNode, zoom: number): RectProps {
  return { ...expandRect(node.visibleBounds, OUTLINE_GAP_PX / zoom), rx: Radius.sm * Math.min(1, 1 / zoom) };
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
            {...getOutlineProps(item, zoom)}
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
