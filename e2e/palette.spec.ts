import {
  writeNativeItem,
  writeNativeModel,
  writeNativeNode,
  writeNativeView,
  writeTag,
  writeViewsFolder,
} from '@/test/fixtures/native-file';

import { getButton, getCanvas, getLabel, openFile, openSample, waitForCanvas } from './support/actions';
import { expect, test } from './support/test';

function getField(page) {
  return page.getByRole('searchbox', { name: 'Search the model' });
}

test('acceptance check 8: "crm-01" lists the element with that property value, and choosing it opens its view @wide', async ({
  page,
}) => {
  await openSample(page);
  await getButton(page, 'Search the model').click();
  await expect(getField(page)).toBeFocused();
  await page.keyboard.type('crm-01');
  await getButton(page, /^Customer hub, .*Property, System = CRM-01$/).click();
  await waitForCanvas(page);

  await expect(getCanvas(page)).not.toHaveAccessibleName('Diagram: Order to delivery');
  await expect(getLabel(page, 'Customer hub')).toBeInViewport();
  await expect(page.getByTestId('selection-outline')).toBeInViewport();
  await expect(page.getByRole('dialog', { name: 'Properties' })).toContainText('Customer hub');
});

test('the scroll position is kept for the next opening, and reset by a new query', async ({ page }) => {
  const elements = Array.from({ length: 80 }, (_, index) =>
    writeNativeItem('Node', { id: `id-${index}`, name: `Server ${index + 10}` }),
  );
  const content = writeNativeModel(
    {},
    writeTag('folder', { id: 'technology', type: 'technology' }, ...elements),
    writeViewsFolder(
      writeNativeView({ id: 'view', name: 'Hosting' }, writeNativeNode('Note', { id: 'note' })),
    ),
  );
  await openFile(page, { name: 'servers.archimate', content });
  await page.keyboard.press('Control+k');
  await getField(page).fill('serve');
  await getButton(page, /^Server 10,/).hover();
  await page.mouse.wheel(0, 2000);
  await expect(getButton(page, /^Server 50,/)).toBeInViewport();
  await waitForCanvas(page);

  await page.keyboard.press('Escape');
  await expect(getField(page)).toBeHidden();
  await page.keyboard.press('Control+k');
  await expect(getButton(page, /^Server 50,/)).toBeInViewport();

  await getField(page).fill('server');
  await expect(getButton(page, /^Server 10,/)).toBeInViewport();
});

test('the arrow keys choose the result that Enter opens @wide', async ({ page }) => {
  await openSample(page);
  await page.keyboard.press('Control+k');
  await getField(page).fill('customer');
  await expect(getButton(page, /^Customer hub,/)).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(
    page.getByRole('dialog', { name: 'Properties' }).getByRole('heading', { name: 'Customer hub' }),
  ).toBeVisible();
});
