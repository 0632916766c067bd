import { expect, it } from 'vitest';

import { findSupportedLanguage } from '../language';

it.each([
  [['de-CH'], 'de'],
  [['sv-SE', 'pt-BR'], 'pt'],
  [['sv-SE'], 'en'],
  [[], 'en'],
])('chooses for the device languages %j the language %s', (languageTags, expected) => {
  expect(findSupportedLanguage(languageTags)).toBe(expected);
});
