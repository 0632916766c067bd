import { expect, it } from 'vitest';

import { createElement, createRelationship } from '@/test/fixtures/model-builder';

import { getTypeLabel } from '../type-label';

it.each([
  ['Business Actor', createElement({ type: 'BusinessActor' })],
  ['Course of Action', createElement({ type: 'CourseOfAction' })],
  ['Junction', createElement({ type: 'OrJunction' })],
  ['Space Station', createElement({ type: 'Unknown', unknownTypeName: 'SpaceStation' })],
  ['Serving relation', createRelationship({ type: 'serving' })],
])('returns the type label %s', (expected, concept) => {
  expect(getTypeLabel(concept)).toBe(expected);
});
