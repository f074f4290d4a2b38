import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { type BrowserContext, expect, test } from '@playwright/test';

import {
  buildIncome,
  buildPay,
  buildProfile,
  buildRaiseDecision,
} from '../../test/support/factories';
import { getButton, getText, openApp, openDecision } from '../support/app';
import { downloadShareCard } from '../support/share';

async function hashSharedImage(context: BrowserContext, grossIncome: number) {
  const page = await context.newPage();
  await openApp(page, {
    profile: buildProfile({ income: buildIncome({ pay: buildPay(grossIncome) }) }),
  });
  await getButton(page, 'Share').click();
  const download = await downloadShareCard(page);
  const image = await readFile(await download.path());
  await page.close();
  return createHash('sha256').update(image).digest('hex');
}

test('the shared image depends on the income bucket, not on the income', async ({ context }) => {
  const imageHash = await hashSharedImage(context, 60_000);

  expect(await hashSharedImage(context, 48_123)).toBe(imageHash);
  expect(await hashSharedImage(context, 70_000)).not.toBe(imageHash);
});

test('a raise card shows percentage bands and no amount', async ({ page }) => {
  const decision = buildRaiseDecision();
  await openApp(page, { profile: buildProfile(), decisions: [decision] });
  await openDecision(page, decision.name);

  await getButton(page, /^Share/).click();

  await expect(getText(page, '0% to +5%')).toBeVisible();
  await expect(getText(page, '+10% to +15%')).toBeVisible();
  await expect(getText(page, '−10% to −5%')).toBeVisible();
  await expect(getText(page, '$')).toHaveCount(0);
});
