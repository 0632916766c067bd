import { isJunction, type ElementType } from '@/lib/model/element-types';
import { BLACK, deriveLineColor, getDefaultFillColor, WHITE } from './colors';
import { ELEMENT_NOTATIONS } from './nodes/element-notations';
import { drawCenteredIcon } from './nodes/icon';
import type { PathPrimitive } from './scene';

interface TypeIcon {
  /** The icon in black, centered in a box of `TYPE_ICON_SIZE` at the origin. */
  readonly primitives: PathPrimitive[];
  /** The color of a tile behind the icon. */
  readonly fillColor: string;
  /** The color of the tile's outline. */
  readonly lineColor: string;
}

export const TYPE_ICON_SIZE = 24;

const typeIcons: Partial<Record<ElementType, TypeIcon>> = {};

function createTypeIcon(type: ElementType): TypeIcon {
  const box = { x: 0, y: 0, width: TYPE_ICON_SIZE, height: TYPE_ICON_SIZE };
  const fillColor = isJunction(type) ? WHITE : getDefaultFillColor(type);
  return {
    primitives: drawCenteredIcon(ELEMENT_NOTATIONS[type].icon, box, BLACK),
    fillColor,
    lineColor: deriveLineColor(fillColor),
  };
}

/** Returns the same object for each call with one `type`. */
export function getTypeIcon(type: ElementType): TypeIcon {
  return (typeIcons[type] ??= createTypeIcon(type));
}
