import fc from 'fast-check';

import { calculateRaiseResult, createRaiseInput } from '@/calculations/raise';
import { calculateTimeAlternatives } from '@/calculations/timeAlternatives';
import type { RaiseTerms } from '@/types/decision';
import type { WorkSchedule } from '@/types/job';
import type { RaiseInput } from '@/types/raise';

import { buildAnnualJob, buildRaiseTerms } from '../support/factories';
import { raiseTermsArbitrary, SAMPLE_TERMS } from '../support/kitFactories';

const TOLERANCE = 1e-13;
const inputArbitrary = raiseTermsArbitrary.map(createRaiseInput);

function calculateAlternatives(terms: RaiseTerms) {
  return calculateTimeAlternatives(createRaiseInput(terms), terms.newJob.pay.period);
}

function calculateChangeWith(input: RaiseInput, schedule: Partial<WorkSchedule>) {
  const newJob = { ...input.newJob, ...schedule };
  return calculateRaiseResult({ ...input, newJob }).lifeHourChange;
}

test('an offer below the threshold has both alternatives', () => {
  expect(calculateAlternatives(SAMPLE_TERMS.moreHours)).toEqual({
    maxWeeklyHours: 44.2,
    minRemoteDays: 2,
  });
});

test('an offer above the threshold has only the hours', () => {
  expect(calculateAlternatives(SAMPLE_TERMS.sameTime)).toEqual({
    maxWeeklyHours: 44.2,
    minRemoteDays: null,
  });
});

test('hourly pay has only the remote days', () => {
  expect(calculateAlternatives(SAMPLE_TERMS.hourly)).toEqual({
    maxWeeklyHours: null,
    minRemoteDays: 3,
  });
});

test('unchanged pay returns the current hours exactly', () => {
  const currentJob = buildAnnualJob(50_000, { weeklyHours: 38.3, commuteMinDaily: 50 });
  const terms = buildRaiseTerms({ currentJob, newJob: { ...currentJob, weeklyHours: 42 } });

  expect(calculateAlternatives(terms).maxWeeklyHours).toBe(38.3);
});

test('remote days are omitted when a fully remote week does not hold Life-Hour', () => {
  expect(calculateAlternatives(SAMPLE_TERMS.payCut).minRemoteDays).toBeNull();
});

test.each([
  { limit: 'under 1 a week', newJob: buildAnnualJob(3_000) },
  { limit: 'over 100 a week', newJob: buildAnnualJob(130_000) },
  { limit: 'over 24 a day', newJob: buildAnnualJob(65_000, { workdaysWeek: 2 }) },
])('hours $limit are omitted', ({ newJob }) => {
  expect(calculateAlternatives(buildRaiseTerms({ newJob })).maxWeeklyHours).toBeNull();
});

test('Life-Hour holds at maxWeeklyHours and falls 0.1 hours above it', () => {
  const property = fc.property(inputArbitrary, (input) => {
    const { maxWeeklyHours: weeklyHours } = calculateTimeAlternatives(input, 'year');
    fc.pre(weeklyHours !== null);

    expect(calculateChangeWith(input, { weeklyHours })).toBeGreaterThan(-TOLERANCE);
    expect(calculateChangeWith(input, { weeklyHours: weeklyHours + 0.1 })).toBeLessThan(0);
  });
  fc.assert(property, { seed: 1 });
});

test('Life-Hour holds at minRemoteDays and falls with one day fewer', () => {
  const property = fc.property(inputArbitrary, (input) => {
    const { minRemoteDays: remoteDaysWeek } = calculateTimeAlternatives(input, 'year');
    fc.pre(remoteDaysWeek !== null);

    expect(calculateChangeWith(input, { remoteDaysWeek })).toBeGreaterThan(-TOLERANCE);
    expect(calculateChangeWith(input, { remoteDaysWeek: remoteDaysWeek - 1 })).toBeLessThan(0);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});
