import { getPlace } from '@/data/places';

/** Both are null until the user chooses them during onboarding. */
export interface HomeSelection {
  homePlaceId: string | null;
  currency: string | null;
}

/**
 * Returns the currency of `newHomePlaceId`, unless the user chose a currency other than their
 * home's, or has an income whose amount would change its meaning.
 */
export function getCurrencyForNewHome(
  { homePlaceId, currency }: HomeSelection,
  newHomePlaceId: string,
  hasIncome: boolean,
): string {
  const isHomeCurrency =
    homePlaceId !== null && currency === getPlace(homePlaceId).country.currency;
  if (currency !== null && (hasIncome || !isHomeCurrency)) return currency;
  return getPlace(newHomePlaceId).country.currency;
}
