import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from './chromiumLaunchOptions';

const ICON_SIZE = 1024;

const ICONS = [
  { path: 'assets/icon.png', hasBackground: true, scale: 1 },
  // Android's masks keep only the central 66 / 108 of an adaptive icon.
  { path: 'assets/adaptive-icon.png', hasBackground: false, scale: 0.7 },
  // Android masks a splash icon to a circle, so the dial keeps its margin.
  { path: 'assets/splash-icon.png', hasBackground: false, scale: 1 },
];

async function generateIcons(): Promise<void> {
  const logoSvg = await readFile('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(chromiumLaunchOptions);
  try {
    const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
    for (const { path, hasBackground, scale } of ICONS) {
      await page.setContent(`
        <style>
          body { margin: 0 }
          svg { display: block; transform: scale(${scale}) }
          #background { visibility: ${hasBackground ? 'visible' : 'hidden'} }
        </style>
        ${logoSvg}`);
      await page.screenshot({ path, omitBackground: !hasBackground });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
