import { screen } from '@testing-library/react-native';

import { assumptionStore } from '@/store/assumptionStore';
import { profileStore } from '@/store/profileStore';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { setDeviceLocale } from '../support/deviceLocale';
import { buildProfile } from '../support/factories';
import { buildJakartaProfile, buildPlaceAssumptions } from '../support/placeFactories';
import { openPlace } from '../support/places';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import type { StoredData } from '../support/storedData';

const RANGE_ERROR = 'The lowest cannot be above the highest.';

async function renderPlace(placeName: string, storedData: StoredData = {}) {
  await renderApp({ profile: buildProfile(), ...storedData });
  await openPlace(placeName);
}

describe('a place with a profile', () => {
  test('shows equivalent pay in its currency, at its typical tax rate', async () => {
    await renderPlace('Berlin');

    expect(screen.getByText('€46,849')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tax rate')).toHaveDisplayValue('38.7');
  });

  test('announces the result for a changed tax rate', async () => {
    await renderPlace('Berlin');

    await fillField('Tax rate', '25');

    expect(getAnnouncements()).toContain('Equivalent pay: €38,291 a year.');
  });

  test('states the exchange rate with its year', async () => {
    await renderPlace('Berlin');

    expect(screen.getByText(/1 EUR = 1.13 USD \(2025 average\)/)).toBeOnTheScreen();
  });

  test('stores nothing until the user edits an assumption', async () => {
    await renderPlace('Berlin');

    expect(assumptionStore.getState().assumptions).toEqual([]);
  });

  test('shows its profile before an income is entered', async () => {
    await renderPlace('Tokyo', { profile: buildProfile({ income: null }) });

    expect(screen.getByText('¥5,907,000')).toBeOnTheScreen();
    expect(screen.getByText('Medium confidence')).toBeOnTheScreen();
    expect(screen.getByText(/scaled to average Tokyo pay/)).toBeOnTheScreen();
  });

  test('adds a warning when its confidence is low', async () => {
    await renderPlace('Mumbai');

    expect(screen.getByText(/The Mumbai profile is modelled from averages/)).toBeOnTheScreen();
  });

  test('gives a range, also by the month, to a monthly earner with an unprofiled home', async () => {
    await renderPlace('Berlin', { profile: buildJakartaProfile() });

    expect(screen.getByText(/That is €[\d,]+ to €[\d,]+ a month, paid 13 times/)).toBeOnTheScreen();
  });

  test('shows no amount while amounts are hidden', async () => {
    await renderPlace('Berlin', { areAmountsHidden: true });

    expect(screen.queryByText(/[€$]\d/)).not.toBeOnTheScreen();
  });
});

describe('a place without a profile', () => {
  const assumptions = [buildPlaceAssumptions()];

  test('labels every control', async () => {
    await renderPlace('Montevideo');

    expectAccessibleControls();
  });

  test('shows stored assumptions as unverified ranges', async () => {
    await renderPlace('Montevideo', { assumptions });

    expect(screen.getByRole('img', { name: 'Montevideo 112 to 151, Home 87' })).toBeOnTheScreen();
    expect(screen.getByText('78 to 106')).toBeOnTheScreen();
    expect(screen.getAllByText('no verified data')).toHaveLength(2);
  });

  test('ignores assumptions that are relative to another home', async () => {
    await renderPlace('Montevideo', { assumptions, profile: buildJakartaProfile() });

    expect(screen.getByLabelText('Lowest price level')).toHaveDisplayValue('');
  });

  test('fills national averages in the number format of the phone', async () => {
    setDeviceLocale('de-DE');
    await renderPlace('Munich');

    await pressControl('Start from national averages');

    // 0.812 × 0.9 ÷ 1.126 and 0.812 × 1.2 ÷ 1.126, rounded outward.
    expect(screen.getByLabelText('Lowest price level')).toHaveDisplayValue('0,64');
    expect(screen.getByLabelText('Highest price level')).toHaveDisplayValue('0,87');
  });

  test('does not offer national averages within the home country', async () => {
    await renderPlace('Boston');

    expect(screen.queryByText('Start from national averages')).not.toBeOnTheScreen();
  });

  test('says that equal prices are widened', async () => {
    await renderPlace('Montevideo', { assumptions });

    await fillField('Lowest price level', '0.8');

    expect(screen.getByText(/widened by 5% each way/)).toBeOnTheScreen();
  });

  test('stores a valid edit in place of the earlier assumptions', async () => {
    await renderPlace('Montevideo', { assumptions });

    await fillField('Rent share', '40');

    expect(assumptionStore.getState().assumptions).toEqual([
      buildPlaceAssumptions({ rentShare: 0.4 }),
    ]);
  });

  describe('with a lowest price above the highest', () => {
    beforeEach(async () => {
      await renderPlace('Montevideo', { assumptions });
      await fillField('Highest price level', '1.0');
      await fillField('Lowest price level', '1.2');
    });

    test('shows and announces an error', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(RANGE_ERROR);
      expect(getAnnouncements()).toContain(RANGE_ERROR);
    });

    test('removes the result and keeps the typed text', () => {
      expect(screen.queryByRole('img', { name: /^Montevideo/ })).not.toBeOnTheScreen();
      expect(screen.getByLabelText('Lowest price level')).toHaveDisplayValue('1.2');
    });

    test('restores the earlier assumptions when the user leaves and discards', async () => {
      await pressControl('Back');
      await pressControl('Discard changes');

      expect(assumptionStore.getState().assumptions).toEqual(assumptions);
    });
  });
});

describe('making a place home', () => {
  beforeEach(async () => {
    await renderPlace('Tokyo');
    await pressControl('Make this my home');
  });

  test('changes the home and keeps the currency of the income', async () => {
    await pressControl('Make it home');

    expect(profileStore.getState().profile).toMatchObject({
      homePlaceId: 'tokyo',
      currency: 'USD',
    });
  });

  test('changes nothing when cancelled', async () => {
    await pressControl('Cancel');

    expect(profileStore.getState().profile?.homePlaceId).toBe('new-york');
  });
});
