import { expect, test } from 'vitest';

import { createNode } from '@/test/fixtures/model-builder';
import { createScene } from '@/test/fixtures/scene-builder';

import { createPrintHtml, getPaperSize } from '../print-html';
import { createPaperPage, createViewPage } from '../print-page';

const readFont = async () => Uint8Array.of(1, 2, 3);

function createNoteScene(node) {
  return createScene([createNode({ label: 'Note', ...node })]);
}

function createTitledPage(title, node = {}) {
  const heading = { title, folderPath: title, pageLabel: '1 of 1' };
  return createPaperPage(createNoteScene(node), { heading, emptyMessage: '', idPrefix: 'page' });
}

test('gives a single view a page of its own proportions', () => {
  expect(createViewPage(createNoteScene({ width: 760, height: 360 })).size).toEqual({
    width: 600,
    height: 300,
  });
});

test('keeps the paper of a huge view within the page size limit of PDF', () => {
  const page = createViewPage(createNoteScene({ width: 99_960, height: 49_960 }));
  expect(page.size.width / page.size.height).toBeCloseTo(2);
  expect(getPaperSize([page]).width).toBeLessThanOrEqual(14_400);
});

test.each([
  [
    { width: 900, height: 100 },
    { width: 842, height: 595 },
  ],
  [
    { width: 100, height: 900 },
    { width: 595, height: 842 },
  ],
])('orients the paper for a view of %j', (node, expectedSize) => {
  expect(createTitledPage('Title', node).size).toEqual(expectedSize);
});

test('chooses paper that holds both orientations with spare height', () => {
  const pages = [createTitledPage('Wide'), createTitledPage('Tall', { height: 900 })];
  expect(getPaperSize(pages)).toEqual({ width: 842, height: 850 });
});

test('wraps a long title instead of running off the page', () => {
  const { svg } = createTitledPage('word '.repeat(30));
  expect(svg.match(/font-size="14"/g)).toHaveLength(2);
});

test('embeds each font face in use once', async () => {
  const page = createViewPage(createNoteScene({ isItalic: true }));
  const html = await createPrintHtml([page, page], readFont);
  expect(html.match(/font-weight: \w+;\s+font-style: \w+/g)).toEqual([
    'font-weight: normal;\n  font-style: italic',
  ]);
});

test('keeps the same elements when model text looks like markup', async () => {
  const listTags = async (text) => {
    const page = createTitledPage(text, { label: text, width: 900 });
    return (await createPrintHtml([page], readFont)).match(/<\/?\w+/g);
  };
  expect(await listTags('</text></svg><script>a & b</script>')).toEqual(await listTags('Plain'));
});

test('allows no resource other than data URIs', async () => {
  const html = await createPrintHtml([createTitledPage('Title')], readFont);
  expect(html).toContain(
    `content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'"`,
  );
});
