import type { JobTerms } from './job';
import type { HomeAssumptions } from './profile';

/** Today's job and home, against which a destination or an offer is measured. */
export interface Baseline {
  job: JobTerms;
  taxRate: number;
  currency: string;
  homePlaceId: string;
  homeAssumptions: HomeAssumptions | null;
}
