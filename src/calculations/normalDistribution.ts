/** Beyond this many standard deviations, Φ differs from 0 or 1 by less than 1e-11. */
const MAX_STANDARD_SCORE = 7;

/**
 * Returns Φ(standardScore), within 1e-11, from the series ½ + φ(z) × (z + z³/3 + z⁵/(3 × 5) + …).
 * The test compares it with @stdlib's erfc, which is too large to ship.
 */
export function calculateNormalCdf(standardScore: number): number {
  const score = Math.min(Math.max(standardScore, -MAX_STANDARD_SCORE), MAX_STANDARD_SCORE);
  const density = Math.exp(-(score ** 2) / 2) / Math.sqrt(2 * Math.PI);

  let sum = 0;
  let term = score * density;
  for (let divisor = 3; Math.abs(term) > Number.EPSILON; divisor += 2) {
    sum += term;
    term *= score ** 2 / divisor;
  }
  return 0.5 + sum;
}
