import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createHttpCatalogApi } from './src/services/httpCatalogApi';
import { deviceServices } from './src/services/native/deviceServices';
import { toastService } from './src/services/native/toast';
import type { Services } from './src/services/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

const services: Services = {
  ...deviceServices,
  catalogApi: createHttpCatalogApi(apiUrl),
  toast: toastService,
};

registerRootComponent(() => createElement(App, { services }));
