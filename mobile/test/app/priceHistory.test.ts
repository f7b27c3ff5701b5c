import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { createServices, type TestServices } from '../testServices';
import { openProduct, pressButton } from '../userActions';

async function openKettle(services: TestServices) {
  await renderApp(services);
  await openProduct('Steel Kettle');
}

/** `prices` are the French prices by the date on which they started. */
function openKettleWithHistory(prices: Record<string, number | null>, services = createServices()) {
  const points = Object.entries(prices).map(([at, price]) => ({ at, price }));
  services.catalogApi.catalog.priceSeries.kettle = [{ storeId: 'fr', currency: 'EUR', points }];
  return openKettle(services);
}

test('the chart has a text alternative with the statistics', async () => {
  await openKettleWithHistory({ '2026-09-01': 12000, '2026-11-01': 9000, '2027-01-05': 8000 });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Price chart from 12 Oct 2026 to today. Lowest €80.00, typical €90.00, highest €120.00.',
  );
});

test('"Lowest in 90 days" shows only for a period that the data covers', async () => {
  await openKettleWithHistory({ '2026-09-01': 9000, '2027-01-05': 8000 });
  expect(screen.getByText('Lowest in 90 days')).toBeOnTheScreen();

  await pressButton('1 year');

  expect(screen.queryByText(/^Lowest in/)).not.toBeOnTheScreen();
});

test('a converted chart states its exchange rate', async () => {
  await openKettleWithHistory({ '2026-09-01': 8000 }, createServices({ currency: 'GBP' }));

  expect(screen.getByText(/at the exchange rate of 8 January 2027/)).toBeOnTheScreen();
});

test('a new product has no history yet', async () => {
  await openKettleWithHistory({ '2027-01-10T10:00:00Z': 8000 });

  expect(screen.getByText(/^No history yet/)).toBeOnTheScreen();
});

test('a period without stock says so', async () => {
  await openKettleWithHistory({ '2026-06-01': 8000, '2026-07-01': null });

  expect(screen.getByText(/had it in stock in this period/)).toBeOnTheScreen();
});

test('the section disappears when the endpoint is turned off', async () => {
  const services = createServices();
  services.catalogApi.setFault('getPriceHistory', { error: 'notFound' });

  await openKettle(services);

  expect(screen.queryByText('Price history')).not.toBeOnTheScreen();
});

test('it is not requested when no store has one', async () => {
  const services = createServices();
  for (const store of services.catalogApi.catalog.stores) store.hasPriceHistory = false;

  await openKettle(services);

  expect(services.catalogApi.listRequests('getPriceHistory')).toEqual([]);
});
