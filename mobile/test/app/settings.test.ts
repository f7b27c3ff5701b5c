import { screen } from '@testing-library/react-native';

import { createStore } from '../../../dev/fakes/storeFixtures';
import { TAB_ROLE } from '../../src/components/tabRole';
import { darkTheme } from '../../src/theme/themes';
import { renderApp, restartApp } from '../renderApp';
import { listProductLabels } from '../screenQueries';
import { createServices } from '../testServices';
import {
  openTab,
  pickOption,
  press,
  pressButton,
  toggleStore,
  typeIntoField,
} from '../userActions';

async function openSettings(services = createServices()) {
  await renderApp(services);
  await openTab('Settings');
  return services;
}

describe('the home market', () => {
  test('changing it keeps the currency', async () => {
    await openSettings();

    await pressButton('Home market, Germany');
    await press('radio', 'Poland');

    expect(screen.getByLabelText('Home market, Poland')).toBeOnTheScreen();
    expect(screen.getByLabelText('Currency, EUR')).toBeOnTheScreen();
  });

  test('"Detect again" selects the market of the location', async () => {
    const services = await openSettings();
    services.location.detectCountryCode.mockResolvedValue('FR');

    await pressButton('Home market, Germany');
    await pressButton('Detect again');

    expect(screen.getByLabelText('Home market, France')).toBeOnTheScreen();
    expect(screen.getByText('Your home market is now France.')).toBeOnTheScreen();
  });

  test('a failed detection says so and keeps the market', async () => {
    const { location } = await openSettings();
    location.detectCountryCode.mockResolvedValue(null);

    await pressButton('Home market, Germany');
    await pressButton('Detect again');

    expect(screen.getByText(/^We couldn’t find your location/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Germany' })).toBeChecked();
  });
});

describe('stores', () => {
  test('a hidden store stays hidden after a restart', async () => {
    const services = await renderApp();
    await toggleStore('France');

    await restartApp(services);
    await openTab('Settings');

    expect(screen.getByRole('switch', { name: 'France' })).not.toBeChecked();
  });

  test('a store that the app has never seen appears, visible and with its name', async () => {
    const services = await renderApp(createServices({ hiddenStoreIds: ['fr'] }));
    services.catalogApi.catalog.stores.push(createStore('cz', 'CZ', 'CZK'));

    await restartApp(services);
    await openTab('Settings');

    expect(screen.getByRole('switch', { name: 'Czechia' })).toBeChecked();
  });

  test('an inactive store has no switch', async () => {
    const services = createServices();
    services.catalogApi.catalog.stores.push({ ...createStore('cz', 'CZ', 'CZK'), active: false });

    await openSettings(services);

    expect(screen.getAllByRole('switch')).toHaveLength(6);
  });
});

describe('the card fee', () => {
  async function typeCardFee(text: string) {
    await openSettings(createServices({ priceMode: 'delivered' }));
    await pressButton('Card fee, 0%');
    await typeIntoField('Foreign currency fee, %', text);
  }

  test('is added to a delivered price in a foreign currency', async () => {
    await typeCardFee('2');

    await pressButton('Save');
    await openTab('Deals');

    expect(listProductLabels()[2]).toMatch(/^Wireless Headphones, €107.10, Poland, delivered/);
  });

  test('cannot be saved above its limit', async () => {
    await typeCardFee('11');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0 to 10.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

test('the Dark theme also reaches the system’s views', async () => {
  const { system } = await openSettings();

  await openTab('Dark');

  expect(system.applyTheme).toHaveBeenLastCalledWith('dark', darkTheme.tokens.background);
});

test('a language stays selected after a restart', async () => {
  const services = await openSettings();
  await pickOption('Language', 'pl');

  await restartApp(services);

  expect(screen.getByRole(TAB_ROLE, { name: 'Ustawienia' })).toBeOnTheScreen();
});

test('About has the version, the affiliate disclosure and the licences', async () => {
  await openSettings();

  await pressButton('About Pricehop');

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  expect(screen.getByText(/Buy links are affiliate links/)).toBeOnTheScreen();
  await pressButton('Third-party licences');
  expect(screen.getByRole('button', { name: 'zustand, MIT' })).toBeOnTheScreen();
});
