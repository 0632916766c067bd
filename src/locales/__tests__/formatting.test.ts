import { describe, expect, it } from 'vitest';

import { formatFileSize, formatNameAndSize, formatRecentDate } from '../formatting';
import { createTranslator } from '../translator';

const british = createTranslator('en', 'en-GB');

describe('formatFileSize', () => {
  it.each([
    [1, '1 KB'],
    [115_938, '114 KB'],
    [1_040_000, '1 MB'],
    [14_050_000, '13.4 MB'],
  ])('formats %i bytes as %s', (sizeBytes, expectedText) => {
    expect(formatFileSize(british, sizeBytes)).toBe(expectedText);
  });

  it('uses the decimal separator of the locale', () => {
    expect(formatFileSize(createTranslator('de'), 14_050_000)).toMatch(/^13,4\sMB$/);
  });
});

it('omits an unknown size after the file name', () => {
  expect(formatNameAndSize(british, { fileName: 'a.xml', sizeBytes: 0 })).toBe('a.xml');
});

describe('formatRecentDate', () => {
  const now = new Date(2027, 0, 11, 14, 0);

  it.each([
    [new Date(2027, 0, 11, 13, 12), 'Today, 13:12'],
    [new Date(2027, 0, 10, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 10, 0, 0), 'Yesterday'],
    [new Date(2027, 0, 9, 23, 59), '9 Jan'],
    [new Date(2026, 11, 18), '18 Dec'],
    [new Date(2026, 0, 4), '4 Jan 2026'],
    [new Date(2027, 0, 12), '12 Jan'],
  ])('formats %s as %s', (date, expectedText) => {
    expect(formatRecentDate(british, date, now)).toBe(expectedText);
  });

  it('follows the locale', () => {
    expect(formatRecentDate(createTranslator('ja'), new Date(2027, 0, 4), now)).toBe('1月4日');
  });
});
