import { AccessibilityInfo, Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { toastColors } from '../../theme/colors';
import type { ToastService } from '../services';

const TOAST_DURATION_MS = 5000;

export const toastService: ToastService = {
  showToast({ message, action }, bottomOffset) {
    Snackbar.show({
      text: message,
      numberOfLines: 4,
      duration: TOAST_DURATION_MS,
      marginBottom: bottomOffset,
      backgroundColor: toastColors.background,
      textColor: toastColors.text,
      action: action && {
        text: action.label,
        textColor: toastColors.action,
        onPress: action.onPress,
      },
    });
    // Android announces the snackbar by itself.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  },
};
