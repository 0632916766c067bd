import { CancelledError, type Checkpoint } from '../../batching';
import type { ReadImageEntry } from '../images';
import { MAX_FILE_BYTES, ModelReadError } from '../read-error';
import { extractZipEntry, listZipEntries, type ZipEntry } from './zip-file';

interface ModelArchive {
  readonly readModelEntry: () => Promise<Uint8Array>;
  readonly readImageEntry: ReadImageEntry;
}

const MACOS_METADATA_ENTRY = /(^|\/)(__MACOSX\/|\._)/;
const MODEL_ENTRY = /(^|\/)model\.xml$/;
const MODEL_FILE_ENTRY = /\.(archimate|xml)$/i;

/** Entries are unpacked on demand, into memory. An entry name is only ever a map key. */
export function openModelArchive(bytes: Uint8Array, checkpoint: Checkpoint): ModelArchive {
  const entriesByName = listEntries(bytes);
  const totalSize = [...entriesByName.values()].reduce(
    (sum, entry) => sum + Math.max(entry.size, entry.compressedSize),
    0,
  );
  if (totalSize > MAX_FILE_BYTES) throw new ModelReadError('archiveTooLarge');

  const modelName = findModelEntryName([...entriesByName.keys()]);
  // An archive that was zipped again has an enclosing directory.
  const directory = modelName.slice(0, modelName.lastIndexOf('/') + 1);

  async function readEntry(name: string): Promise<Uint8Array | null> {
    const entry = entriesByName.get(name);
    try {
      return entry ? await extractZipEntry(bytes, entry, checkpoint) : null;
    } catch (error) {
      if (error instanceof CancelledError) throw error;
      return null;
    }
  }

  return {
    readImageEntry: (imagePath) => readEntry(directory + imagePath),
    readModelEntry: async () => {
      const modelBytes = await readEntry(modelName);
      if (!modelBytes) throw new ModelReadError('damagedArchive');
      return modelBytes;
    },
  };
}

function listEntries(bytes: Uint8Array): Map<string, ZipEntry> {
  try {
    // Some Windows tools separate directories with backslashes.
    const entries = listZipEntries(bytes).map((entry) => [entry.name.replace(/\\/g, '/'), entry] as const);
    return new Map(entries.filter(([name]) => !MACOS_METADATA_ENTRY.test(name)));
  } catch {
    throw new ModelReadError('damagedArchive');
  }
}

/** Returns the outermost `model.xml`, or else the only model file, as in a ZIP made to send one by mail. */
function findModelEntryName(names: readonly string[]): string {
  const [modelName] = names.filter((name) => MODEL_ENTRY.test(name)).sort((a, b) => a.length - b.length);
  if (modelName) return modelName;
  const modelFileNames = names.filter((name) => MODEL_FILE_ENTRY.test(name));
  if (modelFileNames.length !== 1) throw new ModelReadError('archiveWithoutModel');
  return modelFileNames[0];
}
