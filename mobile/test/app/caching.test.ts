import { screen } from '@testing-library/react-native';

import { getOffer, KETTLE_BARCODE } from '../../../dev/fakes/catalogFixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { advanceTime, skipTime } from '../clock';
import { goOffline, goOnline, suspendApp } from '../deviceEvents';
import { renderApp, restartApp } from '../renderApp';
import { listPriceRows, listProductLabels, listProductTitles } from '../screenQueries';
import { createServices, type TestServices } from '../testServices';
import {
  openProduct,
  openTab,
  pressButton,
  pullToRefresh,
  scanBarcode,
  submitSearch,
} from '../userActions';

describe('offers', () => {
  test.each([
    [29, 0],
    [31, 1],
  ])('a detail from a list of %d minutes ago takes %d requests', async (minuteCount, count) => {
    const { catalogApi } = await renderApp();
    skipTime(minuteCount * MINUTE_MS);

    await openProduct('Steel Kettle');

    expect(catalogApi.listRequests('getProductOffers')).toHaveLength(count);
  });

  test('an offer past its validUntil is requested again within the 30 minutes', async () => {
    const services = createServices();
    getOffer(services.catalogApi.catalog, 'kettle', 'fr').validUntil = '2027-01-10T12:05:00Z';
    await renderApp(services);
    skipTime(6 * MINUTE_MS);

    await openProduct('Steel Kettle');

    expect(services.catalogApi.listRequests('getProductOffers')).toEqual([['kettle']]);
  });

  test('a pull on the detail loads new prices', async () => {
    const { catalogApi } = await renderApp();
    await openProduct('Steel Kettle');
    getOffer(catalogApi.catalog, 'kettle', 'fr').price = 7000;

    await pullToRefresh();

    expect(listPriceRows()[0]).toMatch(/^France, Best price, €70.00/);
  });

  test('a card opens its prices before any response arrives', async () => {
    const { catalogApi } = await renderApp();
    catalogApi.setFault('all', { delayMs: 9000 });
    await suspendApp(45 * MINUTE_MS);

    await openProduct('Steel Kettle');

    expect(listPriceRows()).toHaveLength(6);
    expect(screen.getByText('Loaded 45 minutes ago. Checking for newer prices…')).toBeOnTheScreen();
  });

  test('a failed request shows the cached offers as outdated, with their age', async () => {
    const { catalogApi } = await renderApp();
    catalogApi.setFault('all', { error: 'unreachable' });
    await suspendApp(45 * MINUTE_MS);

    await openProduct('Steel Kettle');

    expect(
      screen.getByText('Couldn’t refresh, so prices may be outdated. Loaded 45 minutes ago.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Best price')).toBeOnTheScreen();
  });

  test('past validUntil, offline prices lose the mark and the badge', async () => {
    await goOffline(await renderApp());
    await suspendApp(3 * DAY_MS);

    await openProduct('Steel Kettle');

    expect(screen.getByText('Last known price')).toBeOnTheScreen();
    expect(screen.queryByText('Best price')).not.toBeOnTheScreen();
    expect(screen.queryByText('−20%')).not.toBeOnTheScreen();
  });
});

describe('after a detail has loaded newer prices', () => {
  async function refreshKettleDetail({ catalogApi }: TestServices): Promise<void> {
    await openProduct('Steel Kettle');
    getOffer(catalogApi.catalog, 'kettle', 'fr').price = 7000;
    skipTime(20 * MINUTE_MS);
    await pullToRefresh();
    await pressButton('Back');
  }

  test('its deal card shows them', async () => {
    await refreshKettleDetail(await renderApp());

    expect(listProductLabels()[0]).toContain('Steel Kettle, €70.00, France');
  });

  test('its search result shows them', async () => {
    const services = await renderApp();
    await openTab('Search');
    await submitSearch('kettle');

    await refreshKettleDetail(services);

    expect(listProductLabels()[0]).toContain('Steel Kettle, €70.00, France');
  });

  test('the deals keep their own age', async () => {
    const services = await renderApp();
    await refreshKettleDetail(services);

    await goOffline(services);

    expect(screen.getByText('Offline. Deals from today, 12:00')).toBeOnTheScreen();
  });
});

