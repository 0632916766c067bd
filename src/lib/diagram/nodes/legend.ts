import { containsRect, intersectsRect, type Rect, type Size } from '@/lib/geometry';
import { DEFAULT_LEGEND_OPTIONS, type DiagramNode, type LegendOptions } from '@/lib/model/diagram-content';
import { LAYERS } from '@/lib/model/element-types';
import type { Concept, Model, View } from '@/lib/model/model';
import { BLACK, getDefaultFillColor } from '../colors';
import { createRelationshipIcon } from '../connections/relationship-icon';
import { getTypeLabel } from '../labels/type-label';
import type { Primitive } from '../scene';
import { getLineHeight, getTextStyle, layoutText, measureTextBlock } from '../text';
import { ELEMENT_NOTATIONS } from './element-notations';
import { drawCenteredIcon } from './icon';

interface LegendEntry {
  readonly label: string;
  /** A concept of the view with this type or specialization. */
  readonly concept: Concept;
}

interface LegendLayout {
  readonly entries: readonly LegendEntry[];
  readonly options: LegendOptions;
  readonly rowHeight: number;
  readonly columnWidth: number;
}

const EMPTY_SIZE = { width: 210, height: 320 };
const MARGIN = 5;
const ICON_SIZE = 22;
const LABEL_OFFSET = 26;

function collectElements(nodes: readonly DiagramNode[], model: Model, concepts: Concept[]): void {
  for (const node of nodes) {
    const element = model.elements.get(node.refId ?? '');
    if (element) concepts.push(element);
    collectElements(node.children, model, concepts);
  }
}

function getViewConcepts(model: Model, view: View): Concept[] {
  const concepts: Concept[] = [];
  collectElements(view.nodes, model, concepts);
  for (const connection of view.connections) {
    const relationship = model.relationships.get(connection.relationshipId ?? '');
    if (relationship) concepts.push(relationship);
  }
  return concepts;
}

/** A specialization that the legend does not show counts as its type. Returns `null` if neither is shown. */
function getEntryLabel(concept: Concept, options: LegendOptions): string | null {
  const isElement = concept.kind === 'element';
  const showsSpecialization = isElement
    ? options.showsElementSpecializations
    : options.showsRelationshipSpecializations;
  if (concept.specialization !== null && showsSpecialization) return concept.specialization;
  return (isElement ? options.showsElements : options.showsRelationships) ? getTypeLabel(concept) : null;
}

/** Entries of equal rank are sorted by name. */
function getSortRank({ concept }: LegendEntry, { sortOrder }: LegendOptions): number {
  if (concept.kind === 'relationship') return LAYERS.length;
  return sortOrder === 'layer' ? LAYERS.indexOf(concept.layer) : 0;
}

function layoutLegend(node: DiagramNode, model: Model, view: View): LegendLayout {
  const options = node.legend ?? DEFAULT_LEGEND_OPTIONS;
  const style = getTextStyle(node);
  const entriesByKey = new Map<string, LegendEntry>();
  for (const concept of getViewConcepts(model, view)) {
    const label = getEntryLabel(concept, options);
    if (label !== null) entriesByKey.set(`${concept.type} ${label}`, { label, concept });
  }
  const entries = [...entriesByKey.values()].sort(
    (a, b) => getSortRank(a, options) - getSortRank(b, options) || a.label.localeCompare(b.label, 'en'),
  );
  const labelWidth = entries.reduce(
    (width, { label }) => Math.max(width, measureTextBlock(label, style).width),
    0,
  );
  return {
    entries,
    options,
    rowHeight: Math.max(ICON_SIZE, getLineHeight(style)),
    columnWidth: Math.max(0, Math.ceil(labelWidth) + LABEL_OFFSET + MARGIN + options.columnWidthOffset),
  };
}

export function getLegendSize(node: DiagramNode, model: Model, view: View): Size {
  const { entries, options, rowHeight, columnWidth } = layoutLegend(node, model, view);
  if (entries.length === 0) return EMPTY_SIZE;
  return {
    width: Math.ceil(entries.length / options.rowsPerColumn) * columnWidth + 2 * MARGIN,
    height: Math.min(entries.length, options.rowsPerColumn) * rowHeight + 2 * MARGIN,
  };
}

function drawEntryIcon(concept: Concept, box: Rect, { hasColoredIcons }: LegendOptions): Primitive[] {
  if (concept.kind === 'relationship') return createRelationshipIcon(concept.type, box);
  const fillColor = hasColoredIcons ? getDefaultFillColor(concept.type) : undefined;
  return drawCenteredIcon(ELEMENT_NOTATIONS[concept.type].icon, box, BLACK, fillColor);
}

/** Draws an icon and a name for each type and specialization in `view`. */
export function drawLegendEntries(node: DiagramNode, bounds: Rect, model: Model, view: View): Primitive[] {
  const { entries, options, rowHeight, columnWidth } = layoutLegend(node, model, view);
  return entries.flatMap(({ label, concept }, index) => {
    const x = bounds.x + MARGIN + Math.floor(index / options.rowsPerColumn) * columnWidth;
    const y = bounds.y + MARGIN + (index % options.rowsPerColumn) * rowHeight;
    const iconBox = { x, y: y + (rowHeight - ICON_SIZE) / 2, width: ICON_SIZE, height: ICON_SIZE };
    if (!intersectsRect(bounds, iconBox)) return [];

    const textArea = { x: x + LABEL_OFFSET, y, width: 0, height: rowHeight };
    const text = layoutText(label, getTextStyle(node), textArea, {
      alignment: 'left',
      position: 'middle',
      wrap: false,
    });
    const primitives = [...drawEntryIcon(concept, iconBox, options), ...(text ? [text.primitive] : [])];
    const isInside = containsRect(bounds, iconBox) && containsRect(bounds, text?.bounds ?? iconBox);
    return isInside ? primitives : primitives.map((primitive) => ({ ...primitive, clip: bounds }));
  });
}
