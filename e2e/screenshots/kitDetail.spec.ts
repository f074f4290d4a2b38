import { test } from '@playwright/test';

import { SAMPLE_TERMS } from '../../test/support/kitFactories';
import { getButton, getField } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { LONG_DECISION, openKitDetail } from '../support/kitDetail';

const DECISIONS = {
  'below-threshold': {},
  'above-threshold': { terms: SAMPLE_TERMS.sameTime },
  'pay-cut': { name: 'Four-day week', terms: SAMPLE_TERMS.shorterWeek },
  hourly: { name: 'Move to the depot', terms: SAMPLE_TERMS.hourly },
  long: LONG_DECISION,
  restored: { name: 'Restored kit', terms: null },
};

for (const [state, decision] of Object.entries(DECISIONS)) {
  test(state, async ({ page }) => {
    await openKitDetail(page, decision);
    await captureScreen(page, `kit-detail-${state}`);
  });
}

test('amounts hidden', async ({ page }) => {
  await openKitDetail(page, {}, { notes: { comparablePay: 'Two ads at $60,000' } });
  await getButton(page, 'Hide amounts').click();
  await captureScreen(page, 'kit-detail-hidden');
});

test('notes and plan', async ({ page }) => {
  await openKitDetail(page);
  await getField(page, /^Who makes the decision/).fill(
    'Dana, with finance. Budgets close on 15 March.',
  );
  await getField(page, 'Your plan').fill('Thank Dana for the offer.\nName my figure, then listen.');
  await getButton(page, 'Export PDF').scrollIntoViewIfNeeded();
  await captureScreen(page, 'kit-detail-plan');

  await getField(page, /^Apart from pay/).fill('More leave and a training budget. '.repeat(7));
  await getButton(page, 'Export PDF').click();
  await captureScreen(page, 'kit-detail-too-long');
});
