import { createContext, runInContext } from 'node:vm';

import { buildSync } from 'esbuild';
import { describe, expect, it } from 'vitest';

import { createArchive, createPng } from '@/test/fixtures/archive-file';
import { writeLibraryModel } from '@/test/fixtures/exchange-file';
import { encodeText, writeFerryModel } from '@/test/fixtures/native-file';

const ENTRY_SOURCE = `
  import { createCheckpoint } from '@/lib/batching';
  import { buildScene } from '@/lib/diagram/build-scene';
  import { sceneToSvg } from '@/lib/export/scene-to-svg';
  import { deserializeModel, serializeModel } from '@/lib/formats/model-cache';
  import { readModel } from '@/lib/formats/read-model';
  import { listViewsInBrowserOrder } from '@/lib/model/view-tree';
  import { buildFindIndex, findMatches } from '@/lib/search/find-in-view';
  import { buildModelIndex } from '@/lib/search/model-index';
  import { searchModel } from '@/lib/search/search-model';

  globalThis.openAndSearch = async (bytes, text) => {
    const result = await readModel(new Uint8Array(bytes), { language: 'en' });
    const model = deserializeModel(await serializeModel(result.model, 'key'), 'key');
    const scene = buildScene(model, listViewsInBrowserOrder(model, 'en').at(-1));
    const checkpoint = createCheckpoint();
    const groups = await searchModel(await buildModelIndex(model, checkpoint), { text, isExactProperty: false }, checkpoint);
    const matchCount = findMatches(buildFindIndex(model, scene), text).length;
    return { svg: sceneToSvg(scene), resultCount: groups[0].totalCount, matchCount };
  };`;

// A new context has the ECMAScript globals only. This removes what Hermes lacks, and adds a UTF-8 codec as Expo does.
const HERMES_PRELUDE = `
  for (const name of ['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry']) delete globalThis[name];
  for (const name of ['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames']) delete Intl[name];
  delete Array.prototype.toSorted;
  globalThis.HermesInternal = {};
  globalThis.TextEncoder = class {
    encode = (text) => new Uint8Array(encodeUtf8(text));
  };
  globalThis.TextDecoder = class {
    constructor(label = 'utf-8') {
      if (!/^utf-?8$/i.test(label)) throw new RangeError('Unknown encoding: ' + label);
    }
    decode = (bytes) => decodeUtf8(bytes);
  };`;

function loadBundle() {
  const { outputFiles } = buildSync({
    stdin: { contents: ENTRY_SOURCE, resolveDir: process.cwd() },
    bundle: true,
    write: false,
    format: 'iife',
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'module', 'main'],
  });
  const context = createContext({
    setTimeout,
    encodeUtf8: encodeText,
    decodeUtf8: (bytes) => new TextDecoder().decode(bytes),
  });
  runInContext(HERMES_PRELUDE, context);
  runInContext(outputFiles[0].text, context);
  return context;
}

describe('with only the globals of Hermes and Expo', () => {
  const { openAndSearch } = loadBundle();

  it.each([
    [
      'an archive',
      createArchive({ 'model.xml': writeFerryModel(), 'images/team.png': createPng(4, 4) }),
      'café',
    ],
    ['windows-1252', Buffer.from(writeFerryModel().replace('UTF-8', 'windows-1252'), 'latin1'), 'café'],
    ['UTF-16', Buffer.from(`\ufeff${writeFerryModel()}`, 'utf16le'), 'café'],
    ['an exchange file', encodeText(writeLibraryModel()), 'Catalog'],
  ])('%s is read, cached, searched and exported', async (_name, bytes, text) => {
    expect(await openAndSearch(bytes, text)).toEqual({
      svg: expect.stringContaining(text),
      resultCount: 1,
      matchCount: 1,
    });
  });
});
