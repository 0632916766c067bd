import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createArchive, createPng } from '@/test/fixtures/archive-file';
import { createElement, createModel } from '@/test/fixtures/model-builder';
import { writeFerryModel } from '@/test/fixtures/native-file';

import { CancelledError } from '../../batching';
import { deserializeModel, serializeModel } from '../model-cache';
import { readFileModel } from './read-fixture';

const KEY = 'file-1.0.0-en';
const model = await readFileModel(
  createArchive({ 'model.xml': writeFerryModel(), 'images/team.png': createPng(4, 4) }),
);
const cache = await serializeModel(model, KEY);

describe('model cache', () => {
  it('restores a model with its images', () => {
    expect(deserializeModel(cache, KEY)).toEqual(model);
  });

  it('keeps the order of a collection that spans several sections', async () => {
    const elements = Array.from({ length: 3001 }, (_, index) => createElement({ id: String(5000 - index) }));
    const restored = deserializeModel(await serializeModel(createModel({ elements }), KEY), KEY);
    expect([...restored.elements.values()]).toEqual(elements);
  });

  it('keeps characters that span two decoding chunks', async () => {
    const elements = [createElement({ id: 'a', name: '港é😀'.repeat(5000) })];
    const restored = deserializeModel(await serializeModel(createModel({ elements }), KEY), KEY);
    expect([...restored.elements.values()]).toEqual(elements);
  });

  it('is read from any offset of a buffer', () => {
    expect(deserializeModel(Uint8Array.from([0, ...cache]).subarray(1), KEY)).toEqual(model);
  });

  it('is null for another key', () => {
    expect(deserializeModel(cache, 'file-1.0.0-de')).toBeNull();
  });

  it('is null at every shorter length', () => {
    const lengths = [...cache.keys()];
    expect(lengths.filter((length) => deserializeModel(cache.subarray(0, length), KEY))).toEqual([]);
  });

  it('is null after any byte changes', () => {
    fc.assert(
      fc.property(fc.nat(cache.length - 1), fc.integer({ min: 1, max: 255 }), (index, mask) => {
        const corrupt = cache.slice();
        corrupt[index] ^= mask;
        expect(deserializeModel(corrupt, KEY)).toBeNull();
      }),
      { numRuns: 1000 },
    );
  });

  it('is null when filled with zeros', () => {
    expect(deserializeModel(new Uint8Array(cache.length), KEY)).toBeNull();
  });

  it('is not written after a cancellation', async () => {
    await expect(serializeModel(model, KEY, AbortSignal.abort())).rejects.toThrow(CancelledError);
  });
});
