import type { HexColor } from '@/lib/model/diagram-content';
import { LAYER_BY_ELEMENT_TYPE, type ElementType, type Layer } from '@/lib/model/element-types';

export const BLACK = '#000000';
export const WHITE = '#ffffff';

const LAYER_FILL_COLORS: Readonly<Record<Layer, HexColor>> = {
  strategy: '#f5deaa',
  business: '#ffffb5',
  application: '#b5ffff',
  technology: '#c9e7b7',
  physical: '#c9e7b7',
  motivation: '#ccccff',
  implementation: '#ffe0e0',
  other: WHITE,
};

const TYPE_FILL_COLORS: Readonly<Partial<Record<ElementType, HexColor>>> = {
  Location: '#edcfe2',
  AndJunction: BLACK,
  OrJunction: BLACK,
};

export function getDefaultFillColor(type: ElementType): HexColor {
  return TYPE_FILL_COLORS[type] ?? LAYER_FILL_COLORS[LAYER_BY_ELEMENT_TYPE[type]];
}

function mapChannels(color: HexColor, mapChannel: (channel: number) => number): HexColor {
  const rgb = parseInt(color.slice(1), 16);
  const mapAt = (shift: number): number =>
    Math.min(255, Math.floor(mapChannel((rgb >> shift) & 255))) << shift;
  return `#${(mapAt(16) | mapAt(8) | mapAt(0)).toString(16).padStart(6, '0')}`;
}

export function deriveLineColor(fillColor: HexColor): HexColor {
  return mapChannels(fillColor, (channel) => (channel * 7) / 10);
}

/** The color of a group's tab, of the sides of a 3D figure and of folds. */
export function darkenColor(color: HexColor): HexColor {
  return mapChannels(color, (channel) => (channel * 9) / 10);
}

/** Divides each channel by `divisor`, which is below 1. */
export function lightenColor(color: HexColor, divisor: number): HexColor {
  return mapChannels(color, (channel) => channel / divisor);
}

/** The opaque color that `color` has at `opacity` on white. */
export function blendWithWhite(color: HexColor, opacity: number): HexColor {
  return mapChannels(color, (channel) => 255 - (255 - channel) * opacity);
}
