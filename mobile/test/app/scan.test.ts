import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import {
  HEADPHONES_BARCODE,
  KETTLE_BARCODE,
  UNKNOWN_BARCODE,
} from '../../../dev/fakes/catalogFixtures';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { advanceTime, skipTime } from '../clock';
import { suspendApp } from '../deviceEvents';
import { renderApp } from '../renderApp';
import { listProductTitles } from '../screenQueries';
import { createServices } from '../testServices';
import {
  openHistory,
  openTab,
  press,
  pressButton,
  scanBarcode,
  showToCamera,
  typeIntoField,
} from '../userActions';

describe('reading a code', () => {
  test('one request leads to the prices', async () => {
    const services = createServices();
    services.catalogApi.catalog.deals.hot = [];
    services.catalogApi.setFault('getPriceHistory', { delayMs: 5000 });
    await renderApp(services);
    services.catalogApi.requests.length = 0;

    await scanBarcode(services, KETTLE_BARCODE);

    expect(screen.getByText('Best price')).toBeOnTheScreen();
    // The history below the table loads afterwards, and has not responded yet.
    expect(services.catalogApi.requests).toEqual([
      { operation: 'getProductByBarcode', parameters: ['4006381333931'] },
      { operation: 'getPriceHistory', parameters: ['kettle'] },
    ]);
  });

  test('consecutive frames open one product and vibrate once', async () => {
    const services = await renderApp();
    await openTab('Scan');

    await showToCamera(services, KETTLE_BARCODE, KETTLE_BARCODE, HEADPHONES_BARCODE);

    expect(screen.getByRole('heading', { name: 'Steel Kettle' })).toBeOnTheScreen();
    expect(services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a wrong check digit', '4311501062448'],
    ['an event without data', undefined],
  ])('%s is ignored, and scanning continues', async (_description, data) => {
    const services = await renderApp();
    await openTab('Scan');

    await showToCamera(services, data);
    expect(services.storage.listKeys('scans/')).toEqual([]);
    await showToCamera(services, KETTLE_BARCODE);

    expect(screen.getByRole('heading', { name: 'Steel Kettle' })).toBeOnTheScreen();
  });

  test('the 12-, 13- and 14-digit forms of a code share one history entry', async () => {
    const services = await renderApp();
    await openTab('Scan');

    for (const code of ['793002340662', '0793002340662', '00793002340662']) {
      await showToCamera(services, code);
      await pressButton('Back');
      skipTime(3000);
    }

    await openHistory();
    expect(listProductTitles()).toEqual(['Wireless Headphones']);
  });

  test('a shop’s own label gets a hint', async () => {
    await scanBarcode(await renderApp(), '2406024003177');

    expect(screen.getByText(/^2406024003177 is a shop’s own label/)).toBeOnTheScreen();
  });

  test('"Product not found" stays without being requested again each minute', async () => {
    const services = await renderApp();
    await scanBarcode(services, UNKNOWN_BARCODE);

    await advanceTime(5 * MINUTE_MS);

    expect(services.catalogApi.listRequests('getProductByBarcode')).toHaveLength(1);
  });
});

describe('returning from the detail', () => {
  async function scanKettleAndReturn() {
    const services = await renderApp();
    await scanBarcode(services, KETTLE_BARCODE);
    skipTime(MINUTE_MS);
    await pressButton('Back');
    return services;
  }

  test('the same code is ignored for 3 s', async () => {
    const services = await scanKettleAndReturn();

    skipTime(2999);
    await showToCamera(services, KETTLE_BARCODE);

    expect(screen.getByRole('heading', { name: 'Scan a barcode' })).toBeOnTheScreen();
  });

  test('the same code opens again after 3 s', async () => {
    const services = await scanKettleAndReturn();

    skipTime(3000);
    await showToCamera(services, KETTLE_BARCODE);

    expect(screen.getByRole('heading', { name: 'Steel Kettle' })).toBeOnTheScreen();
  });

  test('another code opens at once', async () => {
    const services = await scanKettleAndReturn();

    await showToCamera(services, HEADPHONES_BARCODE);

    expect(screen.getByRole('heading', { name: 'Wireless Headphones' })).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('the torch switch turns the torch on', async () => {
    const { camera } = await renderApp();
    await openTab('Scan');

    await press('switch', 'Torch');

    expect(camera.scanner?.isTorchOn).toBe(true);
  });

  test('leaving the tab releases it and resets the torch', async () => {
    const { camera } = await renderApp();
    await openTab('Scan');
    await press('switch', 'Torch');

    await openTab('Deals');
    expect(camera.scanner).toBeNull();
    await openTab('Scan');

    expect(camera.scanner?.isTorchOn).toBe(false);
  });

  test('a failed start can be retried', async () => {
    const { camera } = await renderApp();
    await openTab('Scan');

    await act(async () => camera.scanner?.onError());
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
    await pressButton('Retry');

    expect(camera.scanner).not.toBeNull();
  });
});

describe('denied permission', () => {
  async function denyCamera() {
    const services = await renderApp();
    services.camera.promptAnswer = 'denied';
    await openTab('Scan');
    return services;
  }

  test('"Open Settings" opens the system settings', async () => {
    const { links } = await denyCamera();

    await pressButton('Open Settings');

    expect(links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('"Search instead" opens Search', async () => {
    await denyCamera();

    await pressButton('Search instead');

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  test('returning to the tab does not prompt again', async () => {
    const { camera } = await denyCamera();
    const requestPermission = jest.spyOn(camera, 'requestPermission');

    await openTab('Deals');
    await openTab('Scan');

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('the permission is read again on foreground', async () => {
    const { camera } = await denyCamera();
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

    camera.permission = 'granted';
    await suspendApp(10 * SECOND_MS);

    expect(camera.scanner).not.toBeNull();
  });
});

describe('"Type the code"', () => {
  async function typeCode(text: string) {
    await renderApp();
    await openTab('Scan');
    await pressButton('Type the code');
    await typeIntoField('Barcode number', text);
    await pressButton('Compare prices');
  }

  test('a valid code opens its product', async () => {
    await typeCode('4 006381 333931');

    expect(screen.getByRole('heading', { name: 'Steel Kettle' })).toBeOnTheScreen();
  });

  test('an invalid code is announced on iOS, which has no live regions', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await typeCode('4311501062448');

    expect(announce.mock.calls).toEqual(
      Platform.select({ ios: [['That isn’t a valid barcode. Check each digit.']], android: [] }),
    );
  });

  test('an invalid code stays in the field, with an error', async () => {
    await typeCode('4311501062448');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t a valid barcode/);
    expect(screen.getByDisplayValue('4311501062448')).toBeOnTheScreen();
  });
});
