import { useEffect } from 'react';

import type {
  CameraPermission,
  CameraService,
  ScannerProps,
} from '../../mobile/src/services/services';

interface FakeCamera extends CameraService {
  permission: CameraPermission;
  /** What the user answers while the permission is undetermined. */
  promptAnswer: CameraPermission;
  /** The props of the mounted scanner, or null while the camera is released. */
  scanner: ScannerProps | null;
}

export function createFakeCamera(): FakeCamera {
  function FakeScanner(props: ScannerProps): null {
    useEffect(() => {
      camera.scanner = props;
      return () => {
        camera.scanner = null;
      };
    }, [props]);
    return null;
  }

  const camera: FakeCamera = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    scanner: null,
    Scanner: FakeScanner,
    getPermission: async () => camera.permission,
    async requestPermission() {
      if (camera.permission === 'undetermined') camera.permission = camera.promptAnswer;
      return camera.permission;
    },
  };
  return camera;
}
