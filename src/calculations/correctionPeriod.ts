export const CORRECTION_PERIOD_DAYS = 7;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the days, rounded up, for which a kit's current job stays editable; 0 means locked. */
export function countCorrectionDaysLeft(figuresBoundAt: string, now: Date): number {
  const elapsedDays = (now.getTime() - Date.parse(figuresBoundAt)) / MILLISECONDS_PER_DAY;
  return Math.max(Math.ceil(CORRECTION_PERIOD_DAYS - Math.max(elapsedDays, 0)), 0);
}
