import type { SvgAttributes } from './svg-elements';

const ENTITIES: Readonly<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** A surrogate pair, a markup character, or a code unit that XML 1.0 forbids. */
const SPECIAL_CHARACTER =
  /[\ud800-\udbff][\udc00-\udfff]|[&<>"'\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff\ufffe\uffff]/g;

/** The attributes whose SVG name is not the camel case name in kebab case. */
const ATTRIBUTE_NAMES: Readonly<Record<string, string>> = {
  gradientUnits: 'gradientUnits',
  href: 'xlink:href',
  preserveAspectRatio: 'preserveAspectRatio',
  viewBox: 'viewBox',
};

/** Escapes `text` for XML or HTML content and attribute values. Forbidden characters become U+FFFD. */
export function escapeXml(text: string): string {
  return text.replace(SPECIAL_CHARACTER, (match) =>
    match.length === 2 ? match : (ENTITIES[match] ?? '\ufffd'),
  );
}

function getAttributeName(key: string): string {
  return ATTRIBUTE_NAMES[key] ?? key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Escapes the values of `attributes`. `content` is markup. */
export function formatElement(tag: string, attributes: SvgAttributes, content: string = ''): string {
  let markup = `<${tag}`;
  for (const key in attributes) {
    const value = attributes[key];
    if (value === undefined) continue;
    markup += ` ${getAttributeName(key)}="${typeof value === 'string' ? escapeXml(value) : value}"`;
  }
  return content === '' ? `${markup}/>` : `${markup}>${content}</${tag}>`;
}
