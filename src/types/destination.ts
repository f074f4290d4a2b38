import type { Estimate } from './estimate';
import type { ExchangeRate } from './place';

/** What today's gross pay means in another place, at that place's assumed tax rate. */
export interface DestinationResult {
  /** Null when the baseline is in the destination's currency. */
  exchangeRate: ExchangeRate | null;
  buyingPower: Estimate;
  homeBuyingPower: Estimate;
  /** The change from `homeBuyingPower`, as a fraction. */
  buyingPowerChange: Estimate;
  /** Null without a rent share. */
  buyingPowerAfterRent: Estimate | null;
  /** Gross annual pay, in the destination's currency, that buys what today's pay buys at home. */
  equivalentPay: Estimate;
}
