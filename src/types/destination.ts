import type { Estimate } from './estimate';

/** What today's gross pay means in another place, at `taxRate`. */
export interface DestinationResult {
  taxRate: number;
  buyingPower: Estimate;
  /** The change from Buying Power at home, as a fraction. */
  buyingPowerChange: Estimate;
  /** Null without a rent share. */
  buyingPowerAfterRent: Estimate | null;
  /** Gross annual pay, in the destination's currency, that buys what today's pay buys at home. */
  equivalentPay: Estimate;
}
