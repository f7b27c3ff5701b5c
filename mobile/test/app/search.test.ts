import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createListing } from '../../../dev/fakes/catalogFixtures';
import { TAB_ROLE } from '../../src/components/tabRole';
import { advanceTime } from '../clock';
import { goOffline, pressHardwareBack } from '../deviceEvents';
import { renderApp } from '../renderApp';
import { listProductTitles, listRecentSearches } from '../screenQueries';
import { createServices } from '../testServices';
import { openTab, pressButton, scrollToEnd, submitSearch, typeSearch } from '../userActions';

async function openSearch(services = createServices()) {
  await renderApp(services);
  await openTab('Search');
  return services;
}

describe('suggestions', () => {
  test('one character sends no request', async () => {
    const { catalogApi } = await openSearch();

    await typeSearch('k');
    await advanceTime(1000);

    expect(catalogApi.listRequests('suggestQueries')).toEqual([]);
  });

  test('one request follows 250 ms after the last keystroke', async () => {
    const { catalogApi } = await openSearch();
    await typeSearch('ke');
    await advanceTime(200);
    await typeSearch('ket');

    await advanceTime(249);
    expect(catalogApi.listRequests('suggestQueries')).toEqual([]);
    await advanceTime(1);

    expect(catalogApi.listRequests('suggestQueries')).toEqual([['ket']]);
  });

  test('at most 8 are shown', async () => {
    const { catalogApi } = await openSearch();
    catalogApi.catalog.suggestions = [...'0123456789'].map((digit) => `kettle ${digit}`);

    await typeSearch('ke');
    await advanceTime(250);

    expect(screen.getAllByRole('button', { name: /^kettle \d$/ })).toHaveLength(8);
  });

  test('the matching prefix is highlighted', async () => {
    await openSearch();

    await typeSearch('keyb');
    await advanceTime(250);

    expect(screen.getByText('keyb')).toHaveStyle({ fontFamily: 'Inter_600SemiBold' });
    expect(screen.getByText('oard')).toHaveStyle({ fontFamily: 'Inter_400Regular' });
  });

  test('a late response does not replace a newer one', async () => {
    const { catalogApi } = await openSearch();
    catalogApi.setFault('suggestQueries', { delayMs: 3000 });
    await typeSearch('ket');
    await advanceTime(250);
    catalogApi.clearFaults();
    await typeSearch('key');
    await advanceTime(250);

    await advanceTime(3000);

    expect(screen.getByText('keyboard')).toBeOnTheScreen();
    expect(screen.queryByText('kettle descaler')).not.toBeOnTheScreen();
  });

  test('pressing one shows its results', async () => {
    await openSearch();
    await typeSearch('ke');
    await advanceTime(250);

    await pressButton('kettle');

    expect(listProductTitles()).toEqual(['Steel Kettle']);
  });
});

describe('results', () => {
  async function searchTwoPages() {
    const services = createServices();
    for (let number = 1; number <= 21; number += 1) {
      const product = { id: `mug-${number}`, title: `Mug ${number}` };
      services.catalogApi.catalog.listings.push(createListing(product, { de: 900 }));
    }
    await openSearch(services);
    await submitSearch('mug');
    return services;
  }

  test('no match shows "No products found"', async () => {
    await openSearch();

    await submitSearch('submarine');

    expect(screen.getByText('No products found')).toBeOnTheScreen();
  });

  test('the next page loads at the end of the list', async () => {
    const { catalogApi } = await searchTwoPages();
    expect(catalogApi.listRequests('searchProducts')).toEqual([['mug', 1]]);

    await scrollToEnd();

    expect(screen.getByText('Mug 21')).toBeOnTheScreen();
  });

  test('a failed next page keeps the results and can be retried', async () => {
    const { catalogApi } = await searchTwoPages();
    catalogApi.setFault('searchProducts', { error: 'unreachable' });
    await scrollToEnd();
    expect(screen.getByText('Mug 20')).toBeOnTheScreen();

    catalogApi.clearFaults();
    await pressButton('Retry');

    expect(screen.getByText('Mug 21')).toBeOnTheScreen();
  });

  test('offline, the error row says that search needs a connection', async () => {
    await goOffline(await openSearch());

    await submitSearch('kettle');

    expect(screen.getByText('You’re offline. Search needs a connection.')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('the back button leaves the results before it leaves the tab', async () => {
      await openSearch();
      await submitSearch('kettle');

      await pressHardwareBack();
      expect(listRecentSearches()).toEqual(['kettle']);
      await pressHardwareBack();

      expect(screen.getByRole(TAB_ROLE, { name: 'Deals' })).toBeSelected();
    });
  }
});

describe('barcodes and links', () => {
  test('a typed barcode opens its product', async () => {
    await openSearch();

    await submitSearch('4 006381 333931');

    expect(screen.getByRole('heading', { name: 'Steel Kettle' })).toBeOnTheScreen();
  });

  test('a pasted link opens its product', async () => {
    await openSearch();

    await typeSearch('Look at this: https://es.shop.example/p/puzzle');

    expect(screen.getByRole('heading', { name: 'Wooden Puzzle' })).toBeOnTheScreen();
  });

  test('a link is sent without its tracking parameters and surrounding text', async () => {
    const { catalogApi } = await openSearch();

    await typeSearch(
      'For Anna https://es.shop.example/p/puzzle?utm_source=mail&size=m&gclid=1#top',
    );

    expect(catalogApi.listRequests('searchProducts')).toEqual([
      ['https://es.shop.example/p/puzzle?size=m', 1],
    ]);
  });

  test('returning from a linked product does not open it again', async () => {
    await openSearch();
    await typeSearch('https://es.shop.example/p/puzzle');

    await pressButton('Back');

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  test('an unmatched link says what to do', async () => {
    await openSearch();

    await typeSearch('https://short.example/abc');

    expect(screen.getByText(/open it in your browser and copy the full address/)).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  async function searchAndClear(...queries: string[]) {
    await openSearch();
    for (const query of queries) await submitSearch(query);
    await pressButton('Clear the search field');
  }

  test('are deduplicated without regard to case', async () => {
    await searchAndClear('kettle', 'lamp', 'KETTLE');

    expect(listRecentSearches()).toEqual(['KETTLE', 'lamp']);
  });

  test('pressing one searches again', async () => {
    await searchAndClear('lamp');

    await pressButton('lamp');

    expect(listProductTitles()).toEqual(['Desk Lamp']);
  });

  test('one can be removed', async () => {
    await searchAndClear('Kettle', 'lamp');

    await pressButton('Remove Kettle from recent searches');

    expect(listRecentSearches()).toEqual(['lamp']);
  });

  test('"Clear all" removes all of them', async () => {
    await searchAndClear('kettle', 'lamp');

    await pressButton('Clear all');

    expect(listRecentSearches()).toEqual([]);
  });
});
