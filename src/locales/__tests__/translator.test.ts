import { describe, expect, it } from 'vitest';

import { formatFileSize } from '../formatting';
import { createTranslator } from '../translator';

describe('plurals', () => {
  it.each([
    ['en', 0, '0 shapes'],
    ['en', 1, '1 shape'],
    ['de', 1, '1 Form'],
    ['de', 2, '2 Formen'],
    ['fr', 0, '0 forme'],
    ['fr', 2, '2 formes'],
    ['es', 0, '0 formas'],
    ['pt', 0, '0 forma'],
    ['pt', 2, '2 formas'],
    ['uk', 0, '0 фігур'],
    ['uk', 1, '1 фігура'],
    ['uk', 3, '3 фігури'],
    ['uk', 11, '11 фігур'],
    ['uk', 21, '21 фігура'],
    ['uk', 112, '112 фігур'],
    ['ja', 1, '図形1個'],
  ] as const)('in %s, a count of %i gives "%s"', (language, count, expectedText) => {
    expect(createTranslator(language).t('common.shapeCount', { count })).toBe(expectedText);
  });

  it('uses the form `other` for a category that the catalog omits', () => {
    expect(createTranslator('es').t('common.shapeCount', { count: 1_000_000 })).toBe('1.000.000 formas');
  });
});

describe('numbers', () => {
  it.each([
    ['en', 'en-US', '12,345 shapes'],
    ['de', 'de-DE', '12.345 Formen'],
    ['fr', 'fr-FR', '12\u202f345 formes'],
    ['uk', 'uk-UA', '12\u00a0345 фігур'],
    ['es', 'es-MX', '12,345 formas'],
  ] as const)('in %s, groups digits for the locale %s', (language, locale, expectedText) => {
    expect(createTranslator(language, locale).t('common.shapeCount', { count: 12_345 })).toBe(expectedText);
  });

  it.each([
    ['fr', '13,4\u00a0Mo'],
    ['uk', '13,4\u00a0МБ'],
    ['ja', '13.4\u00a0MB'],
  ] as const)('in %s, formats a file size as %s', (language, expectedText) => {
    expect(formatFileSize(createTranslator(language), 14_050_000)).toBe(expectedText);
  });

  it.each([
    ['en', 'The file could not be read (line 12345)'],
    ['de', 'Die Datei konnte nicht gelesen werden (Zeile\u00a012345)'],
  ] as const)('in %s, does not group the digits of a line number', (language, expectedText) => {
    expect(createTranslator(language).t('readErrors.malformed', { line: 12_345 })).toBe(expectedText);
  });
});

it.each(['%{type}', '%{missing}', '{{type}}', '$& $1 $$'])(
  'inserts the model text "%s" unchanged',
  (name) => {
    const values = { index: 1, total: 2, name, type: 'Knoten' };

    expect(createTranslator('de').t('workspace.shapeAnnouncement', values)).toBe(`1 von 2, ${name}, Knoten`);
  },
);
