import { barcodes } from '../../dev/catalog/demoBarcodes';
import type { Listing } from '../../mobile/src/domain/catalog';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

const HEADPHONES_ROW = /^Norvik Aura 700 Wireless Headphones, €189\.00/;

test.beforeEach(({ app }) => app.launch());

test('a suggestion leads to results', async ({ app }) => {
  await app.typeSearch('headph');
  await app.getButton('headphones').click();

  await expect(app.getButton(HEADPHONES_ROW)).toBeVisible();
});

test('a Polish query without accents finds the product', async ({ app }) => {
  await app.submitSearch('sluchawki');

  await expect(app.getButton(HEADPHONES_ROW)).toBeVisible();
});

test('a pasted store link opens its product', async ({ app, page, request }) => {
  const response = await request.get(`${API_URL}/products/by-barcode/${barcodes.teapot}`);
  const { offers }: Listing = await response.json();
  const link = new URL(offers[0]?.url ?? '');
  link.searchParams.set('tag', 'another-affiliate');
  link.searchParams.set('utm_source', 'newsletter');

  await app.typeSearch(`Look at this: ${link.href}!`);

  await expect(page.getByRole('heading', { name: 'Ostra Cast Iron Teapot 1.2 l' })).toBeVisible();
});
