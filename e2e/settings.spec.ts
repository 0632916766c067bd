import { getButton } from './support/actions';
import { expect, test } from './support/test';

test('the theme and the canvas defaults apply at once and survive a restart @wide', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('switch', { name: 'Show grid' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(236, 236, 238)');

  await page.goto('/');
  await getButton(page, 'Settings').click();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Show grid' })).toBeChecked();
});

test('the chosen language applies at once and survives a restart', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Language, System').click();
  await page.getByRole('radio', { name: 'Українська' }).click();

  await expect(page.getByRole('heading', { name: 'Мова' })).toBeVisible();
  await getButton(page, 'Назад').click();
  await expect(page.getByRole('heading', { name: 'Налаштування' })).toBeVisible();

  await page.goto('/');
  await getButton(page, 'Налаштування').click();

  await getButton(page, 'Мова, Українська').click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Українська' })).toBeChecked();
});
