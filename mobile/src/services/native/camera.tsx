import { Camera, CameraView, type BarcodeSettings, type PermissionResponse } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPermission, CameraService, ScannerProps } from '../services';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a'] };

function CameraScanner({ isTorchOn, onRead, onError }: ScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={onError}
    />
  );
}

function getStatus(response: PermissionResponse): CameraPermission {
  return response.status;
}

export const cameraService: CameraService = {
  Scanner: CameraScanner,
  getPermission: () => Camera.getCameraPermissionsAsync().then(getStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(getStatus),
};
