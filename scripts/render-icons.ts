// Renders the icons and splash images in assets/ from assets/logo.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import playwrightConfig from '../playwright.config';

const SIZE_PIXELS = 1024;
const ACCENT = '#1D4ED8';
const DARK_ACCENT = '#8AB0FF';

const IMAGES = [
  { name: 'icon', color: 'white', background: ACCENT, scale: 0.68 },
  // Android keeps only a circle of 66/108 of this image. Its alpha is also the monochrome icon.
  { name: 'adaptive-icon', color: 'white', background: 'transparent', scale: 0.44 },
  { name: 'splash-light', color: ACCENT, background: 'transparent', scale: 0.6 },
  { name: 'splash-dark', color: DARK_ACCENT, background: 'transparent', scale: 0.6 },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: SIZE_PIXELS, height: SIZE_PIXELS } });

  for (const { name, color, background, scale } of IMAGES) {
    await page.setContent(`
      <body style="color: ${color}; background: ${background}">
        <div style="position: fixed; inset: 0; scale: ${scale}">${logo}</div>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
