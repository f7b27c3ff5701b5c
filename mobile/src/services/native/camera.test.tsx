import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { cameraService } from './camera';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

function renderScanner(isTorchOn = false) {
  const handlers = { onRead: jest.fn(), onError: jest.fn() };
  render(<cameraService.Scanner isTorchOn={isTorchOn} {...handlers} />);
  return { ...handlers, viewProps: screen.UNSAFE_getByType(CameraView).props };
}

test('the camera reads EAN-13, EAN-8 and UPC-A', () => {
  expect(renderScanner().viewProps.barcodeScannerSettings).toEqual({
    barcodeTypes: ['ean13', 'ean8', 'upc_a'],
  });
});

test('autofocus is unset, since "on" locks the focus', () => {
  expect(renderScanner().viewProps).not.toHaveProperty('autofocus');
});

test.each([true, false])('the torch follows isTorchOn=%s', (isTorchOn) => {
  expect(renderScanner(isTorchOn).viewProps.enableTorch).toBe(isTorchOn);
});

test('a read passes its data on, whatever its type says', () => {
  const { viewProps, onRead } = renderScanner();

  viewProps.onBarcodeScanned({ type: 'ean13', data: '793002340662' });

  expect(onRead.mock.calls).toEqual([['793002340662']]);
});

test('a mount error is reported', () => {
  const { viewProps, onError } = renderScanner();

  viewProps.onMountError({ message: 'The camera is in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('getPermission returns the status without a prompt', async () => {
  (Camera.getCameraPermissionsAsync as jest.Mock).mockResolvedValue({ status: 'undetermined' });

  expect(await cameraService.getPermission()).toBe('undetermined');
});

test('requestPermission returns the answer to the prompt', async () => {
  (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ status: 'denied' });

  expect(await cameraService.requestPermission()).toBe('denied');
});
