/** Links a term of a formula to the step that explains it, by giving both one colour. */
export type TermHighlight = 'first' | 'second';

export interface FormulaTerm {
  text: string;
  highlight?: TermHighlight;
}

export interface FormulaStep {
  label: string;
  detail: string;
  value: string;
  highlight?: TermHighlight;
}

/** The calculation of one figure, formatted in the user's own numbers. */
export interface Formula {
  name: string;
  numerator: FormulaTerm[];
  denominator: FormulaTerm[];
  /** The arrow marks a result that a model derives from the fraction. */
  relation: '=' | '→';
  result: string;
  steps: FormulaStep[];
  notes: string[];
  /** True when the result depends on a place without a profile. */
  isUnverified: boolean;
}
