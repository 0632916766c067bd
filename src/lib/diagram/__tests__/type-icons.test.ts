import { describe, expect, it } from 'vitest';

import { getCenter } from '@/lib/geometry';
import { ELEMENT_TYPES } from '@/lib/model/element-types';

import { getPathBounds } from '../path';
import { getTypeIcon } from '../type-icons';

describe('getTypeIcon', () => {
  it.each(ELEMENT_TYPES)('centers the icon of %s in 24 × 24', (type) => {
    const bounds = getPathBounds(
      getTypeIcon(type)
        .primitives.map((path) => path.data)
        .join(''),
    );
    expect(getCenter(bounds).x).toBeCloseTo(12, 1);
    expect(getCenter(bounds).y).toBeCloseTo(12, 1);
    expect(Math.max(bounds.width, bounds.height)).toBeLessThanOrEqual(24);
  });

  it('has the colors of the layer', () => {
    expect(getTypeIcon('DataObject')).toMatchObject({ fillColor: '#b5ffff', lineColor: '#7eb2b2' });
  });

  it('shows a junction on white', () => {
    expect(getTypeIcon('AndJunction')).toMatchObject({
      fillColor: '#ffffff',
      primitives: [{ fill: '#000000' }],
    });
  });
});
