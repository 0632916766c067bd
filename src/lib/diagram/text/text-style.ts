import { clamp } from '@/lib/geometry';
import type { DiagramConnection, DiagramNode } from '@/lib/model/diagram-content';

export interface TextStyle {
  readonly color: string;
  readonly fontSize: number;
  readonly isBold: boolean;
  readonly isItalic: boolean;
}

const DEFAULT_FONT_SIZE = 12;
const MIN_FONT_SIZE = 1;
const MAX_FONT_SIZE = 1000;

export function getTextStyle(item: DiagramNode | DiagramConnection): TextStyle {
  return {
    color: item.fontColor ?? '#000000',
    fontSize: clamp(item.fontSize ?? DEFAULT_FONT_SIZE, MIN_FONT_SIZE, MAX_FONT_SIZE),
    isBold: item.isBold ?? false,
    isItalic: item.isItalic ?? false,
  };
}
