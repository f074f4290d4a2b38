import { getPlace } from '@/data/places';
import type { Baseline } from '@/types/baseline';
import type { DestinationResult } from '@/types/destination';
import type { Estimate } from '@/types/estimate';
import type { PlaceAssumptions } from '@/types/placeAssumptions';

import { calculateBuyingPower } from './buyingPower';
import { convertCurrency } from './currency';
import { mapEstimate, multiplyEstimates } from './estimate';
import { createHomeModel } from './home';
import { calculateNetIncome, createJob } from './job';
import { calculatePlacePrices } from './placePrices';
import { calculateRelativeChange } from './raise';

export function calculateHomeBuyingPower(baseline: Baseline): Estimate {
  const netIncome = calculateNetIncome(createJob(baseline.job, baseline.taxRate));
  const netIncomeUsd = convertCurrency(netIncome, baseline.currency, 'USD');
  return calculateBuyingPower(netIncomeUsd, createHomeModel(baseline).priceLevel);
}

/**
 * Requires `assumptions` that are relative to the home of `baseline`. For $60,000 at 25% tax in
 * New York, the equivalent pay in Berlin at 38.7% tax is approximately €46,849.
 */
export function calculateDestinationResult(
  baseline: Baseline,
  assumptions: PlaceAssumptions,
): DestinationResult {
  const { taxRate, rentShare } = assumptions;
  const { currency } = baseline;
  const place = getPlace(assumptions.placeId);
  const home = createHomeModel(baseline);
  const { priceLevel, relativePrice } = calculatePlacePrices(
    place,
    home,
    assumptions.relativePrice,
  );

  const homeNetIncome = calculateNetIncome(createJob(baseline.job, baseline.taxRate));
  const netIncome = calculateNetIncome(createJob(baseline.job, taxRate));
  const buyingPower = calculateBuyingPower(convertCurrency(netIncome, currency, 'USD'), priceLevel);
  const convertedHomeNetIncome = convertCurrency(homeNetIncome, currency, place.country.currency);

  return {
    taxRate,
    buyingPower,
    // The home price level cancels out, so its range does not widen the change.
    buyingPowerChange: mapEstimate(relativePrice, (price) =>
      calculateRelativeChange(homeNetIncome, netIncome / price),
    ),
    buyingPowerAfterRent: rentShare === null ? null : multiplyEstimates(buyingPower, 1 - rentShare),
    equivalentPay: multiplyEstimates(relativePrice, convertedHomeNetIncome / (1 - taxRate)),
  };
}
