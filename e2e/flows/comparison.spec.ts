import { barcodes } from '../../dev/catalog/demoBarcodes';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) => app.launch());

test('hiding the cheapest store moves the best price to the next one', async ({ app, page }) => {
  await app.selectTab('Settings');
  await page.getByRole('switch', { name: 'France' }).click();
  await app.typeBarcode(barcodes.headphones);

  await expect(page.getByLabel(/^Italy, Best price, €194\.90/)).toBeVisible();
});

test('delivery changes the cheapest store', async ({ app, page }) => {
  await app.typeBarcode(barcodes.headphones);
  await expect(page.getByLabel(/^France, Best price, €189\.00/)).toBeVisible();

  await app.getButton('With delivery, Italy is cheapest').click();

  await expect(page.getByLabel(/^Italy, Best price, €195\.01/)).toBeVisible();
});

test('deal cards follow the delivered price', async ({ app }) => {
  await app.getButton(/^Norvik Aura 700/).click();
  await app.selectTab('Delivered to Germany');
  await app.goBack();

  await expect(app.getButton(/^Norvik Aura 700 .*€195\.01, Italy, delivered/)).toBeVisible();
});

test('the price history reports a 90-day low', async ({ app }) => {
  await app.typeBarcode(barcodes.headphones);

  await expect(app.getText('Lowest in 90 days')).toBeVisible();
});
