import { expect, test } from '../support/fixtures';

test('a shopper located in Germany gets deals in euros', async ({ app, page }) => {
  await page.goto('/');
  await app.getButton('Use my location').click();
  await app.getButton('See today’s deals').click();

  await expect(app.getButton('Market and currency: Germany, EUR')).toBeVisible();
  await expect(app.getButton(/^Norvik Aura 700 .*€189\.00, France/)).toBeVisible();
});

test.describe('in a country without a store', () => {
  test.use({ locale: 'en-AT' });

  test('choosing the UK in the picker sets the currency to pounds', async ({ app, page }) => {
    await page.goto('/');
    await app.getButton('Use my location').click();
    await page.getByRole('radio', { name: 'United Kingdom' }).click();

    await expect(app.getButton('Currency, GBP')).toBeVisible();
  });
});
