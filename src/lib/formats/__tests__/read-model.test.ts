import { describe, expect, it, vi } from 'vitest';

import { writeExchangeItem, writeExchangeModel, writeLibraryModel } from '@/test/fixtures/exchange-file';
import {
  encodeText,
  writeFerryModel,
  writeNativeItem,
  writeNativeModel,
  writeNativeNode,
  writeNativeView,
  writeTag,
  writeTextTag,
} from '@/test/fixtures/native-file';

import { CancelledError } from '../../batching';
import { MAX_FILE_BYTES, MAX_NESTING_DEPTH, MAX_TOKEN_LENGTH } from '../read-error';
import { readModel } from '../read-model';
import { getReadError, readFileModel } from './read-fixture';

const FERRY = writeFerryModel();

const declareEncoding = (encoding) => FERRY.replace('UTF-8', encoding);
const createRange = (length) => Array.from({ length }, (_, index) => index);
const writeNestedFolders = (depth) =>
  writeNativeModel({}, '<folder>'.repeat(depth) + '</folder>'.repeat(depth));

/** Returns a model in which each kind of item spans several batches. */
function writeLargeModel() {
  const ids = createRange(1500);
  const elements = ids.map((id) =>
    writeNativeItem('Goal', { id }, writeTextTag('documentation', `Text ${id}`)),
  );
  const flows = ids.map((id) => writeNativeItem('FlowRelationship', { id: `r${id}`, source: id, target: 0 }));
  const nodes = ids.map((id) =>
    writeNativeNode('DiagramObject', { id: `n${id}`, archimateElement: id, x: id }),
  );
  const views = [
    writeNativeView({ id: 'first' }),
    writeNativeView({ id: 'large' }, writeNativeNode('Group', { id: 'group' }, ...nodes)),
  ];
  return writeNativeModel({}, writeTag('folder', { id: 'folder' }, ...elements, ...flows, ...views));
}

describe('variations of a file', () => {
  it.each([
    ['a byte order mark', `\ufeff${FERRY}`],
    ['UTF-16LE', Buffer.from(`\ufeff${declareEncoding('UTF-16')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${declareEncoding('UTF-16')}`, 'utf16le').swap16()],
    ['UTF-8 that is declared as UTF-16', declareEncoding('utf-16')],
    ['windows-1252', Buffer.from(declareEncoding('windows-1252'), 'latin1')],
    ['no declaration', FERRY.replace(/^<\?.*\?>/, '')],
    ['a DOCTYPE', FERRY.replace('?>', '?><!DOCTYPE model SYSTEM "model.dtd">')],
    ['CRLF', FERRY.replace(/\n/g, '\r\n')],
    ['a single line', FERRY.replace(/>\n</g, '><')],
    ['comments', FERRY.replace(/>\n/g, "><!-- <a> & it's -->\n").replace('Check', 'Ch<!-- -->eck')],
    ['processing instructions', FERRY.replace(/>\n/g, "><?editor it's open?>\n")],
    ['CDATA', FERRY.replace('Check tickets.', '<![CDATA[Check]]> <![CDATA[tickets.]]>')],
    ['character references', FERRY.replace('é', '&#233;').replace('Ferry', '&#x46;erry')],
    ['single quotes and spaces', FERRY.replace(/="([^"]*)"/g, " = '$1'")],
    ['other prefixes', FERRY.replace(/archimate(?=[:=])/g, 'a').replace(/xsi/g, 'schema')],
    ['reserved attribute names', FERRY.replace(/ id=/g, ' __proto__="a" constructor="b" id=')],
    ['another attribute order', FERRY.replace(/( xsi:type="[^"]*")( id="[^"]*")/g, '$2$1')],
  ])('with %s give the same model', async (_name, file) => {
    expect(await readFileModel(file)).toEqual(await readFileModel(FERRY));
  });

  it('with prefixed exchange tags give the same model', async () => {
    const prefixed = writeLibraryModel()
      .replace(/<(\/?)(?=\w)/g, '<$1x:')
      .replace('xmlns=', 'xmlns:x=');
    expect(await readFileModel(prefixed)).toEqual(await readFileModel(writeLibraryModel()));
  });

  it('in Shift_JIS are decoded', async () => {
    const xml = writeNativeModel({ name: '\x8d\x60' }).replace('UTF-8', 'Shift_JIS');
    expect((await readFileModel(Buffer.from(xml, 'latin1'))).name).toBe('港');
  });

  it('keep markup in attribute values and CDATA as text', async () => {
    const xml = writeNativeModel(
      { name: 'a/> &lt;' },
      '<purpose><![CDATA[<b> <!-- &amp; --> </b>]]></purpose>',
    );
    expect(await readFileModel(xml)).toMatchObject({
      name: 'a/> &lt;',
      documentation: '<b> <!-- &amp; --> </b>',
    });
  });

  it.each([
    ['references', 'a &lt;b> &amp;lt; &#x41;', 'a <b> &lt; A'],
    ['an escaped line end', 'a&#xD;\r\nb', 'a\nb'],
    ['a greater-than sign before trailing spaces', 'a >  ', 'a >  '],
    ['the end delimiter of CDATA', 'a]]>b]]', 'a]]>b]]'],
    ['CDATA between references', '&amp;<![CDATA[&amp; &]]>&amp;', '&&amp; &&'],
  ])('keep text with %s', async (_name, markup, documentation) => {
    const xml = writeNativeModel({}, `<purpose>${markup}</purpose>`);
    expect(await readFileModel(xml)).toMatchObject({ documentation });
  });

  it('keep a character that spans two decoding chunks', async () => {
    const name = '港'.repeat(200_000);
    const xml = writeExchangeModel({ elements: [writeExchangeItem('element', 'Goal', { id: 'a', name })] });
    expect((await readFileModel(xml)).elements.get('a').name).toBe(name);
  });
});

