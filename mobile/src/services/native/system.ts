import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemService } from '../services';

export const systemService: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  getDeviceLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    void setBackgroundColorAsync(backgroundColor);
  },
};
