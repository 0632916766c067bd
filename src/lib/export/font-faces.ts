import type { Primitive } from '@/lib/diagram/scene';

export interface FontFace {
  readonly isBold: boolean;
  readonly isItalic: boolean;
}

/** The only `FontFace` objects, so that faces can be compared by identity. */
export const FONT_FACES: readonly FontFace[] = [
  { isBold: false, isItalic: false },
  { isBold: true, isItalic: false },
  { isBold: false, isItalic: true },
  { isBold: true, isItalic: true },
];

export function listFontFaces(primitives: readonly Primitive[]): FontFace[] {
  const texts = primitives.filter((primitive) => primitive.kind === 'text');
  return FONT_FACES.filter((face) =>
    texts.some((text) => text.isBold === face.isBold && text.isItalic === face.isItalic),
  );
}
