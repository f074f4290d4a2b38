import { expect, type Page } from '@playwright/test';

import { getText } from './app';
import { findLayoutFaults } from './layoutFaults';
import { buildScaledTextCss, setFontScale } from './textScale';

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const MEDIUM_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const LARGE_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };
const LARGE_FONT_SCALE = 2;
const LAYOUT_DELAY_MS = 250;

type Phone = typeof MEDIUM_PHONE;

async function resizeViewport(page: Page, width: number, height: number) {
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Makes the viewport tall enough to show scrolling content, up to six screens of it. */
async function extendViewport(page: Page, { width, height }: Phone) {
  const overflowHeight = await page.evaluate(() => {
    const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document;
    const overflowHeights = [...root.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
  await resizeViewport(page, width, Math.min(height + overflowHeight, 6 * MEDIUM_PHONE.height));
}

/**
 * Saves the current state to screenshots/<name>/ on three phone sizes, at full length and at
 * 200% text size, and fails the test for each layout fault.
 */
export async function captureScreen(page: Page, name: string) {
  const devtools = await page.context().newCDPSession(page);

  async function emulatePhone({ width, height, insets }: Phone) {
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await resizeViewport(page, width, height);
  }

  async function saveVariant(variant: string) {
    await page.screenshot({ path: `screenshots/${name}/${variant}.png` });
    expect.soft(await findLayoutFaults(page), `${name}/${variant}`).toEqual([]);
  }

  for (const phone of [LARGE_PHONE, SMALL_PHONE, MEDIUM_PHONE]) {
    await emulatePhone(phone);
    await saveVariant(String(phone.width));
    if (phone === LARGE_PHONE) continue;
    await extendViewport(page, phone);
    await saveVariant(`${phone.width}-full`);
  }

  await setFontScale(page, LARGE_FONT_SCALE);
  await resizeViewport(page, MEDIUM_PHONE.width, MEDIUM_PHONE.height - 1);
  const scaledTextStyle = await page.addStyleTag({
    content: await buildScaledTextCss(page, LARGE_FONT_SCALE),
  });
  await extendViewport(page, MEDIUM_PHONE);
  await saveVariant('large-text');

  await scaledTextStyle.evaluate((element) => element.parentNode?.removeChild(element));
  await setFontScale(page, 1);
  await emulatePhone(LARGE_PHONE);
  await emulatePhone(MEDIUM_PHONE);
}

/** Waits for `text`, then captures the screen. */
export async function captureWithText(page: Page, text: string, name: string) {
  await expect(getText(page, text)).toBeVisible();
  await captureScreen(page, name);
}
