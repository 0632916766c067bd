import type { TextPrimitive } from '@/lib/diagram/scene';
import { getLineHeight, layoutText, measureText, type TextStyle } from '@/lib/diagram/text';
import type { Rect } from '@/lib/geometry';

export interface PageHeading {
  readonly title: string;
  /** Empty for a view outside any folder. */
  readonly folderPath: string;
  /** Such as "5 of 12". */
  readonly pageLabel: string;
}

interface HeadingLayout {
  readonly texts: readonly TextPrimitive[];
  /** The y coordinate of the heading's lower edge. */
  readonly bottom: number;
}

const TITLE_STYLE: TextStyle = { color: '#16181d', fontSize: 14, isBold: true, isItalic: false };
export const CAPTION_STYLE: TextStyle = { color: '#5a5f69', fontSize: 9, isBold: false, isItalic: false };
const MAX_LINE_COUNT = 3;
const LINE_GAP = 2;
const COLUMN_GAP = 24;

/** Places the title and the folder path at the top left of `area`, and the page label at its top right. */
export function layoutHeading({ title, folderPath, pageLabel }: PageHeading, area: Rect): HeadingLayout {
  const texts: TextPrimitive[] = [];
  const width = area.width - measureText(pageLabel, CAPTION_STYLE) - COLUMN_GAP;
  let bottom = area.y;

  for (const [text, style] of [
    [title, TITLE_STYLE],
    [folderPath, CAPTION_STYLE],
  ] as const) {
    const box = { x: area.x, y: bottom, width, height: MAX_LINE_COUNT * getLineHeight(style) };
    const singleLineText = text.replace(/\s+/g, ' ');
    const layout = layoutText(singleLineText, style, box, { alignment: 'left', position: 'top', wrap: true });
    if (!layout) continue;
    texts.push(layout.primitive);
    bottom += layout.bounds.height + LINE_GAP;
  }

  const firstLine = { ...area, height: getLineHeight(TITLE_STYLE) };
  const label = layoutText(pageLabel, CAPTION_STYLE, firstLine, {
    alignment: 'right',
    position: 'middle',
    wrap: false,
  });
  return { texts: label ? [...texts, label.primitive] : texts, bottom };
}
