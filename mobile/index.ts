import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createHttpCatalogApi } from './src/services/httpCatalogApi';
import { deviceServices } from './src/services/native/deviceServices';
import { toastService } from './src/services/native/toast';
import type { Services } from './src/services/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL at build time, but was ${apiUrl}`);
}

const services: Services = {
  ...deviceServices,
  catalogApi: createHttpCatalogApi(apiUrl),
  toast: toastService,
};

registerRootComponent(() => createElement(App, { services }));
