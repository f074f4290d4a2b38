import { randomUUID } from 'node:crypto';

import type { RaiseDecision, RaiseTerms } from '@/types/decision';
import type { Job, JobTerms, Pay } from '@/types/job';
import type { Kit } from '@/types/kit';
import type { Profile, ProfileIncome } from '@/types/profile';

export const TIMESTAMP = '2027-01-04T09:00:00.000Z';

const SCHEDULE = { weeklyHours: 40, commuteMinDaily: 30, workdaysWeek: 5, remoteDaysWeek: 0 };

export function buildPay(amount: number, overrides: Partial<Pay> = {}): Pay {
  return { amount, period: 'year', paymentsPerYear: 12, ...overrides };
}

/** 60,000 a year at 25% tax, for 40 hours and a 30-minute commute on 5 days. */
export function buildJob(overrides: Partial<Job> = {}): Job {
  return { grossIncome: 60_000, taxRate: 0.25, ...SCHEDULE, ...overrides };
}

export function buildJobTerms(overrides: Partial<JobTerms> = {}): JobTerms {
  return { pay: buildPay(60_000), ...SCHEDULE, ...overrides };
}

export function buildIncome(overrides: Partial<ProfileIncome> = {}): ProfileIncome {
  return { ...buildJobTerms(), taxRate: 0.25, otherAdultsNetIncome: null, ...overrides };
}

/** $60,000 in New York, with 2 adults and 1 child. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    homePlaceId: 'new-york',
    currency: 'USD',
    adults: 2,
    children: 1,
    income: buildIncome(),
    homeAssumptions: null,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** 50,000 for 40 hours becomes 55,000 for 45 hours, at 5% inflation. */
export function buildRaiseTerms(overrides: Partial<RaiseTerms> = {}): RaiseTerms {
  return {
    currentJob: buildJobTerms({ pay: buildPay(50_000) }),
    newJob: buildJobTerms({ pay: buildPay(55_000), weeklyHours: 45 }),
    taxRate: 0.25,
    marginalTaxRate: null,
    inflation: 0.05,
    ...overrides,
  };
}

export function buildRaiseDecision(overrides: Partial<RaiseDecision> = {}): RaiseDecision {
  return {
    id: randomUUID(),
    type: 'raise',
    name: 'Team lead raise',
    homePlaceId: 'new-york',
    currency: 'USD',
    terms: buildRaiseTerms(),
    isArchived: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildKit(decisionId: string, overrides: Partial<Kit> = {}): Kit {
  return {
    id: randomUUID(),
    decisionId,
    purchaseId: randomUUID(),
    figuresBoundAt: new Date().toISOString(),
    plan: null,
    notes: {},
    roomUsed: false,
    roomId: null,
    ...overrides,
  };
}

export function buildAnnualJob(income: number, overrides: Partial<JobTerms> = {}) {
  return buildJobTerms({ pay: buildPay(income), ...overrides });
}
