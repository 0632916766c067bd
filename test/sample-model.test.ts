import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { buildScene } from '@/lib/diagram/build-scene';
import { readModel } from '@/lib/formats/read-model';
import { intersectsRect } from '@/lib/geometry';
import { LAYERS, RELATIONSHIP_TYPES } from '@/lib/model/element-types';
import { findFirstView, getOccurrences } from '@/lib/model/lookup';

const bytes = readFileSync(new URL('../assets/sample/harbor-books.archimate', import.meta.url));
const { model } = await readModel(bytes, { language: 'en' });
const elements = [...model.elements.values()];
const scenes = [...model.views.values()].map((view) => [view.name, buildScene(model, view)] as const);

it('reads with no warning', () => {
  expect(model).toMatchObject({ name: 'Harbor Books', warnings: [] });
});

it('opens on a view with four shapes named "Order"', () => {
  const view = findFirstView(model);
  expect(view.name).toBe('Order to delivery');
  expect(buildScene(model, view).nodes.filter((node) => /order/i.test(node.label))).toHaveLength(4);
});

it('covers every layer and relationship type', () => {
  const relationships = [...model.relationships.values()];
  expect(new Set(elements.map((element) => element.layer))).toEqual(new Set(LAYERS));
  expect(new Set(relationships.map((relationship) => relationship.type))).toEqual(
    new Set(RELATIONSHIP_TYPES),
  );
});

it('has one element with the property value CRM-01', () => {
  const matches = elements.filter((element) => element.properties.some(({ value }) => value === 'CRM-01'));
  expect(matches.map((element) => element.name)).toEqual(['Customer hub']);
});

it('has one element on no view', () => {
  const matches = elements.filter((element) => getOccurrences(model, element.id).length === 0);
  expect(matches.map((element) => element.name)).toEqual(['Gift wrapping']);
});

it('has one element twice on a view', () => {
  const matches = elements.filter((element) =>
    getOccurrences(model, element.id).some((occurrence) => occurrence.itemIds.length === 2),
  );
  expect(matches.map((element) => element.name)).toEqual(['Bookseller']);
});

it('links to every view', () => {
  const references = scenes.flatMap(([, scene]) => scene.nodes.filter((node) => node.nodeKind === 'viewRef'));
  expect(new Set(references.map((node) => node.refId))).toEqual(new Set(model.views.keys()));
});

describe.each(scenes)('the view %s', (_name, { nodes }) => {
  it('clips nothing', () => {
    expect(nodes.filter((node) => node.primitives.some((primitive) => primitive.clip))).toEqual([]);
  });

  it('has no overlapping siblings', () => {
    const overlappingNodes = nodes.filter((node) =>
      nodes.some(
        (other) =>
          other !== node && other.parentId === node.parentId && intersectsRect(other.bounds, node.bounds),
      ),
    );
    expect(overlappingNodes).toEqual([]);
  });
});
