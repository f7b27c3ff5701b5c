import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';

import type { LinkService } from '../services';

export const linkService: LinkService = {
  async openUrl(url) {
    await openBrowserAsync(url);
  },
  async shareMessage(message) {
    // Android drops the `url` option, so the link is part of the message.
    await Share.share({ message });
  },
  openSystemSettings: () => Linking.openSettings(),
};
