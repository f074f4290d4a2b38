import { screen } from '@testing-library/react-native';

import type { Services } from '@/services/services';

import { buildProfile } from '../support/factories';
import { createBuyerServices, DECISION } from '../support/purchases';
import { openTab, pressControl, renderApp } from '../support/renderApp';

export const BUY_LABEL = 'Buy kit for $9.99';

export async function openKitPurchase(
  services: Services = createBuyerServices(),
  decision = DECISION,
) {
  await renderApp({ profile: buildProfile(), decisions: [decision] }, services);
  await openTab('Decide');
  await pressControl(new RegExp(`^${decision.name}`));
  await pressControl('Buy kit');
  return services;
}

export function expectKitDetail() {
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
}
