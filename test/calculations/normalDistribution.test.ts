import erfc from '@stdlib/math-base-special-erfc';
import fc from 'fast-check';

import { calculateNormalCdf } from '@/calculations/normalDistribution';

test('agrees with the complementary error function', () => {
  fc.assert(
    fc.property(fc.integer({ min: -100_000, max: 100_000 }), (scaledScore) => {
      const score = scaledScore / 10_000;
      const expected = erfc(-score / Math.SQRT2) / 2;

      expect(Math.abs(calculateNormalCdf(score) - expected)).toBeLessThan(1e-11);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([-Infinity, -40, 40, Infinity])('stays between 0 and 1 at %d', (score) => {
  expect(calculateNormalCdf(score)).toBeGreaterThan(0);
  expect(calculateNormalCdf(score)).toBeLessThan(1);
});
