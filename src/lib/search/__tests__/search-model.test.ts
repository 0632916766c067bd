import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { CancelledError, createCheckpoint } from '@/lib/batching';
import { createElement, createModel, createRelationship, createView } from '@/test/fixtures/model-builder';

import { buildModelIndex } from '../model-index';
import { listResultRows } from '../palette-rows';
import { findBestResult, getMatchedText, MAX_RESULT_COUNT, searchModel } from '../search-model';

async function search(content, text, isExactProperty = false) {
  const index = await buildModelIndex(createModel(content), createCheckpoint());
  return searchModel(index, { text, isExactProperty }, createCheckpoint());
}

function listResults([group]) {
  return group.results.map(({ item, field }) => `${item.id} ${field}`);
}

function createItems(createItem, count) {
  return Array.from({ length: count }, (_, index) =>
    createItem({ id: `${index}`, name: `Old CRM ${index}` }),
  );
}

function createContent(viewCount, elementCount, relationshipCount) {
  return {
    views: createItems(createView, viewCount),
    elements: createItems(createElement, elementCount),
    relationships: createItems(createRelationship, relationshipCount),
  };
}

describe('findBestResult', () => {
  it('prefers an exact element name to a mention in a view', async () => {
    const views = [createView({ documentation: 'Shows the CRM.' })];
    const groups = await search({ views, elements: [createElement({ id: 'exact', name: 'CRM' })] }, 'crm');
    expect(findBestResult(groups).item.id).toBe('exact');
  });
});

describe('searchModel', () => {
  it.each(['abb18', 'Code = ABB18'])('ranks the whole property value first for %s', async (query) => {
    const elements = ['ABB183', 'ABB18'].map((value) =>
      createElement({ id: `id ${value.length}`, properties: [{ key: 'Code', value }] }),
    );
    expect(listResults(await search({ elements }, query))).toEqual(['id 5 property', 'id 6 property']);
  });

  it('lists shorter names first within a rank', async () => {
    const elements = ['Server 10', 'Server 2'].map((name) => createElement({ id: name, name }));
    expect(listResults(await search({ elements }, 'server'))).toEqual(['Server 2 name', 'Server 10 name']);
  });

  it('ranks exact names, prefixes, names, properties, documentation and IDs in that order', async () => {
    const elements = [
      { id: 'x-crm-1' },
      { id: 'documented', documentation: 'Logged in the CRM.' },
      { id: 'valued', properties: [{ key: 'System', value: 'CRM-01' }] },
      { id: 'keyed', name: 'Z', properties: [{ key: 'CRM owner', value: '' }] },
      { id: 'infix', name: 'A CRM' },
      { id: 'prefix', name: 'CRM hub' },
      { id: 'exact', name: 'ＣＲＭ' },
      { id: 'unrelated', name: 'ERP' },
    ].map(createElement);
    expect(listResults(await search({ elements }, 'crm'))).toEqual([
      'exact name',
      'prefix name',
      'infix name',
      'valued property',
      'keyed property',
      'documented documentation',
      'x-crm-1 id',
    ]);
  });

  it('ranks a whole ID above the items that mention it', async () => {
    const elements = [{ id: 'other', documentation: 'See id-42.' }, { id: 'id-42' }].map(createElement);
    expect(listResults(await search({ elements }, 'ID-42'))).toEqual(['id-42 id', 'other documentation']);
  });

  it('ranks before it applies the limit', async () => {
    const elements = [...createItems(createElement, 1200), createElement({ id: 'last', name: 'CRM' })];
    const [group] = await search({ elements }, 'crm');
    expect([group.results[0].item.id, group.results.length, group.totalCount]).toEqual(['last', 200, 1201]);
  });

  it('uses the whole limit, lets no group crowd out another and reports the true totals', async () => {
    const count = fc.integer({ min: 1, max: 260 });
    await fc.assert(
      fc.asyncProperty(count, count, count, async (...totalCounts) => {
        const groups = await search(createContent(...totalCounts), 'crm');
        const totalCount = totalCounts.reduce((sum, value) => sum + value);
        expect(groups.map((group) => group.totalCount)).toEqual(totalCounts);
        expect(groups.flatMap((group) => group.results)).toHaveLength(Math.min(totalCount, MAX_RESULT_COUNT));
        for (const group of groups)
          expect(group.results.length).toBeGreaterThanOrEqual(Math.min(group.totalCount, 66));
      }),
      { numRuns: 25 },
    );
  });

  it('does not match across two properties', async () => {
    const properties = [
      { key: 'Owner', value: 'Sales' },
      { key: 'Team', value: 'North' },
    ];
    expect(await search({ elements: [createElement({ properties })] }, 'sales team')).toEqual([]);
  });

  it('matches only the whole key and value in an exact property search', async () => {
    const elements = [
      { id: 'same', properties: [{ key: 'System', value: 'CRM-01' }] },
      { id: 'longer-value', properties: [{ key: 'System', value: 'CRM-011' }] },
      { id: 'longer-key', properties: [{ key: 'Old System', value: 'CRM-01' }] },
      { id: 'named', name: 'System = CRM-01' },
    ].map(createElement);
    expect(listResults(await search({ elements }, 'System = CRM-01', true))).toEqual(['same property']);
  });

  it('finds an empty value in an exact property search', async () => {
    const elements = ['', 'Sales'].map((value) =>
      createElement({ id: `[${value}]`, properties: [{ key: 'Owner', value }] }),
    );
    expect(listResults(await search({ elements }, 'Owner =', true))).toEqual(['[] property']);
  });

  it('stops when it is cancelled', async () => {
    const index = await buildModelIndex(createModel(createContent(1, 1, 1)), createCheckpoint());
    const query = { text: 'crm', isExactProperty: false };
    await expect(searchModel(index, query, createCheckpoint(AbortSignal.abort()))).rejects.toThrow(
      CancelledError,
    );
  });
});

describe('getMatchedText', () => {
  it('returns the property that matched', () => {
    const properties = [
      { key: 'Owner', value: 'Sales' },
      { key: 'Système', value: 'CRM-01' },
    ];
    const result = { item: createElement({ properties }), field: 'property' } as const;
    expect(getMatchedText(result, { text: 'systeme', isExactProperty: false })).toBe('Système = CRM-01');
  });
});

describe('listResultRows', () => {
  const countRows = (rows, kind) => rows.filter((row) => row.kind === kind).length;

  it('shortens a long group that precedes another, but not the last group', async () => {
    const rows = listResultRows(await search(createContent(30, 30, 0), 'crm'), []);
    expect(rows[5]).toMatchObject({ kind: 'showMore', groupName: 'views', hiddenCount: 26 });
    expect(countRows(rows, 'result')).toBe(34);
  });

  it('lists all results of an expanded group', async () => {
    const rows = listResultRows(await search(createContent(30, 30, 0), 'crm'), ['views']);
    expect([countRows(rows, 'result'), countRows(rows, 'showMore')]).toEqual([60, 0]);
  });
});
