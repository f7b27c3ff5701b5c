import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop';

import type { HapticsService } from '../services';

// A device without a vibration motor rejects; the feedback is optional.
export const hapticsService: HapticsService = {
  signalSuccess() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
  },
  signalSelection() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(noop);
  },
};
