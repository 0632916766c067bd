import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { LANGUAGES } from '@/lib/language';

import { catalogs } from '../catalogs';

const INTEGER_COUNTS = Array.from({ length: 1001 }, (_, count) => count);

/** Maps each dotted key to its forms. A message without a plural has only the form `text`. */
function flattenCatalog(node, prefix = '') {
  const messages = {};
  for (const [name, child] of Object.entries<any>(node)) {
    if (typeof child === 'string') messages[prefix + name] = { text: child };
    else if (child.other?.includes('%{count}')) messages[prefix + name] = child;
    else Object.assign(messages, flattenCatalog(child, `${prefix}${name}.`));
  }
  return messages;
}

function getPlaceholders(text) {
  return (text.match(/%\S?\w*\}?/g) ?? []).sort();
}

function readSourceCode() {
  return readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !/__tests__|locales.\w\w\.ts$/.test(path))
    .map((path) => readFileSync(join('src', path), 'utf8'))
    .join('\n');
}

const englishMessages = flattenCatalog(catalogs.en);

describe.each(LANGUAGES)('the %s catalog', (language) => {
  const messages = flattenCatalog(catalogs[language]);

  it('has exactly the English keys', () => {
    expect(Object.keys(messages).sort()).toEqual(Object.keys(englishMessages).sort());
  });

  it('has exactly the English placeholders in every form', () => {
    for (const [key, { text, other }] of Object.entries<any>(englishMessages)) {
      for (const form of Object.values(messages[key])) {
        expect(getPlaceholders(form), key).toEqual(getPlaceholders(text ?? other));
      }
    }
  });

  it('has every plural category that the counts from 0 to 1000 need', () => {
    const pluralRules = new Intl.PluralRules(language);
    const expectedCategories = new Set([
      'other',
      ...INTEGER_COUNTS.map((count) => pluralRules.select(count)),
    ]);

    for (const key of Object.keys(englishMessages).filter((key) => englishMessages[key].other)) {
      expect(new Set(Object.keys(messages[key])), key).toEqual(expectedCategories);
    }
  });
});

it('has no breaking space before French double punctuation or inside guillemets', () => {
  const texts = Object.values(flattenCatalog(catalogs.fr)).flatMap((forms) => Object.values<string>(forms));

  expect(texts.filter((text) => /[^\u00a0][:;?!»]|«[^\u00a0]/.test(text))).toEqual([]);
});

it('has no key that the source code does not use', () => {
  const sourceCode = readSourceCode();
  const identifiers = new Set(sourceCode.match(/\w+/g));
  // A computed key such as `home.errors.${reason}` matches if each substituted value occurs in the source code.
  const computedKeyPatterns = [...sourceCode.matchAll(/\bt\(\s*`([^`]+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '(\\w+)')}$`),
  );
  const isUsed = (key) =>
    sourceCode.includes(`'${key}'`) ||
    computedKeyPatterns.some((pattern) =>
      pattern
        .exec(key)
        ?.slice(1)
        .every((value) => identifiers.has(value)),
    );

  expect(Object.keys(englishMessages).filter((key) => !isUsed(key))).toEqual([]);
});
