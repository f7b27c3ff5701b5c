import { screen } from '@testing-library/react-native';

import { KETTLE_BARCODE, UNKNOWN_BARCODE } from '../../../dev/fakes/catalogFixtures';
import { HOUR_MS } from '../../src/domain/time';
import { advanceTime, skipTime } from '../clock';
import { renderApp, restartApp } from '../renderApp';
import { listProductTitles } from '../screenQueries';
import { createStubHttpServer, HTML_PAGE, type HttpFault } from '../stubHttpServer';
import { createFreshInstallServices, createServices, type TestServices } from '../testServices';
import {
  openHistory,
  openProduct,
  openTab,
  pickOption,
  pressButton,
  scanBarcode,
  submitSearch,
  toggleStore,
  typeSearch,
} from '../userActions';

// These tests run the screens on the axios client instead of the fake API.

function createHttpServices(services = createServices()) {
  const server = createStubHttpServer(services.catalogApi);
  return { server, services, httpServices: { ...services, catalogApi: server.client } };
}

const SCREENS = [
  {
    name: 'First run',
    createServices: createFreshInstallServices,
    pathPattern: /^\/stores/,
    open: async () => {},
    errorText: /needs a connection once/,
    contentText: 'Use my location',
  },
  {
    name: 'Deals',
    pathPattern: /^\/deals/,
    open: async () => {},
    errorText: 'Can’t reach Pricehop',
    contentText: 'Steel Kettle',
  },
  {
    name: 'The rates banner',
    pathPattern: /^\/rates/,
    open: async () => {},
    errorText: 'Conversion unavailable',
    contentText: '€80.00',
  },
  {
    name: 'Suggestions',
    pathPattern: /^\/suggest/,
    async open() {
      await openTab('Search');
      await typeSearch('key');
      await advanceTime(250);
    },
    errorText: 'The search didn’t go through.',
    contentText: 'keyboard',
  },
  {
    name: 'Search results',
    pathPattern: /^\/search/,
    async open() {
      await openTab('Search');
      await submitSearch('puzzle');
    },
    errorText: 'The search didn’t go through.',
    contentText: 'Wooden Puzzle',
  },
  {
    name: 'A scanned product',
    pathPattern: /^\/(deals|products)/,
    open: (services: TestServices) => scanBarcode(services, KETTLE_BARCODE),
    errorText: 'Can’t reach Pricehop',
    contentText: 'Best price',
  },
  {
    name: 'A bookmarked product',
    pathPattern: /offers$/,
    async open() {
      await pressButton('Bookmark Steel Kettle');
      await openTab('Saved');
      skipTime(HOUR_MS);
      await openProduct('Steel Kettle');
    },
    errorText: /prices may be outdated/,
    contentText: 'Best price',
  },
  {
    name: 'Price history',
    pathPattern: /price-history$/,
    open: () => openProduct('Steel Kettle'),
    errorText: 'Couldn’t load the price history.',
    contentText: /^No history yet/,
  },
];

describe.each(SCREENS)('$name', ({ pathPattern, open, errorText, contentText, ...options }) => {
  async function openWithFault(fault: HttpFault) {
    const { server, services, httpServices } = createHttpServices(options.createServices?.());
    server.setFault(pathPattern, fault);
    await renderApp(httpServices);
    await open(services);
    return server;
  }

  test('waits 10 s for a slow response, then shows an error', async () => {
    await openWithFault('noResponse');

    await advanceTime(9999);
    expect(screen.queryByText(errorText)).not.toBeOnTheScreen();
    await advanceTime(1);

    expect(screen.getByText(errorText)).toBeOnTheScreen();
  });

  test('shows an error for status 500, and recovers on Retry', async () => {
    const server = await openWithFault({ status: 500, body: '{"code":"INTERNAL"}' });
    expect(screen.getByText(errorText)).toBeOnTheScreen();

    server.clearFault();
    await pressButton('Retry');

    expect(screen.queryByText(errorText)).not.toBeOnTheScreen();
    expect(screen.getByText(contentText)).toBeOnTheScreen();
  });

  test('shows an error for an HTML page with status 200', async () => {
    await openWithFault({ status: 200, body: HTML_PAGE });

    expect(screen.getByText(errorText)).toBeOnTheScreen();
  });
});

test('a proxy’s 404 on a scan is an error, not "Product not found"', async () => {
  const { server, services, httpServices } = createHttpServices();
  await renderApp(httpServices);
  server.setFault(/./, { status: 404, body: HTML_PAGE });

  await scanBarcode(services, UNKNOWN_BARCODE);

  expect(screen.getByText('Can’t reach Pricehop')).toBeOnTheScreen();
});

test('an HTML page does not replace a cached response', async () => {
  const { server, httpServices } = createHttpServices();
  await renderApp(httpServices);
  server.setFault(/./, { status: 200, body: HTML_PAGE });
  skipTime(2 * HOUR_MS);

  await restartApp(httpServices);
  await restartApp(httpServices);

  expect(listProductTitles()).toHaveLength(3);
});

test('no request carries a setting or one of the user’s lists', async () => {
  const { server, services, httpServices } = createHttpServices(
    createServices({
      currency: 'CHF',
      hiddenStoreIds: ['es'],
      priceMode: 'delivered',
      deliveryCountryCode: 'AT',
      cardFeePercent: 2,
    }),
  );
  await renderApp(httpServices);
  await pressButton('Bookmark Steel Kettle');
  await openTab('Search');
  await submitSearch('lamp');
  await scanBarcode(services, UNKNOWN_BARCODE);
  server.requests.length = 0;
  skipTime(2 * HOUR_MS);

  await restartApp(httpServices);
  await openHistory();
  await openTab('Bookmarks');
  await openTab('Search');
  await submitSearch('puzzle');
  await toggleStore('Italy');
  await pickOption('Language', 'pl');

  expect(server.listUrls().sort()).toEqual([
    'https://api.example/categories',
    'https://api.example/deals?group=hot',
    'https://api.example/rates',
    'https://api.example/search?q=puzzle&page=1',
    'https://api.example/stores',
  ]);
  for (const { headers, data } of server.requests) {
    expect({ headers: headers.toJSON(), data }).toEqual({
      headers: { Accept: 'application/json, text/plain, */*' },
      data: undefined,
    });
  }
});
