import type { Page } from '@playwright/test';

/** A browser has no system font size, so the preview's bundle is given another `fontScale`. */
export async function reportFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}

/** Enlarges the text on screen as a phone does. Icons and the tab bar keep their size. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const selector = ':is([dir=auto], input, select):not([data-scaled], [role=tab][aria-label] *)';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (!fontFamily.includes('Inter')) continue;

      element.dataset.scaled = '';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}
