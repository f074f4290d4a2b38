import type { DecisionBase, RaiseDecision } from '@/types/decision';
import type { JobValues, RaiseValues, RangeValues } from '@/types/formValues';
import type { NumberLocale } from '@/types/numberLocale';
import type { OfferDecision, OfferValues } from '@/types/offer';
import { normalizeNumberText } from '@/utils/normalizeNumberText';

/** A period or comma before a digit, except the period of a symbol such as "Rs.". */
const MARK_PATTERN = /(?<![a-z])[.,](?=\d)/gi;

type TextConverter = (text: string) => string;

/** Marks are swapped instead of parsed, so that invalid or ambiguous text stays so. */
function createTextConverter(
  decision: DecisionBase,
  { decimalSeparator }: NumberLocale,
): TextConverter {
  const { draftDecimalSeparator = decimalSeparator } = decision;
  if (normalizeNumberText(draftDecimalSeparator) === normalizeNumberText(decimalSeparator)) {
    return (text) => text;
  }
  return (text) =>
    normalizeNumberText(text).replace(MARK_PATTERN, (mark) => (mark === '.' ? ',' : '.'));
}

function convertJobValues(job: JobValues, convertText: TextConverter): JobValues {
  return {
    ...job,
    pay: { ...job.pay, amount: convertText(job.pay.amount) },
    weeklyHours: convertText(job.weeklyHours),
    commuteMinDaily: convertText(job.commuteMinDaily),
  };
}

function convertRangeValues({ min, max }: RangeValues, convertText: TextConverter): RangeValues {
  return { min: convertText(min), max: convertText(max) };
}

/** Returns the draft of `decision` as text that means in `locale` what it meant when stored. */
export function readRaiseDraft(
  decision: RaiseDecision,
  locale: NumberLocale,
): RaiseValues | undefined {
  const { draftValues } = decision;
  if (draftValues === undefined) return undefined;
  const convertText = createTextConverter(decision, locale);
  return {
    currentJob: convertJobValues(draftValues.currentJob, convertText),
    newJob: convertJobValues(draftValues.newJob, convertText),
    taxRate: convertText(draftValues.taxRate),
    marginalTaxRate: convertText(draftValues.marginalTaxRate),
    inflation: convertText(draftValues.inflation),
  };
}

/** The equivalent of `readRaiseDraft` for an offer. */
export function readOfferDraft(
  decision: OfferDecision,
  locale: NumberLocale,
): OfferValues | undefined {
  const { draftValues } = decision;
  if (draftValues === undefined) return undefined;
  const convertText = createTextConverter(decision, locale);
  return {
    ...draftValues,
    job: convertJobValues(draftValues.job, convertText),
    taxRate: convertText(draftValues.taxRate),
    assumedRelativePrice: convertRangeValues(draftValues.assumedRelativePrice, convertText),
    homePriceFactor: convertRangeValues(draftValues.homePriceFactor, convertText),
  };
}