describe('a hidden tab', () => {
  test('does not request the deals', async () => {
    const { catalogApi } = await renderApp();
    await openTab('Settings');

    await suspendApp(HOUR_MS);

    expect(catalogApi.listRequests('listDeals')).toHaveLength(1);
  });

  test('does not render its cards again each minute', async () => {
    await renderApp();
    await openTab('Settings');
    // A component that renders again gives each of its elements a new props object.
    const getCardProps = () =>
      screen.getByLabelText(/^Steel Kettle,/, { includeHiddenElements: true }).props;
    const propsBefore = getCardProps();

    await advanceTime(2 * MINUTE_MS);

    expect(getCardProps() === propsBefore).toBe(true);
  });

  test('does not repeat a search', async () => {
    const { catalogApi } = await renderApp();
    await openTab('Search');
    await submitSearch('kettle');
    await openTab('Settings');

    await suspendApp(HOUR_MS);

    expect(catalogApi.listRequests('searchProducts')).toHaveLength(1);
  });

  test('requests its stale deals when it is shown again', async () => {
    const { catalogApi } = await renderApp();
    await openTab('Settings');
    await suspendApp(HOUR_MS);

    await openTab('Deals');

    expect(catalogApi.listRequests('listDeals')).toHaveLength(2);
  });
});

describe('after a restart', () => {
  test('the cached deals show before any response arrives', async () => {
    const services = await renderApp();
    services.catalogApi.setFault('all', { delayMs: 9000 });
    skipTime(DAY_MS);

    await restartApp(services);

    expect(listProductTitles()).toEqual(['Steel Kettle', 'Desk Lamp', 'Wireless Headphones']);
  });

  test('offline, the cached deals show with their timestamp', async () => {
    const services = await renderApp();
    await goOffline(services);
    skipTime(DAY_MS);

    await restartApp(services);

    expect(screen.getByText('Offline. Deals from yesterday, 12:00')).toBeOnTheScreen();
    expect(listProductTitles()).toHaveLength(3);
  });

  test('offline, a cached detail opens with its Buy links under a banner', async () => {
    const services = createServices();
    services.catalogApi.catalog.deals.hot = [];
    await scanBarcode(await renderApp(services), KETTLE_BARCODE);
    await goOffline(services);
    skipTime(10 * MINUTE_MS);

    await restartApp(services);
    await scanBarcode(services, KETTLE_BARCODE);

    expect(
      screen.getByText('Offline, so prices may be outdated. Loaded 10 minutes ago.'),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('link')).toHaveLength(5);
  });

  test('deals that were cached before the clock was set back are requested again', async () => {
    const services = await renderApp();
    skipTime(-DAY_MS);

    await restartApp(services);

    expect(services.catalogApi.listRequests('listDeals')).toHaveLength(2);
  });
});

describe('recovery', () => {
  test('the deals load by themselves when the connection returns', async () => {
    const services = await renderApp();
    await goOffline(services);
    await openTab('Hidden Gems');
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    await goOnline(services);

    expect(listProductTitles()).toEqual(['Desk Lamp']);
  });

  test('the detail’s banner disappears when the connection returns', async () => {
    const services = await renderApp();
    await goOffline(services);
    await suspendApp(2 * HOUR_MS);
    await openProduct('Steel Kettle');
    expect(screen.getByText(/prices may be outdated/)).toBeOnTheScreen();

    await goOnline(services);

    expect(screen.queryByText(/prices may be outdated/)).not.toBeOnTheScreen();
  });

  test('a failed request is repeated after 20 s without a network event', async () => {
    const services = createServices();
    services.catalogApi.setFault('all', { error: 'unreachable' });
    await renderApp(services);

    services.catalogApi.clearFaults();
    await advanceTime(20 * SECOND_MS);

    expect(listProductTitles()).toHaveLength(3);
  });
});
