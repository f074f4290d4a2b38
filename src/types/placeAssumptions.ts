import type { NumberRange } from './estimate';

/** What the user assumes about a destination. It applies only while `homePlaceId` is home. */
export interface PlaceAssumptions {
  placeId: string;
  homePlaceId: string;
  taxRate: number;
  /** Multiples of home prices. Null for a place with a profile. */
  relativePrice: NumberRange | null;
  rentShare: number | null;
}
