import { CDATA, COMMENT_OR_INSTRUCTION } from './split-xml';

const IGNORABLE_REGEX = new RegExp(String.raw`(${CDATA})|${COMMENT_OR_INSTRUCTION}|(>)\s+(?=<[^!?])`, 'g');
const CHARACTER_DATA_REGEX = new RegExp(String.raw`${CDATA}|(<[\w:]+(?: xml:lang="[\w-]*")?>)([^<]+)`, 'g');

/**
 * fast-xml-parser copies text one character at a time, but a CDATA section in one step. So this removes indentation
 * and comments from `markup`, and wraps the text of tags such as `documentation` in CDATA sections.
 * All character data of the result is escaped, also inside CDATA sections, and needs `decodeReferences`.
 */
export function normalizeMarkup(markup: string): string {
  return markup.replace(IGNORABLE_REGEX, '$1$2').replace(CHARACTER_DATA_REGEX, toEscapedCdata);
}

/** `match` is a CDATA section, or `startTag` followed by `text`. */
function toEscapedCdata(match: string, startTag?: string, text?: string): string {
  if (text === undefined) return match.replaceAll('&', '&amp;');
  return `${startTag}<![CDATA[${text.replaceAll(']]>', ']]&gt;')}]]>`;
}
