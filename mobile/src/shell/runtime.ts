import type { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import type { i18n } from 'i18next';

import { createI18n } from '../i18n/i18n';
import { syncSnapshots } from '../queries/cachedListings';
import { persistQueryCache } from '../queries/cachePersistence';
import { syncLists } from '../queries/listUpdates';
import { createQueryClient } from '../queries/queryClient';
import type { Services } from '../services/services';
import { getSettings } from '../state/settings';
import { loadUserData, type UserData } from '../state/userData';
import { fontAssets } from '../theme/typography';

export interface Runtime {
  userData: UserData;
  queryClient: QueryClient;
  i18n: i18n;
}

/** Loads everything that the first render needs. It makes no network request. */
export async function createRuntime({ storage, system }: Services): Promise<Runtime> {
  const queryClient = createQueryClient();
  const [userData] = await Promise.all([
    loadUserData(storage, system.getDeviceLanguages()),
    persistQueryCache(queryClient, storage),
    // The app stays usable in the system font.
    loadAsync(fontAssets).catch((error: unknown) => console.warn('Loading fonts failed', error)),
  ]);
  syncSnapshots(queryClient, userData);
  syncLists(queryClient);

  const i18n = await createI18n(getSettings(userData).language);
  userData.settings.subscribe(() => {
    const { language } = getSettings(userData);
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  return { userData, queryClient, i18n };
}
