import { barcodes } from '../../dev/catalog/demoBarcodes';
import type { Store } from '../../mobile/src/domain/catalog';
import type { AppDriver } from '../support/AppDriver';
import {
  advanceDays,
  editResponses,
  failRequests,
  scrollDown,
  stallRequests,
  type Scene,
} from './scene';

async function scrollToEnd(app: AppDriver): Promise<void> {
  await app.getText(app.texts.history.title).waitFor();
  await app.page.waitForLoadState('networkidle');
  await app.getText(app.texts.product.commission).scrollIntoViewIfNeeded();
}

export const productScenes: Record<string, Scene> = {
  async product(app, capture) {
    const { page, texts } = app;
    await app.launch();
    await app.typeBarcode(barcodes.headphones);
    await capture('store-prices');
    await page.getByRole('tab').last().click();
    await capture('delivered');
    await scrollDown(page, 380);
    await capture('delivered-rows');
    await app.getText(texts.history.periods.days30).waitFor();
    await scrollToEnd(app);
    await capture('history');
    await page.getByRole('img', { name: /\d{4}/ }).hover();
    await page.mouse.down();
    await capture('history-cursor');
  },

  async productInZloty(app, capture) {
    await app.launch({ currency: 'PLN', homeStoreId: 'pl' });
    await app.typeBarcode(barcodes.camera);
    await capture('store-prices');
    await scrollToEnd(app);
    await capture('history');
  },

  async productDeliveredAbroad(app, capture) {
    await app.launch({ priceMode: 'delivered', deliveryCountryCode: 'IE', cardFeePercent: 1.75 });
    await app.typeBarcode(barcodes.controller);
    await capture('top');
    await scrollDown(app.page, 380);
    await capture('rows');
  },

  async productWithoutEstimate(app, capture) {
    await editResponses<Store[]>(app.page, '/stores', (stores) =>
      stores.map((store) => ({ ...store, destinations: [] })),
    );
    await app.launch({ priceMode: 'delivered' });
    await app.typeBarcode(barcodes.onlyInUk);
    await capture('store-prices');
  },

  async productUndecided(app, capture) {
    await editResponses<Store[]>(app.page, '/stores', (stores) =>
      stores.map((store) => (store.id === 'fr' ? { ...store, destinations: [] } : store)),
    );
    await app.launch({ priceMode: 'delivered' });
    await app.typeBarcode(barcodes.headphones);
    await capture('no-best-price');
  },

  async productWithoutPrices(app, capture) {
    await app.launch({ hiddenStoreIds: ['uk'] });
    const cases = {
      'hidden-stores': barcodes.onlyInUk,
      'out-of-stock': barcodes.outOfStock,
      'not-found': barcodes.unknown,
      'shop-label': '2406024003177',
    };
    for (const [name, barcode] of Object.entries(cases)) {
      await app.typeBarcode(barcode);
      await capture(name);
      await app.goBack();
    }
  },

  async productRequest(app, capture) {
    await failRequests(app.page, '/deals*');
    await app.launch();
    await capture('deals-error');
    await stallRequests(app.page, '/products/**');
    await app.typeBarcode(barcodes.camera);
    await capture('skeleton');
    await app.goBack();
    await failRequests(app.page, '/products/**');
    await app.typeBarcode(barcodes.teapot);
    await capture('error');
  },

  async productCached(app, capture) {
    const { page } = app;
    await app.launch();
    await app.typeBarcode(barcodes.headphones);
    await app.getText(app.texts.prices.bestPrice).waitFor();
    await page.context().setOffline(true);
    await capture('offline');
    await page.context().setOffline(false);
    await failRequests(page, '/**');
    await advanceDays(page, 40);
    await page.reload();
    await app.typeBarcode(barcodes.headphones);
    await capture('expired');
    await scrollToEnd(app);
    await capture('history-error');
  },

  async productWithoutRates(app, capture) {
    await failRequests(app.page, '/rates');
    await app.launch();
    await app.typeBarcode(barcodes.headphones);
    await capture('local-prices');
  },

  async productWithoutHistory(app, capture) {
    await app.launch();
    await app.typeBarcode(barcodes.withoutHistory);
    await scrollToEnd(app);
    await capture('new');
  },
};
