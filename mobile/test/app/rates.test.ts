import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/time';
import { advanceTime } from '../clock';
import { suspendApp } from '../deviceEvents';
import { renderApp, restartApp } from '../renderApp';
import { listProductLabels } from '../screenQueries';
import { createServices, listToastMessages } from '../testServices';

describe('exchange rates', () => {
  test('are requested at each launch, also when the cached ones are fresh', async () => {
    const services = await renderApp();

    await restartApp(services);

    expect(services.catalogApi.listRequests('getRates')).toHaveLength(2);
  });

  test('are refreshed after an hour in the foreground', async () => {
    const { catalogApi } = await renderApp();

    await advanceTime(59 * MINUTE_MS);
    expect(catalogApi.listRequests('getRates')).toHaveLength(1);
    await advanceTime(2 * MINUTE_MS);

    expect(catalogApi.listRequests('getRates')).toHaveLength(2);
  });

  test.each([
    [59, '€100.00'],
    [61, '€80.00'],
  ])('after %d minutes in the background, 400 PLN is %s', async (minuteCount, expectedPrice) => {
    const { catalogApi } = await renderApp();
    catalogApi.catalog.rates.rates.PLN = 5;

    await suspendApp(minuteCount * MINUTE_MS);

    expect(listProductLabels()[2]).toContain(`Wireless Headphones, ${expectedPrice}, Poland`);
  });

  test('older than seven days still convert, under a banner', async () => {
    const services = createServices();
    services.catalogApi.catalog.rates.date = '2027-01-02';

    await renderApp(services);

    expect(screen.getByText('Exchange rates from 2 January 2027.')).toBeOnTheScreen();
    expect(listProductLabels()[2]).toContain('Wireless Headphones, €100.00, Poland');
  });

  test('a server without rates gives "Conversion unavailable"', async () => {
    const services = createServices();
    services.catalogApi.setFault('getRates', { error: 'notFound' });

    await renderApp(services);

    expect(screen.getByText('Conversion unavailable')).toBeOnTheScreen();
  });

  test('a withdrawn currency changes to EUR, with one notice', async () => {
    const services = await renderApp(createServices({ currency: 'CHF' }));
    delete services.catalogApi.catalog.rates.rates.CHF;

    await restartApp(services);
    await restartApp(services);

    expect(screen.getByLabelText('Market and currency: Germany, EUR')).toBeOnTheScreen();
    expect(listToastMessages(services)).toEqual([
      'CHF no longer has an exchange rate, so prices are now in EUR.',
    ]);
  });
});
