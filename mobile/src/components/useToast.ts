import { useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Toast } from '../services/services';
import { useServices } from '../services/ServicesContext';
import { SCAN_BUTTON_RISE, TAB_BAR_HEIGHT } from '../theme/geometry';

/** Returns a function that shows a toast above the tab bar. */
export function useToast(): (toast: Toast) => void {
  const service = useServices().toast;
  const bottomOffset = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + SCAN_BUTTON_RISE;
  return useCallback((toast) => service.showToast(toast, bottomOffset), [service, bottomOffset]);
}
