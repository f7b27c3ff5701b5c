import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '../../services/services';
import { useServices } from '../../services/ServicesContext';

/**
 * Prompts at most once per launch, because Android makes a second denial permanent. Reads the
 * permission again on focus and on foreground, since the system settings can change it.
 */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('undetermined');
  const hasPrompted = useRef(false);

  useFocusEffect(
    useCallback(() => {
      async function resolvePermission(): Promise<CameraPermission> {
        const current = await camera.getPermission();
        if (current === 'granted' || hasPrompted.current) return current;
        hasPrompted.current = true;
        return camera.requestPermission();
      }

      function updatePermission(): void {
        resolvePermission().then(setPermission, () => setPermission('denied'));
      }

      updatePermission();
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') updatePermission();
      });
      return () => subscription.remove();
    }, [camera]),
  );

  return permission;
}
