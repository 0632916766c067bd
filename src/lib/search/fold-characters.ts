// Hermes delegates `normalize` to the platform, on Android through JNI, so each distinct cluster is folded once.
// The character classes are explicit ranges, which do not depend on the engine's Unicode tables.

/** Accents, Hebrew and Arabic vowel points, and variation selectors. U+0338 is absent: it negates "=" and "<". */
const ACCENTS =
  '\\u0300-\\u0337\\u0339-\\u036f\\u05b0-\\u05bd\\u064b-\\u065f\\u1ab0-\\u1aff\\u1dc0-\\u1dff\\ufe00-\\ufe0f';
/** The negation stroke, Hangul vowels and finals, and Japanese voicing marks in full and half width. */
const SIGNIFICANT_MARKS = '\\u0338\\u1160-\\u11ff\\u3099\\u309a\\uff9e\\uff9f';
const MARK = `[${ACCENTS}${SIGNIFICANT_MARKS}]`;
/** The soft hyphen, zero-width characters and direction marks. */
const INVISIBLE_CHARACTERS = '\\u00ad\\u200b-\\u200f\\u2060\\ufeff';
/** ASCII, basic Cyrillic, kana and Han, for which `toLowerCase` is all the folding that is needed. */
const SIMPLE_CHARACTERS = '\\0-\\x7f\\u0410-\\u044f\\u3041-\\u3096\\u30a1-\\u30fa\\u4e00-\\u9fff';

/** Matches one code point with the marks that follow it. */
export const CLUSTER_PATTERN = new RegExp(`[^]${MARK}*`, 'gu');
const COMPLEX_CHARACTER_PATTERN = new RegExp(`[^${SIMPLE_CHARACTERS}]`);
const COMPLEX_CLUSTER_PATTERN = new RegExp(`[^]${MARK}+|[^${SIMPLE_CHARACTERS}]`, 'gu');
/** Group 1 captures the decomposed Cyrillic letters й, ў, ї, ѓ and ќ, whose mark makes a different letter. */
const IGNORED_PATTERN = new RegExp(
  `([иу]\\u0306|і\\u0308|[гк]\\u0301)|[${ACCENTS}${INVISIBLE_CHARACTERS}]`,
  'g',
);

/** Letters without a decomposition, and the punctuation that phone keyboards and word processors substitute. */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/ß/g, 'ss'],
  [/æ/g, 'ae'],
  [/œ/g, 'oe'],
  [/ø/g, 'o'],
  [/ł/g, 'l'],
  [/đ/g, 'd'],
  [/ħ/g, 'h'],
  [/ı/g, 'i'],
  [/ς/g, 'σ'],
  [/[‘’‚ʼ]/g, "'"],
  [/[“”„«»]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, '-'],
];

const foldedClusters = new Map<string, string>();

function foldCluster(cluster: string): string {
  let folded = foldedClusters.get(cluster);
  if (folded === undefined) {
    const baseLetters = cluster.normalize('NFKD').toLowerCase().replace(IGNORED_PATTERN, '$1');
    folded = REPLACEMENTS.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      baseLetters,
    ).normalize('NFC');
    foldedClusters.set(cluster, folded);
  }
  return folded;
}

/** Removes case, accents and width. The result is the concatenation of the results for each cluster of `text`. */
export function foldCharacters(text: string): string {
  const folded = COMPLEX_CHARACTER_PATTERN.test(text)
    ? text.replace(COMPLEX_CLUSTER_PATTERN, foldCluster)
    : text;
  return folded.toLowerCase();
}
