import { buildAnnualJob, buildIncome, buildPay, buildProfile } from './factories';
import { buildBaseline, buildOfferDecision, buildOfferTerms } from './placeFactories';

/** $50,000 in New York: the "today" of `buildRaiseDecision` and of the offers below. */
export function buildDecisionProfile() {
  return buildProfile({ income: buildIncome({ pay: buildPay(50_000) }) });
}

const BASELINE = buildBaseline({ job: buildAnnualJob(50_000) });

/** $62,000 in New York, for 42 hours and a 70-minute commute. */
export function buildHomeOffer() {
  const job = buildAnnualJob(62_000, { weeklyHours: 42, commuteMinDaily: 70 });
  return buildOfferDecision({
    baseline: BASELINE,
    terms: buildOfferTerms({ job, taxRate: 0.25, currency: 'USD', placeId: 'new-york' }),
  });
}

/** $40,000 at 25% tax in Montevideo, at 0.6 to 0.8 times New York prices. */
export function buildRangeOffer() {
  return buildOfferDecision({
    name: 'Montevideo offer',
    baseline: BASELINE,
    terms: buildOfferTerms({
      job: buildAnnualJob(40_000),
      taxRate: 0.25,
      currency: 'USD',
      placeId: 'montevideo',
      assumedRelativePrice: { min: 0.6, max: 0.8 },
    }),
  });
}
