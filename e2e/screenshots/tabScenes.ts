import { barcodes } from '../../dev/catalog/demoBarcodes';
import type { DealList, Listing, Store } from '../../mobile/src/domain/catalog';
import { editResponses, failRequests, scrollDown, stallRequests, type Scene } from './scene';

export const tabScenes: Record<string, Scene> = {
  async firstRun(app, capture) {
    await app.launch({ onboarded: false, homeStoreId: '' });
    await capture('welcome');
    await app.getButton(app.texts.firstRun.chooseCountry).click();
    await capture('picker');
    await app.getText(app.texts.countries.FR.name).click();
    await capture('confirm');
  },

  async firstRunOffline(app, capture) {
    await failRequests(app.page, '/**');
    await app.launch({ onboarded: false });
    await capture('welcome');
  },

  async deals(app, capture) {
    const { page, texts } = app;
    await app.launch();
    await capture('hot');
    await app.selectTab(texts.deals.savings);
    await capture('savings');
    await page.context().setOffline(true);
    await capture('offline');
    await app.selectTab(texts.deals.gems);
    await capture('offline-uncached');
    await page.context().setOffline(false);
    await app.getButton(texts.categories.food).click();
    await capture('empty');
    await app.getButton(/EUR$/).click();
    await capture('market-sheet');
  },

  async dealsDelivered(app, capture) {
    await app.launch({ priceMode: 'delivered', homeStoreId: 'pl', currency: 'PLN' });
    await capture('hot');
  },

  async dealsLoading(app, capture) {
    await stallRequests(app.page, '/deals*');
    await app.launch();
    await capture('skeleton');
  },

  async dealsWithoutImages(app, capture) {
    await editResponses<DealList>(app.page, '/deals*', (list) => ({
      ...list,
      items: list.items.map((item) => ({ ...item, product: { ...item.product, imageUrl: '' } })),
    }));
    await failRequests(app.page, '/rates');
    await app.launch();
    await capture('no-rates');
  },

  async search(app, capture) {
    await app.launch();
    await app.typeSearch('');
    await capture('introduction');
    await app.typeSearch('ca');
    await capture('suggestions');
    await app.submitSearch('norvik');
    await capture('results');
    await app.submitSearch('qzxqzx');
    await capture('empty');
    await app.typeSearch('https://short.example/a1b2c3');
    await capture('unknown-link');
    await stallRequests(app.page, '/search*');
    await app.submitSearch('cabin suitcase');
    await capture('skeleton');
    await failRequests(app.page, '/search*');
    await app.submitSearch('wireless headphones');
    await capture('error');
    await app.typeSearch('');
    await capture('recent');
  },

  async scan(app, capture) {
    await app.launch();
    await app.selectTab(app.texts.tabs.scan);
    await capture('camera');
    await app.typeBarcode('4311501062448');
    await capture('invalid-code');
    for (const state of ['denied', 'failed']) {
      await app.page.goto(`/?camera=${state}`);
      await app.selectTab(app.texts.tabs.scan);
      await capture(state);
    }
  },

  async saved(app, capture) {
    const { page, texts } = app;
    await app.launch();
    await app.selectTab(texts.tabs.saved);
    await capture('no-bookmarks');
    await app.selectTab(texts.saved.history);
    await capture('no-history');

    for (const barcode of [barcodes.outOfStock, barcodes.camera, barcodes.teapot]) {
      await app.typeBarcode(barcode);
      await app.getButton(new RegExp(texts.bookmark.add.replace('{{title}}', '.+'))).click();
      await app.goBack();
    }
    await app.typeBarcode(barcodes.unknown);
    await app.getText(texts.product.notFoundTitle).waitFor();
    await app.goBack();
    await failRequests(page, '/products/by-barcode/*');
    await app.typeBarcode(barcodes.onlyInUk);
    await app.goBack();
    await app.selectTab(texts.tabs.saved);
    await capture('history');
    await app.getButton(texts.saved.clearHistory).click();
    await capture('clear-history');

    await editResponses<DealList>(page, '/deals*', (list) => ({
      ...list,
      items: list.items.map(lowerPrices),
    }));
    await page.evaluate(() => localStorage.removeItem('cache/v1/deals/["deals","hot"]'));
    await page.reload();
    await app.selectTab(texts.tabs.saved);
    await capture('bookmarks');
    await app.swipeLeft(app.getButton(/^Lumora.*%/));
    await capture('swipe');
    await app.getText(texts.common.delete).nth(1).click();
    await capture('undo');
  },

  async settings(app, capture) {
    const { page, texts } = app;
    await app.launch({ hiddenStoreIds: ['fr'] });
    await app.selectTab(texts.tabs.settings);
    await capture('top');
    const sheets = {
      'home-market': texts.market.homeMarket,
      currency: texts.market.currency,
      language: texts.settings.language,
      'delivery-country': texts.settings.deliveryCountry,
      'card-fee': texts.settings.cardFee,
    };
    for (const [name, label] of Object.entries(sheets)) {
      await app.openSetting(label);
      await capture(name);
      await app.getButton(texts.common.close).click();
    }
    await app.openSetting(texts.market.homeMarket);
    await app.getButton(texts.market.detectAgain).click();
    await capture('market-detected');
    await app.getButton(texts.common.close).click();
    await scrollDown(page, 2000);
    await capture('bottom');
    await app.openSetting(texts.settings.aboutPricehop);
    await capture('about');
    await app.openSetting(texts.about.licenses);
    await capture('licenses');
  },

  async crash(app, capture) {
    await app.launch();
    // Settings sorts the stores by name while it renders.
    await app.page.evaluate(() => {
      Object.defineProperty(Intl.Collator.prototype, 'compare', { value: undefined });
    });
    await app.selectTab(app.texts.tabs.settings);
    await app.getText(app.texts.common.crashTitle).waitFor();
    await capture('screen');
  },

  async lastStore(app, capture) {
    await editResponses<Store[]>(app.page, '/stores', (stores) => stores.slice(0, 2));
    await app.launch({ hiddenStoreIds: ['be'] });
    await app.selectTab(app.texts.tabs.settings);
    await app.getText(app.texts.settings.lastStoreHint).scrollIntoViewIfNeeded();
    await capture('hint');
  },
};

function lowerPrices<T extends Listing>(listing: T): T {
  const offers = listing.offers.map((offer) => ({ ...offer, price: offer.price - 200 }));
  return { ...listing, offers };
}
