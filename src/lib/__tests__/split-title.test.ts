import { expect, it } from 'vitest';

import { splitIntoTwoLines } from '../split-title';

const fitsLine = (line) => line.length <= 20;

it.each([
  ['Order handling at the depot', ['Order handling', 'at the depot']],
  ['Interoperability Governance viewpoint', ['Interoperability', 'Governance viewpoint']],
  ['注文から配送まで', ['注文から', '配送まで']],
])('splits "%s" near the middle', (text, expected) => {
  expect(splitIntoTwoLines(text, fitsLine)).toEqual(expected);
});

it.each([
  [
    'Order handling at the northern depot during the holidays (draft)',
    ['Order handling at the northern depot during', 'the holidays (draft)'],
  ],
  [
    'Order_handling_at_the_northern_depot_during_holidays',
    ['Order_handling_at_the_northern_d', 'epot_during_holidays'],
  ],
])('lets only the first line of "%s" overflow', (text, expected) => {
  expect(splitIntoTwoLines(text, fitsLine)).toEqual(expected);
});

it('limits the second line if characters have no width', () => {
  const [, secondLine] = splitIntoTwoLines('\u200b'.repeat(10_000), () => true);
  expect(secondLine).toHaveLength(100);
});
