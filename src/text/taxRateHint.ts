import { getTypicalTaxRate } from '@/data/countries';
import type { Country } from '@/types/place';
import type { Formatter } from '@/utils/formatter';

export function describeTaxRateField(country: Country, formatter: Formatter): string {
  const definition = 'The share of all your pay that goes to tax and contributions.';
  const typicalTaxRate = getTypicalTaxRate(country);
  if (typicalTaxRate === null) return definition;
  return `${definition} ${country.name}: typically about ${formatter.formatPercent(typicalTaxRate)}.`;
}
