import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '../domain/settings';
import { putRecord } from './collection';
import { useUserData, type UserData } from './userData';

const SETTINGS_ID = 'current';

export function getSettings(userData: UserData): Settings {
  return userData.settings.getState().get(SETTINGS_ID) ?? userData.defaultSettings;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  const userData = useUserData();
  return useStore(userData.settings, () => getSettings(userData)[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const userData = useUserData();
  return useCallback(
    (changes) =>
      putRecord(userData.settings, SETTINGS_ID, { ...getSettings(userData), ...changes }),
    [userData],
  );
}
