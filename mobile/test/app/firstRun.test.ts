import { screen } from '@testing-library/react-native';

import { goOffline } from '../deviceEvents';
import { renderApp, restartApp } from '../renderApp';
import { createFreshInstallServices } from '../testServices';
import { pickOption, press, pressButton } from '../userActions';

async function detectMarketIn(countryCode: string | null) {
  const services = createFreshInstallServices();
  services.location.detectCountryCode.mockResolvedValue(countryCode);
  await renderApp(services);
  await pressButton('Use my location');
  return services;
}

test.each([
  ['GB', 'United Kingdom', 'GBP'],
  ['PL', 'Poland', 'PLN'],
  ['FR', 'France', 'EUR'],
])('the last step for %s shows %s and %s', async (countryCode, country, currency) => {
  await detectMarketIn(countryCode);

  expect(screen.getByLabelText(`Home market, ${country}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Currency, ${currency}`)).toBeOnTheScreen();
});

test('the last step can change the market and the currency', async () => {
  await detectMarketIn('DE');

  await pressButton('Home market, Germany');
  await press('radio', 'Italy');
  await pickOption('Currency', 'CHF');
  await pressButton('Done');
  await pressButton('See today’s deals');

  expect(screen.getByLabelText('Market and currency: Italy, CHF')).toBeOnTheScreen();
});

test('a detected country without a store leads to the picker', async () => {
  await detectMarketIn('AT');

  expect(screen.getByText(/^There’s no store in Austria yet/)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(6);
});

test('choosing a country never asks for the location', async () => {
  const { location } = await renderApp(createFreshInstallServices());

  await pressButton('Choose my country');
  await press('radio', 'Spain');
  await pressButton('See today’s deals');

  expect(location.detectCountryCode).not.toHaveBeenCalled();
});

test('a later launch opens Deals and does not use the location again', async () => {
  const services = await detectMarketIn('DE');
  await pressButton('See today’s deals');

  await restartApp(services);

  expect(screen.getByText('Today’s deals')).toBeOnTheScreen();
  expect(services.location.detectCountryCode).toHaveBeenCalledTimes(1);
});

test('the language is the first supported language of the device', async () => {
  const services = createFreshInstallServices();
  services.system.getDeviceLanguages.mockReturnValue(['sv', 'de', 'en']);

  await renderApp(services);

  expect(screen.getByRole('button', { name: /Standort/ })).toBeOnTheScreen();
});

describe('without a connection', () => {
  async function renderOffline() {
    const services = createFreshInstallServices();
    await goOffline(services);
    return renderApp(services);
  }

  test('the screen says that it needs one', async () => {
    await renderOffline();

    expect(screen.getByText(/needs a connection once/)).toBeOnTheScreen();
    expect(screen.queryByText('Use my location')).not.toBeOnTheScreen();
  });

  test('Retry loads the stores', async () => {
    const { catalogApi } = await renderOffline();

    catalogApi.clearFaults();
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Use my location' })).toBeEnabled();
  });
});
