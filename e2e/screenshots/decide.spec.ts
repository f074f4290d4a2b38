import { type Page, test } from '@playwright/test';

import {
  buildDecisionProfile,
  buildHomeOffer,
  buildRangeOffer,
} from '../../test/support/decisionFactories';
import { buildKit, buildProfile, buildRaiseDecision } from '../../test/support/factories';
import { SAMPLE_TERMS } from '../../test/support/kitFactories';
import { buildJakartaProfile } from '../../test/support/placeFactories';
import type { StoredData } from '../../test/support/storedData';
import { getButton, openApp, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { LONG_DECISION } from '../support/kitDetail';

const raise = buildRaiseDecision();
const draft = buildRaiseDecision({ type: 'promotion', name: 'Spring promotion', terms: null });
const hourlyRaise = buildRaiseDecision({ name: 'Move to the depot', terms: SAMPLE_TERMS.hourly });
const FILLED = { decisions: [raise, buildHomeOffer(), draft], kits: [buildKit(raise.id)] };
const LONG = {
  profile: buildJakartaProfile(),
  decisions: [
    buildRaiseDecision({ ...LONG_DECISION, homePlaceId: 'jakarta' }),
    buildRangeOffer(),
    hourlyRaise,
  ],
  pendingDecisionIds: [hourlyRaise.id],
};
const SHARED_STATES = { filled: FILLED, long: LONG, hidden: { ...FILLED, areAmountsHidden: true } };
const COMPARE_STATES = {
  ...SHARED_STATES,
  range: { decisions: [raise, buildRangeOffer()] },
  moved: { profile: buildJakartaProfile(), decisions: [raise, buildHomeOffer()] },
  'moved-single': { profile: buildJakartaProfile(), decisions: [raise] },
  single: { decisions: [raise] },
  empty: { decisions: [draft] },
  'no-income': { profile: buildProfile({ income: null }), decisions: [raise] },
};

async function openDecide(page: Page, storedData: StoredData) {
  await openApp(page, { profile: buildDecisionProfile(), ...storedData });
  await openTab(page, 'Decide');
}

for (const [state, storedData] of Object.entries({ ...SHARED_STATES, empty: {} })) {
  test(`list ${state}`, async ({ page }) => {
    await openDecide(page, storedData);
    await captureScreen(page, `decide-${state}`);
  });
}

test('menu and archive', async ({ page }) => {
  await openDecide(page, FILLED);
  await getButton(page, 'Options for Team lead raise').click();
  await captureScreen(page, 'decide-menu');

  await getButton(page, 'Archive').click();
  await page.getByRole('radio', { name: 'Archived (1)' }).click();
  await captureScreen(page, 'decide-archived');
});

for (const action of ['Rename', 'Delete']) {
  test(action, async ({ page }) => {
    await openDecide(page, FILLED);
    await getButton(page, 'Options for Studio offer').click();
    await getButton(page, action).click();
    await page.getByRole('heading', { name: action }).waitFor();
    await captureScreen(page, `decide-${action.toLowerCase()}`);
  });
}

for (const [state, storedData] of Object.entries(COMPARE_STATES)) {
  test(`compare ${state}`, async ({ page }) => {
    await openDecide(page, storedData);
    await getButton(page, 'Compare').click();
    await captureScreen(page, `compare-${state}`);
  });
}
