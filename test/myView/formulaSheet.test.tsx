import { screen } from '@testing-library/react-native';

import { expectAccessibleControls } from '../support/accessibility';
import { buildIncome, buildPay, buildProfile } from '../support/factories';
import { pressControl, renderApp } from '../support/renderApp';
import { MANCHESTER_PROFILE } from '../support/sampleProfiles';

describe.each([
  {
    figure: /^Life-Hour:/,
    expected: 'Your Life-Hour: $60,000 × (1 − 25%), divided by 1,920 h + 120 h, gives $22.06',
  },
  {
    figure: /^Global position:/,
    expected: 'Your global position: $60,000, divided by 1.126, gives Top 17%',
  },
  {
    figure: /^Local position:/,
    expected: 'Your local position: $60,000, divided by $76,100, gives Above 37 in 100',
  },
  {
    figure: /^Buying Power:/,
    expected: 'Your Buying Power: $45,000 × 100, divided by 1.126 × $46,101, gives 87',
  },
  {
    figure: /^Household:/,
    expected:
      'Household-adjusted Buying Power: $45,000 × 100, divided by 1.126 × $46,101 × 1.8, gives 48',
  },
  { figure: /^Income Lens:/, expected: 'Times the median: $60,000, divided by $76,100, gives 0.8' },
])('the sheet of $figure', ({ figure, expected }) => {
  test('uses the numbers of the user', async () => {
    await renderApp({ profile: buildProfile() });

    await pressControl(figure);

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  test('has no amount while amounts are hidden', async () => {
    await renderApp({ profile: MANCHESTER_PROFILE, areAmountsHidden: true });

    await pressControl(figure);

    expect(screen.queryAllByText(/[$£]\d/)).toHaveLength(0);
    expect(screen.queryAllByLabelText(/[$£]\d/)).toHaveLength(0);
  });
});

test.each([
  { figure: /^Global position:/, expected: '83.1 in 100' },
  { figure: /^Local position:/, expected: '37.4 in 100' },
])('the sheet of $figure gives the rank to one decimal', async ({ figure, expected }) => {
  await renderApp({ profile: buildProfile() });

  await pressControl(figure);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  {
    pay: buildPay(4_000, { period: 'month', paymentsPerYear: 13 }),
    expected: '$4,000 × 13 payments',
  },
  { pay: buildPay(28.5, { period: 'hour' }), expected: '$28.50 × 40 h × 52 paid weeks' },
])(
  'the Life-Hour sheet derives annual pay from pay by the $pay.period',
  async ({ pay, expected }) => {
    await renderApp({ profile: buildProfile({ income: buildIncome({ pay }) }) });

    await pressControl(/^Life-Hour:/);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('the household sheet adds the pay of other adults', async () => {
  await renderApp({
    profile: buildProfile({ income: buildIncome({ otherAdultsNetIncome: 30_000 }) }),
  });

  await pressControl(/^Household:/);

  expect(screen.getByText('Yours + $30,000 from other adults')).toBeOnTheScreen();
});

describe('the global position sheet', () => {
  beforeEach(async () => {
    await renderApp({ profile: MANCHESTER_PROFILE });
    await pressControl(/^Global position:/);
  });

  test('says that household surveys rank the income higher', () => {
    expect(screen.getByText(/Household surveys.*rank the same income higher/)).toBeOnTheScreen();
  });

  test('lists the exchange rate with its year', () => {
    expect(screen.getByText('1 GBP = 1.317 USD (2025 average)')).toBeOnTheScreen();
  });

  test('labels every control', () => {
    expectAccessibleControls();
  });

  test('closes with Done', async () => {
    await pressControl('Done');

    expect(screen.queryByText('How this is calculated')).toBeNull();
  });
});
