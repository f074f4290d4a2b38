import { screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/apiError';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { buildIncome, buildPay, buildProfile } from '../support/factories';
import { pressControl } from '../support/renderApp';
import { renderTwinHub } from '../support/renderTwinHub';
import { buildActiveHub, buildHub, buildOptedOutHub, JOURNEY_BAND } from '../support/twinFactories';

const SWITCH_LABEL = 'Take part in Member Twin';

async function openOptInStep() {
  const context = await renderTwinHub(buildOptedOutHub());
  await pressControl(SWITCH_LABEL, 'switch');
  return context;
}

async function submitOptInStep() {
  await pressControl('Senior', 'radio');
  await pressControl('I am 18 or older', 'checkbox');
  await pressControl('Take part');
}

test('a member without an income is told how to become eligible', async () => {
  await renderTwinHub(buildOptedOutHub(), { profile: buildProfile({ income: null }) });

  expect(screen.getByRole('switch', { name: SWITCH_LABEL })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add your income' })).toBeOnTheScreen();
});

describe('the opt-in step', () => {
  test('labels every control', async () => {
    await openOptInStep();

    expectAccessibleControls();
  });

  test('shows the band and the region before anything is sent', async () => {
    const { apiClient } = await openOptInStep();

    expect(screen.getByText('9 of 10')).toBeOnTheScreen();
    expect(screen.getByText('North America')).toBeOnTheScreen();
    expect(apiClient.optIn).not.toHaveBeenCalled();
  });

  test('sends the journey band and returns to the hub', async () => {
    const { apiClient } = await openOptInStep();
    apiClient.getHub.mockResolvedValue(buildHub());

    await submitOptInStep();

    expect(apiClient.optIn.mock.calls).toEqual([
      [{ incomeBand: 9, region: 'North America', careerStage: 'senior' }],
    ]);
    expect(screen.getByRole('switch', { name: SWITCH_LABEL })).toBeChecked();
  });

  test('requires the age confirmation', async () => {
    const { apiClient } = await openOptInStep();
    await pressControl('Senior', 'radio');

    await pressControl('Take part');

    expect(getAnnouncements()).toContain('Member Twin is for people aged 18 or older.');
    expect(apiClient.optIn).not.toHaveBeenCalled();
  });

  test('requires a career stage', async () => {
    const { apiClient } = await openOptInStep();
    await pressControl('I am 18 or older', 'checkbox');

    await pressControl('Take part');

    expect(getAnnouncements()).toContain('Choose your career stage');
    expect(apiClient.optIn).not.toHaveBeenCalled();
  });

  test('keeps the answers when the request fails', async () => {
    const { apiClient } = await openOptInStep();
    apiClient.optIn.mockRejectedValue(new ApiError('offline'));
    apiClient.getHub.mockRejectedValue(new ApiError('offline'));

    await submitOptInStep();

    expect(screen.getByRole('alert')).toHaveTextContent(/Offline — try again later/);
    expect(screen.getByRole('radio', { name: 'Senior' })).toBeChecked();
  });
});

describe('after an income change', () => {
  function renderWithPay(amount: number) {
    const profile = buildProfile({ income: buildIncome({ pay: buildPay(amount) }) });
    return renderTwinHub(buildActiveHub(), { profile });
  }

  test('nothing is offered within the same band', async () => {
    await renderWithPay(61_000);

    expect(screen.queryByText('Your journey has changed')).toBeNull();
  });

  test('a new band is not sent unasked', async () => {
    const { apiClient } = await renderWithPay(150_000);

    expect(screen.getByText('Your journey has changed')).toBeOnTheScreen();
    expect(apiClient.optIn).not.toHaveBeenCalled();
  });

  test('the update sends the new band with the same career stage', async () => {
    const { apiClient } = await renderWithPay(150_000);

    await pressControl('Your journey has changed');
    await pressControl('Update my journey');

    expect(apiClient.optIn).toHaveBeenCalledWith({ ...JOURNEY_BAND, incomeBand: 10 });
  });
});

describe('withdrawal', () => {
  test('is immediate without a match', async () => {
    const { apiClient } = await renderTwinHub(buildHub());

    await pressControl(SWITCH_LABEL, 'switch');

    expect(apiClient.optOut).toHaveBeenCalledTimes(1);
  });

  test('needs a confirmation when it ends a match', async () => {
    const { apiClient } = await renderTwinHub(buildActiveHub());

    await pressControl(SWITCH_LABEL, 'switch');
    expect(apiClient.optOut).not.toHaveBeenCalled();

    await pressControl('Withdraw');
    expect(apiClient.optOut).toHaveBeenCalledTimes(1);
  });
});
