import { screen } from '@testing-library/react-native';

import { profileStore } from '@/store/profileStore';

import { openIncomeForm } from './openIncomeForm';
import { expectAccessibleControls } from '../support/accessibility';
import { buildIncome } from '../support/factories';
import { fillField, pressControl } from '../support/renderApp';

const MANCHESTER = { homePlaceId: 'manchester', currency: 'GBP' };

function getProfile() {
  return profileStore.getState().profile;
}

test('every control has a role and a label', async () => {
  await openIncomeForm({ ...MANCHESTER, adults: 2 });

  expectAccessibleControls();
});

test('changing the period keeps the digits', async () => {
  await openIncomeForm();
  await fillField('Income before tax', '25');

  await pressControl('Hour', 'radio');

  expect(screen.getByLabelText('Income before tax')).toHaveDisplayValue('25');
  expect(screen.getByText('$52,000 a year, over 52 paid weeks')).toBeVisible();
});

test('fewer workdays lower the remote days with them', async () => {
  await openIncomeForm({ income: buildIncome({ remoteDaysWeek: 5 }) });

  await pressControl('Decrease Workdays');

  expect(screen.getByLabelText('Remote days: 4')).toBeVisible();
});

describe('tax rate', () => {
  test('starts at the typical rate of a profiled place in the same country', async () => {
    await openIncomeForm(MANCHESTER);

    expect(screen.getByLabelText('Tax rate')).toHaveDisplayValue('23.1');
  });

  test('must be entered in a country without a profile', async () => {
    await openIncomeForm({ homePlaceId: 'madrid', currency: 'EUR' });

    await fillField('Income before tax', '30000');

    expect(screen.getByText('Add your tax rate to save.')).toBeVisible();
  });

  test('derives from monthly take-home pay', async () => {
    await openIncomeForm({ income: buildIncome() });
    await pressControl('Work it out from my take-home pay');

    await fillField('Take-home pay', '3,900');
    await pressControl('Use 22%');

    expect(screen.getByLabelText('Tax rate')).toHaveDisplayValue('22');
  });

  test.each([
    ['5,001', /more than your pay before tax/],
    ['1,400', /tax rate above 70%/],
  ])('does not derive from a take-home pay of %s out of 5,000', async (amount, message) => {
    await openIncomeForm({ income: buildIncome() });
    await pressControl('Work it out from my take-home pay');

    await fillField('Take-home pay', amount);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByRole('button', { name: 'Use this rate' })).toBeDisabled();
  });
});

describe('other adults’ pay', () => {
  beforeEach(() => openIncomeForm({ income: buildIncome(), adults: 2 }));

  test('is saved with the income', async () => {
    await fillField('Other adults’ take-home pay', '30,000');
    await pressControl('Save');

    expect(getProfile()?.income?.otherAdultsNetIncome).toBe(30_000);
  });

  test('is ignored once the household has one adult', async () => {
    await fillField('Other adults’ take-home pay', 'unknown');

    await pressControl('Decrease Adults');
    await pressControl('Save');

    expect(getProfile()).toMatchObject({ adults: 1, income: { otherAdultsNetIncome: null } });
  });
});

describe('the starting assumptions of an unprofiled home', () => {
  beforeEach(() => openIncomeForm({ ...MANCHESTER, income: buildIncome() }));

  test('are saved with the user’s replacements', async () => {
    await fillField('Typical pay, highest', '36000');
    await pressControl('Save');

    expect(getProfile()?.homeAssumptions).toEqual({
      placeId: 'manchester',
      priceFactor: { min: 0.9, max: 1.2 },
      medianIncome: { min: 24_000, max: 36_000 },
    });
  });

  test('reject a lowest value above the highest', async () => {
    await fillField('Prices, highest', '0.8');

    expect(screen.getByRole('alert')).toHaveTextContent('The lowest cannot be above the highest.');
  });

  test('can go back to national figures', async () => {
    await fillField('Prices, highest', '2');

    await pressControl('Go back to national figures');

    expect(screen.getByLabelText('Prices, highest')).toHaveDisplayValue('1.2');
  });
});

test('leaving an unchanged form asks nothing', async () => {
  await openIncomeForm({ income: buildIncome() });
  await fillField('Income before tax', '60000');

  await pressControl('Back');

  expect(screen.getByText('$22.06')).toBeVisible();
});

describe('leaving with changes', () => {
  beforeEach(async () => {
    await openIncomeForm({ income: buildIncome() });
    await fillField('Income before tax', '68,000');
    await pressControl('Back');
  });

  test.each([
    ['Save and leave', '$25.00'],
    ['Discard changes', '$22.06'],
  ])('"%s" returns to a Life-Hour of %s', async (choice, lifeHour) => {
    await pressControl(choice);

    expect(screen.getByText(lifeHour)).toBeVisible();
  });

  test('"Keep editing" keeps the typed text', async () => {
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Income before tax')).toHaveDisplayValue('68,000');
  });
});
