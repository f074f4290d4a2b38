import { countCorrectionDaysLeft } from '@/calculations/correctionPeriod';

test.each([
  ['2027-01-01T00:00:00Z', 7],
  ['2027-01-04T09:00:01Z', 7],
  ['2027-01-11T08:59:59Z', 1],
  ['2027-01-11T09:00:00Z', 0],
  ['2028-01-01T00:00:00Z', 0],
])('figures bound on 4 January at 09:00 have, at %s, %d days left', (now, dayCount) => {
  expect(countCorrectionDaysLeft('2027-01-04T09:00:00Z', new Date(now))).toBe(dayCount);
});
