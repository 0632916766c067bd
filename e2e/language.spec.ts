import { getButton } from './support/actions';
import { expect, test } from './support/test';

test('the chosen language applies at once and survives a restart', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Language, System').click();
  await page.getByRole('radio', { name: 'Українська' }).click();

  await expect(page.getByRole('heading', { name: 'Мова' })).toBeVisible();
  await getButton(page, 'Назад').click();
  await expect(page.getByRole('heading', { name: 'Налаштування' })).toBeVisible();

  await page.goto('/');
  await getButton(page, 'Налаштування').click();

  await expect(getButton(page, 'Мова, Українська')).toBeVisible();
});
