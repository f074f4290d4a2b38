import { findCurvePoint, sampleCurve } from '@/components/charts/curveGeometry';

// At this spread the axis ends at 2.8 medians, so one median is 100 points wide.
const points = sampleCurve(0.5, 280, 100);

test.each([
  { percentile: 0, expectedX: 0 },
  { percentile: 50.1, expectedX: 99.4 },
  // One standard deviation above the median is e^0.5 = 1.65 medians.
  { percentile: 84.3, expectedX: 165.2 },
  { percentile: 100, expectedX: 280 },
])('percentile $percentile lies at x = $expectedX', ({ percentile, expectedX }) => {
  expect(findCurvePoint(points, percentile).x).toBeCloseTo(expectedX);
});

test('the peak of the curve reaches the full height', () => {
  expect(Math.min(...points.map(({ y }) => y))).toBeCloseTo(-100, 1);
});
