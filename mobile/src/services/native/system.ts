import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import noop from 'lodash/noop';
import { Appearance } from 'react-native';

import type { SystemService } from '../services';

export const systemService: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  getDeviceLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    // Android rejects while there is no activity; the screens draw their own background.
    setBackgroundColorAsync(backgroundColor).catch(noop);
  },
};
