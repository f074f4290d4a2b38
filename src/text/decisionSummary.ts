import { getPlace } from '@/data/places';
import { type Decision, MAX_DECISION_NAME_LENGTH, type RaiseTerms } from '@/types/decision';
import type { Pay } from '@/types/job';
import type { OfferDecision } from '@/types/offer';
import type { Formatter } from '@/utils/formatter';

import { PAY_PERIOD_UNITS } from './pay';

const TYPE_LABELS: Record<Decision['type'], string> = {
  raise: 'Raise',
  promotion: 'Promotion',
  offer: 'Offer',
};

/** Annual pay is the default, so it has no unit. */
function describePay({ amount, period }: Pay, currency: string, formatter: Formatter): string {
  const amountText = formatter.formatPayAmount(amount, currency, period);
  return period === 'year' ? amountText : `${amountText} ${PAY_PERIOD_UNITS[period]}`;
}

function describePayChange(terms: RaiseTerms, currency: string, formatter: Formatter): string {
  const { amount, period } = terms.currentJob.pay;
  const unit = period === terms.newJob.pay.period ? '' : ` ${PAY_PERIOD_UNITS[period]}`;
  const currentPay = formatter.formatPayAmount(amount, currency, period) + unit;
  return `${currentPay} to ${describePay(terms.newJob.pay, currency, formatter)}`;
}

/** Returns text such as "$50,000 to $55,000 · 40 h to 45 h a week". */
export function describeRaiseTerms(
  terms: RaiseTerms,
  currency: string,
  formatter: Formatter,
): string {
  const weeklyHours = new Set([terms.currentJob.weeklyHours, terms.newJob.weeklyHours]);
  const hoursText = [...weeklyHours].map((hours) => formatter.formatHours(hours, 2)).join(' to ');
  return `${describePayChange(terms, currency, formatter)} · ${hoursText} a week`;
}

/** Returns the type and the pay of `decision`, as in "Offer · €70,000 in Berlin". */
export function describeDecision(decision: Decision, formatter: Formatter): string {
  const typeLabel = TYPE_LABELS[decision.type];
  if (decision.terms === null) return `${typeLabel} · Not finished`;
  if (decision.type !== 'offer') {
    return `${typeLabel} · ${describePayChange(decision.terms, decision.currency, formatter)}`;
  }
  const { job, currency, placeId } = decision.terms;
  const location = placeId === decision.baseline.homePlaceId ? '' : ` in ${getPlace(placeId).name}`;
  return `${typeLabel} · ${describePay(job.pay, currency, formatter)}${location}`;
}

function createOfferName(placeId: string): string {
  return `Offer in ${getPlace(placeId).name}`;
}

/** The name follows `placeId` until the user saves or renames the offer. */
export function getOfferName({ name, terms, draftValues }: OfferDecision, placeId: string): string {
  const isRenamed = draftValues !== undefined && name !== createOfferName(draftValues.placeId);
  return terms !== null || isRenamed ? name : createOfferName(placeId);
}

/** Appends " (copy)", and removes whole characters from `name` until the result is a valid name. */
export function createCopyName(name: string): string {
  const copyName = `${name.trimEnd()} (copy)`;
  if (copyName.length <= MAX_DECISION_NAME_LENGTH) return copyName;
  return createCopyName([...name].slice(0, -1).join(''));
}
