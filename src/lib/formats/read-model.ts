import { createCheckpoint, type Checkpoint } from '../batching';
import type { Language } from '../language';
import type { Model, ModelFormat } from '../model/model';
import { openModelArchive } from './archive/model-archive';
import { isZipFile } from './archive/zip-file';
import { removeBrokenReferences } from './broken-references';
import { createExchangeReader, EXCHANGE_NAMESPACE } from './exchange/exchange-reader';
import { loadImages } from './images';
import { ModelDraft, type FormatReader } from './model-draft';
import { createNativeReader, NATIVE_NAMESPACE } from './native/native-reader';
import { MAX_FILE_BYTES, ModelReadError } from './read-error';
import { decodeModelText } from './xml/decode-text';
import { RecordParser } from './xml/record-parser';
import { splitXml } from './xml/split-xml';
import { getRootNamespace, type XmlElement } from './xml/xml-element';

export type ReadPhase = 'unpacking' | 'elements' | 'relationships' | 'views' | 'indexing';

export interface ReadProgress {
  readonly phase: ReadPhase;
  /** The completed part of the whole read, from 0 to 1. It never decreases. */
  readonly fraction: number;
}

export interface ReadOptions {
  /** Selects among the translations of an exchange file. */
  readonly language: Language;
  readonly signal?: AbortSignal;
  /** Called at most once per percent and phase. */
  readonly onProgress?: (progress: ReadProgress) => void;
}

export interface ReadResult {
  readonly model: Model;
  readonly format: ModelFormat;
  /** The `version` of a native file, or the schema version of an exchange file. */
  readonly formatVersion: string | null;
}

type ReportProgress = (phase: ReadPhase, fraction: number) => void;

/** Only progress and Cancel are on screen, and each yield can cost a frame. */
const TIME_SLICE_MS = 70;
const PARSING_START_FRACTION = 0.1;
const PARSING_FRACTION = 0.85;

/** Reads a model file of any supported format. Rejects with `ModelReadError` or `CancelledError`. */
export async function readModel(bytes: Uint8Array, options: ReadOptions): Promise<ReadResult> {
  if (bytes.length === 0) throw new ModelReadError('empty');
  if (bytes.length > MAX_FILE_BYTES) throw new ModelReadError('tooLarge');
  const checkpoint = createCheckpoint(options.signal, TIME_SLICE_MS);
  const reportProgress = createProgressReporter(options.onProgress);

  const archive = isZipFile(bytes) ? openModelArchive(bytes, checkpoint) : undefined;
  reportProgress(archive ? 'unpacking' : 'elements', 0);
  const text = await decodeModelText(archive ? await archive.readModelEntry() : bytes, checkpoint);

  const draft = new ModelDraft();
  const reader = await readRecords(text, draft, options.language, checkpoint, reportProgress);

  reportProgress('indexing', PARSING_START_FRACTION + PARSING_FRACTION);
  const modelItem = await reader.finish(checkpoint);
  const brokenReferences = await removeBrokenReferences(draft, checkpoint);
  const { images, missingPaths } = await loadImages(draft, archive?.readImageEntry, checkpoint);
  const warnings = [
    ...brokenReferences,
    ...missingPaths.map((imagePath) => ({ kind: 'missingImage', imagePath }) as const),
    ...draft.listWarnings(),
  ];
  await checkpoint();
  reportProgress('indexing', 1);

  const { folders, elements, relationships, views } = draft;
  return {
    model: { ...modelItem, folders, elements, relationships, views, images, warnings },
    format: archive ? 'archive' : reader.format,
    formatVersion: reader.formatVersion,
  };
}

async function readRecords(
  text: string,
  draft: ModelDraft,
  language: Language,
  checkpoint: Checkpoint,
  reportProgress: ReportProgress,
): Promise<FormatReader> {
  const parser = new RecordParser();
  let reader: FormatReader | undefined;
  for (const batch of await splitXml(text, checkpoint)) {
    const records = parser.parseBatch(text, batch);
    reader ??= createFormatReader(parser.root!, draft, language);
    records.forEach(reader.readRecord);
    reportProgress(
      getParsingPhase(draft),
      PARSING_START_FRACTION + (PARSING_FRACTION * batch.end) / text.length,
    );
    await checkpoint();
  }
  // `splitXml` returns at least one batch.
  return reader!;
}

function createFormatReader(root: XmlElement, draft: ModelDraft, language: Language): FormatReader {
  const namespace = getRootNamespace(root);
  if (NATIVE_NAMESPACE.test(namespace)) return createNativeReader(root, draft);
  if (EXCHANGE_NAMESPACE.test(namespace)) return createExchangeReader(root, draft, language);
  throw new ModelReadError('unsupported');
}

function getParsingPhase(draft: ModelDraft): ReadPhase {
  if (draft.views.size > 0) return 'views';
  return draft.relationships.size > 0 ? 'relationships' : 'elements';
}

function createProgressReporter(onProgress: ReadOptions['onProgress']): ReportProgress {
  let previous: ReadProgress | undefined;
  return (phase, exactFraction) => {
    const fraction = Math.round(exactFraction * 100) / 100;
    if (phase === previous?.phase && fraction === previous.fraction) return;
    previous = { phase, fraction };
    onProgress?.(previous);
  };
}
