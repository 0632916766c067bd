import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { getPngSize, PNG_SCALES } from '../png-size';

test('multiplies the size of a small view by the requested scale', () => {
  expect(getPngSize({ width: 480, height: 535 }, 3)).toEqual({ width: 1440, height: 1605, scale: 3 });
});

test('reduces the scale of a wide view to 16,384 pixels per side', () => {
  expect(getPngSize({ width: 32_768, height: 100 }, 2)).toEqual({ width: 16_384, height: 50, scale: 0.5 });
});

test('reduces the scale of a large view to 24 megapixels', () => {
  expect(getPngSize({ width: 3000, height: 2000 }, 3)).toEqual({ width: 6000, height: 4000, scale: 2 });
});

test('stays within both limits and above zero for any view', () => {
  const side = fc.integer({ min: 40, max: 10_000_000 });
  fc.assert(
    fc.property(side, side, fc.constantFrom(...PNG_SCALES), (width, height, scale) => {
      const size = getPngSize({ width, height }, scale);
      expect(Math.min(size.width, size.height)).toBeGreaterThan(0);
      expect(Math.max(size.width, size.height)).toBeLessThanOrEqual(16_384);
      expect(size.width * size.height).toBeLessThanOrEqual(24_000_000);
    }),
  );
});
