import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createArchive, createPng } from '@/test/fixtures/archive-file';
import { writeLibraryModel } from '@/test/fixtures/exchange-file';
import { encodeText, writeFerryModel, writeNativeModel, writeTextTag } from '@/test/fixtures/native-file';

import { buildScene } from '../../diagram/build-scene';
import { findDiagramItem, flattenNodes, getConcept } from '../../model/lookup';
import { ModelReadError } from '../read-error';
import { getReadError, readFileModel } from './read-fixture';

const XML_FILES = [writeFerryModel(), writeFerryModel().replace('5.0.0', '2.0.0'), writeLibraryModel()];
const ARCHIVE = createArchive({ 'model.xml': writeFerryModel(), 'images/team.png': createPng(4, 4) });
const ATTRIBUTE_VALUE = /(?<=\s(?!xmlns|encoding)[\w:]+=")[^"]*/g;
const UNUSUAL_VALUES = ['', '-1', '1e400', '99999999999', 'NaN', '__proto__', 'constructor', 'length'];

const xmlFile = fc.constantFrom(...XML_FILES);
const anyFile = fc.constantFrom(...XML_FILES.map(encodeText), ARCHIVE);
const createEdits = (value) => fc.array(fc.tuple(fc.nat(), value), { minLength: 1, maxLength: 6 });

function expectConsistentModel(model) {
  for (const { sourceId, targetId } of model.relationships.values()) {
    expect([getConcept(model, sourceId), getConcept(model, targetId)]).not.toContain(undefined);
  }
  for (const view of model.views.values()) {
    for (const { kind, refId } of flattenNodes(view).filter((node) => node.refId !== null)) {
      expect((kind === 'viewRef' ? model.views : model.elements).has(refId)).toBe(true);
    }
    for (const { sourceId, targetId, relationshipId } of view.connections) {
      expect([findDiagramItem(view, sourceId), findDiagramItem(view, targetId)]).not.toContain(undefined);
      expect(relationshipId === null || model.relationships.has(relationshipId)).toBe(true);
    }
    expect(Object.values(buildScene(model, view).bounds).every(Number.isFinite)).toBe(true);
  }
}

async function expectModelOrReadError(file) {
  await readFileModel(file).then(expectConsistentModel, (error) =>
    expect(error).toBeInstanceOf(ModelReadError),
  );
}

describe('readModel', () => {
  it('rejects every truncated file', () =>
    fc.assert(
      fc.asyncProperty(anyFile, fc.nat(), async (bytes, length) => {
        expect(await getReadError(bytes.subarray(0, length % (bytes.length - 1)))).not.toBeNull();
      }),
      { numRuns: 300 },
    ));

  it('gives a model or a read error after bytes change', () =>
    fc.assert(
      fc.asyncProperty(anyFile, createEdits(fc.nat(255)), (bytes, edits) => {
        const mutated = bytes.slice();
        for (const [index, value] of edits) mutated[index % bytes.length] = value;
        return expectModelOrReadError(mutated);
      }),
      { numRuns: 500 },
    ));

  it('gives a model or a read error after lines are removed or copied', () =>
    fc.assert(
      fc.asyncProperty(xmlFile, createEdits(fc.option(fc.nat())), (xml, edits) => {
        const lines = xml.split('\n');
        for (const [index, sourceIndex] of edits) {
          if (sourceIndex === null) lines.splice(index % lines.length, 1);
          else lines.splice(index % lines.length, 0, lines[sourceIndex % lines.length]);
        }
        return expectModelOrReadError(lines.join('\n'));
      }),
      { numRuns: 500 },
    ));

  it('gives a consistent model whatever the attribute values are', () =>
    fc.assert(
      fc.asyncProperty(xmlFile, createEdits(fc.nat()), async (xml, edits) => {
        const values = xml.match(ATTRIBUTE_VALUE);
        const replacements = [...UNUSUAL_VALUES, ...UNUSUAL_VALUES, ...values];
        for (const [index, choice] of edits)
          values[index % values.length] = replacements[choice % replacements.length];
        expectConsistentModel(await readFileModel(xml.replace(ATTRIBUTE_VALUE, () => values.shift())));
      }),
      { numRuns: 500 },
    ));

  it('reads any text back as it was written', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), async (text) => {
        const model = await readFileModel(writeNativeModel({ name: text }, writeTextTag('purpose', text)));
        expect([model.name, model.documentation]).toEqual([text, text]);
      }),
      { numRuns: 500 },
    ));
});
