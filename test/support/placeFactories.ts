import { randomUUID } from 'node:crypto';

import type { Baseline } from '@/types/baseline';
import type { OfferDecision, OfferTerms } from '@/types/offer';
import type { PlaceAssumptions } from '@/types/placeAssumptions';

import { buildIncome, buildJobTerms, buildPay, buildProfile, TIMESTAMP } from './factories';

/** Rp 25,000,000 a month, 13 times a year, at 10% tax. Jakarta has no profile. */
export function buildJakartaProfile() {
  const pay = buildPay(25_000_000, { period: 'month', paymentsPerYear: 13 });
  return buildProfile({
    homePlaceId: 'jakarta',
    currency: 'IDR',
    income: buildIncome({ pay, taxRate: 0.1 }),
  });
}

/** $60,000 at 25% tax in New York. */
export function buildBaseline(overrides: Partial<Baseline> = {}): Baseline {
  return {
    job: buildJobTerms(),
    taxRate: 0.25,
    currency: 'USD',
    homePlaceId: 'new-york',
    homeAssumptions: null,
    ...overrides,
  };
}

/** Montevideo at 0.6 to 0.8 times New York prices, with 22% tax and 30% rent. */
export function buildPlaceAssumptions(overrides: Partial<PlaceAssumptions> = {}): PlaceAssumptions {
  return {
    placeId: 'montevideo',
    homePlaceId: 'new-york',
    taxRate: 0.22,
    relativePrice: { min: 0.6, max: 0.8 },
    rentShare: 0.3,
    ...overrides,
  };
}

/** €70,000 in Berlin, at its typical tax rate. */
export function buildOfferTerms(overrides: Partial<OfferTerms> = {}): OfferTerms {
  return {
    job: buildJobTerms({ pay: buildPay(70_000) }),
    taxRate: 0.387,
    currency: 'EUR',
    placeId: 'berlin',
    assumedRelativePrice: null,
    homePriceFactor: null,
    ...overrides,
  };
}

export function buildOfferDecision(overrides: Partial<OfferDecision> = {}): OfferDecision {
  return {
    id: randomUUID(),
    type: 'offer',
    name: 'Studio offer',
    currency: 'USD',
    baseline: buildBaseline(),
    terms: buildOfferTerms(),
    checkedFactors: [],
    isArchived: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
