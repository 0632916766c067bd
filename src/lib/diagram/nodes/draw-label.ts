import type { Rect } from '@/lib/geometry';
import type { DiagramNode } from '@/lib/model/diagram-content';
import { getTextStyle, layoutText, type TextLayout } from '../text';
import { getFigureContext } from './draw-figure';
import { insetRect, TEXT_MARGIN, type FigureContext } from './figure';
import { ICONS } from './icons';
import type { NodeAppearance } from './node-appearance';

/** The width that the text leaves free for the icon, in place of the margin. */
function getIconInset(
  { figure, icon }: NodeAppearance,
  { alignment, position }: FigureContext,
): number | undefined {
  if (position !== 'top' || alignment === 'left') return undefined;
  if (icon === ICONS.grouping && alignment === 'center') return undefined;
  return icon?.textInset ?? figure.topTextInset;
}

function getTextArea(bounds: Rect, appearance: NodeAppearance, context: FigureContext): Rect {
  const insets = appearance.figure.getTextInsets?.(context);
  const iconInset = getIconInset(appearance, context);
  return insetRect(bounds, {
    top: insets?.top ?? TEXT_MARGIN,
    right: iconInset ?? insets?.right ?? TEXT_MARGIN,
    bottom: insets?.bottom ?? TEXT_MARGIN,
    left: (context.alignment === 'center' ? iconInset : undefined) ?? insets?.left ?? TEXT_MARGIN,
  });
}

export function drawLabel(
  node: DiagramNode,
  label: string,
  bounds: Rect,
  appearance: NodeAppearance,
): TextLayout | null {
  if (label === '') return null;
  const context = getFigureContext(node, bounds);
  const isSketchActor = node.kind === 'sketchActor';
  return layoutText(label, getTextStyle(node), getTextArea(bounds, appearance, context), {
    alignment: isSketchActor ? 'center' : context.alignment,
    position: context.position,
    wrap: !isSketchActor,
    keepsWordsWhole: node.kind === 'canvasBlock' || node.kind === 'canvasSticky',
  });
}
