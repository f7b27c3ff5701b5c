import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDefaultSettings, type Settings } from '../domain/settings';
import type { KeyValueStorage } from '../services/services';
import { useRequiredContext } from '../services/useRequiredContext';
import { openCollection, type Collection, type StorageFailure } from './collection';
import {
  bookmarkSchema,
  recentSearchSchema,
  scanEntrySchema,
  settingsSchema,
  type Bookmark,
  type RecentSearch,
  type ScanEntry,
} from './recordSchemas';

export interface UserData {
  defaultSettings: Settings;
  /** Holds at most one record. */
  settings: Collection<Settings>;
  /** By product id. */
  bookmarks: Collection<Bookmark>;
  /** By barcode. */
  scans: Collection<ScanEntry>;
  /** By lower-case query. */
  recentSearches: Collection<RecentSearch>;
  /** A storage failure that the user has not been told about yet. */
  pendingFailure: StoreApi<StorageFailure | null>;
}

export async function loadUserData(
  storage: KeyValueStorage,
  deviceLanguages: string[],
): Promise<UserData> {
  const pendingFailure = createStore<StorageFailure | null>(() => null);
  const options = {
    storage,
    onFailure: (failure: StorageFailure) => pendingFailure.setState(failure, true),
  };
  const [settings, bookmarks, scans, recentSearches] = await Promise.all([
    openCollection({ ...options, prefix: 'settings/v1/', schema: settingsSchema }),
    openCollection({ ...options, prefix: 'bookmarks/v1/', schema: bookmarkSchema }),
    openCollection({ ...options, prefix: 'scans/v1/', schema: scanEntrySchema }),
    openCollection({ ...options, prefix: 'searches/v1/', schema: recentSearchSchema }),
  ]);
  const defaultSettings = createDefaultSettings(deviceLanguages);
  return { defaultSettings, settings, bookmarks, scans, recentSearches, pendingFailure };
}

export const UserDataContext = createContext<UserData | null>(null);
UserDataContext.displayName = 'UserDataContext';

export function useUserData(): UserData {
  return useRequiredContext(UserDataContext);
}
