import type { Page } from '@playwright/test';

import type { RaiseDecision } from '@/types/decision';
import type { Kit } from '@/types/kit';

import { getButton, openApp, openTab } from './app';
import { buildKit, buildProfile, buildRaiseDecision } from '../../test/support/factories';
import { SAMPLE_TERMS } from '../../test/support/kitFactories';

/** The longest name, with 12-digit amounts and seven evidence questions. */
export const LONG_DECISION: Partial<RaiseDecision> = {
  type: 'promotion',
  name: 'Regional Operations Manager, Warehouse and Logistics (March)',
  currency: 'IDR',
  terms: SAMPLE_TERMS.twelveDigits,
};

export async function openKitDetail(
  page: Page,
  decisionOverrides: Partial<RaiseDecision> = {},
  kitOverrides: Partial<Kit> = {},
) {
  const decision = buildRaiseDecision(decisionOverrides);
  const kit = buildKit(decision.id, kitOverrides);
  await openApp(page, { profile: buildProfile(), decisions: [decision], kits: [kit] });
  await openTab(page, 'Decide');
  await getButton(page, /, Kit purchased, /).click();
}
