import { test } from '@playwright/test';

import { buildIncome, buildPay, buildProfile } from '../../test/support/factories';
import { buildJakartaProfile, buildOfferDecision } from '../../test/support/placeFactories';
import { getButton, getField, openApp, openDecision } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { choosePlace, getPlaceSearchField, openOfferReader } from '../support/places';

const income = buildIncome({ pay: buildPay(50_000) });

test('an offer before an income is entered', async ({ page }) => {
  await openApp(page, { profile: buildProfile({ income: null }) });
  await openOfferReader(page);
  await captureScreen(page, 'offer-no-income');
});

test('an offer at home', async ({ page }) => {
  await openApp(page, { profile: buildProfile({ income }) });
  await openOfferReader(page);
  await captureScreen(page, 'offer-empty');

  await getField(page, 'Pay before tax').fill('62000');
  await getField(page, 'Work hours').fill('42');
  await getField(page, 'Round-trip commute').fill('70');
  await captureScreen(page, 'offer-filled');

  await getField(page, 'Work hours').fill('120');
  await getButton(page, 'Days and tax').click();
  await captureScreen(page, 'offer-invalid');
});

test('an offer between two places without a profile', async ({ page }) => {
  await openApp(page, { profile: buildJakartaProfile() });
  await openOfferReader(page);
  await choosePlace(page, 'Place', 'Singapore');
  await getField(page, 'Pay before tax').fill('84000');
  await getField(page, 'Tax rate').fill('10');
  await getButton(page, 'Start from national averages').click();
  await captureScreen(page, 'offer-range');

  await getButton(page, 'Hide amounts').click();
  await captureScreen(page, 'offer-hidden');
});

test('an offer that could go either way', async ({ page }) => {
  await openApp(page, {
    profile: buildProfile({ homePlaceId: 'manchester', currency: 'GBP', income }),
  });
  await openOfferReader(page);
  await choosePlace(page, 'Place', 'London');
  await getField(page, 'Pay before tax').fill('52000');
  await captureScreen(page, 'offer-either-way');

  await getButton(page, /^Place:/).click();
  await getPlaceSearchField(page).fill('Atlantis');
  await captureScreen(page, 'offer-place-not-found');
});

test('a saved offer after the income changed', async ({ page }) => {
  const decision = buildOfferDecision({ checkedFactors: ['team', 'visa'] });
  await openApp(page, { profile: buildProfile({ income }), decisions: [decision] });
  await openDecision(page, 'Studio offer');
  await captureScreen(page, 'offer-saved');
});
