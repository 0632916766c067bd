import { memo, useId, type ElementType, type ReactElement } from 'react';
import { ClipPath, Defs, Image, LinearGradient, Path, Rect, Stop, Text, TSpan } from 'react-native-svg';

import { getDiagramFontFamily } from '@/constants/diagram-fonts';
import type { Primitive, SceneItem, TextPrimitive } from '@/lib/diagram/scene';
import {
  createSvgElements,
  type SvgAttributes,
  type SvgElement,
  type SvgTag,
} from '@/lib/export/svg-elements';

interface ImageLoadProps {
  /**
   * Called when an image primitive has loaded. It is not called for an image that fails to decode, nor on
   * Android for one that is already in the bitmap cache, so a caller that waits for it needs a timeout.
   */
  readonly onImageLoad?: () => void;
}

interface PrimitivesProps extends ImageLoadProps {
  readonly primitives: readonly Primitive[];
}

interface SceneItemsProps extends ImageLoadProps {
  readonly items: readonly SceneItem[];
}

const COMPONENTS_BY_TAG: Readonly<Record<SvgTag, ElementType>> = {
  clipPath: ClipPath,
  defs: Defs,
  image: Image,
  linearGradient: LinearGradient,
  path: Path,
  rect: Rect,
  stop: Stop,
  text: Text,
  tspan: TSpan,
};

// Each font file is its own family, and Android finds a loaded family only at the normal weight and style.
// A phone reads the first family of the list; a browser also uses the fallback.
function getFontAttributes({ isBold, isItalic }: TextPrimitive): SvgAttributes {
  return { fontFamily: `${getDiagramFontFamily(isBold, isItalic)}, sans-serif` };
}

function renderElements(elements: readonly SvgElement[], onImageLoad?: () => void): ReactElement[] {
  return elements.map(({ tag, attributes, children }, index) => {
    const Component = COMPONENTS_BY_TAG[tag];
    // On iOS a path keeps a dash array or width that a later render omits, so such a change needs a new view.
    const key = `${index} ${attributes.strokeDasharray === undefined} ${attributes.strokeWidth === undefined}`;
    if (tag === 'image') return <Component key={key} {...attributes} onLoad={onImageLoad} />;
    return (
      <Component key={key} {...attributes}>
        {typeof children === 'object' ? renderElements(children) : children}
      </Component>
    );
  });
}

/** Draws `primitives` in diagram coordinates, inside the caller's `Svg`. */
export const Primitives = memo(function Primitives({
  primitives,
  onImageLoad,
}: PrimitivesProps): ReactElement {
  const idPrefix = useId();
  return <>{renderElements(createSvgElements(primitives, { idPrefix, getFontAttributes }), onImageLoad)}</>;
});

/** Draws `items` in diagram coordinates, inside the caller's `Svg`. An item that stays in the list does not render again. */
export function SceneItems({ items, onImageLoad }: SceneItemsProps): ReactElement {
  return (
    <>
      {items.map((item) => (
        <Primitives key={`${item.kind} ${item.id}`} primitives={item.primitives} onImageLoad={onImageLoad} />
      ))}
    </>
  );
}
