import { getLocales } from 'expo-localization';

import { deviceServices } from '../../mobile/src/services/native/deviceServices';
import type { Services } from '../../mobile/src/services/services';

export const browserServices: Pick<Services, 'location' | 'haptics' | 'links' | 'system'> = {
  // A browser cannot reverse-geocode, so the region of its language stands in: de-DE is Germany.
  location: { detectCountryCode: async () => getLocales()[0].regionCode },
  haptics: { signalSuccess: () => undefined, signalSelection: () => undefined },
  links: {
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    shareMessage: (message) => navigator.clipboard.writeText(message),
    openSystemSettings: () => Promise.reject(new Error('A browser has no system settings')),
  },
  system: {
    ...deviceServices.system,
    applyTheme(_preference, backgroundColor) {
      document.body.style.backgroundColor = backgroundColor;
    },
  },
};
