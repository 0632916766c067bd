import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getLineHeight, layoutText, measureText } from '..';

const STYLE = { color: '#000000', fontSize: 12, isBold: false, isItalic: false };
const AREA = { x: 100, y: 200, width: 80, height: 100 };

function layoutInArea(text, area = {}, options = {}) {
  return layoutText(
    text,
    STYLE,
    { ...AREA, ...area },
    { alignment: 'left', position: 'top', wrap: true, ...options },
  );
}

function getLines(text, width = 80, options = {}) {
  return layoutInArea(text, { width }, options).primitive.lines.map((line) => line.text);
}

describe('measureText', () => {
  it("sums Arimo's advance widths", () => {
    expect(measureText('Hi', STYLE)).toBe(((1479 + 455) * 12) / 2048);
  });

  it('measures bold text with the bold font', () => {
    expect(measureText('Hi', { ...STYLE, isBold: true })).toBe(((1479 + 569) * 12) / 2048);
  });

  it('estimates one em for a CJK character, also outside the basic plane', () => {
    expect(measureText('顧客한𠮷', STYLE)).toBe(48);
  });

  it('has lines of 14 px at the default size', () => {
    expect(getLineHeight(STYLE)).toBe(14);
  });
});

describe('wrapping', () => {
  it.each([
    ['at spaces', 'Customer order intake', ['Customer', 'order intake']],
    ['after a hyphen', 'Customer-facing', ['Customer-', 'facing']],
    ['between a hyphen and a digit', 'Our plan-20240101', ['Our plan-', '20240101']],
    ['before a parenthesis', 'Our tool(scanner)', ['Our tool', '(scanner)']],
    ['not after a slash', 'Our input/output', ['Our', 'input/output']],
    ['not at a no-break space', 'Our order\u00a0intake', ['Our', 'order\u00a0intake']],
    ['a long word between characters', 'Versicherungsvertrag', ['Versicherungs', 'vertrag']],
    ['a long word after punctuation', 'application.server', ['application.', 'server']],
    ['before a slash that follows a space', 'Customer data /out', ['Customer data', '/out']],
    ['at CRLF, CR and LF', 'a\r\nb\rc\nd', ['a', 'b', 'c', 'd']],
    ['Cyrillic at spaces', 'Обробка замовлення', ['Обробка', 'замовлення']],
    ['Japanese between characters', '顧客管理システム基盤', ['顧客管理シス', 'テム基盤']],
    ['Japanese not before a full stop', '顧客情報管理。次', ['顧客情報管', '理。次']],
    ['Arabic at spaces', 'إدارة علاقات العملاء', ['إدارة علاقات', 'العملاء']],
  ])('breaks %s', (_, text, expectedLines) => {
    expect(getLines(text)).toEqual(expectedLines);
  });

  it('keeps surrogate pairs and combining marks with their character', () => {
    expect(getLines('e\u0301𠮷e\u0301', 1)).toEqual(['e\u0301', '𠮷', 'e\u0301']);
  });

  it('clips a long word that must stay whole', () => {
    const { primitive } = layoutInArea('Versicherungsvertrag', {}, { keepsWordsWhole: true });
    expect(primitive).toMatchObject({ lines: [{ text: 'Versicherungsvertrag' }], clip: AREA });
  });

  it('keeps the height of an empty line', () => {
    expect(layoutInArea('a\n\nb').primitive.lines.map((line) => line.y)).toEqual([211, 239]);
  });

  it('replaces a tab with spaces', () => {
    expect(getLines('\ta')[0]).toMatch(/^ +a$/);
  });

  it('fits every line and loses no character', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aW -/.顧ж'), minLength: 1, maxLength: 60 });
    fc.assert(
      fc.property(text, fc.integer({ min: 15, max: 200 }), (value, width) => {
        const lines =
          layoutInArea(value, { width, height: 5000 })?.primitive.lines.map((line) => line.text) ?? [];
        expect(lines.join('').replaceAll(' ', '')).toBe(value.replaceAll(' ', ''));
        for (const line of lines) expect(measureText(line, STYLE)).toBeLessThanOrEqual(width);
      }),
    );
  });
});

describe('layoutText', () => {
  it.each([
    ['left', 'start', 100],
    ['center', 'middle', 140],
    ['right', 'end', 180],
  ])('anchors %s text', (alignment, anchor, x) => {
    expect(layoutInArea('a', {}, { alignment }).primitive).toMatchObject({ anchor, lines: [{ x }] });
  });

  it.each([
    ['top', 200],
    ['middle', 243],
    ['bottom', 286],
  ])('positions text at the %s', (position, y) => {
    expect(layoutInArea('a', {}, { position }).bounds).toMatchObject({ y, height: 14 });
  });

  it('does not clip text that fits', () => {
    expect(layoutInArea('Customer order').primitive.clip).toBeUndefined();
  });

  it('starts overflowing text at the top and clips it within a line', () => {
    const { primitive } = layoutInArea('a\nb\nc\nd', { height: 20 }, { position: 'bottom' });
    expect(primitive).toMatchObject({ lines: [{ y: 211 }, { y: 225 }], clip: { y: 200, height: 20 } });
  });

  it('centers unwrapped text on an area without size', () => {
    const { bounds, primitive } = layoutInArea(
      '顧客',
      { width: 0, height: 0 },
      { alignment: 'center', position: 'middle', wrap: false },
    );
    expect(bounds).toEqual({ x: 88, y: 193, width: 24, height: 14 });
    expect(primitive.clip).toBeUndefined();
  });

  it('returns null for whitespace and for an area without size', () => {
    expect(layoutInArea(' \n ')).toBeNull();
    expect(layoutInArea('a', { width: -3 })).toBeNull();
  });

  it('lays out only the visible lines of a 1 MB label', () => {
    expect(getLines('x'.repeat(1_000_000))).toHaveLength(8);
  });

  it('limits the number of lines in a huge area', () => {
    expect(layoutInArea('x\n'.repeat(500_000), { height: 1e6 }).primitive.lines).toHaveLength(500);
  });
});
