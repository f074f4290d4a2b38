import type { NumberRange } from './estimate';

/** Everything on a My View share card. */
export interface PositionBands {
  globalPercentile: NumberRange;
  localPercentile: NumberRange;
  lifeHour: NumberRange;
  currency: string;
  dataYear: number;
  isUnverified: boolean;
}

/** Everything on a raise share card, as fractions. */
export interface RaiseBands {
  headlineRaise: NumberRange;
  realRaise: NumberRange;
  realLifeHourChange: NumberRange;
}
