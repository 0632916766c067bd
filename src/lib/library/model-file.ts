import * as v from 'valibot';

import { countBrokenReferences } from '../model/lookup';
import type { Model } from '../model/model';
import { collapseWhitespace } from '../search/normalize-text';

export const SCHEMA_VERSION = 1;

const EPOCH = new Date(0).toISOString();
const DEFAULT_MODEL_NAME = /^(\(new model\)|new model|model|untitled|unnamed|default)?$/i;
const MODEL_FILE_EXTENSION = /(.)\.(archimate|xml|zip)$/i;

const TextSchema = v.fallback(v.string(), '');
const OptionalTextSchema = v.fallback(v.nullable(v.string()), null);
const CountSchema = v.fallback(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0);
const TimestampSchema = v.fallback(
  v.pipe(
    v.string(),
    v.check((text) => !Number.isNaN(Date.parse(text))),
  ),
  EPOCH,
);

// Each field falls back alone, so the copy behind a corrupt record can still be opened and removed.
const RecordSchema = v.object({
  schemaVersion: v.fallback(v.pipe(v.number(), v.safeInteger(), v.minValue(1)), SCHEMA_VERSION),
  displayName: TextSchema,
  /** The name of the original file, with its extension. */
  fileName: TextSchema,
  /** `null` in a corrupt record, until its model is opened again. */
  format: v.fallback(v.nullable(v.picklist(['archimate', 'archive', 'exchange'])), null),
  formatVersion: OptionalTextSchema,
  sizeBytes: CountSchema,
  viewCount: CountSchema,
  brokenReferenceCount: CountSchema,
  importedAt: TimestampSchema,
  lastOpenedAt: TimestampSchema,
  lastViewId: OptionalTextSchema,
});

/** An entry of the Recent list. */
export interface ModelFile extends Readonly<v.InferOutput<typeof RecordSchema>> {
  /** The paths of the imported copy and of its derived files follow from it. */
  readonly id: string;
}

export function parseModelFile(id: string, storedText: string): ModelFile {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), RecordSchema), storedText);
  return { ...(result.success ? result.output : v.getFallbacks(RecordSchema)), id };
}

/** Returns the model's name, or the file's if `modelName` is empty or a modeling tool's default. */
export function getModelDisplayName(modelName: string, fileName: string): string {
  const name = collapseWhitespace(modelName);
  return DEFAULT_MODEL_NAME.test(name) ? fileName.replace(MODEL_FILE_EXTENSION, '$1') || name : name;
}

export function summarizeModel(
  model: Model,
  fileName: string,
): Pick<ModelFile, 'displayName' | 'viewCount' | 'brokenReferenceCount'> {
  return {
    displayName: getModelDisplayName(model.name, fileName),
    viewCount: model.views.size,
    brokenReferenceCount: countBrokenReferences(model),
  };
}

/** What tells an entry from the others with the same `displayName`. */
export type NameQualifier =
  | { readonly kind: 'fileName' }
  | { readonly kind: 'version'; readonly number: number; readonly total: number };

/** Returns `null` if the name of `file` is unique in `files`. Versions are numbered in import order. */
export function getNameQualifier(file: ModelFile, files: readonly ModelFile[]): NameQualifier | null {
  const sameNameFiles = files.filter(({ displayName }) => displayName === file.displayName);
  if (sameNameFiles.length === 1) return null;
  if (new Set(sameNameFiles.map(({ fileName }) => fileName)).size === sameNameFiles.length) {
    return { kind: 'fileName' };
  }
  const getSortKey = ({ importedAt, id }: ModelFile): string => `${importedAt} ${id}`;
  const number = sameNameFiles.filter((other) => getSortKey(other) <= getSortKey(file)).length;
  return { kind: 'version', number, total: sameNameFiles.length };
}
