import type { Primitive, Scene } from '@/lib/diagram/scene';

export function listPrimitives(scene: Scene): Primitive[] {
  return [...scene.nodes, ...scene.connections].flatMap((item) => item.primitives);
}

/** Returns one data URI per drawn image, so an image that is drawn twice is listed twice. */
export function listImageUris(scene: Scene): string[] {
  return listPrimitives(scene).flatMap((primitive) => (primitive.kind === 'image' ? [primitive.uri] : []));
}
