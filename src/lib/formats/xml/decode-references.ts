const CHARACTER_BY_ENTITY: Record<string, string> = { lt: '<', gt: '>', amp: '&', quot: '"', apos: "'" };
const MAX_CODE_POINT = 0x10ffff;

/** Decodes the entity and character references of well-formed XML. Escaped line ends become line feeds. */
export function decodeReferences(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(/&([^;]+);/g, decodeReference).replace(/\r\n?/g, '\n');
}

function decodeReference(_reference: string, name: string): string {
  if (name[0] !== '#') return CHARACTER_BY_ENTITY[name];
  const codePoint = name[1] === 'x' ? parseInt(name.slice(2), 16) : parseInt(name.slice(1), 10);
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : '\ufffd';
}
