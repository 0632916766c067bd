import { expect, it } from 'vitest';

import { splitIntoTwoLines } from '../split-title';

it.each([
  ['Order handling at the depot', ['Order handling', 'at the depot']],
  ['Interoperability Governance viewpoint', ['Interoperability', 'Governance viewpoint']],
  ['注文から配送まで', ['注文から', '配送まで']],
])('splits %s', (text, expected) => {
  expect(splitIntoTwoLines(text)).toEqual(expected);
});
