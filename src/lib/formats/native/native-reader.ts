import { forEachInBatches, type Checkpoint } from '../../batching';
import { isJunction } from '../../model/element-types';
import type { ModelItem } from '../../model/model';
import {
  ITEM_BATCH_SIZE,
  type DraftConcept,
  type DraftView,
  type FormatReader,
  type ModelDraft,
} from '../model-draft';
import { getSchemaType, listChildren, type XmlAttributes, type XmlElement } from '../xml/xml-element';
import { readNativeConcept } from './native-concepts';
import { DEFAULT_OUTLINE_COLOR, type DiagramContext } from './native-diagram';
import { convertLegacyFolders, readNativeFolders } from './native-folders';
import { readNativeItem } from './native-item';
import { convertLegacyElementNode } from './native-node-conversions';
import { getVersionRules } from './native-version';
import { isNativeView, readNativeView } from './native-view';

export const NATIVE_NAMESPACE = /^http:\/\/www\.(archimatetool\.com|bolton\.ac\.uk)\/archimate$/;

/** The value of the feature `imageSource` that selects a node's own image over that of its specialization. */
const OWN_IMAGE_SOURCE = '1';

export function createNativeReader(root: XmlElement, draft: ModelDraft): FormatReader {
  const rules = getVersionRules(root.attributes.version);
  const context: DiagramContext = { draft, rules, elementNodes: [], nameByRelationshipId: new Map() };
  const entries: { item: DraftConcept | DraftView; folder: XmlElement; profileId: string | undefined }[] = [];

  function readRecord(xml: XmlElement): void {
    const folder = xml.parent;
    if (xml.name !== 'element' || !folder || (folder.name !== 'folder' && folder !== root)) return;
    const typeName = getSchemaType(xml);
    const item = isNativeView(xml, typeName)
      ? readNativeView(xml, typeName, context)
      : readNativeConcept(xml, typeName, rules);
    item.id ||= draft.generateId();
    if (draft.addItem(item))
      entries.push({ item, folder, profileId: xml.attributes.profiles?.split(' ')[0] });
  }

  async function finish(checkpoint: Checkpoint): Promise<ModelItem> {
    const folderIdByXml = readNativeFolders(root, draft);
    const profilesById = new Map(
      listChildren(root, 'profile').map(({ attributes }) => [attributes.id, attributes]),
    );
    const profileByConceptId = new Map<string, XmlAttributes>();
    await forEachInBatches(entries, ITEM_BATCH_SIZE, checkpoint, ({ item, folder, profileId }) => {
      item.folderId = folderIdByXml.get(folder) ?? null;
      const profile = profileId && profilesById.get(profileId);
      if (!profile || item.kind === 'view') return;
      item.specialization = profile.name || null;
      profileByConceptId.set(item.id, profile);
    });
    await resolveElementNodes(context, profileByConceptId, checkpoint);
    context.nameByRelationshipId.forEach((name, id) => {
      const relationship = draft.relationships.get(id);
      if (relationship) relationship.name = name;
    });
    if (rules.isArchimate2) convertLegacyFolders(draft);
    return readNativeItem(root);
  }

  return { format: 'archimate', formatVersion: root.attributes.version ?? null, readRecord, finish };
}

/** Applies the style that a node takes from its element. */
function resolveElementNodes(
  { draft, rules, elementNodes }: DiagramContext,
  profileByConceptId: ReadonlyMap<string, XmlAttributes>,
  checkpoint: Checkpoint,
): Promise<void> {
  return forEachInBatches(elementNodes, ITEM_BATCH_SIZE, checkpoint, ({ node, features }) => {
    const element = draft.elements.get(node.refId ?? '');
    if (!element) return;
    if (features.get('imageSource') !== OWN_IMAGE_SOURCE) {
      node.imagePath = profileByConceptId.get(element.id)?.imagePath || undefined;
    }
    if (node.lineColor === DEFAULT_OUTLINE_COLOR && isJunction(element.type)) node.lineColor = undefined;
    convertLegacyElementNode(node, element.type, rules);
  });
}
