import { screen } from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';

import { KETTLE_BARCODE } from '../../../dev/fakes/catalogFixtures';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { TAB_ROLE } from '../../src/components/tabRole';
import { renderApp, restartApp } from '../renderApp';
import {
  listLabels,
  listProductLabels,
  listProductTitles,
  listRecentSearches,
} from '../screenQueries';
import { createFreshInstallServices, listToastMessages, type TestServices } from '../testServices';
import {
  openHistory,
  openTab,
  pressButton,
  pullToRefresh,
  scanBarcode,
  submitSearch,
  toggleStore,
} from '../userActions';
import version1Records from '../version1Storage.json';

// Never edit version1Storage.json: a release that cannot open it loses its users' data.
const VERSION_1_ENTRIES = mapValues(version1Records, (record) => JSON.stringify(record));
const READ_NOTICE = expect.stringMatching(/^Some saved data couldn’t be read/);
const WRITE_NOTICE = expect.stringMatching(/^Couldn’t save on this phone/);

function createVersion1Services(changedEntries: Record<string, string> = {}): TestServices {
  const storage = createMemoryStorage({ ...VERSION_1_ENTRIES, ...changedEntries });
  return { ...createFreshInstallServices(), storage };
}

async function listBookmarkTitles(): Promise<string[]> {
  await openTab('Saved');
  return listProductTitles();
}

describe('the version 1 format', () => {
  test('opens its settings', async () => {
    await renderApp(createVersion1Services());

    await openTab('Settings');

    expect(listLabels(/^(Home market|Currency|Delivery country|Card fee),/)).toEqual([
      'Home market, Germany',
      'Currency, GBP',
      'Delivery country, Austria',
      'Card fee, 1.5%',
    ]);
    expect(screen.getByRole('switch', { name: 'Italy' })).not.toBeChecked();
    expect(screen.getByRole(TAB_ROLE, { name: 'Dark' })).toBeSelected();
  });

  test('opens its bookmarks', async () => {
    await renderApp(createVersion1Services());

    await openTab('Saved');

    expect(listProductLabels()).toEqual([
      'Chrome Toaster, £32.00, France, 20% cheaper, £40.00 in Germany, £4.00 less since you saved it',
    ]);
  });

  test('opens its scans', async () => {
    await renderApp(createVersion1Services());

    await openHistory();

    expect(listProductLabels()).toEqual([
      'Fehlerkorrektur, £24.00, Germany, Scanned today, 09:00',
      '4311501062449, Product not found, Scanned today, 08:00',
    ]);
  });

  test('opens its recent searches', async () => {
    await renderApp(createVersion1Services());

    await openTab('Search');

    expect(listRecentSearches()).toEqual(['USB hub']);
  });
});

test('what the user saves survives a restart', async () => {
  const services = await renderApp();
  await pressButton('Bookmark Desk Lamp');
  await openTab('Search');
  await submitSearch('mug');
  await scanBarcode(services, KETTLE_BARCODE);

  await restartApp(services);

  expect(await listBookmarkTitles()).toEqual(['Desk Lamp']);
  await openTab('History');
  expect(listProductTitles()).toEqual(['Steel Kettle']);
  await openTab('Search');
  expect(listRecentSearches()).toEqual(['mug']);
});

describe('corrupt storage', () => {
  test('a corrupt bookmark does not affect the others', async () => {
    await renderApp(createVersion1Services({ 'bookmarks/v1/kettle': '{"id":17' }));

    expect(await listBookmarkTitles()).toEqual(['Chrome Toaster']);
  });

  test('corrupt settings repeat the first run and keep the bookmarks', async () => {
    await renderApp(createVersion1Services({ 'settings/v1/current': '{"currency":42}' }));

    await pressButton('Use my location');
    await pressButton('See today’s deals');

    expect(await listBookmarkTitles()).toEqual(['Chrome Toaster']);
  });

  test('corrupt caches are requested again', async () => {
    const services = await renderApp();
    for (const key of services.storage.listKeys('cache/')) services.storage.entries.set(key, '{');

    await restartApp(services);

    expect(listProductTitles()).toHaveLength(3);
  });
});

describe('unreadable storage', () => {
  async function renderUnreadable(prefix: string) {
    const services = createVersion1Services();
    services.storage.unreadablePrefix = prefix;
    return renderApp(services);
  }

  test('the user is told', async () => {
    const services = await renderUnreadable('bookmarks/');

    expect(listToastMessages(services)).toEqual([READ_NOTICE]);
  });

  test('settings that could not be read are not overwritten', async () => {
    const services = await renderUnreadable('settings/');
    await pressButton('Use my location');
    await pressButton('See today’s deals');

    services.storage.unreadablePrefix = null;
    await restartApp(services);

    expect(screen.getByLabelText('Market and currency: Germany, GBP')).toBeOnTheScreen();
  });
});

test('records of a newer version are left as they are', async () => {
  const newerEntries = { 'settings/v2/current': '{"a":1}', 'bookmarks/v2/kettle': '{"b":2}' };
  const { storage } = await renderApp(createVersion1Services(newerEntries));

  await pressButton('Bookmark Steel Kettle');
  await pressButton('Remove bookmark for Steel Kettle');
  await toggleStore('France');

  expect(Object.fromEntries(storage.entries)).toMatchObject(newerEntries);
});

describe('full storage', () => {
  async function renderFull() {
    const services = createVersion1Services();
    services.storage.writeMode = 'full';
    return renderApp(services);
  }

  test('a response that cannot be cached is shown without a notice', async () => {
    const services = await renderFull();

    expect(screen.getByText('Steel Kettle')).toBeOnTheScreen();
    expect(listToastMessages(services)).toEqual([]);
  });

  test('a bookmark that cannot be saved shows a notice and erases nothing', async () => {
    const services = await renderFull();

    await pressButton('Bookmark Steel Kettle');

    expect(listToastMessages(services)).toEqual([WRITE_NOTICE]);
    expect(Object.fromEntries(services.storage.entries)).toEqual(VERSION_1_ENTRIES);
  });
});

test('an app that is killed during a write keeps all earlier data', async () => {
  const services = await renderApp(createVersion1Services());
  services.storage.writeMode = 'stalled';
  await pressButton('Bookmark Steel Kettle');
  await pullToRefresh();

  services.storage.writeMode = 'working';
  await restartApp(services);

  expect(screen.getByText('Steel Kettle')).toBeOnTheScreen();
  expect(await listBookmarkTitles()).toEqual(['Chrome Toaster']);
});
