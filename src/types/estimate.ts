export interface NumberRange {
  min: number;
  max: number;
}

/** A single value, or a range when the figure depends on a place without a profile. */
export type Estimate = number | NumberRange;

export type Confidence = 'low' | 'medium' | 'high';
