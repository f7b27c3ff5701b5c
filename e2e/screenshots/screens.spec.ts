import path from 'node:path';

import { test } from '@playwright/test';

import { AppDriver } from '../support/AppDriver';
import { productScenes } from './productScenes';
import { tabScenes } from './tabScenes';
import { reportFontScale, scaleText } from './textScale';

const OUTPUT_DIRECTORY = path.join(__dirname, '../output/screenshots');
/** Covers a local response, the search debounce and the longest transition. */
const SETTLE_TIME_MS = 900;

const LARGE_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };
const MEDIUM_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 360, height: 640, insets: { top: 24, bottom: 0 } };

const VARIANTS = [
  { name: 'light', theme: 'light', language: 'en', phone: MEDIUM_PHONE, fontScale: 1 },
  { name: 'dark', theme: 'dark', language: 'en', phone: MEDIUM_PHONE, fontScale: 1 },
  { name: 'german-small', theme: 'light', language: 'de', phone: SMALL_PHONE, fontScale: 1 },
  { name: 'polish-large', theme: 'dark', language: 'pl', phone: LARGE_PHONE, fontScale: 1 },
  { name: 'german-130', theme: 'dark', language: 'de', phone: SMALL_PHONE, fontScale: 1.3 },
  { name: 'polish-130', theme: 'light', language: 'pl', phone: SMALL_PHONE, fontScale: 1.3 },
] as const;

for (const { name, theme, language, phone, fontScale } of VARIANTS) {
  test.describe(name, () => {
    test.use({ viewport: { width: phone.width, height: phone.height }, deviceScaleFactor: 2 });

    for (const [sceneName, runScene] of Object.entries({ ...tabScenes, ...productScenes })) {
      test(sceneName, async ({ page, context }) => {
        test.slow();
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
        if (fontScale !== 1) await reportFontScale(page, fontScale);

        await runScene(new AppDriver(page, { theme, language }), async (stateName) => {
          await page.getByRole('button').first().waitFor();
          await page.waitForTimeout(SETTLE_TIME_MS);
          if (fontScale !== 1) {
            await scaleText(page, fontScale);
            await page.waitForTimeout(SETTLE_TIME_MS);
          }
          const fileName = `${sceneName}-${stateName}.png`;
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, fileName) });
        });
      });
    }
  });
}
