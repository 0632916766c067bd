import type { DiagramConnection, DiagramNode, NodeKind } from '../../model/diagram-content';
import type { DraftNode, DraftView, ModelDraft } from '../model-draft';
import { parseCoordinate, parseOpacity, parseSize } from '../values';
import {
  findChild,
  getSchemaType,
  listChildren,
  type XmlAttributes,
  type XmlElement,
} from '../xml/xml-element';
import { readFeatures, readNativeItem, type Features } from './native-item';
import { convertLegacyNode } from './native-node-conversions';
import {
  OPAQUE_ALPHA,
  parseColor,
  parsePlainLineStyle,
  readConnectionFeatures,
  readItemStyle,
  readNodeFeatures,
  selectByIndex,
} from './native-style';
import type { VersionRules } from './native-version';

export interface DiagramContext {
  readonly draft: ModelDraft;
  readonly rules: VersionRules;
  /** Collects the element nodes, whose style depends on an element that can come later in the file. */
  readonly elementNodes: { readonly node: DraftNode; readonly features: Features }[];
  /** Collects the `text` of connections in files with `hasDefaultNames`. */
  readonly nameByRelationshipId: Map<string, string>;
}

/** Archi's outline color for a node that neither derives nor sets one. */
export const DEFAULT_OUTLINE_COLOR = '#5c5c5c';

const NODE_KIND_BY_TYPE = new Map<string, NodeKind>([
  ['DiagramObject', 'element'],
  ['Group', 'group'],
  ['Note', 'note'],
  ['DiagramModelReference', 'viewRef'],
  ['DiagramModelImage', 'image'],
  ['CanvasModelImage', 'image'],
  ['SketchModelSticky', 'sketchSticky'],
  ['SketchModelActor', 'sketchActor'],
  ['CanvasModelBlock', 'canvasBlock'],
  ['CanvasModelSticky', 'canvasSticky'],
]);

// Each table is indexed by the number in the file. `undefined` stands for the default.
const TEXT_POSITIONS = [undefined, 'middle', 'bottom'] as const;
const BORDER_TYPES = [undefined, 'rectangle', 'none'] as const;
const IMAGE_POSITIONS = [0, 1, undefined, 3, 4, 5, 6, 7, 8, 9];
const LABEL_ANCHORS = ['source', undefined, 'target'] as const;

export function readNativeDiagram(
  xml: XmlElement,
  context: DiagramContext,
): Pick<DraftView, 'nodes' | 'connections'> {
  const connections: DiagramConnection[] = [];
  // A connection is stored inside its source, which is a node or another connection.
  const readContent = (parent: XmlElement): DraftNode[] => {
    const nodes: DraftNode[] = [];
    for (const child of parent.children) {
      if (child.name === 'child') {
        nodes.push(readNode(child, readContent(child), context));
      } else if (child.name === 'sourceConnection') {
        connections.push(readConnection(child, context));
        readContent(child);
      }
    }
    return nodes;
  };
  return { nodes: readContent(xml), connections };
}

function readNode(xml: XmlElement, children: DraftNode[], context: DiagramContext): DraftNode {
  const { attributes } = xml;
  const kind = resolveNodeKind(xml, context.draft);
  const bounds = findChild(xml, 'bounds')?.attributes ?? {};
  const features = readFeatures(xml);
  const node: DraftNode = {
    id: attributes.id || context.draft.generateId(),
    kind: kind === 'note' && features.has('legend') ? 'legend' : kind,
    refId: getRefId(kind, attributes),
    x: parseCoordinate(bounds.x),
    y: parseCoordinate(bounds.y),
    width: parseSize(bounds.width),
    height: parseSize(bounds.height),
    children,
    hasAlternativeFigure: (kind === 'element' && attributes.type === '1') || undefined,
    fillColor: parseColor(attributes.fillColor),
    fillOpacity: parseOpacity(attributes.alpha, OPAQUE_ALPHA),
    textPosition: selectByIndex(TEXT_POSITIONS, attributes.textPosition),
    borderType: selectByIndex(BORDER_TYPES, attributes.borderType),
    borderColor: parseColor(attributes.borderColor),
    imagePath: attributes.imagePath || undefined,
    imagePosition: selectByIndex(IMAGE_POSITIONS, attributes.imagePosition),
  };
  Object.assign(node, readItemStyle(attributes));
  if (features.size > 0) Object.assign(node, readNodeFeatures(features));
  if (features.get('deriveElementLineColor') === 'false') node.lineColor ??= DEFAULT_OUTLINE_COLOR;
  if (kind === 'element') context.elementNodes.push({ node, features });
  else if (kind !== 'viewRef') Object.assign(node, readOwnText(xml, getNodeLabel(xml, kind)));
  convertLegacyNode(node, attributes, context.rules);
  return node;
}

/** An object of unknown type is drawn as its element or, without one, as a group, which can have children. */
function resolveNodeKind(xml: XmlElement, draft: ModelDraft): NodeKind {
  const typeName = getSchemaType(xml);
  const kind = NODE_KIND_BY_TYPE.get(typeName);
  if (kind) return kind;
  draft.reportUnknownType(typeName);
  return xml.attributes.archimateElement ? 'element' : 'group';
}

function getRefId(kind: NodeKind, attributes: XmlAttributes): string | null {
  if (kind === 'element') return attributes.archimateElement ?? '';
  return kind === 'viewRef' ? (attributes.model ?? '') : null;
}

function getNodeLabel(xml: XmlElement, kind: NodeKind): string | undefined {
  if (kind === 'image') return undefined;
  if (kind === 'group' || kind === 'sketchActor') return xml.attributes.name;
  return findChild(xml, 'content')?.text ?? xml.attributes.content;
}

function readOwnText(
  xml: XmlElement,
  label: string | undefined,
): Pick<DiagramNode, 'label' | 'documentation' | 'properties'> {
  const { documentation, properties } = readNativeItem(xml);
  return {
    label: label || undefined,
    documentation: documentation || undefined,
    properties: properties.length > 0 ? properties : undefined,
  };
}

function readConnection(xml: XmlElement, context: DiagramContext): DiagramConnection {
  const { attributes } = xml;
  const relationshipId =
    attributes.archimateRelationship ??
    attributes.relationship ??
    (getSchemaType(xml) === 'Connection' ? '' : null);
  const features = readFeatures(xml);
  const connection: DiagramConnection = {
    id: attributes.id || context.draft.generateId(),
    relationshipId,
    sourceId: attributes.source ?? '',
    targetId: attributes.target ?? '',
    bendpoints: listChildren(xml, 'bendpoint').map(({ attributes: offsets }) => ({
      startX: parseCoordinate(offsets.startX),
      startY: parseCoordinate(offsets.startY),
      endX: parseCoordinate(offsets.endX),
      endY: parseCoordinate(offsets.endY),
    })),
    labelAnchor: selectByIndex(LABEL_ANCHORS, attributes.textPosition),
  };
  Object.assign(connection, readItemStyle(attributes));
  if (features.size > 0) Object.assign(connection, readConnectionFeatures(features));
  if (relationshipId === null) {
    const label = getPlainConnectionLabel(attributes, context.rules);
    Object.assign(connection, readOwnText(xml, label), parsePlainLineStyle(Number(attributes.type)));
  } else if (context.rules.hasDefaultNames && attributes.text) {
    context.nameByRelationshipId.set(relationshipId, attributes.text);
  }
  return connection;
}

function getPlainConnectionLabel({ name, text }: XmlAttributes, rules: VersionRules): string | undefined {
  if (!rules.hasDefaultNames) return name;
  return text || (name === 'Connection' ? undefined : name);
}
