import { barcodes } from '../../dev/catalog/demoBarcodes';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) => app.launch());

test('a scan lists the converted prices, cheapest first', async ({ app }) => {
  await app.selectTab('Scan');
  await app.getButton('Norvik Aura 700 Wireless Headphones').click();

  await expect
    .poll(() => app.listBuyLabels())
    .toEqual([
      'Buy in France for €189.00',
      'Buy in Italy for €194.90',
      'Buy in Poland for €202.12',
      'Buy in the UK for €208.14',
      'Buy in Germany for €249.00',
    ]);
});

test('Buy opens the store link with its affiliate tag', async ({ app, page, context }) => {
  await context.route(/\.example\//, (route) => route.fulfill({ body: 'Store page' }));
  await app.typeBarcode(barcodes.headphones);

  const storePage = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Buy in France' }).click();

  await expect(await storePage).toHaveURL(/[?&]tag=pricehop-test-fr/);
});

test('an unknown barcode leads to Search', async ({ app, page }) => {
  await app.typeBarcode(barcodes.unknown);
  await app.getButton('Search by name').click();

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('a scan made offline shows its prices when the connection returns', async ({
  app,
  context,
}) => {
  await expect(app.getText('Compared across 9 stores')).toBeVisible();
  await context.setOffline(true);
  await app.typeBarcode(barcodes.onlyInUk);
  await expect(app.getText('You’re offline')).toBeVisible();

  await context.setOffline(false);

  await expect(app.getText('£27.99')).toBeVisible();
});
