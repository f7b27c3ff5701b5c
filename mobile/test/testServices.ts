import { createFakeCamera } from '../../dev/fakes/fakeCamera';
import { createFakeCatalogApi } from '../../dev/fakes/fakeCatalogApi';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createDefaultSettings, type Settings } from '../src/domain/settings';
import type { Services, Toast } from '../src/services/services';

export type TestServices = ReturnType<typeof createFreshInstallServices>;

/** The stand-ins of a phone in Germany, in English, on which the app has never run. */
export function createFreshInstallServices() {
  return {
    catalogApi: createFakeCatalogApi(),
    storage: createMemoryStorage(),
    camera: createFakeCamera(),
    network: createFakeNetwork(),
    location: { detectCountryCode: jest.fn(async (): Promise<string | null> => 'DE') },
    haptics: { signalSuccess: jest.fn(), signalSelection: jest.fn() },
    toast: { showToast: jest.fn<void, [Toast, number]>() },
    links: {
      openUrl: jest.fn(async (_url: string) => {}),
      shareMessage: jest.fn(async (_message: string) => {}),
      openSystemSettings: jest.fn(async () => {}),
    },
    system: {
      appVersion: '1.2.3',
      getDeviceLanguages: jest.fn(() => ['en']),
      applyTheme: jest.fn(),
    },
  } satisfies Services;
}

/** The same phone after the first run, with Germany as the home market and nothing cached. */
export function createServices(settings: Partial<Settings> = {}): TestServices {
  const services = createFreshInstallServices();
  const storedSettings: Settings = {
    ...createDefaultSettings(['en']),
    homeStoreId: 'de',
    onboarded: true,
    ...settings,
  };
  services.storage.entries.set('settings/v1/current', JSON.stringify(storedSettings));
  return services;
}

export function listToastMessages({ toast }: TestServices): string[] {
  return toast.showToast.mock.calls.map(([{ message }]) => message);
}
