import { type Page, test } from '@playwright/test';

import { durations } from '@/theme';

import { buildIncome, buildPay, buildProfile } from '../../test/support/factories';
import { MANCHESTER_PROFILE } from '../../test/support/sampleProfiles';
import type { StoredData } from '../../test/support/storedData';
import { getButton, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const JAKARTA_PROFILE = buildProfile({
  homePlaceId: 'jakarta',
  currency: 'IDR',
  income: buildIncome({
    pay: buildPay(250_000_000, { period: 'month', paymentsPerYear: 13 }),
    taxRate: 0.1,
    commuteMinDaily: 150,
  }),
});

const STATES: Record<string, StoredData> = {
  'my-view': { profile: buildProfile() },
  'my-view-range': { profile: MANCHESTER_PROFILE },
  'my-view-hidden': { profile: buildProfile(), areAmountsHidden: true },
  'my-view-long-values': { profile: JAKARTA_PROFILE },
  'my-view-lowest': {
    profile: buildProfile({
      adults: 1,
      children: 0,
      income: buildIncome({ pay: buildPay(1), weeklyHours: 100, commuteMinDaily: 240 }),
    }),
  },
  'my-view-highest': {
    profile: buildProfile({
      homePlaceId: 'mumbai',
      income: buildIncome({ pay: buildPay(100_000_000), weeklyHours: 1, remoteDaysWeek: 5 }),
    }),
  },
};

const FORMULA_BUTTONS = {
  'life-hour': /^Life-Hour:/,
  global: /^Global position:/,
  local: /^Local position:/,
  'buying-power': /^Buying Power:/,
  household: /^Household:/,
  'income-lens': /^Income Lens:/,
};

async function captureFormulaSheets(page: Page, namePrefix: string) {
  for (const [name, buttonName] of Object.entries(FORMULA_BUTTONS)) {
    await getButton(page, buttonName).click();
    await captureScreen(page, `${namePrefix}-${name}`);
    await getButton(page, 'Done').click();
    await getButton(page, 'Done').waitFor({ state: 'hidden' });
  }
}

for (const [name, storedData] of Object.entries(STATES)) {
  test(name, async ({ page }) => {
    await openApp(page, storedData);
    await page.waitForTimeout(durations.sceneFade);
    await captureScreen(page, name);

    await getButton(page, 'Share').click();
    await captureScreen(page, `${name}-share`);
  });
}

test('formula sheets', async ({ page }) => {
  await openApp(page, { profile: buildProfile() });
  await captureFormulaSheets(page, 'formula');
});

test('formula sheets with ranges and long values', async ({ page }) => {
  await openApp(page, { profile: JAKARTA_PROFILE });
  await captureFormulaSheets(page, 'formula-range');
});
