import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Raster } from '@/lib/diagram/raster-plan';
import { getViewBox } from '@/lib/export/svg-elements';

interface RasterLayerProps {
  raster: Raster;
  testID?: string;
  /** SVG elements in diagram coordinates. */
  children: ReactNode;
}

/**
 * An `Svg` for one region, placed inside a parent that has diagram coordinates. Its own transform undoes the
 * zoom that it was drawn at, and changes in the same React commit as its content, so a redraw does not jump.
 */
export function RasterLayer({ raster: { region, zoom }, testID, children }: RasterLayerProps): ReactNode {
  const width = Math.max(1, Math.round(region.width * zoom));
  const height = Math.max(1, Math.round(region.height * zoom));
  const transform = [{ translateX: region.x }, { translateY: region.y }, { scale: 1 / zoom }];
  return (
    <View testID={testID} style={[styles.layer, { width, height, transform }]}>
      <Svg
        width={width}
        height={height}
        viewBox={getViewBox({ ...region, width: width / zoom, height: height / zoom })}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
});
