import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findMatchRanges, normalizeText } from '../normalize-text';

const CLUSTERS = [
  ...'abSsßẞ éÉİıΣςﬁ\n\t\u00a0\u00adＡиЙйїЁかが注文한😀.*(\\´…',
  'e\u0301',
  'и\u0306',
  'ｶﾞ',
  '\r\n',
];
const clusterList = fc.array(fc.constantFrom(...CLUSTERS), { maxLength: 16 });
const mixedText = clusterList.map((clusters) => clusters.join(''));

function getMatchedParts(text, query) {
  return findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));
}

describe('findMatchRanges', () => {
  it.each([
    ['Große Halle', 'grosse', 'Große'],
    ['GROSSE Halle', 'große', 'GROSSE'],
    ['Mon Résumé', 'resume', 'Résumé'],
    ['Re\u0301sume\u0301 final', 'résumé', 'Re\u0301sume\u0301'],
    ['Нове замовлення', 'ЗАМОВ', 'замов'],
    ['Учёт', 'учет', 'Учёт'],
    ['Краи\u0306', 'край', 'Краи\u0306'],
    ['Řidič', 'ridic', 'Řidič'],
    ['Łódź', 'lodz', 'Łódź'],
    ['Main d’œuvre', "d'oeuvre", 'd’œuvre'],
    ['İSTANBUL', 'istanbul', 'İSTANBUL'],
    ['ΟΔΟΣ', 'οδός', 'ΟΔΟΣ'],
    ['新ＣＲＭ－０１', 'crm-01', 'ＣＲＭ－０１'],
    ['ﾃﾞｰﾀ連携', 'データ', 'ﾃﾞｰﾀ'],
    ['订单\n管理系统', '订单管理', '订单\n管理'],
    ['한글'.normalize('NFD'), '한', '한'.normalize('NFD')],
    ['  Order \r\n\t intake', 'order intake', 'Order \r\n\t intake'],
    ['Order intake', ' ORDER   in ', 'Order in'],
    ['Auf\u00adtrag', 'auftrag', 'Auf\u00adtrag'],
    ['😀 ﬁle (a.*)', '(a.*)', '(a.*)'],
  ])('in %j, %j marks %j', (text, query, expected) => {
    expect(getMatchedParts(text, query)).toEqual([expected]);
  });

  it.each([
    ['мій', 'міи'],
    ['їжа', 'іжа'],
    ['Краи\u0306', 'краи'],
    ['ガス', 'カス'],
    ['パン', 'バン'],
    ['ｶﾞ', 'カ'],
    ['か\u3099', 'か'],
    ['a ≠ b', 'a = b'],
    ['Order', 'o.der'],
    ['made ready', 'der'],
    ['Order', ' \n'],
  ])('in %j, %j marks nothing', (text, query) => {
    expect(findMatchRanges(text, query)).toEqual([]);
  });

  it('marks every occurrence', () => {
    expect(getMatchedParts('Order, reorder', 'order')).toEqual(['Order', 'order']);
  });

  it('marks a letter once if it contains the query twice', () => {
    expect(getMatchedParts('Maß', 's')).toEqual(['ß']);
  });

  it('finds every run of whole characters in the text', () => {
    fc.assert(
      fc.property(mixedText, mixedText, mixedText, (before, query, after) => {
        fc.pre(normalizeText(query) !== '');
        const [firstPart] = getMatchedParts(before + query + after, query);
        expect(normalizeText(firstPart)).toContain(normalizeText(query));
      }),
    );
  });

  it('returns ascending, disjoint ranges within any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), mixedText, fc.constantFrom(...CLUSTERS), (a, b, query) => {
        const offsets = findMatchRanges(a + b, query).flatMap(({ start, end }) => [start, end]);
        const sequence = [0, ...offsets, (a + b).length];
        expect(sequence).toEqual([...sequence].sort((x, y) => x - y));
      }),
    );
  });
});

describe('normalizeText', () => {
  it('gives the same result for every case and Unicode form', () => {
    fc.assert(
      fc.property(mixedText, (text) => {
        const variants = [
          text.toUpperCase(),
          text.toLowerCase(),
          text.normalize('NFD'),
          text.normalize('NFKC'),
        ];
        expect(new Set(variants.map(normalizeText))).toEqual(new Set([normalizeText(text)]));
      }),
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(mixedText, (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
    );
  });
});
