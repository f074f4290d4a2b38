import { act, screen } from '@testing-library/react-native';

import { updateProfile } from '@/store/profileStore';

import { expectAccessibleControls } from '../support/accessibility';
import { buildHomeOffer, buildRangeOffer } from '../support/decisionFactories';
import {
  buildIncome,
  buildKit,
  buildPay,
  buildProfile,
  buildRaiseDecision,
} from '../support/factories';
import { buildOfferDecision } from '../support/placeFactories';
import { openTab, pressControl, renderApp } from '../support/renderApp';
import type { StoredData } from '../support/storedData';

const raise = buildRaiseDecision();

async function openDecide(storedData: StoredData) {
  await renderApp({ profile: buildProfile(), ...storedData });
  await openTab('Decide');
}

function getCardLabels(): string[] {
  return screen
    .getAllByRole('button', { name: / · / })
    .map(({ props }) => props.accessibilityLabel);
}

test('without decisions, the list says how to add one', async () => {
  await openDecide({});

  expect(screen.getByRole('heading', { name: 'No decisions yet' })).toBeOnTheScreen();
});

test.each([
  {
    decision: raise,
    expected:
      'Team lead raise, Saved, Raise · $50,000 to $55,000, Real Raise +4.8%, Life-Hour −1.6%, Time a year +240\u00A0h',
  },
  {
    decision: buildHomeOffer(),
    expected:
      'Studio offer, Saved, Offer · $62,000, Money +24%, Life-Hour +10.2%, Time a year +256\u00A0h',
  },
])('a saved $decision.type shows its result', async ({ decision, expected }) => {
  await openDecide({ decisions: [decision] });

  expect(getCardLabels()).toEqual([expected]);
});

test('an offer in an unprofiled place shows a range with no verified data', async () => {
  await openDecide({ decisions: [buildRangeOffer()] });

  expect(getCardLabels()[0]).toContain('Money 0% to +34%');
  expect(screen.getByText('no verified data')).toBeOnTheScreen();
});

describe.each([
  {
    status: 'Draft',
    expectedText: 'With raise',
    storedData: { decisions: [{ ...raise, terms: null }] },
  },
  { status: 'Saved', expectedText: 'With raise', storedData: { decisions: [raise] } },
  {
    status: 'Saved',
    expectedText: 'What numbers cannot tell you',
    storedData: { decisions: [buildHomeOffer()] },
  },
  {
    status: 'Purchase pending',
    expectedText: 'This kit is for',
    storedData: { decisions: [raise], pendingDecisionIds: [raise.id] },
  },
  {
    status: 'Kit purchased',
    expectedText: 'Your pay ladder',
    storedData: { decisions: [raise], kits: [buildKit(raise.id)] },
  },
])('a decision with the status $status', ({ status, expectedText, storedData }) => {
  test(`opens the screen that shows "${expectedText}"`, async () => {
    await openDecide(storedData);

    await pressControl(new RegExp(`, ${status}, `));

    expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

test.each([
  {
    field: 'income',
    changes: { income: buildIncome({ pay: buildPay(99_000), taxRate: 0.4, weeklyHours: 20 }) },
  },
  { field: 'home', changes: { homePlaceId: 'jakarta' } },
  { field: 'currency', changes: { currency: 'JPY' } },
  { field: 'household', changes: { adults: 1, children: 4 } },
])('editing the $field leaves every saved result unchanged', async ({ changes }) => {
  await openDecide({
    decisions: [raise, buildHomeOffer(), buildOfferDecision(), buildRangeOffer()],
  });
  const expectedLabels = getCardLabels();

  await act(() => updateProfile(changes));
  screen.unmount();
  await renderApp();
  await openTab('Decide');

  expect(getCardLabels()).toEqual(expectedLabels);
});

test('only the first cards of 1,000 decisions are rendered', async () => {
  await openDecide({ decisions: Array.from({ length: 1_000 }, () => buildRaiseDecision()) });

  expect(getCardLabels().length).toBeLessThanOrEqual(10);
});

test('hidden amounts appear in no text or label', async () => {
  await openDecide({ decisions: [raise, buildHomeOffer()], areAmountsHidden: true });

  expect(screen.queryByText(/\$\d/)).toBeNull();
  expect(screen.queryByLabelText(/\$\d/)).toBeNull();
});

test('every control has a role and a label', async () => {
  await openDecide({ decisions: [raise, buildRaiseDecision({ isArchived: true })] });

  expectAccessibleControls();
});
