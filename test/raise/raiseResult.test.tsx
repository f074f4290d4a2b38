import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openRaiseTest } from './openRaiseTest';
import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { advanceTimers, fillField, pressControl } from '../support/renderApp';

describe('without a saved income', () => {
  beforeEach(() => openRaiseTest({ income: null, homePlaceId: 'madrid', currency: 'EUR' }));

  test('50,000 to 55,000 at 5% inflation is a 10% headline and a 4.8% Real Raise', async () => {
    await fillField('Income today', '50,000');
    await fillField('Income with raise', '55,000');
    await fillField('Inflation', '5');

    expect(screen.getByText(/A headline of \+10% is a Real Raise of \+4\.8%/)).toBeVisible();
  });

  test('says that the 25% tax rate is assumed', () => {
    expect(screen.getByLabelText('Tax rate')).toHaveDisplayValue('25');
    expect(screen.getByText(/Tax starts at an assumed 25%/)).toBeVisible();
  });

  test('a percentage preset asks for today’s income', async () => {
    await pressControl('+5%', 'radio');

    expect(screen.getByText('Enter your income today first')).toBeOnTheScreen();
  });
});

describe('with a result', () => {
  beforeEach(async () => {
    await openRaiseTest();
    await fillField('Inflation', '5');
    await fillField('Weekly hours with raise', '45');
    await fillField('Income with raise', '55000');
  });

  test('every control has a role and a label', () => {
    expectAccessibleControls();
  });

  test('the chart’s label states its values', () => {
    const name =
      'Headline +10% on paper, Real Raise +4.8% after inflation, Per hour −6.3% after inflation';

    expect(screen.getByRole('img', { name })).toBeVisible();
  });

  test('the result is announced', () => {
    expect(getAnnouncements()).toContain('More pay, less for each hour. Real Raise +4.8%.');
  });

  test('invalid input keeps its text and replaces the result with a message', async () => {
    await fillField('Weekly hours with raise', '101');

    expect(screen.getByLabelText('Weekly hours with raise')).toHaveDisplayValue('101');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 100 hours.');
    expect(screen.queryAllByText(/4\.8%/)).toEqual([]);
  });

  test('the tax on the extra pay changes the Real Raise', async () => {
    await fillField('Tax on the extra pay', '40');

    expect(screen.getByLabelText('Real Raise: +2.9%')).toBeVisible();
  });

  test('"Hide amounts" hides every amount in text, labels and fields', async () => {
    await pressControl('Hide amounts');

    expect(screen.queryAllByText(/\$\d/)).toEqual([]);
    expect(screen.queryAllByLabelText(/\$\d/)).toEqual([]);
    expect(screen.queryAllByDisplayValue(/000/)).toEqual([]);
  });

  test('Share opens a card without amounts', async () => {
    await pressControl('Share');

    expect(screen.getByRole('button', { name: 'Share card' })).toBeVisible();
    expect(screen.queryAllByText(/\$\d/)).toEqual([]);
  });
});

describe('the raise side', () => {
  beforeEach(() => openRaiseTest());

  test('takes its income from a percentage preset', async () => {
    await pressControl('+5%', 'radio');

    expect(screen.getByLabelText('Income with raise')).toHaveDisplayValue('52,500');
    expect(screen.getByRole('radio', { name: '+5%' })).toBeChecked();
  });

  test('follows a correction of today’s hours', async () => {
    await fillField('Weekly hours today', '37.5');

    expect(screen.getByLabelText('Weekly hours with raise')).toHaveDisplayValue('37.5');
  });

  test('follows today’s pay period', async () => {
    await pressControl('Pay period: a year');

    fireEvent.press(screen.getAllByRole('radio', { name: 'Month' })[0]!);
    await advanceTimers();
    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Pay period: a month' })).toBeVisible();
  });

  test('stops following today’s workdays once it is edited', async () => {
    await pressControl('Increase Workdays with raise');

    await pressControl('Decrease Workdays today');

    expect(screen.getByLabelText('Workdays with raise: 6')).toBeVisible();
  });
});

test('the inflation keypad has a minus key', async () => {
  await openRaiseTest();

  expect(screen.getByLabelText('Inflation')).toHaveProp(
    'keyboardType',
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  );
});

test('negative inflation lifts the Real Raise above the headline', async () => {
  await openRaiseTest();

  await fillField('Income with raise', '55000');
  await fillField('Inflation', '-1');

  expect(screen.getByLabelText('Real Raise: +11.1%')).toBeVisible();
});
