import { getButton, openFile, openSample, pickFile, tapShape } from '../support/actions';
import { searchModel, test } from './capture';
import { IRREGULAR_FILE, NO_VIEWS_FILE } from './models';

async function showBrowser(page) {
  if (!(await page.getByRole('tablist').isVisible())) await getButton(page, 'Model browser').click();
}

async function chooseResult(page, query, resultName) {
  await searchModel(page, query);
  const palette = page.getByRole('dialog', { name: 'Search the model' });
  await getButton(palette, resultName).first().click();
  await palette.waitFor({ state: 'detached' });
}

test('selection', async ({ page, capture }) => {
  await openSample(page);
  await capture('workspace');
  await tapShape(page, 'Pick and pack');
  await capture('selection-element', 1200);
  await getButton(page, /^Open the relationship/)
    .first()
    .click();
  await capture('selection-relationship');
  await getButton(page, 'Close').click();
  await getButton(page, /^Zoom \d/).click();
  await tapShape(page, 'Related views');
  await capture('selection-group', 1200);
  await getButton(page, 'Properties of Order to delivery').click();
  await capture('selection-view');
  await getButton(page.getByRole('dialog', { name: 'Properties' }), 'Present').click();
  await capture('present');
  await getButton(page, 'Exit').click();
  await chooseResult(page, 'Gift wrapping', /^Gift wrapping/);
  await capture('selection-on-no-view');
  await chooseResult(page, 'Returns and refunds', /^Returns and refunds/);
  await chooseResult(page, 'Bookseller', /^Bookseller/);
  await capture('selection-occurrences');
  await getButton(page, 'Close').click();
  await showBrowser(page);
  await getButton(page, /^Properties of the model/).click();
  await capture('selection-model');
});

test('Find', async ({ page, capture }) => {
  await openSample(page);
  await getButton(page, 'Find in view').click();
  await capture('find-empty');
  const field = page.getByRole('searchbox', { name: 'Find in view' });
  await field.fill('parcel');
  await capture('find-one-match');
  await field.fill('invoice');
  await capture('find-no-match');
  await field.fill('order');
  await field.press('Enter');
  await capture('find-matches');
  await getButton(page, 'Show all matches').click();
  await capture('find-match-list');
});

test('browser and palette', async ({ page, capture }) => {
  await openSample(page);
  await showBrowser(page);
  await capture('browser-views');
  await page.getByRole('tab', { name: /^Elements/ }).click();
  await capture('browser-elements');
  const filter = page.getByRole('searchbox', { name: 'Filter elements' });
  await filter.fill('order');
  await capture('browser-filtered');
  await filter.fill('zeppelin');
  await capture('browser-no-match');
  for (const [name, query] of [
    ['empty', ''],
    ['results', 'customer'],
    ['no-match', 'zeppelin'],
  ]) {
    await searchModel(page, query);
    await capture(`palette-${name}`);
  }
});

test('an irregular model', async ({ page, capture }) => {
  await openFile(page, IRREGULAR_FILE);
  await capture('workspace-banner');
  await getButton(page, 'Details').click();
  await capture('workspace-warnings');
  await getButton(page, 'Close').click();
  await tapShape(page, 'Replaced in spring');
  await capture('selection-note', 1200);
  await tapShape(page, 'concerns');
  await capture('selection-plain-connection', 1200);
  await page.getByTestId('detail-layer').locator('image').tap({ force: true });
  await capture('selection-image', 1200);
  await getButton(page, 'Close').click();
  await showBrowser(page);
  await capture('browser-deep-folders');
  await page.getByRole('tab', { name: /^Elements/ }).click();
  await page.getByRole('searchbox', { name: 'Filter elements' }).fill('n');
  await capture('browser-unnamed');
  await chooseResult(page, 'Draft', /^Draft/);
  await capture('workspace-empty-view');
});

test('a model without views', async ({ page, capture }) => {
  await pickFile(page, NO_VIEWS_FILE);
  await page.getByRole('tablist').waitFor();
  await capture('workspace-no-views-browser');
  await page.keyboard.press('Control+b');
  await capture('workspace-no-views');
});
