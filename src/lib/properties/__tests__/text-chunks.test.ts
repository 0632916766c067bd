import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getTextPreview, splitText } from '../text-chunks';

describe('splitText', () => {
  it('returns no chunk for blank text', () => {
    expect(splitText(' \r\n')).toEqual([]);
  });

  it('keeps short text in one chunk, with normalized line breaks', () => {
    expect(splitText('One\r\nTwo\rThree')).toEqual(['One\nTwo\nThree']);
  });

  it('splits 1 MB of text between words', () => {
    const text = 'seven b '.repeat(131_072).trim();
    const chunks = splitText(text);
    expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThanOrEqual(3000);
    expect(chunks.join(' ')).toBe(text);
  });

  it('limits the number of lines in a chunk', () => {
    expect(splitText('a\n'.repeat(200)).map((chunk) => chunk.split('\n').length)).toEqual([80, 80, 40]);
  });

  it('does not split a surrogate pair', () => {
    expect(splitText(`a${'😀'.repeat(2000)}`)[1]).toMatch(/^(😀)+$/u);
  });

  it('loses nothing but whitespace', () => {
    const segment = fc.tuple(fc.constantFrom('a', 'word ', '\n', '\r\n', '語'), fc.nat(4000));
    fc.assert(
      fc.property(fc.array(segment, { maxLength: 6 }), (segments) => {
        const text = segments.map(([unit, count]) => unit.repeat(count)).join('');
        expect(splitText(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
    );
  });
});

describe('getTextPreview', () => {
  it('returns null for text that is barely longer than a preview', () => {
    expect(getTextPreview('word '.repeat(50))).toBeNull();
  });

  it('ends after a whole word', () => {
    expect(getTextPreview('warehouse '.repeat(100))).toMatch(/^(warehouse )+warehouse…$/);
  });

  it('has four lines at most', () => {
    expect(getTextPreview('a\n'.repeat(10))).toBe('a\na\na\na…');
  });
});
