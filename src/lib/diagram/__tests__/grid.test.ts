import { expect, it } from 'vitest';

import { createGridPath, getGridSpacing } from '../grid';

it.each([
  [8, 12],
  [1, 24],
  [0.1, 192],
])('spaces the grid at zoom %f by %i diagram pixels', (zoom, expected) => {
  expect(getGridSpacing(zoom)).toBe(expected);
});

it('draws lines at multiples of the spacing', () => {
  expect(createGridPath({ x: -5, y: 5, width: 20, height: 10 }, 2)).toBe('M0,5L0,15M12,5L12,15M-5,12L15,12');
});
