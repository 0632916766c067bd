import { clamp } from '@/lib/geometry';
import { DEFAULT_FONT_SIZE, type DiagramItem } from '@/lib/model/diagram-content';

import { BLACK } from '../colors';

export interface TextStyle {
  readonly color: string;
  readonly fontSize: number;
  readonly isBold: boolean;
  readonly isItalic: boolean;
}

const MIN_FONT_SIZE = 1;
const MAX_FONT_SIZE = 1000;

export function getTextStyle(item: DiagramItem): TextStyle {
  return {
    color: item.fontColor ?? BLACK,
    fontSize: clamp(item.fontSize ?? DEFAULT_FONT_SIZE, MIN_FONT_SIZE, MAX_FONT_SIZE),
    isBold: item.isBold ?? false,
    isItalic: item.isItalic ?? false,
  };
}
