import { CDATA, COMMENT_OR_INSTRUCTION } from './split-xml';

const TAG = `<[^!?][^>"']*(?:(?:"[^"]*"|'[^']*')[^>"']*)*>`;
const INDENTATION = String.raw`\s+(?=<[^!?])`;

// Each match starts where the previous one ended. Hermes is ten times slower if it has to search for the next one.
const TOKEN_REGEX = new RegExp(
  `(${TAG})(?:${INDENTATION})?|([^<]+)|(${CDATA})|${COMMENT_OR_INSTRUCTION}`,
  'gy',
);

/**
 * fast-xml-parser copies text one character at a time, but a CDATA section in one step. So this removes indentation
 * and comments from the well-formed `markup`, and wraps its text in CDATA sections.
 * All character data of the result is escaped, also inside CDATA sections, and needs `decodeReferences`.
 */
export function normalizeMarkup(markup: string): string {
  return markup.replace(TOKEN_REGEX, normalizeToken);
}

function normalizeToken(_token: string, tag?: string, text?: string, cdataSection?: string): string {
  if (tag) return tag;
  if (text) return `<![CDATA[${text.replaceAll(']]>', ']]&gt;')}]]>`;
  if (cdataSection) return cdataSection.replaceAll('&', '&amp;');
  return '';
}
