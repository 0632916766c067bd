import { expect, it } from 'vitest';

import type { ModelWarning } from '@/lib/model/model';

import { buildWarningRows, summarizeWarnings } from '../warning-rows';

const brokenReference: ModelWarning = {
  kind: 'brokenReference',
  itemKind: 'relationship',
  itemId: 'flow',
  missingId: 'gone',
  viewId: null,
};
const duplicateId: ModelWarning = { kind: 'duplicateId', id: 'twice' };

it('groups the warnings under one header per kind', () => {
  expect(buildWarningRows([brokenReference, duplicateId, brokenReference])).toEqual([
    { kind: 'header', section: 'duplicateId', count: 1 },
    duplicateId,
    { kind: 'header', section: 'brokenReference', count: 2 },
    brokenReference,
    brokenReference,
  ]);
});

it('summarizes broken references, unknown types and the size', () => {
  const warnings: ModelWarning[] = [
    { kind: 'largeModel', elementCount: 20_001 },
    { kind: 'unknownType', typeName: 'Widget', count: 7 },
    brokenReference,
  ];
  expect(summarizeWarnings(warnings)).toEqual([
    { kind: 'brokenReference', count: 1 },
    { kind: 'unknownType', count: 1 },
    { kind: 'largeModel', count: 20_001 },
  ]);
});

it('has no summary for missing images and duplicate IDs', () => {
  expect(summarizeWarnings([duplicateId, { kind: 'missingImage', imagePath: 'logo.png' }])).toEqual([]);
});
