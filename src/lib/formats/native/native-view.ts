import type { View } from '../../model/model';
import { findViewpointId, VIEWPOINT_NAMES } from '../../model/viewpoints';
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
    viewpoint: readViewpointName(xml.attributes.viewpoint),
    router: xml.attributes.connectionRouterType === MANHATTAN_ROUTER_TYPE ? 'manhattan' : 'manual',
    ...readNativeDiagram(xml, context),
  };
}

/** The numeric viewpoints of ArchiMate 2 have no counterpart. */
function readViewpointName(id: string | undefined): string | null {
  if (!id || /^\d+$/.test(id)) return null;
  const viewpointId = findViewpointId(id);
  return viewpointId ? VIEWPOINT_NAMES[viewpointId] : id;
}
