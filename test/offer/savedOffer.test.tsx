import { screen } from '@testing-library/react-native';

import { decisionStore } from '@/store/decisionStore';

import { buildIncome, buildPay, buildProfile } from '../support/factories';
import {
  buildBaseline,
  buildJakartaProfile,
  buildOfferDecision,
  buildOfferTerms,
} from '../support/placeFactories';
import { chooseOfferPlace } from '../support/places';
import { fillField, openTab, pressControl, renderApp } from '../support/renderApp';

async function renderSavedOffer(profile = buildProfile()) {
  await renderApp({ profile, decisions: [buildOfferDecision()] });
  await openTab('Decide');
  await pressControl(/^Studio offer/);
}

describe('a new offer of €70,000 in Berlin', () => {
  beforeEach(async () => {
    await renderApp({ profile: buildProfile() });
    await openTab('Decide');
    await pressControl('Read an offer');
    await chooseOfferPlace('Berlin');
    await fillField('Pay before tax', '70000');
  });

  test('is saved with its ticks and a copy of today’s job', async () => {
    await pressControl('Visa', 'checkbox');

    await pressControl('Save as decision');
    await pressControl('Save');

    expect(decisionStore.getState().decisions).toMatchObject([
      {
        name: 'Offer in Berlin',
        baseline: buildBaseline(),
        terms: buildOfferTerms(),
        checkedFactors: ['visa'],
      },
    ]);
  });

  test('is kept as a draft across a restart when the user leaves it unfinished', async () => {
    await fillField('Work hours', '4x');
    await pressControl('Back');

    screen.unmount();
    await renderApp();
    await openTab('Decide');
    await pressControl(/^Offer in Berlin, Draft/);

    expect(screen.getByLabelText('Work hours')).toHaveDisplayValue('4x');
  });

  test('takes the name of its new place when it is reopened as a draft', async () => {
    await pressControl('Back');
    await pressControl(/^Offer in Berlin, Draft/);

    await chooseOfferPlace('Lisbon');
    await pressControl('Back');

    expect(decisionStore.getState().decisions).toMatchObject([{ name: 'Offer in Lisbon' }]);
  });

  test('keeps a name that the user gave its draft when the place changes', async () => {
    for (const label of ['Back', 'Options for Offer in Berlin', 'Rename'])
      await pressControl(label);
    await fillField('Name', 'Studio');
    await pressControl('Save');
    await pressControl(/^Studio, Draft/);

    await chooseOfferPlace('Lisbon');
    await pressControl('Back');

    expect(decisionStore.getState().decisions).toMatchObject([{ name: 'Studio' }]);
  });
});

describe('a saved offer', () => {
  test('keeps its result after the income, home and currency change', async () => {
    await renderSavedOffer(buildJakartaProfile());

    expect(screen.getByText('+$22,238')).toBeOnTheScreen();
  });

  test('takes the current income on request', async () => {
    await renderSavedOffer(buildProfile({ income: buildIncome({ pay: buildPay(80_000) }) }));

    await pressControl('Use my current details');

    expect(screen.getByText('+$7,238')).toBeOnTheScreen();
  });

  test('stores a tick at once', async () => {
    await renderSavedOffer();

    await pressControl('Team', 'checkbox');

    expect(decisionStore.getState().decisions).toMatchObject([{ checkedFactors: ['team'] }]);
  });

  test('is updated in place by "Save changes"', async () => {
    await renderSavedOffer();
    await fillField('Tax rate', '40');

    await pressControl('Save changes');

    expect(decisionStore.getState().decisions).toMatchObject([
      { name: 'Studio offer', terms: { taxRate: 0.4 } },
    ]);
  });

  test('opens the recovery screen when it lacks the prices that its place needs', async () => {
    const terms = buildOfferTerms({ placeId: 'montevideo', assumedRelativePrice: null });

    await renderApp({ profile: buildProfile(), decisions: [buildOfferDecision({ terms })] });

    expect(screen.getByText('Your saved data could not be read')).toBeOnTheScreen();
  });
});
