import { screen } from '@testing-library/react-native';

import { getMidpoint } from '@/calculations/estimate';
import { PLACES, PROFILED_PLACES } from '@/data/places';
import type { Place } from '@/types/place';

import { buildIncome, buildPay, buildProfile } from '../support/factories';
import { renderApp } from '../support/renderApp';

const UNPROFILED_PLACES = PLACES.filter(({ profile }) => profile === null);
const CARD_TITLE = '^(Global position|Local position|Buying Power|Household): ';
const SINGLE_VALUE_LABEL = new RegExp(`${CARD_TITLE}(Top |Above |Bottom )?[\\d.,]+%? (?!to)`);
const RANGE_LABEL = new RegExp(
  `${CARD_TITLE}((Top|Above) \\d+–\\d+|Within the \\w+ \\d+%|\\d+ to \\d+)`,
);

function renderTypicalEarner({ id, country }: Place) {
  const income = buildIncome({ pay: buildPay(getMidpoint(country.medianIncomeRange)) });
  return renderApp({
    profile: buildProfile({ homePlaceId: id, currency: country.currency, income }),
  });
}

test.each(PROFILED_PLACES)('$name shows four single values', async (place) => {
  await renderTypicalEarner(place);

  expect(screen.getAllByLabelText(SINGLE_VALUE_LABEL)).toHaveLength(4);
  expect(screen.queryAllByText(/NaN|∞|undefined/)).toHaveLength(0);
});

test.each(UNPROFILED_PLACES)('$name shows four ranges', async (place) => {
  await renderTypicalEarner(place);

  expect(screen.getAllByLabelText(RANGE_LABEL)).toHaveLength(4);
  expect(screen.queryAllByText(/NaN|∞|undefined/)).toHaveLength(0);
});
