import { screen } from '@testing-library/react-native';

import { openIncomeForm } from './openIncomeForm';
import { setDeviceLocale } from '../support/deviceLocale';
import { fillField, openTab, pressControl } from '../support/renderApp';

async function saveIncome(amount: string, taxRate = '25') {
  await fillField('Income before tax', amount);
  await fillField('Tax rate', taxRate);
  await pressControl('Save');
}

test('a German phone gives the same Life-Hour after saving, reopening and saving', async () => {
  setDeviceLocale('de-DE');
  await openIncomeForm({ homePlaceId: 'berlin', currency: 'EUR' });
  await fillField('Work hours', '38,5');
  await saveIncome('60.000');

  await pressControl('Edit');
  await pressControl('Save');

  expect(screen.getByText('22,87 €')).toBeVisible();
});

test('a German phone reads hours typed with a period', async () => {
  setDeviceLocale('de-DE');
  await openIncomeForm({ homePlaceId: 'berlin', currency: 'EUR' });

  await fillField('Work hours', '38.5');
  await saveIncome('60.000');

  expect(screen.getByText('22,87 €')).toBeVisible();
});

test('a US phone names both readings of 60.000 and does not save it', async () => {
  await openIncomeForm();

  await fillField('Income before tax', '60.000');

  expect(screen.getByRole('alert')).toHaveTextContent(/Is that 60,000 or 60\?/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test.each([
  {
    languageTag: 'en-IN',
    homePlaceId: 'mumbai',
    currency: 'INR',
    amount: '12,00,000',
    taxRate: '25',
    lifeHour: '₹441.18',
  },
  {
    languageTag: 'en-US',
    homePlaceId: 'tokyo',
    currency: 'JPY',
    amount: '¥5,000,000',
    taxRate: '20',
    lifeHour: '¥1,961',
  },
  {
    languageTag: 'id-ID',
    homePlaceId: 'jakarta',
    currency: 'IDR',
    amount: '300.000.000',
    taxRate: '10',
    lifeHour: 'Rp 132.353',
  },
])(
  '$amount in $homePlaceId gives a Life-Hour of $lifeHour',
  async ({ languageTag, amount, taxRate, lifeHour, ...home }) => {
    setDeviceLocale(languageTag);
    await openIncomeForm(home);

    await saveIncome(amount, taxRate);

    expect(screen.getByText(lifeHour)).toBeVisible();
  },
);

test('an Indian phone groups a typed amount in lakhs', async () => {
  setDeviceLocale('en-IN');
  await openIncomeForm({ homePlaceId: 'mumbai', currency: 'INR' });

  await fillField('Income before tax', '1200000');

  expect(screen.getByLabelText('Income before tax')).toHaveDisplayValue('12,00,000');
});

describe('4,000 a month in 13 payments', () => {
  beforeEach(async () => {
    await openIncomeForm();
    await pressControl('Month', 'radio');
    await pressControl('Increase Payments a year');
  });

  test('shows 52,000 a year under the field', async () => {
    await fillField('Income before tax', '4,000');

    expect(screen.getByText('$52,000 a year')).toBeVisible();
  });

  test('gives a Life-Hour of 19.12', async () => {
    await saveIncome('4,000');

    expect(screen.getByText('$19.12')).toBeVisible();
  });
});

test('three remote days give 22.32 on My View and in the Raise Test', async () => {
  await openIncomeForm();
  await fillField('Round-trip commute', '60');
  for (let count = 0; count < 3; count += 1) await pressControl('Increase Remote days');
  await saveIncome('60,000');
  expect(screen.getByText('$22.32')).toBeVisible();

  await openTab('Decide');
  await pressControl('Test a raise');
  await pressControl('+5%', 'radio');

  expect(screen.getByLabelText(/^Life-Hour: \$22\.32 today/)).toBeVisible();
});

test.each([
  ['1', /Bottom 1%/],
  ['100,000,000', /Top 0\.1%/],
])('an income of %s gives bounded position labels', async (amount, position) => {
  await openIncomeForm();

  await saveIncome(amount);

  expect(screen.getAllByText(position)).not.toHaveLength(0);
  expect(screen.queryAllByText(/NaN|(^|\s)(0|100)%/)).toEqual([]);
});
