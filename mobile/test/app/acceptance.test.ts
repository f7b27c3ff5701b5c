import { screen } from '@testing-library/react-native';

import { KETTLE_BARCODE, UNKNOWN_BARCODE } from '../../../dev/fakes/catalogFixtures';
import { TAB_ROLE } from '../../src/components/tabRole';
import { advanceTime } from '../clock';
import { goOffline } from '../deviceEvents';
import { renderApp, restartApp } from '../renderApp';
import { listPriceRows, listProductTitles, listRecentSearches } from '../screenQueries';
import { createFreshInstallServices, createServices } from '../testServices';
import {
  openHistory,
  openProduct,
  openTab,
  pickOption,
  press,
  pressButton,
  scanBarcode,
  showToCamera,
  submitSearch,
  swipeToDelete,
  toggleStore,
} from '../userActions';

test('1. Empty app: location in Germany gives Germany, EUR and both empty states', async () => {
  await renderApp(createFreshInstallServices());

  await pressButton('Use my location');
  await pressButton('See today’s deals');

  expect(screen.getByLabelText('Market and currency: Germany, EUR')).toBeOnTheScreen();
  await openTab('Saved');
  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
  await openTab('History');
  expect(screen.getByText('Scan a product to start your history')).toBeOnTheScreen();
});

test('2. Location refused: the picker appears, and the UK sets GBP', async () => {
  const services = createFreshInstallServices();
  services.location.detectCountryCode.mockResolvedValue(null);
  await renderApp(services);

  await pressButton('Use my location');
  expect(screen.getByText('Where do you shop?')).toBeOnTheScreen();
  await press('radio', 'United Kingdom');
  await pressButton('See today’s deals');

  expect(screen.getByLabelText('Market and currency: United Kingdom, GBP')).toBeOnTheScreen();
});

test('3. Scan a known product: five ascending rows, a best price and a history entry', async () => {
  const services = await renderApp();

  await scanBarcode(services, KETTLE_BARCODE);

  expect(listPriceRows()).toEqual([
    'France, Best price, €80.00, −€20.00 compared with your market',
    'Italy, €90.00, −€10.00 compared with your market',
    'Spain, €95.00, −€5.00 compared with your market',
    'Germany, €100.00, Your market',
    'United Kingdom, €110.00, £88.00, +€10.00 compared with your market',
    'Poland, Not available',
  ]);
  await pressButton('Back');
  await openHistory();
  expect(listProductTitles()).toEqual(['Steel Kettle']);
});

test('4. Duplicate scan: the same code within 2 s adds one history entry', async () => {
  const services = await renderApp();
  await scanBarcode(services, KETTLE_BARCODE);
  await pressButton('Back');

  await advanceTime(1900);
  await showToCamera(services, KETTLE_BARCODE);

  expect(services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  await openHistory();
  expect(listProductTitles()).toEqual(['Steel Kettle']);
});

test('5. Hide a store: France leaves the detail, and Italy has the best price', async () => {
  await renderApp();

  await toggleStore('France');
  await openTab('Deals');
  await openProduct('Steel Kettle');

  expect(screen.queryByText(/France/)).not.toBeOnTheScreen();
  expect(listPriceRows()[0]).toBe('Italy, Best price, €90.00, −€10.00 compared with your market');
  expect(screen.getByText('−10%')).toBeOnTheScreen();
});

test('6. Last store switch: it cannot be turned off, and a hint is shown', async () => {
  await renderApp(createServices({ hiddenStoreIds: ['fr', 'it', 'es', 'uk', 'pl'] }));

  await toggleStore('Germany');

  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(1);
  expect(screen.getByRole('switch', { name: 'Germany' })).toBeDisabled();
  expect(screen.getByText('At least one store must stay on.')).toBeOnTheScreen();
});

test('7. Currency change: all prices are in PLN at the cached rate, with its date', async () => {
  const { catalogApi } = await renderApp();

  await openTab('Settings');
  await pickOption('Currency', 'PLN');
  await pressButton('Done');
  await openTab('Deals');
  await openProduct('Steel Kettle');

  expect(listPriceRows()).toEqual([
    'France, Best price, PLN 320.00, €80.00, −PLN 80.00 compared with your market',
    'Italy, PLN 360.00, €90.00, −PLN 40.00 compared with your market',
    'Spain, PLN 380.00, €95.00, −PLN 20.00 compared with your market',
    'Germany, PLN 400.00, €100.00, Your market',
    'United Kingdom, PLN 440.00, £88.00, +PLN 40.00 compared with your market',
    'Poland, Not available',
  ]);
  expect(screen.getByText('Exchange rates from 8 January 2027.')).toBeOnTheScreen();
  expect(catalogApi.listRequests('getRates')).toHaveLength(1);
});

test('8. Offline rates: cached rates convert under a banner; none give local prices', async () => {
  const services = await renderApp();
  await goOffline(services);

  await restartApp(services);
  await openProduct('Steel Kettle');

  expect(listPriceRows()).toContain(
    'United Kingdom, €110.00, £88.00, +€10.00 compared with your market',
  );
  // Once in the banner and once in the footer.
  expect(screen.getAllByText('Exchange rates from 8 January 2027.')).toHaveLength(2);

  await services.storage.multiRemove(services.storage.listKeys('cache/v1/rates/'));
  await restartApp(services);
  await openProduct('Steel Kettle');

  expect(listPriceRows()).toContain('United Kingdom, £88.00');
  expect(screen.getByText('Conversion unavailable')).toBeOnTheScreen();
  expect(screen.queryByText('Best price')).not.toBeOnTheScreen();
});

test('9. Bookmark removal: a swipe deletes it and turns the card’s toggle off', async () => {
  await renderApp();

  await pressButton('Bookmark Steel Kettle');
  await openTab('Saved');
  expect(listProductTitles()).toEqual(['Steel Kettle']);
  await swipeToDelete('Steel Kettle');

  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
  await openTab('Deals');
  expect(screen.getByRole('button', { name: 'Bookmark Steel Kettle' })).toBeOnTheScreen();
});

test('10. Recent searches: the 10 newest stay, and a repeated one moves to the top', async () => {
  await renderApp();
  await openTab('Search');

  for (const query of ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'i', 'j', 'k']) {
    await submitSearch(query);
  }
  await pressButton('Clear the search field');
  expect(listRecentSearches()).toEqual(['k', 'j', 'i', 'h', 'g', 'f', 'e', 'd', 'c', 'b']);

  await submitSearch('e');
  await pressButton('Clear the search field');
  expect(listRecentSearches()).toEqual(['e', 'k', 'j', 'i', 'h', 'g', 'f', 'd', 'c', 'b']);
});

test('11. Unknown barcode: "Product not found" appears and leads to Search', async () => {
  const services = await renderApp();

  await scanBarcode(services, UNKNOWN_BARCODE);
  expect(screen.getByText('Product not found')).toBeOnTheScreen();
  await pressButton('Search by name');

  expect(screen.getByRole(TAB_ROLE, { name: 'Search' })).toBeSelected();
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test('12. Language: Polish switches the labels and the number format at once', async () => {
  await renderApp();
  await openTab('Settings');

  await pickOption('Language', 'pl');

  expect(screen.getByRole(TAB_ROLE, { name: 'Ustawienia' })).toBeOnTheScreen();
  await pressButton('Gotowe');
  await openTab('Okazje');
  expect(screen.getByText('Czajnik stalowy')).toBeOnTheScreen();
  expect(screen.getByText('80,00 €')).toBeOnTheScreen();
});
