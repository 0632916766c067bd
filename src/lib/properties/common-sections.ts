import type { Property } from '../model/model';
import type { RowContent, Section, SectionName } from './rows';
import { getTextPreview, splitText } from './text-chunks';

const PROPERTY_PREVIEW_COUNT = 3;
const LIST_PREVIEW_COUNT = 10;
/** A list is collapsed only if that hides more rows than this. */
const MAX_ROWS_BEYOND_PREVIEW = 2;
/** The panel's header can truncate a longer name. */
const MAX_HEADER_NAME_LENGTH = 54;

/** Repeats a name that is too long for the header. */
export function createNameSection(name: string): Section {
  return createTextSection('name', name.length > MAX_HEADER_NAME_LENGTH ? name : '');
}

export function createTextSection(name: SectionName, text: string): Section {
  const preview = getTextPreview(text);
  return {
    name,
    rows: splitText(text).map(createTextRow),
    previewRows: preview === null ? undefined : [createTextRow(preview)],
  };
}

export function createPropertiesSection(properties: readonly Property[]): Section {
  const rows = properties.flatMap((property): RowContent[] => {
    const [displayedValue = '', ...otherChunks] = splitText(property.value);
    return [{ kind: 'property', property, displayedValue }, ...otherChunks.map(createTextRow)];
  });
  const previewed = getListPreview(properties, PROPERTY_PREVIEW_COUNT) ?? properties;
  const valuePreviews = previewed.map(({ value }) => getTextPreview(value));
  const isComplete = previewed === properties && valuePreviews.every((preview) => preview === null);
  const previewRows = previewed.map((property, index): RowContent => ({
    kind: 'property',
    property,
    displayedValue: valuePreviews[index] ?? property.value.trim(),
  }));
  return {
    name: 'properties',
    count: properties.length,
    rows,
    previewRows: isComplete ? undefined : previewRows,
  };
}

/** A long list is collapsed, so that the sections after it stay within reach. */
export function createListSection(name: SectionName, rows: readonly RowContent[]): Section {
  return { name, count: rows.length, rows, previewRows: getListPreview(rows, LIST_PREVIEW_COUNT) };
}

export function createIdSection(id: string): Section {
  return { name: 'id', rows: id === '' ? [] : [{ kind: 'id', id }] };
}

function getListPreview<Item>(items: readonly Item[], previewCount: number): readonly Item[] | undefined {
  return items.length > previewCount + MAX_ROWS_BEYOND_PREVIEW ? items.slice(0, previewCount) : undefined;
}

function createTextRow(text: string): RowContent {
  return { kind: 'text', text };
}
