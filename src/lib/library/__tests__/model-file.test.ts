import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getModelDisplayName, getNameQualifier, parseModelFile } from '../model-file';

const createFile = (id, fields) => parseModelFile(id, JSON.stringify({ displayName: 'Ferry', ...fields }));

describe('parseModelFile', () => {
  it('keeps the valid fields beside an invalid one', () => {
    expect(createFile('a', { viewCount: -1, format: 'archive' })).toMatchObject({
      displayName: 'Ferry',
      format: 'archive',
      viewCount: 0,
    });
  });

  it('gives an entry with a valid date for any stored text', () => {
    const timestamps = fc.constantFrom(
      '2027-02-31T10:00:00.000Z',
      '2027-01-11T10:00:00 +01',
      '2027-01-11T10:00:00+01',
    );
    const records = fc
      .record({ lastOpenedAt: fc.oneof(fc.jsonValue(), timestamps) })
      .map((record) => JSON.stringify(record));
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.json(), records), (storedText) => {
        expect(Date.parse(parseModelFile('a', storedText).lastOpenedAt)).not.toBeNaN();
      }),
    );
  });
});

describe('getModelDisplayName', () => {
  it.each([
    ['Ferry', 'export.xml', 'Ferry'],
    [' Ferry\r\n  line ', 'export.xml', 'Ferry line'],
    ['Model of the ferry', 'export.xml', 'Model of the ferry'],
    ['', 'ferry.archimate', 'ferry'],
    ['(new model)', 'ferry v1.2.XML', 'ferry v1.2'],
    ['(new model)', 'ferry v1.2', 'ferry v1.2'],
    ['(new model)', '', '(new model)'],
  ])('names the model %j in the file %j as %j', (modelName, fileName, expectedName) => {
    expect(getModelDisplayName(modelName, fileName)).toBe(expectedName);
  });
});

describe('getNameQualifier', () => {
  it('is absent for a unique name', () => {
    const files = [createFile('a'), createFile('b', { displayName: 'Depot' })];
    expect(getNameQualifier(files[0], files)).toBeNull();
  });

  it('is the file name where those differ', () => {
    const files = [createFile('a', { fileName: 'a.xml' }), createFile('b', { fileName: 'b.xml' })];
    expect(getNameQualifier(files[0], files)).toEqual({ kind: 'fileName' });
  });

  it('numbers entries with the same file name in import order', () => {
    const files = [
      createFile('a', { importedAt: '2027-01-05T10:00:00.000Z' }),
      createFile('b', { importedAt: '2027-01-04T10:00:00.000Z' }),
    ];
    expect(files.map((file) => getNameQualifier(file, files))).toEqual([
      { kind: 'version', number: 2, total: 2 },
      { kind: 'version', number: 1, total: 2 },
    ]);
  });
});
