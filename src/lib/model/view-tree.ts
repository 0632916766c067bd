import type { Language } from '../language';
import { memoizeByIdentity } from '../memoize';
import { appendToMultimap } from '../multimap';
import { findViewsRootId } from './lookup';
import type { Folder, Model, View } from './model';

/** One level of the view browser. Both lists are sorted by name, and `folders` is shown first. */
export interface ViewTree {
  readonly folders: readonly ViewTreeFolder[];
  readonly views: readonly View[];
  /** Includes the views of subfolders. */
  readonly viewCount: number;
}

export interface ViewTreeFolder extends ViewTree {
  readonly id: string;
  readonly name: string;
}

type NameComparator = (a: { readonly name: string }, b: { readonly name: string }) => number;

const comparatorsByLanguage = new Map<Language, NameComparator>();

/** Returns a comparator that sorts by `name`, with numbers in numeric order. */
export function getNameComparator(language: Language): NameComparator {
  return getOrCreate(comparatorsByLanguage, language, () => {
    const collator = new Intl.Collator(language, { numeric: true });
    return (a, b) => collator.compare(a.name, b.name);
  });
}

/** Returns the content of the views root. Folders that contain no view at any depth are omitted. */
export function buildViewTree(model: Model, language: Language): ViewTree {
  return getOrCreate(getTreesByLanguage(model), language, () => createViewTree(model, language));
}

export function listViewsInBrowserOrder(model: Model, language: Language): readonly View[] {
  return flattenViewTree(buildViewTree(model, language));
}

const getTreesByLanguage = memoizeByIdentity((_model: Model) => new Map<Language, ViewTree>());

const flattenViewTree = memoizeByIdentity((tree: ViewTree): readonly View[] => [
  ...tree.folders.flatMap((folder): readonly View[] => flattenViewTree(folder)),
  ...tree.views,
]);

function createViewTree(model: Model, language: Language): ViewTree {
  const compareNames = getNameComparator(language);
  const foldersByParentId = new Map<string | null, Folder[]>();
  const viewsByFolderId = new Map<string | null, View[]>();
  model.folders.forEach((folder) => appendToMultimap(foldersByParentId, folder.parentId, folder));
  model.views.forEach((view) => appendToMultimap(viewsByFolderId, view.folderId, view));

  const createLevel = (folderId: string | null): ViewTree => {
    const folders = (foldersByParentId.get(folderId) ?? [])
      .map(({ id, name }) => ({ id, name, ...createLevel(id) }))
      .filter((folder) => folder.viewCount > 0)
      .sort(compareNames);
    const views = (viewsByFolderId.get(folderId) ?? []).sort(compareNames);
    const viewCount = folders.reduce((count, folder) => count + folder.viewCount, views.length);
    return { folders, views, viewCount };
  };
  return createLevel(findViewsRootId(model));
}

function getOrCreate<Value>(cache: Map<Language, Value>, language: Language, create: () => Value): Value {
  const value = cache.get(language) ?? create();
  cache.set(language, value);
  return value;
}
