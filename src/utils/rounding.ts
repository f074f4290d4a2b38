import type { Estimate } from '@/types/estimate';

/** Digits beyond these are floating-point error, which must not move a bound by a whole step. */
const RELIABLE_DIGIT_COUNT = 15;
const RELIABLE_FRACTION_DIGITS = 6;

function roundWith(
  round: (value: number) => number,
  value: number,
  fractionDigits: number,
): number {
  const scale = 10 ** fractionDigits;
  const scaledValue = Number((value * scale).toPrecision(RELIABLE_DIGIT_COUNT));
  // Adding 0 turns -0 into 0.
  return round(Number(scaledValue.toFixed(RELIABLE_FRACTION_DIGITS))) / scale + 0;
}

function roundHalfAwayFromZero(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value));
}

export function roundNumber(value: number, fractionDigits: number): number {
  return roundWith(roundHalfAwayFromZero, value, fractionDigits);
}

/** Rounds a single value to the nearest step, and a range outward. */
export function roundEstimate(estimate: Estimate, fractionDigits: number): Estimate {
  if (typeof estimate === 'number') return roundNumber(estimate, fractionDigits);
  return {
    min: roundWith(Math.floor, estimate.min, fractionDigits),
    max: roundWith(Math.ceil, estimate.max, fractionDigits),
  };
}
