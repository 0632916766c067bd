import { formatFolderPath } from '@/lib/model/lookup';
import type { Model } from '@/lib/model/model';
import type { SearchableItem } from '@/lib/search/model-index';
import { getMatchedText, type ModelQuery, type SearchResult } from '@/lib/search/search-model';
import { createSnippet, joinSnippets, type Snippet } from '@/lib/search/snippet';
import { getDisplayName, getEndNames, getTypeName } from '@/locales/item-names';
import type { Translate } from '@/locales/translator';

interface ResultDescription {
  readonly title: Snippet;
  /** The matched field with its snippet, and the folder path or type. */
  readonly subtitle: Snippet;
  readonly accessibilityLabel: string;
}

/** The Latin characters that the two lines of a title or subtitle hold on a small phone. */
const TITLE_COLUMN_COUNT = 48;
const FIELD_COLUMN_COUNT = 44;
/** Leaves room for the folder path after a view's snippet. */
const VIEW_TRAILING_LENGTH = 16;

export function describeResult(
  model: Model,
  result: SearchResult,
  query: ModelQuery,
  t: Translate,
): ResultDescription {
  const { item, field } = result;
  const matchedText = getMatchedText(result, query);
  const typeName = getTypeName(item, t);
  const folderPath = item.kind === 'view' && formatFolderPath(model, item);
  // A relationship's title names its ends, so its name is shown like any other field.
  const isTitleMatched = field === 'name' && item.kind !== 'relationship';
  const title = isTitleMatched
    ? createSnippet(matchedText, query.text, TITLE_COLUMN_COUNT)
    : createSnippet(getTitle(model, item, t), '', Infinity);
  const snippet =
    !isTitleMatched &&
    createSnippet(matchedText, query.text, FIELD_COLUMN_COUNT, folderPath ? VIEW_TRAILING_LENGTH : undefined);
  const fieldName = t(`palette.fields.${field}`);

  return {
    title,
    subtitle: joinSnippets([fieldName, snippet, folderPath || (field === 'name' && typeName)]),
    accessibilityLabel: joinSnippets([title, typeName, folderPath, fieldName, snippet], ', ').text,
  };
}

function getTitle(model: Model, item: SearchableItem, t: Translate): string {
  return item.kind === 'relationship' ? getEndNames(model, item, t) : getDisplayName(item, t);
}
