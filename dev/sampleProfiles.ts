import { createDecisionBase, saveDecision } from '@/store/decisionStore';
import { createProfile, updateProfile } from '@/store/profileStore';
import type { RaiseTerms } from '@/types/decision';
import type { JobTerms } from '@/types/job';
import type { HomeSetup } from '@/types/profile';

interface SampleProfile {
  label: string;
  home: HomeSetup;
  decisionName: string;
  terms: Omit<RaiseTerms, 'marginalTaxRate'>;
}

function buildJob(annualPay: number, overrides: Partial<JobTerms> = {}): JobTerms {
  return {
    pay: { amount: annualPay, period: 'year', paymentsPerYear: 12 },
    weeklyHours: 40,
    commuteMinDaily: 30,
    workdaysWeek: 5,
    remoteDaysWeek: 0,
    ...overrides,
  };
}

function buildJakartaJob(monthlyPay: number): JobTerms {
  const pay = { amount: monthlyPay, period: 'month', paymentsPerYear: 13 } as const;
  return buildJob(monthlyPay * pay.paymentsPerYear, { pay, commuteMinDaily: 120 });
}

export const SAMPLE_PROFILES: SampleProfile[] = [
  {
    label: 'New York',
    home: { homePlaceId: 'new-york', currency: 'USD', adults: 2, children: 1 },
    decisionName: 'Team lead raise',
    terms: {
      currentJob: buildJob(60_000),
      newJob: buildJob(66_000, { weeklyHours: 45 }),
      taxRate: 0.25,
      inflation: 0.03,
    },
  },
  {
    label: 'Manchester',
    home: { homePlaceId: 'manchester', currency: 'GBP', adults: 1, children: 0 },
    decisionName: 'Three shifts to five days',
    terms: {
      currentJob: buildJob(38_000, { weeklyHours: 36, workdaysWeek: 3 }),
      newJob: buildJob(40_000, { weeklyHours: 37.5 }),
      taxRate: 0.2,
      inflation: 0.035,
    },
  },
  {
    label: 'Berlin',
    home: { homePlaceId: 'berlin', currency: 'EUR', adults: 2, children: 2 },
    decisionName: 'Back to the office',
    terms: {
      currentJob: buildJob(60_000, { commuteMinDaily: 90, remoteDaysWeek: 3 }),
      newJob: buildJob(63_000, { commuteMinDaily: 90 }),
      taxRate: 0.35,
      inflation: 0.02,
    },
  },
  {
    label: 'Jakarta',
    home: { homePlaceId: 'jakarta', currency: 'IDR', adults: 1, children: 0 },
    decisionName: 'Annual review',
    terms: {
      currentJob: buildJakartaJob(25_000_000),
      newJob: buildJakartaJob(27_500_000),
      taxRate: 0.15,
      inflation: 0.025,
    },
  },
];

/** Replaces the profile, and adds the sample's decision to the saved ones. */
export async function loadSampleProfile({
  home,
  decisionName,
  terms,
}: SampleProfile): Promise<void> {
  await createProfile(home);
  await updateProfile({
    income: { ...terms.currentJob, taxRate: terms.taxRate, otherAdultsNetIncome: null },
  });
  await saveDecision({
    ...createDecisionBase(decisionName, home.currency),
    type: 'raise',
    homePlaceId: home.homePlaceId,
    terms: { ...terms, marginalTaxRate: null },
  });
}