describe('rejected files', () => {
  it.each([
    ['an empty file', '', 'empty'],
    ['plain text', 'Meeting notes', 'unsupported'],
    ['binary data', Uint8Array.from(createRange(256)), 'unsupported'],
    ['an HTML page', '<!DOCTYPE html><html><body><br>Sign in</body></html>', 'unsupported'],
    ['a model of another namespace', '<model xmlns="urn:other"/>', 'unsupported'],
    ['a file over the limit', new Uint8Array(MAX_FILE_BYTES + 1), 'tooLarge'],
    [
      'entity definitions',
      FERRY.replace('?>', '?><!DOCTYPE model [<!ENTITY a "<b/>">]>'),
      'entityDefinitions',
    ],
    ['an unknown encoding', declareEncoding('EBCDIC-X'), 'unsupportedEncoding'],
    ['Latin-1 that is declared as UTF-8', Buffer.from(FERRY, 'latin1'), 'unsupportedEncoding'],
    ['nesting past the limit', writeNestedFolders(MAX_NESTING_DEPTH), 'nestingTooDeep'],
    ['a reserved tag name', writeNativeModel({}, '<__proto__/>'), 'malformed'],
  ])('include %s', async (_name, file, reason) => {
    expect(await getReadError(file)).toMatchObject({ reason });
  });

  it('exclude nesting up to the limit', async () => {
    expect(await getReadError(writeNestedFolders(MAX_NESTING_DEPTH - 1))).toBeNull();
  });

  it.each([
    ['a mismatched tag', '</element>'],
    ['a merge conflict', '<<<<<<< HEAD'],
    ['an unquoted attribute', '<folder name=Views/>'],
    ['an unescaped ampersand', '<purpose>R&D</purpose>'],
    ['an undefined entity', '<folder name="&nbsp;"/>'],
    ['an unclosed comment', '<!-- note'],
  ])('with %s name its line', async (_name, markup) => {
    const xml = writeNativeModel({}, '<folder/>', markup, '<folder/>');
    for (const lineEnd of ['\n', '\r\n', '\r']) {
      expect(await getReadError(xml.replace(/\n/g, lineEnd))).toEqual({ reason: 'malformed', line: 4 });
    }
  });

  it('that are truncated name the last line', async () => {
    expect(await getReadError(FERRY.split('\n').slice(0, 9).join('\n'))).toEqual({
      reason: 'malformed',
      line: 9,
    });
  });

  it('with content after the root name its line', async () => {
    expect(await getReadError(`${writeNativeModel({})}<folder/>`)).toEqual({ reason: 'malformed', line: 3 });
  });
});

describe.each([
  ['a text', (length) => `<purpose>${'a'.repeat(length)}</purpose>`],
  ['a text of references', (length) => `<purpose>${'&lt;'.repeat(length / 4)}</purpose>`],
  ['an attribute', (length) => `<folder name="${'a'.repeat(length)}"/>`],
  ['a CDATA section', (length) => `<purpose><![CDATA[${'<br>'.repeat(length / 4)}]]></purpose>`],
  ['a comment', (length) => `<!--${'<br>'.repeat(length / 4)}-->`],
])('%s', (_name, writeMarkup) => {
  const writeModel = (length) => writeNativeModel({}, '<folder/>', writeMarkup(length));

  it('below the length limit is read', async () => {
    expect(await getReadError(writeModel(MAX_TOKEN_LENGTH - 100))).toBeNull();
  });

  it('past the length limit is rejected with its line', async () => {
    expect(await getReadError(writeModel(MAX_TOKEN_LENGTH + 100))).toEqual({
      reason: 'textTooLong',
      line: 4,
    });
  });
});

describe('batches', () => {
  const bytes = encodeText(writeLargeModel());

  it('lose nothing at their boundaries', async () => {
    const { elements, views } = await readFileModel(bytes);
    const ids = createRange(1500);
    expect([...elements.values()].map(({ documentation }) => documentation)).toEqual(
      ids.map((id) => `Text ${id}`),
    );
    expect(views.get('large').nodes[0].children.map(({ x }) => x)).toEqual(ids);
  });

  it('report each phase, with a fraction that rises to 1', async () => {
    const reports = [];
    await readModel(bytes, { language: 'en', onProgress: (progress) => reports.push(progress) });
    const fractions = reports.map(({ fraction }) => fraction);
    expect([...new Set(reports.map(({ phase }) => phase))]).toEqual([
      'elements',
      'relationships',
      'views',
      'indexing',
    ]);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  it('stop after the batch in which the read is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = vi.fn(({ fraction }) => fraction > 0 && controller.abort());
    await expect(readModel(bytes, { language: 'en', signal: controller.signal, onProgress })).rejects.toThrow(
      CancelledError,
    );
    expect(onProgress).toHaveBeenCalledTimes(2);
  });
});
