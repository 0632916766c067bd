import type { Point } from '../../geometry';
import type { DiagramConnection, NodeKind } from '../../model/diagram-content';
import type { DraftNode, DraftView } from '../model-draft';
import { parseCoordinate, parseSize } from '../values';
import { findChild, getSchemaType, listChildren, type XmlElement } from '../xml/xml-element';
import { readExchangeItem, readName, readText, type ExchangeContext } from './exchange-item';
import { readItemStyle, readNodeStyle } from './exchange-style';

const ORIGIN: Point = { x: 0, y: 0 };

export function readExchangeView(xml: XmlElement, context: ExchangeContext): DraftView {
  const connectionsXml = listChildren(xml, 'connection').filter(
    (connection) => !isUnattachedLine(connection),
  );
  const connectionIds = new Set(connectionsXml.map(({ attributes }) => attributes.identifier));
  return {
    ...readExchangeItem(xml, context),
    kind: 'view',
    type: 'archimate',
    folderId: null,
    viewpoint: xml.attributes.viewpoint || null,
    router: 'manual',
    nodes: readNodes(xml, ORIGIN, context),
    connections: connectionsXml.map((connection) => readConnection(connection, connectionIds, context)),
  };
}

/** The file's coordinates are absolute at every depth. `origin` is the absolute position of `parent`. */
function readNodes(parent: XmlElement, origin: Point, context: ExchangeContext): DraftNode[] {
  return listChildren(parent, 'node').map((xml) => {
    const { attributes } = xml;
    const position = readPoint(xml);
    const { kind, refId } = classifyNode(xml);
    const node: DraftNode = {
      id: attributes.identifier || context.draft.generateId(),
      kind,
      refId,
      x: position.x - origin.x,
      y: position.y - origin.y,
      width: parseSize(attributes.w),
      height: parseSize(attributes.h),
      children: readNodes(xml, position, context),
    };
    const style = findChild(xml, 'style');
    if (style) Object.assign(node, readNodeStyle(style));
    if (refId === null) {
      const { language } = context;
      node.label =
        (kind === 'group' ? readName(xml, language) : readText(xml, 'label', language)) || undefined;
      node.documentation = readText(xml, 'documentation', language) || undefined;
      node.textAlignment = 'left';
    }
    return node;
  });
}

function classifyNode(xml: XmlElement): { kind: NodeKind; refId: string | null } {
  const elementId = xml.attributes.elementRef ?? xml.attributes.elementref;
  const typeName = getSchemaType(xml);
  if (elementId !== undefined || typeName === 'Element') return { kind: 'element', refId: elementId ?? '' };
  if (typeName === 'Container' || xml.attributes.type === 'group' || findChild(xml, 'node')) {
    return { kind: 'group', refId: null };
  }
  const viewRef = findChild(xml, 'viewRef');
  return viewRef ? { kind: 'viewRef', refId: viewRef.attributes.ref ?? '' } : { kind: 'note', refId: null };
}

function readConnection(
  xml: XmlElement,
  connectionIds: ReadonlySet<string | undefined>,
  context: ExchangeContext,
): DiagramConnection {
  const { identifier, source = '', target = '' } = xml.attributes;
  const relationshipId = getRelationshipId(xml);
  const endsOnConnection = connectionIds.has(source) || connectionIds.has(target);
  const connection: DiagramConnection = {
    id: identifier || context.draft.generateId(),
    relationshipId,
    sourceId: source,
    targetId: target,
    bendpoints: endsOnConnection ? [] : readBendpoints(xml),
    label: (relationshipId === null && readText(xml, 'label', context.language)) || undefined,
  };
  const style = findChild(xml, 'style');
  return style ? Object.assign(connection, readItemStyle(style)) : connection;
}

function getRelationshipId(xml: XmlElement): string | null {
  const { relationshipRef, relationshipref } = xml.attributes;
  return relationshipRef ?? relationshipref ?? (getSchemaType(xml).endsWith('Relationship') ? '' : null);
}

/** The ends of a plain line are optional, so their absence is not a broken reference. */
function isUnattachedLine(xml: XmlElement): boolean {
  return !(xml.attributes.source && xml.attributes.target) && getRelationshipId(xml) === null;
}

/** An attachment often lies inside its node, so it is not an end point. It adds a bendpoint that steers the anchor. */
function readBendpoints(xml: XmlElement): Point[] {
  const bendpoints = listChildren(xml, 'bendpoint').map(readPoint);
  const source = findChild(xml, 'sourceAttachment');
  const target = findChild(xml, 'targetAttachment');
  if (bendpoints.length === 0)
    return source && target ? [getMidpoint(readPoint(source), readPoint(target))] : [];
  if (source) bendpoints.unshift(getMidpoint(readPoint(source), bendpoints[0]));
  if (target) bendpoints.push(getMidpoint(readPoint(target), bendpoints[bendpoints.length - 1]));
  return bendpoints;
}

function readPoint({ attributes }: XmlElement): Point {
  return { x: parseCoordinate(attributes.x), y: parseCoordinate(attributes.y) };
}

function getMidpoint(a: Point, b: Point): Point {
  return { x: Math.floor((a.x + b.x) / 2), y: Math.floor((a.y + b.y) / 2) };
}
