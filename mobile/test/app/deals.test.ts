import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { getOffer } from '../../../dev/fakes/catalogFixtures';
import { renderApp } from '../renderApp';
import { listProductLabels, listProductTitles } from '../screenQueries';
import {
  openProduct,
  openTab,
  pressButton,
  pullToRefresh,
  submitSearch,
  toggleStore,
} from '../userActions';

describe('groups', () => {
  test('a card shows the best price, its store and the saving', async () => {
    await renderApp();

    expect(listProductLabels()[0]).toBe(
      'Steel Kettle, €80.00, France, 20% cheaper, €100.00 in Germany',
    );
  });

  test('Hot Deals keeps the rank of the service', async () => {
    await renderApp();

    expect(listProductTitles()).toEqual(['Steel Kettle', 'Desk Lamp', 'Wireless Headphones']);
  });

  test('Biggest Savings sorts by discount', async () => {
    await renderApp();

    await openTab('Biggest Savings');

    expect(listProductTitles()).toEqual(['Wireless Headphones', 'Steel Kettle', 'Desk Lamp']);
  });

  test('Hidden Gems lists the items of the service', async () => {
    await renderApp();

    await openTab('Hidden Gems');

    expect(listProductTitles()).toEqual(['Desk Lamp']);
  });

  test('hiding a store removes the deals that depend on it, without a request', async () => {
    const { catalogApi } = await renderApp();

    await toggleStore('Poland');
    await openTab('Deals');

    expect(listProductTitles()).toEqual(['Steel Kettle', 'Desk Lamp']);
    expect(catalogApi.listRequests('listDeals')).toEqual([['hot']]);
  });
});

describe('categories', () => {
  test('a chip filters the deals', async () => {
    await renderApp();

    await pressButton('Electronics');

    expect(listProductTitles()).toEqual(['Wireless Headphones']);
  });

  test('an empty category says so and leads back to all deals', async () => {
    await renderApp();

    await pressButton('Books');
    expect(screen.getByText('No deals in this category today')).toBeOnTheScreen();
    await pressButton('Show all categories');

    expect(listProductTitles()).toHaveLength(3);
  });
});

describe('refreshing', () => {
  test('a pull loads new prices while the cached ones are fresh', async () => {
    const { catalogApi } = await renderApp();
    getOffer(catalogApi.catalog, 'kettle', 'fr').price = 7000;

    await pullToRefresh();

    expect(screen.getByText('€70.00')).toBeOnTheScreen();
  });

  test('a pull after a failure sends one request', async () => {
    const { catalogApi } = await renderApp();
    catalogApi.setFault('listDeals', { error: 'unreachable' });
    await pullToRefresh();
    catalogApi.clearFaults();
    catalogApi.requests.length = 0;

    await pullToRefresh();

    expect(catalogApi.listRequests('listDeals')).toEqual([['hot']]);
  });

  test('a failed refresh keeps the list under a timestamp', async () => {
    const { catalogApi } = await renderApp();
    catalogApi.setFault('listDeals', { error: 'unreachable' });

    await pullToRefresh();

    expect(screen.getByText('Couldn’t refresh. Deals from today, 12:00')).toBeOnTheScreen();
    expect(listProductTitles()).toHaveLength(3);
  });
});

describe('bookmarks', () => {
  test('the toggles of a card, the detail and a search result agree', async () => {
    await renderApp();

    await openProduct('Steel Kettle');
    await pressButton('Bookmark Steel Kettle');
    await pressButton('Back');

    expect(screen.getByLabelText('Remove bookmark for Steel Kettle')).toBeOnTheScreen();
    await openTab('Search');
    await submitSearch('kettle');
    expect(screen.getByLabelText('Remove bookmark for Steel Kettle')).toBeOnTheScreen();
  });

  test('a toggle renders no other card again', async () => {
    await renderApp();
    // A component that renders again gives each of its elements a new props object.
    const listRenderedProps = () => [
      ...screen.getAllByLabelText(/Desk Lamp|Wireless Headphones/).map(({ props }) => props),
      ...screen.UNSAFE_getAllByType(Image).map(({ props }) => props),
    ];
    const propsBefore = listRenderedProps();

    await pressButton('Bookmark Steel Kettle');

    expect(screen.getByLabelText('Remove bookmark for Steel Kettle')).toBeOnTheScreen();
    expect(listRenderedProps().filter((props) => !propsBefore.includes(props))).toEqual([]);
  });
});
