import { test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { expect } from '@playwright/test';

export const test = baseTest.extend<{ app: AppDriver }>({
  app: ({ page }, provide) => provide(new AppDriver(page)),
});
