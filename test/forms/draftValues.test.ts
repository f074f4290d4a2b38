import { readOfferDraft } from '@/forms/draftValues';
import { DEFAULT_JOB_VALUES } from '@/forms/jobForm';

import { buildOfferDecision } from '../support/placeFactories';

/** Puts `text` in every numeric field. */
function buildOfferValues(text: string) {
  const pay = { ...DEFAULT_JOB_VALUES.pay, amount: text };
  return {
    placeId: 'berlin',
    currency: 'EUR',
    job: { ...DEFAULT_JOB_VALUES, pay, weeklyHours: text, commuteMinDaily: text },
    taxRate: text,
    assumedRelativePrice: { min: text, max: text },
    homePriceFactor: { min: text, max: text },
  };
}

test.each([
  ['12,000', '.', ',', '12.000'],
  ['1,125', ',', '.', '1.125'],
  ['1.234,5', ',', '.', '1,234.5'],
  ['١٫١٢٥', '٫', ',', '1,125'],
  ['Rs.5,000', '.', ',', 'Rs.5.000'],
  ['55k', '.', ',', '55k'],
  ['12,000', '.', '.', '12,000'],
  ['12,000', '.', '٫', '12,000'],
])(
  '"%s" stored with the separator "%s" loads with "%s" as "%s"',
  (text, draftDecimalSeparator, decimalSeparator, expected) => {
    const decision = buildOfferDecision({
      draftValues: buildOfferValues(text),
      draftDecimalSeparator,
    });

    const values = readOfferDraft(decision, { languageTag: 'en-US', decimalSeparator });

    expect(values).toEqual(buildOfferValues(expected));
  },
);
