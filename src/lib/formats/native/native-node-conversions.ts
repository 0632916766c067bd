import type { NodeKind } from '../../model/diagram-content';
import type { ElementType } from '../../model/element-types';
import type { DraftNode } from '../model-draft';
import type { XmlAttributes } from '../xml/xml-element';
import type { VersionRules } from './native-version';

const GROUP_TAB_HEIGHT = 18;
const LEFT_ALIGNED_KINDS: readonly NodeKind[] = ['note', 'group', 'sketchSticky', 'canvasBlock'];
const GRID_ROWS = [undefined, 'middle', 'bottom'] as const;
const GRID_COLUMNS = ['left', undefined, 'right'] as const;

const SWAPPED_FIGURE_TYPES = new Set<ElementType>([
  'ApplicationComponent',
  'Artifact',
  'BusinessObject',
  'Contract',
  'DataObject',
  'Deliverable',
  'Device',
  'Grouping',
  'Meaning',
  'Node',
  'Product',
  'Representation',
  'Value',
]);

/** Converts `node`, which was read as if its file had the current format version. */
export function convertLegacyNode(node: DraftNode, attributes: XmlAttributes, rules: VersionRules): void {
  const { kind } = node;
  if (rules.hasCoupledDefaultSize && kind !== 'image' && (node.width === null || node.height === null)) {
    node.width = null;
    node.height = null;
  }
  if (rules.hasGroupOffset && kind === 'group') {
    for (const child of node.children) child.y += GROUP_TAB_HEIGHT;
  }
  if (rules.isArchimate2) convertTextLayout(node, attributes);
  if (rules.hasLeftAlignedGroups && kind === 'group') node.textAlignment ??= 'left';
  if (rules.hasSharedAlpha) node.lineOpacity = node.fillOpacity;
}

/** Applies the conversions that depend on the type of the node's element. */
export function convertLegacyElementNode(node: DraftNode, type: ElementType, rules: VersionRules): void {
  if (rules.hasLeftAlignedGroups && type === 'Grouping') node.textAlignment ??= 'left';
  if (rules.hasSwappedFigures && SWAPPED_FIGURE_TYPES.has(type)) {
    node.hasAlternativeFigure = !node.hasAlternativeFigure || undefined;
  }
}

function convertTextLayout(node: DraftNode, { textAlignment = '0', textPosition }: XmlAttributes): void {
  if (textAlignment === '0' && LEFT_ALIGNED_KINDS.includes(node.kind)) node.textAlignment = 'left';
  if (textPosition && (node.kind === 'canvasBlock' || node.kind === 'canvasSticky')) {
    // `textPosition` is a cell of a 3 × 3 grid, in row order.
    const cellIndex = Number(textPosition);
    node.textPosition = GRID_ROWS[Math.floor(cellIndex / 3)];
    node.textAlignment = GRID_COLUMNS[cellIndex % 3];
  }
}
