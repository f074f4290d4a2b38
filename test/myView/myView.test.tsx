import { screen } from '@testing-library/react-native';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { buildIncome, buildPay, buildProfile } from '../support/factories';
import { pressControl, renderApp } from '../support/renderApp';
import { MANCHESTER_PROFILE } from '../support/sampleProfiles';

describe('without an income', () => {
  beforeEach(() => renderApp({ profile: buildProfile({ income: null }) }));

  test('prompts for one', () => {
    expect(screen.getByRole('heading', { name: 'Add your income to begin.' })).toBeOnTheScreen();
  });

  test('shows no number', () => {
    expect(screen.queryAllByText(/\d/)).toHaveLength(0);
  });

  test('labels every control', () => {
    expectAccessibleControls();
  });
});

describe('with $60,000 in New York', () => {
  beforeEach(() => renderApp({ profile: buildProfile() }));

  test.each([
    /^Life-Hour: \$22\.06\. A workday has 8\sh of work and 30 min of commute/,
    /^Global position: Top 17% of modelled earners worldwide/,
    /^Local position: Above 37 in 100 modelled earners in New York/,
    /^Buying Power: 87 /,
    /^Household: 48 Buying Power for 2 adults and 1 child/,
    /^120 hours a year commuting\. Work alone comes to \$23\.44/,
  ])('has the figure %s', (name) => {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test.each(['High confidence', 'Data year 2024', 'model', '$46,100 to $125,400', '€46,800'])(
    'shows "%s"',
    (text) => {
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('switches the curve to the local position', async () => {
    await pressControl('Local', 'radio');

    expect(
      screen.getByRole('img', { name: /in New York\. You: Above 37 in 100/ }),
    ).toBeOnTheScreen();
  });

  test('hides every amount from text and labels', async () => {
    await pressControl('Hide amounts');

    expect(screen.queryAllByText(/[$€£¥₹]\d/)).toHaveLength(0);
    expect(screen.queryAllByLabelText(/[$€£¥₹]\d/)).toHaveLength(0);
  });

  test('announces Life-Hour', () => {
    expect(getAnnouncements()).toContain('Life-Hour: $22.06');
  });

  test('labels every control', () => {
    expectAccessibleControls();
  });
});

describe('with £38,000 in Manchester', () => {
  beforeEach(() => renderApp({ profile: MANCHESTER_PROFILE }));

  test.each([
    /^Life-Hour: £13\.97\./,
    /^Global position: Top 14–21%/,
    /^Local position: Above 24–79 in 100 modelled earners \(United Kingdom, national figures\)/,
    /^Buying Power: 73 to 98 /,
  ])('has the figure %s', (name) => {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test.each([
    /^Low confidence$/,
    /^Manchester has no verified data/,
    /^1 GBP = 1\.317 USD \(2025 average\)/,
  ])('shows %s', (text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('invites typical local pay, because the position range is wider than 40 points', () => {
    expect(screen.getByRole('button', { name: 'Enter typical local pay' })).toBeOnTheScreen();
  });
});

test('a narrow position range does not invite typical local pay', async () => {
  const homeAssumptions = {
    placeId: 'manchester',
    priceFactor: { min: 0.9, max: 1.2 },
    medianIncome: { min: 34_000, max: 38_000 },
  };

  await renderApp({ profile: { ...MANCHESTER_PROFILE, homeAssumptions } });

  expect(screen.queryByRole('button', { name: 'Enter typical local pay' })).toBeNull();
});

test('a profile of low confidence adds a warning', async () => {
  await renderApp({ profile: buildProfile({ homePlaceId: 'mumbai' }) });

  expect(screen.getByText(/^Median pay in Mumbai is modelled, not measured/)).toBeOnTheScreen();
});

test('a household of one has no household figure', async () => {
  await renderApp({ profile: buildProfile({ adults: 1, children: 0 }) });

  expect(screen.queryByRole('button', { name: /^Household:/ })).toBeNull();
});

test.each([
  { amount: 1, expected: /position: Bottom 1% of/ },
  { amount: 100_000_000, expected: /position: Top 0\.1% of/ },
])('an income of $amount gives both positions a bounded label', async ({ amount, expected }) => {
  await renderApp({ profile: buildProfile({ income: buildIncome({ pay: buildPay(amount) }) }) });

  expect(screen.getAllByRole('button', { name: expected })).toHaveLength(2);
});

test('yen have no decimals on the dial', async () => {
  const income = buildIncome({ pay: buildPay(5_000_000), taxRate: 0.2 });

  await renderApp({ profile: buildProfile({ homePlaceId: 'tokyo', currency: 'JPY', income }) });

  expect(screen.getByText('¥1,961')).toBeOnTheScreen();
});
