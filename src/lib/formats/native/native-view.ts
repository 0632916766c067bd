import type { View } from '../../model/model';
import type { DraftView } from '../model-draft';
import { findChild, type XmlElement } from '../xml/xml-element';
import { readNativeDiagram, type DiagramContext } from './native-diagram';
import { readNativeItem } from './native-item';

const MANHATTAN_ROUTER_TYPE = '2';

const VIEW_TYPE_BY_NAME = new Map<string, View['type']>([
  ['ArchimateDiagramModel', 'archimate'],
  ['DiagramModel', 'archimate'],
  ['SketchModel', 'sketch'],
  ['CanvasModel', 'canvas'],
]);

/** The name of every other viewpoint is its ID in title case. */
const VIEWPOINT_NAME_BY_ID = new Map([
  ['capability', 'Capability Map'],
  ['resource', 'Resource Map'],
  ['implementation_deployment', 'Implementation and Deployment'],
  ['implementation_migration', 'Implementation and Migration'],
]);

/** Views, elements and relationships all have the tag `element`. */
export function isNativeView(xml: XmlElement, typeName: string): boolean {
  return typeName.endsWith('Model') || findChild(xml, 'child') !== undefined;
}

export function readNativeView(xml: XmlElement, typeName: string, context: DiagramContext): DraftView {
  const type = VIEW_TYPE_BY_NAME.get(typeName);
  if (!type) context.draft.reportUnknownType(typeName);
  return {
    ...readNativeItem(xml),
    kind: 'view',
    type: type ?? 'archimate',
    folderId: null,
    viewpoint: getViewpointName(xml.attributes.viewpoint),
    router: xml.attributes.connectionRouterType === MANHATTAN_ROUTER_TYPE ? 'manhattan' : 'manual',
    ...readNativeDiagram(xml, context),
  };
}

/** The numeric viewpoints of ArchiMate 2 have no counterpart. */
function getViewpointName(id: string | undefined): string | null {
  if (!id || /^\d+$/.test(id)) return null;
  return (
    VIEWPOINT_NAME_BY_ID.get(id) ??
    id.replace(/_/g, ' ').replace(/\b[a-z]/g, (letter) => letter.toUpperCase())
  );
}
