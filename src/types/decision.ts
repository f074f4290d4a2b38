import type { JobTerms } from './job';

export interface DecisionBase {
  /** A random UUID. It is the only part of a decision that the server receives. */
  id: string;
  name: string;
  /** The currency of today's pay and of the result. */
  currency: string;
  isArchived: boolean;
  createdAt: string;
  updatedAt: string;
}

/** A decision's own copy of every raise input. Rates are fractions. */
export interface RaiseTerms {
  currentJob: JobTerms;
  newJob: JobTerms;
  taxRate: number;
  /** Null means the same as `taxRate`. */
  marginalTaxRate: number | null;
  inflation: number;
}

export interface RaiseDecision extends DecisionBase {
  type: 'raise' | 'promotion';
  /** Null for a draft, and for the decision of a restored kit until its figures are entered. */
  terms: RaiseTerms | null;
}

export type Decision = RaiseDecision;

export type DecisionStatus = 'draft' | 'saved' | 'kitPurchased' | 'archived';
