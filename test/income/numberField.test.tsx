import { fireEvent, screen } from '@testing-library/react-native';

import { openIncomeForm } from './openIncomeForm';
import { getAnnouncements } from '../support/accessibility';
import { buildIncome } from '../support/factories';
import { advanceTimers, fillField, pressControl } from '../support/renderApp';

async function typeIncome(text: string, pauseMs: number) {
  fireEvent(screen.getByLabelText('Income before tax'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Income before tax'), text);
  await advanceTimers(pauseMs);
}

test('an untouched empty field shows no error', async () => {
  await openIncomeForm();

  await advanceTimers(5000);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('an empty field shows its error once the user leaves it', async () => {
  await openIncomeForm();

  await fillField('Income before tax', '');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount.');
});

test('a half-typed number shows no error between keystrokes', async () => {
  await openIncomeForm();

  await typeIncome('1,200,0', 600);
  await typeIncome('1,200,00', 600);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('an invalid number shows its error after a pause in typing', async () => {
  await openIncomeForm();

  await typeIncome('60k', 1000);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter one number, in digits only.');
});

test('an error is announced to screen readers', async () => {
  await openIncomeForm();

  await fillField('Round-trip commute', '330');

  expect(getAnnouncements()).toContain('Enter 0 to 300 minutes.');
});

test('a change of workdays shows its error on the untouched hours field', async () => {
  await openIncomeForm({ income: buildIncome({ workdaysWeek: 2 }) });

  await pressControl('Decrease Workdays');

  expect(screen.getByHintText(/over 24 hours a workday/)).toHaveAccessibleName('Work hours');
});

describe('while amounts are hidden', () => {
  beforeEach(async () => {
    await openIncomeForm({ income: buildIncome() });
    await pressControl('Hide amounts');
  });

  test('an amount field shows dots', () => {
    expect(screen.getByPlaceholderText('••••')).toHaveDisplayValue('');
  });

  test('an error does not quote the amount', async () => {
    await fillField('Income before tax', '61.000');

    expect(screen.getByRole('alert')).toHaveTextContent('Check this amount.');
  });

  test('saving keeps the masked amount', async () => {
    await pressControl('Save');
    await pressControl('Show amounts');

    expect(screen.getByText('$22.06')).toBeVisible();
  });
});
