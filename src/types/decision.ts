import type { RaiseValues } from './formValues';
import type { JobTerms } from './job';
import type { OfferDecision } from './offer';

export const MAX_DECISION_NAME_LENGTH = 60;

export interface DecisionBase {
  /** A random UUID. It is the only part of a decision that the server receives. */
  id: string;
  name: string;
  /** The currency of today's pay and of the result. */
  currency: string;
  /** The text of an unfinished form, or of edits that have not been saved to `terms`. */
  draftValues?: object;
  /** The device's decimal separator when `draftValues` was stored. */
  draftDecimalSeparator?: string;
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
  /** The user's home when the figures were entered. */
  homePlaceId: string;
  /** Null for a draft, and for the decision of a restored kit until its figures are entered. */
  terms: RaiseTerms | null;
  draftValues?: RaiseValues;
}

export type Decision = RaiseDecision | OfferDecision;

export type DecisionTerms<Edited extends Decision> = NonNullable<Edited['terms']>;
export type DecisionValues<Edited extends Decision> = NonNullable<Edited['draftValues']>;

export type DecisionStatus = 'draft' | 'saved' | 'purchasePending' | 'kitPurchased' | 'archived';
