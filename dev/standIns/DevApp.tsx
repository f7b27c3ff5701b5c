import { isDevice } from 'expo-device';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../../mobile/src/App';
import { deviceServices } from '../../mobile/src/services/native/deviceServices';
import type { Services } from '../../mobile/src/services/services';
import { browserServices } from './browserServices';
import { demoCamera } from './demoCamera';
import { createDevCatalogApi } from './devCatalogApi';
import { inAppToast, ToastHost } from './inAppToast';

const isBrowser = Platform.OS === 'web';

const services: Services = {
  ...deviceServices,
  ...(isBrowser && browserServices),
  camera: isDevice && !isBrowser ? deviceServices.camera : demoCamera,
  catalogApi: createDevCatalogApi(),
  toast: inAppToast,
};

export function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <ToastHost />
    </>
  );
}
