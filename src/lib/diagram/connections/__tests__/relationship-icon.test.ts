import { expect, it } from 'vitest';

import { containsRect } from '@/lib/geometry';
import { RELATIONSHIP_TYPES } from '@/lib/model/element-types';

import { getPathBounds } from '../../path';
import { createRelationshipIcon } from '../relationship-icon';

const BOX = { x: 100, y: 50, width: 24, height: 24 };

it.each(RELATIONSHIP_TYPES)('keeps the %s icon inside its box', (type) => {
  const data = createRelationshipIcon(type, BOX).map((primitive) => primitive.data);
  expect(containsRect(BOX, getPathBounds(data.join('')))).toBe(true);
});

it('gives each type a different icon', () => {
  const icons = RELATIONSHIP_TYPES.map((type) => JSON.stringify(createRelationshipIcon(type, BOX)));
  expect(new Set(icons).size).toBe(RELATIONSHIP_TYPES.length);
});
