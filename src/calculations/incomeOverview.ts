import type { HomeModel, HouseholdBuyingPower, IncomeOverview } from '@/types/incomeOverview';
import type { Profile, ProfileIncome } from '@/types/profile';

import { calculateBuyingPower, calculateEquivalenceScale } from './buyingPower';
import { convertCurrency, getExchangeRate } from './currency';
import { divideEstimates, mapEstimate } from './estimate';
import { createHomeModel } from './home';
import { calculateIncomeLens } from './incomeLens';
import { calculateLifeHour, calculateNetIncome, createJob } from './job';
import { calculateGlobalPercentile, calculateLocalPercentile } from './position';

function calculateHouseholdBuyingPower(
  profile: Profile,
  householdNetIncome: number,
  home: HomeModel,
): HouseholdBuyingPower | null {
  if (profile.adults + profile.children === 1) return null;
  const netIncomeUsd = convertCurrency(householdNetIncome, profile.currency, 'USD');
  const equivalenceScale = calculateEquivalenceScale(profile);
  return {
    netIncome: householdNetIncome,
    netIncomeUsd,
    equivalenceScale,
    buyingPower: calculateBuyingPower(netIncomeUsd / equivalenceScale, home.priceLevel),
  };
}

/** Returns every My View figure for `income`, with the home, currency and household of `profile`. */
export function calculateIncomeOverview(profile: Profile, income: ProfileIncome): IncomeOverview {
  const { currency } = profile;
  const home = createHomeModel(profile);
  const localCurrency = home.place.country.currency;
  const job = createJob(income, income.taxRate);
  const netIncome = calculateNetIncome(job);
  const netIncomeUsd = convertCurrency(netIncome, currency, 'USD');
  const localIncome = convertCurrency(job.grossIncome, currency, localCurrency);
  const grossIncomeUsd = convertCurrency(job.grossIncome, currency, 'USD');
  const pppIncome = divideEstimates(grossIncomeUsd, home.priceLevel);
  // The stored amount remains after the household is reduced to one adult.
  const otherAdultsNetIncome = profile.adults > 1 ? (income.otherAdultsNetIncome ?? 0) : 0;

  return {
    currency,
    home,
    job,
    netIncome,
    lifeHour: calculateLifeHour(job),
    localIncome,
    localExchangeRate: getExchangeRate(currency, localCurrency),
    localPercentile: calculateLocalPercentile(localIncome, home),
    grossIncomeUsd,
    usdExchangeRate: getExchangeRate(currency, 'USD'),
    pppIncome,
    globalPercentile: mapEstimate(pppIncome, calculateGlobalPercentile),
    netIncomeUsd,
    buyingPower: calculateBuyingPower(netIncomeUsd, home.priceLevel),
    household: calculateHouseholdBuyingPower(profile, netIncome + otherAdultsNetIncome, home),
    incomeLens: calculateIncomeLens(localIncome, home),
  };
}
