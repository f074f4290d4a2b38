import { screen } from '@testing-library/react-native';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { buildProfile } from '../support/factories';
import { buildJakartaProfile, buildPlaceAssumptions } from '../support/placeFactories';
import { chooseOfferPlace, openPlace } from '../support/places';
import { fillField, openTab, pressControl, renderApp } from '../support/renderApp';

async function renderOfferReader(profile = buildProfile()) {
  await renderApp({ profile });
  await openTab('Decide');
  await pressControl('Read an offer');
}

test('asks for an income when there is none', async () => {
  await renderOfferReader(buildProfile({ income: null }));

  expect(screen.getByRole('button', { name: 'Add your income' })).toBeOnTheScreen();
});

describe('$72,000 at home, for 42 hours and a 70-minute commute', () => {
  beforeEach(async () => {
    await renderOfferReader();
    await fillField('Pay before tax', '72000');
    await fillField('Work hours', '42');
    await fillField('Round-trip commute', '70');
  });

  test('labels every control', () => {
    expectAccessibleControls();
  });

  test('announces the headline with money and time', () => {
    expect(getAnnouncements()).toMatch(
      /More money for more hours. Money: \+\$9,000 a year. Time: \+256\sh/,
    );
  });

  test('shows Life-Hour beside today’s', () => {
    expect(screen.getByRole('img', { name: 'This offer: $23.52' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Today: $22.06' })).toBeOnTheScreen();
  });

  test('invalid hours announce an error and remove the result', async () => {
    await fillField('Work hours', '101');

    expect(getAnnouncements()).toContain('Enter 1 to 100 hours.');
    expect(screen.queryByText('+$9,000')).not.toBeOnTheScreen();
  });

  test('a remote day reduces the added time', async () => {
    await pressControl('Days and tax');
    await pressControl('Increase Remote days');

    expect(screen.getByRole('summary', { name: /^Time a year: \+200\sh/ })).toBeOnTheScreen();
  });

  test('a ticked factor stays marked "verify"', async () => {
    await pressControl('Team', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Team', checked: true })).toHaveTextContent(
      /verify/,
    );
  });

  test('shows no amount while amounts are hidden', async () => {
    await pressControl('Hide amounts');

    expect(screen.queryByText(/\$\d/)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText(/\$\d/)).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Pay before tax')).toHaveDisplayValue('');
  });
});

describe('changing the place', () => {
  test('sets its currency and typical tax rate, and keeps the typed pay', async () => {
    await renderOfferReader();
    await fillField('Pay before tax', '70000');

    await chooseOfferPlace('Berlin');

    expect(screen.getByText('+$22,238')).toBeOnTheScreen();
  });

  test('keeps a currency that the user chose', async () => {
    await renderOfferReader();
    await pressControl(/^Currency:/);
    await fillField('Search a currency', 'chf');
    await pressControl('Choose');

    await chooseOfferPlace('Berlin');

    expect(screen.getByRole('button', { name: 'Currency: CHF' })).toBeOnTheScreen();
  });

  test('clears the tax rate for a country without a typical one', async () => {
    await renderOfferReader();

    await chooseOfferPlace('Singapore');

    expect(screen.getByLabelText('Tax rate')).toHaveDisplayValue('');
  });

  test('clears the prices assumed for the previous place', async () => {
    await renderOfferReader();
    await chooseOfferPlace('Singapore');
    await pressControl('Start from national averages');

    await chooseOfferPlace('Lagos');

    expect(screen.getByLabelText('Lowest price level')).toHaveDisplayValue('');
  });
});

test('an offer in an unprofiled place has no result until its prices are assumed', async () => {
  await renderOfferReader(buildJakartaProfile());
  await chooseOfferPlace('Singapore');

  await fillField('Pay before tax', '84000');
  await fillField('Tax rate', '15');

  expect(screen.getByText(/^Add the price levels/)).toBeOnTheScreen();
});

test('a range that spans zero could go either way', async () => {
  await renderOfferReader(buildProfile({ homePlaceId: 'manchester', currency: 'GBP' }));
  await chooseOfferPlace('London');

  await fillField('Pay before tax', '62000');

  expect(screen.getByRole('heading', { name: /could go either way/ })).toBeOnTheScreen();
});

test('an offer opened from a place uses the assumptions stored for it', async () => {
  await renderApp({ profile: buildProfile(), assumptions: [buildPlaceAssumptions()] });
  await openPlace('Montevideo');

  await pressControl('Read an offer here');

  expect(screen.getByLabelText('Tax rate')).toHaveDisplayValue('22');
  expect(screen.getByLabelText('Highest price level')).toHaveDisplayValue('0.8');
});
