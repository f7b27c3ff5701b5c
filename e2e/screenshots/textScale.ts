import type { Page } from '@playwright/test';

/** A browser has no system font size, so the preview's bundle is given another `fontScale`. */
export async function reportFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}

interface Fiber {
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/** Enlarges the text on screen as a phone does, up to each text's `maxFontSizeMultiplier`. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((requestedScale) => {
    const selector = ':is([dir=auto], [dir=auto] > span, input, select):not([data-scaled])';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (!fontFamily.includes('Inter')) continue;

      // react-native-web drops the limit, so it is read from React's tree.
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      let scale = requestedScale;
      for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
        scale = Math.min(scale, fiber.memoizedProps?.maxFontSizeMultiplier ?? scale);
      }
      element.dataset.scaled = '';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}
