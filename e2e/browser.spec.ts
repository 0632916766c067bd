import { writeExchangeItem, writeExchangeModel } from '@/test/fixtures/exchange-file';
import { writeTag, writeTextTag } from '@/test/fixtures/native-file';

import { expectCurrentView, getButton, openFile, waitForCanvas } from './support/actions';
import { expect, test } from './support/test';

const writeElement = (typeName, name) => writeExchangeItem('element', typeName, { id: name, name });
const writeView = (name) =>
  writeExchangeItem(
    'view',
    'Diagram',
    { id: name, name },
    writeExchangeItem('node', 'Element', {
      id: `${name} node`,
      elementRef: 'Reader',
      x: 0,
      y: 0,
      w: 120,
      h: 55,
    }),
  );
const writeFolder = (name, ...children) => writeTag('item', {}, writeTextTag('label', name), ...children);
const writeReference = (id) => writeTag('item', { identifierRef: id });

function createFile(loanViewNames) {
  const folders = writeFolder(
    'Views',
    writeFolder('Loans', ...loanViewNames.map(writeReference)),
    writeFolder('Systems', writeReference('Landscape')),
  );
  const content = writeExchangeModel({
    elements: [
      writeElement('BusinessActor', 'Reader'),
      writeElement('BusinessProcess', 'Returning'),
      writeElement('BusinessProcess', 'Lending'),
      writeElement('ApplicationComponent', 'Catalog'),
    ],
    sections: [writeTag('organizations', {}, folders)],
    views: [...loanViewNames, 'Landscape'].map(writeView),
  });
  return { name: 'library.xml', content };
}

const getBrowser = (page) => page.getByRole('dialog', { name: 'Model browser' });

async function openBrowser(page) {
  if (!(await getBrowser(page).isVisible())) await getButton(page, 'Model browser').click();
}

/** Recycled rows are in any order in the DOM, so they are sorted by position. */
function expectRows(page, expectedLabels) {
  const getLabels = () =>
    page
      .getByTestId('browser-list')
      .getByRole('button')
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((row) => row.ariaLabel),
      );
  return expect.poll(getLabels).toEqual(expectedLabels);
}

test('acceptance check 3: an exchange file has views by folder, and elements by layer and type @wide', async ({
  page,
}) => {
  await openFile(page, createFile(['Step 10', 'Step 2']));
  await openBrowser(page);
  await expect(page.getByRole('tab', { name: 'Views 3' })).toBeVisible();
  await expectRows(page, ['Loans, 2 views', 'Step 2, 1 shape', 'Step 10, 1 shape', 'Systems, 1 view']);

  await page.getByRole('tab', { name: 'Elements 4' }).click();
  await getButton(page, 'Business Process, 2 elements').click();
  await expectRows(page, [
    'Business, 3 elements',
    'Business Actor, 1 element',
    'Business Process, 2 elements',
    'Lending, Not on any view',
    'Returning, Not on any view',
    'Application, 1 element',
    'Application Component, 1 element',
  ]);
});

test('the browser scrolls to the current view, and keeps its scroll position', async ({ page }) => {
  await openFile(page, createFile(Array.from({ length: 200 }, (_, index) => `Step ${200 - index}`)));
  await openBrowser(page);
  await expect(getButton(page, 'Step 200, 1 shape')).toBeInViewport({ ratio: 1 });
  await waitForCanvas(page);

  const row = getButton(page, 'Step 195, 1 shape');
  await row.hover();
  const getRowY = async () => Math.round((await row.boundingBox()).y);
  const expectedY = await getRowY();
  await row.click();
  await expect(getBrowser(page)).toBeHidden();
  await expectCurrentView(page, 'Step 195');

  await openBrowser(page);
  await expect.poll(getRowY).toBe(expectedY);
});
