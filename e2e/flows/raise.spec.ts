import { expect, type Page, test } from '@playwright/test';

import { fillFields, getButton, getField, getText, openApp, openDecision } from '../support/app';
import { findLayoutFaults } from '../support/layoutFaults';
import { completeOnboarding } from '../support/onboarding';
import { openRaiseTest } from '../support/raise';

async function openFirstIncomeForm(page: Page, placeName: string) {
  await openApp(page);
  await completeOnboarding(page, placeName);
  await getButton(page, 'Add income').click();
}

async function pressRepeatedly(page: Page, name: string, pressCount: number) {
  for (let count = 0; count < pressCount; count += 1) await getButton(page, name).click();
}

test.describe('on a British phone', () => {
  test.use({ locale: 'en-GB' });

  test('a shift worker tests a five-day offer, saves it and reopens it', async ({ page }) => {
    await openFirstIncomeForm(page, 'Manchester');
    await fillFields(page, {
      'Income before tax': '£38,000',
      'Work hours': '37.5',
      'Round-trip commute': '70',
    });
    await pressRepeatedly(page, 'Decrease Workdays', 2);
    await getButton(page, 'Work it out from my take-home pay').click();
    await fillFields(page, { 'Take-home pay': '2375' });
    await getButton(page, 'Use 25%').click();
    await getButton(page, 'Save').click();
    // 28,500 ÷ (1,800 + 168)
    await expect(getText(page, '£14.48')).toBeVisible();

    await openRaiseTest(page);
    await getField(page, 'Income with raise').click();
    await page.keyboard.type('40,000');
    await expect(page.getByLabel('Headline: +5.3%')).toBeInViewport();
    await pressRepeatedly(page, 'Increase Workdays with raise', 2);
    await expect(getText(page, 'More pay, less for each hour')).toBeVisible();

    await getButton(page, 'Save as decision').click();
    await fillFields(page, { Name: 'Day clinic' });
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Saved')).toBeVisible();

    await page.reload();
    await openDecision(page, 'Day clinic');
    // 30,000 ÷ (1,800 + 280)
    await expect(page.getByLabel('Life-Hour: £14.48 today, £14.42 with the raise')).toBeVisible();
  });
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('a hybrid worker tests a return to the office for 5%, and keeps a draft', async ({
    page,
  }) => {
    await openFirstIncomeForm(page, 'Berlin');
    await fillFields(page, {
      'Income before tax': '60.000',
      'Round-trip commute': '90',
      'Tax rate': '35',
    });
    await pressRepeatedly(page, 'Increase Remote days', 3);
    await pressRepeatedly(page, 'Increase Children', 2);
    await getButton(page, 'Save').click();
    await expect(getText(page, '18,90 €')).toBeVisible();

    await openRaiseTest(page);
    await page.getByRole('radio', { name: '+5 %' }).click();
    await pressRepeatedly(page, 'Decrease Remote days with raise', 3);
    await fillFields(page, { Inflation: '2' });
    await expect(getText(page, 'Real Raise of +2,9 %')).toBeVisible();
    await expect(getText(page, '17,96 €')).toBeVisible();

    await getButton(page, 'Back').click();
    await openDecision(page, 'Pay review');
    await expect(getField(page, 'Income with raise')).toHaveValue('63.000');
  });
});

test.describe('on a 320-point Indonesian phone', () => {
  test.use({ locale: 'id-ID', viewport: { width: 320, height: 568 } });

  test('no digit of a rupiah income is clipped', async ({ page }) => {
    await openFirstIncomeForm(page, 'Jakarta');
    await fillFields(page, { 'Income before tax': 'Rp 300.000.000', 'Tax rate': '10' });
    await expect.poll(() => findLayoutFaults(page)).toEqual([]);

    await getButton(page, 'Save').click();
    await expect(getText(page, 'Rp 132.353')).toBeVisible();
    await expect.poll(() => findLayoutFaults(page)).toEqual([]);
  });
});
