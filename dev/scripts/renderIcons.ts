// Renders the PNG files in mobile/assets from logo.svg.
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { findChromium } from './chromium';
import { repositoryRoot } from './paths';

interface IconVariant {
  fileName: string;
  /** Width of the logo's view box, as a percentage of the image. */
  logoPercent: number;
  css: string;
}

const imageSize = 1024;
const assetDirectory = path.join(repositoryRoot, 'mobile', 'assets');

// Android shows only a centred circle of 61% of an adaptive icon, and 66% of a splash icon.
const variants: IconVariant[] = [
  { fileName: 'icon.png', logoPercent: 94, css: 'body { background: #1F6F35 }' },
  { fileName: 'adaptive-icon.png', logoPercent: 62, css: '' },
  { fileName: 'adaptive-icon-monochrome.png', logoPercent: 62, css: '#hop { stroke: #FFFFFF }' },
  { fileName: 'splash-light.png', logoPercent: 100, css: '#tag { fill: #1F6F35 }' },
  { fileName: 'splash-dark.png', logoPercent: 100, css: '#tag { fill: #F2EDE2 }' },
];

async function renderIcons(): Promise<void> {
  const logo = await readFile(path.join(assetDirectory, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: imageSize, height: imageSize } });
  for (const { fileName, logoPercent, css } of variants) {
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center }
        svg { width: ${logoPercent}vw }
        ${css}
      </style>
      ${logo}`);
    await page.screenshot({ path: path.join(assetDirectory, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
