import { expect, it } from 'vitest';

import { getCardGrid } from '../card-grid';

it.each([
  [240, 1, 1],
  [288, 1, 2],
  [358, 1, 2],
  [358, 2, 1],
  [736, 1, 3],
  [1120, 1, 5],
])('fills a width of %i at font scale %i with %i columns', (contentWidth, fontScale, expectedCount) => {
  const { columnCount, cardWidth } = getCardGrid(contentWidth, 12, fontScale);

  expect(columnCount).toBe(expectedCount);
  expect(columnCount * cardWidth + (columnCount - 1) * 12).toBeCloseTo(contentWidth);
});
