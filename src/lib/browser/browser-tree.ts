import { getDisplayName } from '@/locales/item-names';
import type { Translator } from '@/locales/translator';

import { memoizeByIdentity } from '../memoize';
import { ELEMENT_TYPES_BY_LAYER, type ElementType, LAYERS } from '../model/element-types';
import type { Element, Model, View } from '../model/model';
import { buildViewTree, getNameComparator, type ViewTree } from '../model/view-tree';
import { appendToMultimap } from '../multimap';
import { normalizeText } from '../search/normalize-text';

export type BrowserTab = 'views' | 'elements';

export interface BrowserEntry {
  readonly item: View | Element;
  readonly name: string;
  readonly normalizedName: string;
}

export interface BrowserLevel {
  readonly groups: readonly BrowserGroup[];
  /** Returns the entries directly in this level, sorted by name. They are computed on the first call. */
  readonly getEntries: () => readonly BrowserEntry[];
  /** Includes the entries of nested groups. */
  readonly entryCount: number;
}

export interface BrowserGroup extends BrowserLevel {
  readonly kind: 'folder' | 'layer' | 'type';
  readonly id: string;
  readonly name: string;
  /** For the kind `type`, an element whose icon stands for the group. */
  readonly sampleElement?: Element;
}

/** Returns the same tree for the same arguments. */
export function getBrowserTree(model: Model, tab: BrowserTab, translator: Translator): BrowserLevel {
  return getTreeBuilders(model)[tab](translator);
}

/** Returns the IDs of the folders that contain `view`, at every depth. */
export function listAncestorIds(model: Model, view: View | null): string[] {
  const folderIds: string[] = [];
  for (let id = view?.folderId ?? null; id !== null; id = model.folders.get(id)?.parentId ?? null) {
    folderIds.push(id);
  }
  return folderIds;
}

const getTreeBuilders = memoizeByIdentity((model: Model) => ({
  views: memoizeByIdentity((translator: Translator) =>
    createViewLevel(buildViewTree(model, translator.language), translator),
  ),
  elements: memoizeByIdentity((translator: Translator) => createElementTree(model, translator)),
}));

function createViewLevel({ folders, views, viewCount }: ViewTree, translator: Translator): BrowserLevel {
  const entries = views.map((view) => createEntry(view, translator));
  return {
    groups: folders.map((folder) => ({
      kind: 'folder',
      id: folder.id,
      name: folder.name.trim() || translator.t('browser.unnamedFolder'),
      ...createViewLevel(folder, translator),
    })),
    getEntries: () => entries,
    entryCount: viewCount,
  };
}

function createElementTree(model: Model, translator: Translator): BrowserLevel {
  const { t, language } = translator;
  const compareNames = getNameComparator(language);
  const elementsByType = new Map<ElementType, Element[]>();
  model.elements.forEach((element) => appendToMultimap(elementsByType, element.type, element));
  const sortElements = memoizeByIdentity((elements: readonly Element[]) =>
    elements.map((element) => createEntry(element, translator)).sort(compareNames),
  );

  const createTypeGroups = (type: ElementType): BrowserGroup[] => {
    const elements = elementsByType.get(type);
    if (!elements) return [];
    const name = t(`archimate.elementTypes.${type}`);
    const getEntries = (): BrowserEntry[] => sortElements(elements);
    return [
      {
        kind: 'type',
        id: type,
        name,
        sampleElement: elements[0],
        groups: [],
        getEntries,
        entryCount: elements.length,
      },
    ];
  };
  const layerGroups = LAYERS.map((layer): BrowserGroup => {
    const groups = ELEMENT_TYPES_BY_LAYER[layer].flatMap(createTypeGroups).sort(compareNames);
    return { kind: 'layer', id: layer, name: t(`archimate.layers.${layer}`), ...createParentLevel(groups) };
  });
  return createParentLevel(layerGroups.filter((group) => group.entryCount > 0));
}

export function createParentLevel(
  groups: readonly BrowserGroup[],
  entries: readonly BrowserEntry[] = [],
): BrowserLevel {
  const entryCount = groups.reduce((count, group) => count + group.entryCount, entries.length);
  return { groups, getEntries: () => entries, entryCount };
}

function createEntry(item: View | Element, { t }: Translator): BrowserEntry {
  const name = getDisplayName(item, t);
  return { item, name, normalizedName: normalizeText(name) };
}
