import { buildIncome, buildPay, buildProfile } from './factories';

/** A home without a profile, so that every figure except Life-Hour is a range. */
export const MANCHESTER_PROFILE = buildProfile({
  homePlaceId: 'manchester',
  currency: 'GBP',
  income: buildIncome({ pay: buildPay(38_000) }),
});
