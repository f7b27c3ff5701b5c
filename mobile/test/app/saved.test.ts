import { fireEvent, screen } from '@testing-library/react-native';

import {
  createListing,
  getOffer,
  HEADPHONES_BARCODE,
  KETTLE_BARCODE,
  UNKNOWN_BARCODE,
} from '../../../dev/fakes/catalogFixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { flushUpdates, skipTime } from '../clock';
import { goOffline, goOnline } from '../deviceEvents';
import { renderApp, restartApp } from '../renderApp';
import { listPriceRows, listProductLabels, listProductTitles } from '../screenQueries';
import { createServices, type TestServices } from '../testServices';
import {
  openHistory,
  openProduct,
  openTab,
  pickOption,
  pressButton,
  pressToastAction,
  pullToRefresh,
  scanBarcode,
  submitSearch,
  swipeToDelete,
  toggleStore,
} from '../userActions';

describe('bookmarks', () => {
  async function bookmark(...titles: string[]) {
    const services = await renderApp();
    for (const title of titles) await pressButton(`Bookmark ${title}`);
    return services;
  }

  test('the newest comes first', async () => {
    await bookmark('Desk Lamp', 'Wireless Headphones', 'Steel Kettle');

    await openTab('Saved');

    expect(listProductTitles()).toEqual(['Steel Kettle', 'Wireless Headphones', 'Desk Lamp']);
  });

  test('Undo restores a deleted one at its index', async () => {
    const services = await bookmark('Desk Lamp', 'Steel Kettle');
    await openTab('Saved');
    await swipeToDelete('Desk Lamp');
    expect(listProductTitles()).toEqual(['Steel Kettle']);

    await pressToastAction(services, 'Undo');

    expect(listProductTitles()).toEqual(['Steel Kettle', 'Desk Lamp']);
  });

  test('a screen reader deletes a row with its accessibility action', async () => {
    await bookmark('Desk Lamp');
    await openTab('Saved');

    fireEvent(screen.getByRole('button', { name: /^Desk Lamp,/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await flushUpdates();

    expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
  });

  test('a row follows the currency and the visible stores', async () => {
    await bookmark('Steel Kettle');
    await toggleStore('France');
    await pickOption('Currency', 'GBP');
    await pressButton('Done');

    await openTab('Saved');

    expect(listProductLabels()).toEqual([
      'Steel Kettle, £72.00, Italy, 10% cheaper, £80.00 in Germany',
    ]);
  });

  test.each([
    [7000, '€10.00 less since you saved it'],
    [8500, '€5.00 more since you saved it'],
  ])('a new price of %d from a deals refresh shows "%s"', async (price, expectedNote) => {
    const { catalogApi } = await bookmark('Steel Kettle');
    getOffer(catalogApi.catalog, 'kettle', 'fr').price = price;
    skipTime(MINUTE_MS);

    await pullToRefresh();
    await openTab('Saved');

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  test('prices keep updating after the clock was set back', async () => {
    const { catalogApi } = await bookmark('Steel Kettle');
    getOffer(catalogApi.catalog, 'kettle', 'fr').price = 7000;
    skipTime(-DAY_MS);

    await pullToRefresh();
    await openTab('Saved');

    expect(screen.getByText('€70.00')).toBeOnTheScreen();
  });

  test('a 404 does not remove the bookmark', async () => {
    const { catalogApi } = await bookmark('Steel Kettle');
    await openTab('Saved');
    catalogApi.setFault('getProductOffers', { error: 'notFound' });
    skipTime(HOUR_MS);

    await openProduct('Steel Kettle');
    expect(screen.getByText('Product not found')).toBeOnTheScreen();
    await pressButton('Back');

    expect(listProductTitles()).toEqual(['Steel Kettle']);
  });

  test('a bookmark follows a product whose id has changed', async () => {
    const { catalogApi, storage } = await bookmark('Desk Lamp');
    await openTab('Saved');
    const { catalog } = catalogApi;
    catalog.listings.push(createListing({ id: 'lamp-2', title: 'Desk Lamp' }, { it: 4000 }));
    catalog.movedProductIds.lamp = 'lamp-2';
    skipTime(HOUR_MS);

    await openProduct('Desk Lamp');
    await pressButton('Back');

    expect(listProductLabels()).toEqual([
      'Desk Lamp, €40.00, Italy, €5.00 less since you saved it',
    ]);
    expect(storage.listKeys('bookmarks/')).toEqual(['bookmarks/v1/lamp-2']);
  });
});

describe('history', () => {
  async function scanEach(services: TestServices, ...barcodes: string[]) {
    for (const barcode of barcodes) {
      await scanBarcode(services, barcode);
      await pressButton('Back');
      skipTime(5 * SECOND_MS);
    }
    await openHistory();
    return services;
  }

  test('scanning a product again moves it to the top', async () => {
    await scanEach(await renderApp(), KETTLE_BARCODE, HEADPHONES_BARCODE, KETTLE_BARCODE);

    expect(listProductTitles()).toEqual(['Steel Kettle', 'Wireless Headphones']);
  });

  test('an unknown code has a row', async () => {
    await scanEach(await renderApp(), UNKNOWN_BARCODE);

    expect(listProductLabels()).toEqual(['4311501062449, Product not found, Scanned today, 12:00']);
  });

  test('an offline scan is kept, and gets its product when it is opened later', async () => {
    const services = createServices();
    services.catalogApi.catalog.deals.hot = [];
    await goOffline(await renderApp(services));
    await scanEach(services, KETTLE_BARCODE);
    expect(screen.getByText('Tap to look up its prices')).toBeOnTheScreen();

    await goOnline(services);
    await openProduct(KETTLE_BARCODE);
    await pressButton('Back');

    expect(listProductTitles()).toEqual(['Steel Kettle']);
  });

  test('a scan that the cache answers has its product', async () => {
    const services = await renderApp();
    await openTab('Search');
    await submitSearch(KETTLE_BARCODE);
    await pressButton('Back');

    await scanEach(services, KETTLE_BARCODE);

    expect(listProductTitles()).toEqual(['Steel Kettle']);
  });

  test('Undo restores a deleted scan at its index', async () => {
    const services = await scanEach(await renderApp(), KETTLE_BARCODE, HEADPHONES_BARCODE);
    await swipeToDelete('Steel Kettle');
    expect(listProductTitles()).toEqual(['Wireless Headphones']);

    await pressToastAction(services, 'Undo');

    expect(listProductTitles()).toEqual(['Wireless Headphones', 'Steel Kettle']);
  });

  test('"Clear history" deletes the scans and keeps the bookmarks', async () => {
    const { storage } = await scanEach(await renderApp(), KETTLE_BARCODE, HEADPHONES_BARCODE);
    await pressButton('Bookmark Steel Kettle');

    await pressButton('Clear history');
    await pressButton('Clear');

    expect(screen.getByText('Scan a product to start your history')).toBeOnTheScreen();
    expect(storage.listKeys('scans/')).toEqual([]);
    expect(storage.listKeys('bookmarks/')).toEqual(['bookmarks/v1/kettle']);
  });

  test('cancelling the confirmation keeps the scans', async () => {
    await scanEach(await renderApp(), KETTLE_BARCODE);

    await pressButton('Clear history');
    await pressButton('Cancel');

    expect(listProductTitles()).toEqual(['Steel Kettle']);
  });
});

describe('offline, with nothing cached but the stores and rates', () => {
  async function bookmarkKettleAndRestartOffline() {
    const services = await renderApp();
    await pressButton('Bookmark Steel Kettle');
    await services.storage.multiRemove(services.storage.listKeys('cache/v1/deals/'));
    await goOffline(services);
    skipTime(2 * HOUR_MS);
    await restartApp(services);
    return services;
  }

  test('a bookmark opens with its saved prices, which have no Buy link', async () => {
    await bookmarkKettleAndRestartOffline();
    await openTab('Saved');

    await openProduct('Steel Kettle');

    expect(listPriceRows()).toHaveLength(6);
    expect(screen.getByText(/prices may be outdated. Loaded 2 hours ago/)).toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });

  test('scanning a bookmarked product shows its saved prices', async () => {
    const services = await bookmarkKettleAndRestartOffline();

    await scanBarcode(services, KETTLE_BARCODE);

    expect(listPriceRows()).toHaveLength(6);
  });
});
