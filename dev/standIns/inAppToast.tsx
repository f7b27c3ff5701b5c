import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';

import type { Toast, ToastService } from '../../mobile/src/services/services';
import { toastColors } from '../../mobile/src/theme/colors';
import { textStyles } from '../../mobile/src/theme/typography';

const TOAST_DURATION_MS = 5000;

const useToastStore = create<{ toast: Toast | null; bottomOffset: number }>(() => ({
  toast: null,
  bottomOffset: 0,
}));

function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** Expo Go and the browser lack react-native-snackbar's native module. */
export const inAppToast: ToastService = {
  showToast: (toast, bottomOffset) => useToastStore.setState({ toast, bottomOffset }),
};

export function ToastHost(): ReactElement | null {
  const { toast, bottomOffset } = useToastStore();

  useEffect(() => {
    const timeoutId = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;

  function pressAction(): void {
    dismissToast();
    toast?.action?.onPress();
  }

  return (
    <View role="alert" style={[styles.toast, { bottom: bottomOffset + 8 }]}>
      <Text style={[textStyles.note, styles.message]}>{toast.message}</Text>
      {toast.action && (
        <Pressable role="button" hitSlop={16} onPress={pressAction}>
          <Text style={[textStyles.label, styles.action]}>{toast.action.label}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: 16,
    borderRadius: 14,
    backgroundColor: toastColors.background,
  },
  message: { flex: 1, color: toastColors.text },
  action: { color: toastColors.action },
});
