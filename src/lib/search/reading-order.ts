import type { Scene, SceneNode } from '../diagram/scene';

export function getNodesInReadingOrder(scene: Scene): readonly SceneNode[] {
  return scene.nodes;
}
