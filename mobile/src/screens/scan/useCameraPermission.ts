import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '../../services/services';
import { useServices } from '../../services/ServicesContext';

/**
 * Asks when the screen gains the focus without permission; after a permanent denial the system
 * shows no prompt. Reads the permission again on foreground, since the settings can change it.
 */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('undetermined');

  useFocusEffect(
    useCallback(() => {
      const applyResult = (result: Promise<CameraPermission>): void => {
        result.then(setPermission, () => setPermission('denied'));
      };
      applyResult(
        camera
          .getPermission()
          .then((current) => (current === 'granted' ? current : camera.requestPermission())),
      );
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') applyResult(camera.getPermission());
      });
      return () => subscription.remove();
    }, [camera]),
  );

  return permission;
}
