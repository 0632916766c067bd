import { encodeText } from '@/test/fixtures/native-file';

import type { Language } from '../../language';
import { ModelReadError } from '../read-error';
import { readModel } from '../read-model';

export function readFile(content: string | Uint8Array, language: Language = 'en') {
  return readModel(typeof content === 'string' ? encodeText(content) : content, { language });
}

export async function readFileModel(content: string | Uint8Array, language?: Language) {
  return (await readFile(content, language)).model;
}

/** Returns `null` if the file opens. An exception other than `ModelReadError` propagates. */
export async function getReadError(content: string | Uint8Array) {
  try {
    await readFile(content);
    return null;
  } catch (error) {
    if (error instanceof ModelReadError) return { reason: error.reason, line: error.line };
    throw error;
  }
}
