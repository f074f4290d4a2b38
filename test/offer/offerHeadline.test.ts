import { calculateOfferResult } from '@/calculations/offer';
import { describeOfferHeadline } from '@/text/offer';

import { buildBaseline, buildOfferTerms } from '../support/placeFactories';

test.each([
  { moneyChange: 500, annualHoursChange: -48, expected: 'More money for fewer hours' },
  { moneyChange: -500, annualHoursChange: 48, expected: 'Less money for more hours' },
  { moneyChange: 0.2, annualHoursChange: 0, expected: 'The same money for the same hours' },
  {
    moneyChange: { min: -900, max: -100 },
    annualHoursChange: -48,
    expected: 'Less money for fewer hours',
  },
  {
    moneyChange: { min: -100, max: 900 },
    annualHoursChange: 48,
    expected: 'The money could go either way, for more hours',
  },
])('the headline is "$expected"', ({ expected, ...changes }) => {
  const result = { ...calculateOfferResult(buildOfferTerms(), buildBaseline()), ...changes };

  expect(describeOfferHeadline(result)).toBe(expected);
});
