import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { Scene } from '@/lib/diagram/scene';
import { getViewBox } from '@/lib/export/svg-elements';

import { SceneItems, type ImageLoadProps } from './scene-items';

interface SceneImageProps extends ImageLoadProps {
  readonly scene: Scene;
  readonly width: number;
  readonly height: number;
}

/** Draws all of `scene`, scaled to fit and centered in a box of `width` × `height`, on a transparent background. */
export function SceneImage({ scene, width, height, onImageLoad }: SceneImageProps): ReactElement {
  return (
    <Svg width={width} height={height} viewBox={getViewBox(scene.bounds)}>
      <SceneItems items={scene.nodes} onImageLoad={onImageLoad} />
      <SceneItems items={scene.connections} />
    </Svg>
  );
}
