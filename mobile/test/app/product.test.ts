import { screen } from '@testing-library/react-native';

import { getOffer, KETTLE_BARCODE } from '../../../dev/fakes/catalogFixtures';
import { TAB_ROLE } from '../../src/components/tabRole';
import { renderApp, restartApp } from '../renderApp';
import { listPriceRows, listProductLabels } from '../screenQueries';
import { createServices, listToastMessages } from '../testServices';
import {
  openProduct,
  openTab,
  press,
  pressButton,
  scanBarcode,
  submitSearch,
} from '../userActions';

async function openKettle(services = createServices()) {
  await renderApp(services);
  await openProduct('Steel Kettle');
  return services;
}

describe('the comparison', () => {
  test('the discount is measured against the home market', async () => {
    await openKettle();

    expect(screen.getByText('−20%')).toBeOnTheScreen();
    expect(screen.getByText('€20.00 less than in Germany')).toBeOnTheScreen();
  });

  test('with the home market hidden, the dearest store is the reference', async () => {
    await openKettle(createServices({ hiddenStoreIds: ['de'] }));

    expect(screen.getByText('−27%')).toBeOnTheScreen();
    expect(listPriceRows()[0]).toBe('France, Best price, €80.00');
  });

  test('a discount below 1% shows no badge', async () => {
    const services = createServices();
    getOffer(services.catalogApi.catalog, 'kettle', 'de').price = 8020;

    await scanBarcode(await renderApp(services), KETTLE_BARCODE);

    expect(listPriceRows()[0]).toBe('France, Best price, €80.00, −€0.20 compared with your market');
    expect(screen.queryByText(/^−\d+%$/)).not.toBeOnTheScreen();
  });

  test('an out-of-stock offer reads "Not available"', async () => {
    const services = createServices();
    getOffer(services.catalogApi.catalog, 'kettle', 'fr').available = false;

    await openKettle(services);

    expect(listPriceRows().slice(-2)).toEqual(['France, Not available', 'Poland, Not available']);
  });

  test('a product that only hidden stores offer is "Not available in your stores"', async () => {
    await renderApp(createServices({ hiddenStoreIds: ['es'] }));
    await openTab('Search');
    await submitSearch('puzzle');

    await openProduct('Wooden Puzzle');

    expect(screen.getByRole('heading', { name: 'Not available in your stores' })).toBeOnTheScreen();
  });

  test('the footer has the rate date and the affiliate disclosure', async () => {
    await openKettle();

    expect(screen.getByText('Exchange rates from 8 January 2027.')).toBeOnTheScreen();
    expect(screen.getByText(/commission when you buy through these links/)).toBeOnTheScreen();
  });
});

describe('Buy and Share', () => {
  test('Buy opens the store’s link with its affiliate tag', async () => {
    const { links } = await openKettle();

    await press('link', 'Buy in Italy for €90.00');

    expect(links.openUrl.mock.calls).toEqual([['https://it.shop.example/p/kettle?tag=test-it-21']]);
  });

  test('a link that fails to open shows a toast', async () => {
    const services = await openKettle();
    services.links.openUrl.mockRejectedValue(new Error('No browser is installed'));

    await press('link', 'Buy in Italy for €90.00');

    expect(listToastMessages(services)).toEqual(['Couldn’t open the link.']);
  });

  test('Share sends the best price and its link', async () => {
    const { links } = await openKettle();

    await pressButton('Share');

    expect(links.shareMessage).toHaveBeenCalledWith(
      'Steel Kettle: €80.00 in France, found with Pricehop.\n' +
        'https://fr.shop.example/p/kettle?tag=test-fr-21',
    );
  });

  test('a failed share shows a toast', async () => {
    const services = await openKettle();
    services.links.shareMessage.mockRejectedValue(new Error('The share sheet did not open'));

    await pressButton('Share');

    expect(listToastMessages(services)).toEqual(['Couldn’t share this product.']);
  });
});

describe('delivered prices', () => {
  test('store prices name the store that wins once delivered', async () => {
    await openKettle();

    expect(screen.getByText('France, before delivery')).toBeOnTheScreen();
    expect(screen.getByText('With delivery, Italy is cheapest')).toBeOnTheScreen();
  });

  test('complete rows come first, then "from" prices, then stores without a price', async () => {
    await openKettle();

    await openTab('Delivered to Germany');

    expect(listPriceRows()).toEqual([
      'Italy, Best price, €92.00, €90.00 + delivery, −€8.00 compared with your market',
      'France, €95.00, €80.00 + delivery, −€5.00 compared with your market',
      'Germany, €100.00, €100.00, free delivery, Your market',
      'United Kingdom, from €120.00, £88.00, duty unknown',
      'Spain, Does not deliver to Germany',
      'Poland, Not available',
    ]);
  });

  test('a row expands to its parts', async () => {
    await openKettle(createServices({ priceMode: 'delivered' }));
    expect(screen.queryByText('+€15.00')).not.toBeOnTheScreen();

    await pressButton(/^France, €95.00/);

    expect(screen.getByText('+€15.00')).toBeOnTheScreen();
  });

  test('no row is marked while a "from" price is lower', async () => {
    const services = createServices({ priceMode: 'delivered' });
    getOffer(services.catalogApi.catalog, 'kettle', 'uk').price = 4000;

    await scanBarcode(await renderApp(services), KETTLE_BARCODE);

    expect(screen.getByText('A store with unknown costs may be cheaper')).toBeOnTheScreen();
    expect(screen.queryByText('Best price')).not.toBeOnTheScreen();
  });

  test('cards follow the choice, with a label, also after a restart', async () => {
    const services = await openKettle();
    await openTab('Delivered to Germany');

    await restartApp(services);

    expect(listProductLabels()[0]).toBe(
      'Steel Kettle, €92.00, Italy, delivered, 8% cheaper, €100.00 in Germany',
    );
  });

  test('another delivery country changes the estimates', async () => {
    await openKettle(createServices({ priceMode: 'delivered' }));

    await pressButton('Change country');
    await press('radio', 'Austria');

    expect(screen.getByRole(TAB_ROLE, { name: 'Delivered to Austria' })).toBeSelected();
    expect(listPriceRows()).toContain(
      'France, Best price, €83.00, €80.00 + delivery, −€18.00 compared with your market',
    );
  });

  test('without a complete estimate, the card and the detail show store prices', async () => {
    await renderApp(createServices({ priceMode: 'delivered', deliveryCountryCode: 'FI' }));
    expect(listProductLabels()[0]).toMatch(/^Steel Kettle, €80.00, France, before delivery/);

    await openProduct('Steel Kettle');

    expect(screen.getByText(/^No store has a complete delivery estimate/)).toBeOnTheScreen();
  });
});
