import { clamp } from '@/lib/geometry';
import type { DiagramNode, HexColor } from '@/lib/model/diagram-content';
import { isJunction, type ElementType } from '@/lib/model/element-types';
import type { Model } from '@/lib/model/model';
import { BLACK, deriveLineColor, getDefaultFillColor, WHITE } from '../colors';
import { getLineHeight, getTextStyle } from '../text';
import { BOX_FIGURES } from './box-figures';
import { ELEMENT_NOTATIONS } from './element-notations';
import type { Figure } from './figure';
import type { Icon } from './icon';
import { ICONS } from './icons';
import { createSketchActorFigure, createTabbedFigure, OBJECT_FIGURES } from './object-figures';

/** What a node looks like, with every default applied. */
export interface NodeAppearance {
  readonly figure: Figure;
  readonly icon: Icon | undefined;
  readonly fillColor: HexColor;
  readonly lineColor: HexColor;
  /** 0 for no outline. */
  readonly lineWidth: number;
  readonly dashArray: readonly number[] | undefined;
}

interface NodeDefaults {
  readonly figure: Figure;
  readonly fillColor: HexColor;
  readonly icon?: Icon;
  readonly lineStyle?: DiagramNode['lineStyle'];
}

const GROUP_FILL_COLOR = '#d2d7d7';
const VIEW_REFERENCE_FILL_COLOR = '#dcebeb';
const MAX_LINE_WIDTH = 10;
const DASH_ARRAYS = { solid: undefined, none: undefined, dashed: [8, 4], dotted: [2, 4] };
const VIEW_ICONS = { archimate: ICONS.archimateView, sketch: ICONS.sketchView, canvas: ICONS.canvasView };

/** Returns `null` for a node that shows no element. */
export function getElementType(node: DiagramNode, model: Model): ElementType | null {
  return node.kind === 'element' ? (model.elements.get(node.refId ?? '')?.type ?? 'Unknown') : null;
}

function getElementDefaults(node: DiagramNode, label: string, type: ElementType): NodeDefaults {
  const { figure, icon, alternativeFigure } = ELEMENT_NOTATIONS[type];
  const fillColor = getDefaultFillColor(type);
  if (type === 'Grouping') {
    return node.hasAlternativeFigure
      ? {
          figure: createTabbedFigure(1 / 1.4, 'node', label, getTextStyle(node)),
          fillColor,
          lineStyle: 'dashed',
        }
      : { figure, fillColor, icon, lineStyle: 'dashed' };
  }
  if (isJunction(type) || type === 'Unknown') return { figure, fillColor };
  return node.hasAlternativeFigure && alternativeFigure
    ? { figure: alternativeFigure, fillColor }
    : { figure, fillColor, icon };
}

function getNodeDefaults(node: DiagramNode, label: string, model: Model): NodeDefaults {
  switch (node.kind) {
    case 'element':
      return getElementDefaults(node, label, getElementType(node, model) ?? 'Unknown');
    case 'group':
      return {
        figure: node.borderType
          ? OBJECT_FIGURES.groupBox
          : createTabbedFigure(1 / 2, 'dark', label, getTextStyle(node)),
        fillColor: GROUP_FILL_COLOR,
      };
    case 'note':
      return { figure: node.borderType ? OBJECT_FIGURES.noteBox : OBJECT_FIGURES.dogEar, fillColor: WHITE };
    case 'viewRef':
      return {
        figure: BOX_FIGURES.square,
        fillColor: VIEW_REFERENCE_FILL_COLOR,
        icon: VIEW_ICONS[model.views.get(node.refId ?? '')?.type ?? 'archimate'],
      };
    case 'sketchSticky':
      return { figure: OBJECT_FIGURES.sketchSticky, fillColor: WHITE };
    case 'sketchActor':
      return { figure: createSketchActorFigure(getLineHeight(getTextStyle(node))), fillColor: BLACK };
    case 'legend':
    case 'image':
    case 'canvasBlock':
    case 'canvasSticky':
      return { figure: OBJECT_FIGURES.noteBox, fillColor: WHITE };
  }
}

/** Returns `undefined` for a node without an outline. */
function getLineColor(node: DiagramNode, fillColor: HexColor): HexColor | undefined {
  if (node.lineStyle === 'none' || node.borderType === 'none') return undefined;
  if (node.kind === 'image' || node.kind === 'canvasBlock' || node.kind === 'canvasSticky')
    return node.borderColor;
  if (node.kind === 'sketchActor') return fillColor;
  return node.lineColor ?? deriveLineColor(fillColor);
}

function isIconVisible(node: DiagramNode, model: Model): boolean {
  if (node.iconVisibility) return node.iconVisibility === 'always';
  return node.imagePath === undefined || !model.images.has(node.imagePath);
}

export function getNodeAppearance(node: DiagramNode, label: string, model: Model): NodeAppearance {
  const defaults = getNodeDefaults(node, label, model);
  const fillColor = node.fillColor ?? defaults.fillColor;
  const lineColor = getLineColor(node, fillColor);
  const lineWidth = clamp(node.lineWidth ?? 1, 1, MAX_LINE_WIDTH) + (node.kind === 'sketchActor' ? 1 : 0);
  const lineStyle = defaults.figure.supportsDashes ? (node.lineStyle ?? defaults.lineStyle) : undefined;
  return {
    figure: defaults.figure,
    icon: isIconVisible(node, model) ? defaults.icon : undefined,
    fillColor,
    lineColor: lineColor ?? node.lineColor ?? deriveLineColor(fillColor),
    lineWidth: lineColor === undefined ? 0 : lineWidth,
    dashArray: DASH_ARRAYS[lineStyle ?? 'solid'],
  };
}
