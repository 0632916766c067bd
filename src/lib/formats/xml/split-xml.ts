import type { Checkpoint } from '../../batching';
import { MAX_NESTING_DEPTH, MAX_TOKEN_LENGTH, ModelReadError, type ReadErrorReason } from '../read-error';

/** A range of the text that ends after a tag, with the tags that are open at either end, outermost first. */
export interface XmlBatch {
  readonly start: number;
  readonly end: number;
  readonly openTagsAtStart: readonly string[];
  readonly openTagsAtEnd: readonly string[];
}

const BATCH_LENGTH = 64 * 1024;

const RAW_CONTENT = `[^]{0,${MAX_TOKEN_LENGTH}}?`;
export const COMMENT_OR_INSTRUCTION = String.raw`<!--${RAW_CONTENT}-->|<\?${RAW_CONTENT}\?>`;
export const CDATA = String.raw`<!\[CDATA\[${RAW_CONTENT}\]\]>`;
const REFERENCE = String.raw`&(?:lt|gt|amp|quot|apos|#\d+|#x[\da-fA-F]+);`;
const NAME = String.raw`[A-Za-z_\u00c0-\ud7ff][\w.:\u00b7-\ud7ff-]*`;
const TEXT = createTextPattern('');
const ATTRIBUTE = String.raw`\s+${NAME}\s*=\s*(?:"${createTextPattern('"')}"|'${createTextPattern("'")}')`;
const START_TAG = String.raw`<(${NAME})(?:${ATTRIBUTE})*\s*(/?)>`;
const END_TAG = String.raw`</(${NAME})\s*>`;
const DOCTYPE = String.raw`<!DOCTYPE[^[>]*(?:\[[^\]]*\]\s*)?>`;

const TEXT_REGEX = new RegExp(TEXT, 'y');
const TOKEN_REGEX = new RegExp(`${TEXT}(?:${START_TAG}|${END_TAG}|${CDATA}|${COMMENT_OR_INSTRUCTION})`, 'y');
const OUTSIDE_ROOT_REGEX = new RegExp(String.raw`\s*(?:(?:${COMMENT_OR_INSTRUCTION}|${DOCTYPE})\s*)*`, 'y');

/**
 * Checks that `text` is well-formed and cuts its root element into batches.
 * fast-xml-parser does neither: it accepts truncated and mismatched tags, and parses in one blocking call.
 */
export async function splitXml(text: string, checkpoint: Checkpoint): Promise<XmlBatch[]> {
  assertTokenLengths(text);
  const batches: XmlBatch[] = [];
  const openTags: string[] = [];
  let start = skipPattern(text, 0, OUTSIDE_ROOT_REGEX);
  if (!/^<[^!]/.test(text.slice(start, start + 2))) throw createErrorAt('malformed', text, start);

  do {
    const openTagsAtStart = [...openTags];
    const end = scanBatch(text, start, openTags);
    batches.push({ start, end, openTagsAtStart, openTagsAtEnd: [...openTags] });
    start = end;
    await checkpoint();
  } while (openTags.length > 0);

  const documentEnd = skipPattern(text, start, OUTSIDE_ROOT_REGEX);
  if (documentEnd < text.length) throw createErrorAt('malformed', text, documentEnd);
  return batches;
}

/** Creates an error that names the line of `text[index]`. */
export function createErrorAt(reason: ReadErrorReason, text: string, index: number): ModelReadError {
  const lineEnd = /\r\n?|\n/g;
  let line = 1;
  while (lineEnd.test(text) && lineEnd.lastIndex <= index) line++;
  return new ModelReadError(reason, line);
}

/** Neither a tag nor a text contains `<`, so the distance to the next `<` bounds their length without a regex scan. */
function assertTokenLengths(text: string): void {
  let index = 0;
  while (text.length - index > MAX_TOKEN_LENGTH) {
    const nextIndex = text.lastIndexOf('<', index + MAX_TOKEN_LENGTH);
    if (nextIndex <= index) throw createErrorAt('textTooLong', text, index);
    index = nextIndex;
  }
}

/** Updates `openTags` and returns the index at which the batch or the root element ends. */
function scanBatch(text: string, start: number, openTags: string[]): number {
  let index = start;
  TOKEN_REGEX.lastIndex = start;
  do {
    const token = TOKEN_REGEX.exec(text);
    if (!token) throw createTokenError(text, skipPattern(text, index, TEXT_REGEX));
    index = TOKEN_REGEX.lastIndex;
    // Indexed access is several times faster than array destructuring without a JIT.
    const startTagName = token[1];
    const isSelfClosing = token[2] === '/';
    const endTagName = token[3];
    if (startTagName && !isSelfClosing) openTags.push(startTagName);
    if (endTagName && endTagName !== openTags.pop()) throw createErrorAt('malformed', text, index);
    if (openTags.length > MAX_NESTING_DEPTH) throw createErrorAt('nestingTooDeep', text, index);
  } while (openTags.length > 0 && index - start < BATCH_LENGTH);
  return index;
}

/** A comment or CDATA section fails to match if it is truncated, or if it does not end within the length limit. */
function createTokenError(text: string, index: number): ModelReadError {
  const isRawSection = text.startsWith('<!--', index) || text.startsWith('<![CDATA[', index);
  return createErrorAt(
    isRawSection && text.length - index > MAX_TOKEN_LENGTH ? 'textTooLong' : 'malformed',
    text,
    index,
  );
}

/** Returns the index after the match of `stickyRegex` at `index`. The pattern must match the empty string. */
function skipPattern(text: string, index: number, stickyRegex: RegExp): number {
  stickyRegex.lastIndex = index;
  stickyRegex.test(text);
  return stickyRegex.lastIndex;
}

function createTextPattern(delimiter: string): string {
  return `[^<&${delimiter}]*(?:${REFERENCE}[^<&${delimiter}]*)*`;
}
