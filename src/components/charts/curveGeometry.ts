import { calculateLognormalPercentile } from '@/calculations/position';

const SAMPLE_COUNT = 200;
/** The horizontal axis ends this many standard deviations above the median. */
const MAX_STANDARD_SCORE = 2;
const MIN_AXIS_MEDIAN_MULTIPLE = 2.8;

export interface CurvePoint {
  x: number;
  /** Points above the axis, as a negative number. */
  y: number;
  percentile: number;
}

const ORIGIN: CurvePoint = { x: 0, y: 0, percentile: 0 };

/** Returns the lognormal density at `medianMultiple`, as a fraction of the density at the mode. */
function calculateRelativeDensity(medianMultiple: number, incomeSpread: number): number {
  const scoreFromMode = Math.log(medianMultiple) / incomeSpread + incomeSpread;
  return Math.exp(-(scoreFromMode ** 2) / 2);
}

/** Samples a lognormal density on a linear income axis that starts at zero. */
export function sampleCurve(incomeSpread: number, width: number, height: number): CurvePoint[] {
  const maxMultiple = Math.max(
    Math.exp(MAX_STANDARD_SCORE * incomeSpread),
    MIN_AXIS_MEDIAN_MULTIPLE,
  );
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const axisFraction = (index + 1) / SAMPLE_COUNT;
    const medianMultiple = axisFraction * maxMultiple;
    return {
      x: axisFraction * width,
      y: -height * calculateRelativeDensity(medianMultiple, incomeSpread),
      percentile: calculateLognormalPercentile(medianMultiple, 1, incomeSpread),
    };
  });
  return [ORIGIN, ...samples];
}

/** Returns the last of `points` at or below `percentile`. */
export function findCurvePoint(points: CurvePoint[], percentile: number): CurvePoint {
  return points.findLast((point) => point.percentile <= percentile) ?? ORIGIN;
}

export function buildLinePath(points: CurvePoint[], startX: number, endX: number): string {
  const coordinates = points
    .filter(({ x }) => x >= startX && x <= endX)
    .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(2)}`);
  return `M${coordinates.join('L')}`;
}

export function buildAreaPath(points: CurvePoint[], startX: number, endX: number): string {
  return `${buildLinePath(points, startX, endX)}V0H${startX.toFixed(1)}Z`;
}
