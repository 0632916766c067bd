import type { ElementType } from '../../model/element-types';
import type { Folder } from '../../model/model';
import type { ModelDraft, Mutable } from '../model-draft';
import { listChildren, type XmlElement } from '../xml/xml-element';
import { readNativeItem } from './native-item';

const MERGE_TARGET_BY_FOLDER_NAME = new Map([
  ['Connectors', 'Other'],
  ['Derived Relations', 'Relations'],
]);

const FOLDER_NAME_BY_MOVED_TYPE: Partial<Record<ElementType, string>> = {
  Location: 'Other',
  Meaning: 'Motivation',
  Value: 'Motivation',
};

/** Adds the folder tree under `root` to `draft`, and returns the folder ID of each `folder` tag. */
export function readNativeFolders(root: XmlElement, draft: ModelDraft): Map<XmlElement, string> {
  const folderIdByXml = new Map<XmlElement, string>();
  const readSubfolders = (parent: XmlElement, parentId: string | null): void => {
    for (const xml of listChildren(parent, 'folder')) {
      const { id } = draft.addFolder(readNativeItem(xml), parentId);
      folderIdByXml.set(xml, id);
      readSubfolders(xml, id);
    }
  };
  readSubfolders(root, null);
  return folderIdByXml;
}

/** Rearranges the top-level folders of an ArchiMate 2 model into those of ArchiMate 3. */
export function convertLegacyFolders(draft: ModelDraft): void {
  const findTopLevelFolder = (name: string): Mutable<Folder> | undefined =>
    [...draft.folders.values()].find((folder) => folder.parentId === null && folder.name === name);
  const idByTopLevelName = new Map<string, string>();
  const ensureTopLevelFolder = (name: string): string => {
    const id =
      idByTopLevelName.get(name) ??
      (findTopLevelFolder(name) ?? draft.addFolder({ id: '', name, documentation: '', properties: [] }, null))
        .id;
    idByTopLevelName.set(name, id);
    return id;
  };

  const technologyFolder = findTopLevelFolder('Technology');
  if (technologyFolder) technologyFolder.name = 'Technology & Physical';
  MERGE_TARGET_BY_FOLDER_NAME.forEach((targetName, name) => {
    const folder = findTopLevelFolder(name);
    if (folder) mergeFolder(draft, folder.id, ensureTopLevelFolder(targetName));
  });
  draft.elements.forEach((element) => {
    const folderName = FOLDER_NAME_BY_MOVED_TYPE[element.type];
    if (folderName) element.folderId = ensureTopLevelFolder(folderName);
  });
}

function mergeFolder(draft: ModelDraft, sourceId: string, targetId: string): void {
  draft.folders.delete(sourceId);
  draft.folders.forEach((folder) => {
    if (folder.parentId === sourceId) folder.parentId = targetId;
  });
  for (const item of [...draft.elements.values(), ...draft.relationships.values(), ...draft.views.values()]) {
    if (item.folderId === sourceId) item.folderId = targetId;
  }
}
