import type { Checkpoint } from '../../batching';
import { ITEM_BATCH_SIZE } from '../model-draft';
import { findChild, listChildren, type XmlElement } from '../xml/xml-element';
import { readExchangeItem, type ExchangeContext } from './exchange-item';

/** Adds the folders of `organizations` to the draft. An item that is listed twice stays in its first folder. */
export async function readExchangeFolders(
  root: XmlElement,
  context: ExchangeContext,
  checkpoint: Checkpoint,
): Promise<void> {
  const { draft } = context;
  let itemCount = 0;

  async function readItems(parent: XmlElement, folderId: string | null): Promise<void> {
    for (const xml of listChildren(parent, 'item')) {
      const itemId = xml.attributes.identifierRef ?? xml.attributes.identifierref;
      const item = itemId === undefined ? undefined : draft.findItem(itemId);
      if (item) item.folderId ??= folderId;
      if (xml.children.length > 0) {
        const isFolder = findChild(xml, 'label') && (itemId === undefined || findChild(xml, 'item'));
        await readItems(
          xml,
          isFolder ? draft.addFolder(readExchangeItem(xml, context), folderId).id : folderId,
        );
      }
      if (++itemCount % ITEM_BATCH_SIZE === 0) await checkpoint();
    }
  }

  for (const xml of root.children) {
    if (xml.name === 'organizations' || xml.name === 'organization') await readItems(xml, null);
  }
}
