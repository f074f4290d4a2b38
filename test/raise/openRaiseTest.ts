import type { Profile } from '@/types/profile';

import { buildIncome, buildPay, buildProfile } from '../support/factories';
import { openTab, pressControl, renderApp } from '../support/renderApp';

/** Opens a new Raise Test, for an income of $50,000 unless `overrides` differ. */
export async function openRaiseTest(overrides: Partial<Profile> = {}) {
  const income = buildIncome({ pay: buildPay(50_000) });
  await renderApp({ profile: buildProfile({ income, ...overrides }) });
  await openTab('Decide');
  await pressControl('Test a raise');
}
