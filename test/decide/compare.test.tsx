import { fireEvent, screen } from '@testing-library/react-native';

import { convertCurrency } from '@/calculations/currency';
import type { Decision } from '@/types/decision';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import {
  buildDecisionProfile,
  buildHomeOffer,
  buildRangeOffer,
} from '../support/decisionFactories';
import { buildIncome, buildPay, buildProfile, buildRaiseDecision } from '../support/factories';
import { buildJakartaProfile } from '../support/placeFactories';
import { fillField, openTab, pressControl, renderApp } from '../support/renderApp';

const raise = buildRaiseDecision();
const homeOffer = buildHomeOffer();
const rangeOffer = buildRangeOffer();

async function openCompare(decisions: Decision[], profile = buildDecisionProfile()) {
  await renderApp({ profile, decisions });
  await openTab('Decide');
  await pressControl('Compare');
}

async function chooseSecondDecision({ id }: Decision) {
  await pressControl(/^Second decision: /);
  fireEvent(screen.getByLabelText('Second decision'), 'valueChange', id);
  await pressControl('Choose');
}

describe('today, a raise and an offer', () => {
  beforeEach(() => openCompare([raise, homeOffer, rangeOffer]));

  test('have their Life-Hours in the label of the chart', () => {
    const name = 'Life-Hour. Today: $18.38. Team lead raise: $18.09. Studio offer: $20.25.';

    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test.each([
    'Take-home. Today: $37,500. Team lead raise: $41,250. Studio offer: $46,500.',
    'Time a year. Today: 2,040 h. Team lead raise: 2,280 h. Studio offer: 2,296 h.',
    'Real Raise or money change. Team lead raise: +4.8%. Studio offer: +24%.',
    'Life-Hour after inflation. Team lead raise: −6.3%.',
  ])('have the row "%s"', (label) => {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('have no winner', () => {
    expect(screen.queryByText(/best|better|worse|winner|recommend/i)).toBeNull();
  });

  test('have controls with a role and a label', () => expectAccessibleControls());

  test('show no amount while amounts are hidden', async () => {
    await pressControl('Hide amounts');

    expect(screen.queryByText(/\$\d/)).toBeNull();
    expect(screen.queryByLabelText(/\$\d/)).toBeNull();
  });

  test('choosing an offer in an unprofiled place shows ranges', async () => {
    await chooseSecondDecision(rangeOffer);

    // 30000 / 0.8 and 30000 / 0.6.
    expect(screen.getByLabelText(/Montevideo offer: \$37,500 to \$50,000/)).toBeOnTheScreen();
    expect(screen.getByText('no verified data')).toBeOnTheScreen();
  });

  test('choosing the decision of the other picker swaps the two', async () => {
    await chooseSecondDecision(raise);

    expect(getAnnouncements()).toContain('Comparing today with Studio offer and Team lead raise.');
  });
});

test('a raise is measured against the current income and tax rate', async () => {
  await openCompare(
    [raise],
    buildProfile({ income: buildIncome({ pay: buildPay(55_000), taxRate: 0.4 }) }),
  );

  expect(
    screen.getByLabelText('Take-home. Today: $33,000. Team lead raise: $33,000.'),
  ).toBeOnTheScreen();
});

test('a decision in another currency is converted, with the rate stated', async () => {
  const expectedIncome = Math.round(convertCurrency(55_000, 'EUR', 'USD')).toLocaleString('en-US');

  await openCompare([buildRaiseDecision({ currency: 'EUR' })]);

  expect(screen.getByText(`$${expectedIncome}`)).toBeOnTheScreen();
  expect(screen.getByText(/Converted at 1 EUR = /)).toBeOnTheScreen();
});

describe('a New York raise after a move to Jakarta', () => {
  beforeEach(() => openCompare([raise, homeOffer], buildJakartaProfile()));

  test('has no price-adjusted figure, Life-Hour or change', () => {
    const rowLabels = screen
      .getAllByLabelText(/\. Team lead raise: /)
      .map(({ props }) => props['aria-label'].split('.')[0]);

    expect(rowLabels).toEqual([
      'Income',
      'Take-home',
      'Hours a week',
      'Commute',
      'Days on site',
      'Time a year',
    ]);
  });

  test('keeps its own tax rate', () => {
    const expected = Math.round(convertCurrency(41_250, 'USD', 'IDR')).toLocaleString('en-US');

    expect(screen.getByText(`IDR ${expected}`)).toBeOnTheScreen();
  });

  test('has a notice that says why', () => {
    expect(screen.getByText('A raise from New York shows pay and hours only')).toBeOnTheScreen();
  });
});

test('a raise has no change after a move within one currency', async () => {
  const lisbonRaise = buildRaiseDecision({ homePlaceId: 'lisbon', currency: 'EUR' });

  await openCompare([lisbonRaise], buildProfile({ homePlaceId: 'berlin', currency: 'EUR' }));

  expect(screen.getByText('€55,000')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Real Raise\./)).toBeNull();
});

test('a second decision gets a column after the only picker was confirmed', async () => {
  await openCompare([raise]);
  await pressControl(/^First decision: /);
  await pressControl('Choose');

  await pressControl('Test a raise');
  await fillField('Income with raise', '58000');
  for (const label of ['Save as decision', 'Save', 'Back']) await pressControl(label);

  expect(screen.getByRole('button', { name: /^Second decision: Pay review/ })).toBeOnTheScreen();
});

test('archived decisions are not compared by default', async () => {
  await openCompare([{ ...rangeOffer, isArchived: true }, raise, homeOffer]);

  expect(getAnnouncements()).toContain('Comparing today with Team lead raise and Studio offer.');
});

test('drafts alone give the empty state', async () => {
  await openCompare([{ ...raise, terms: null }]);

  expect(screen.getByRole('heading', { name: 'Nothing to compare yet' })).toBeOnTheScreen();
});

test('without an income, Compare asks for it', async () => {
  await openCompare([raise], buildProfile({ income: null }));

  expect(screen.getByRole('button', { name: 'Add your income' })).toBeOnTheScreen();
});
