import type { Profile } from '@/types/profile';

import { buildProfile } from '../support/factories';
import { pressControl, renderApp } from '../support/renderApp';

/** Opens the form from My View, for one adult without an income unless `overrides` differ. */
export async function openIncomeForm(overrides: Partial<Profile> = {}) {
  const profile = buildProfile({ adults: 1, children: 0, income: null, ...overrides });
  await renderApp({ profile });
  await pressControl(profile.income ? 'Edit' : 'Add income');
}
