import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

import licenses from '../licenses.generated.json';

const BROWSER_ONLY_PACKAGES = ['react-dom', 'react-native-web'];

it('lists every dependency, or else dev/scripts/generate-licenses.ts must run again', () => {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const listedNames = [...licenses.packages.map(({ name }) => name), ...BROWSER_ONLY_PACKAGES];

  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});

it('has a license text for every font and package', () => {
  const entries = [...licenses.fonts, ...licenses.packages];

  expect(entries.filter(({ textIndex }) => !(licenses.texts[textIndex]?.length > 200))).toEqual([]);
});
