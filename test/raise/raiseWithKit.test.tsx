import { screen } from '@testing-library/react-native';

import { decisionStore } from '@/store/decisionStore';
import { kitStore } from '@/store/kitStore';
import type { RaiseDecision } from '@/types/decision';

import { openRaiseTest } from './openRaiseTest';
import { buildKit, buildProfile, buildRaiseDecision } from '../support/factories';
import { fillField, openDecision, pressControl, renderApp } from '../support/renderApp';

const MILLISECONDS_PER_DAY = 86_400_000;

async function openKit(decision: RaiseDecision, figuresBoundAt: string | null) {
  const kits = [buildKit(decision.id, { figuresBoundAt })];
  await renderApp({ profile: buildProfile(), decisions: [decision], kits });
  await openDecision(decision.name);
}

async function editKitFigures(ageInDays: number) {
  await openKit(
    buildRaiseDecision(),
    new Date(Date.now() - ageInDays * MILLISECONDS_PER_DAY).toISOString(),
  );
  await pressControl('Edit the figures');
}

test('"Buy kit" saves the decision and opens its purchase', async () => {
  await openRaiseTest();
  await fillField('Income with raise', '55000');

  await pressControl('Buy kit');
  await fillField('Name', 'Team lead');
  await pressControl('Save');

  expect(decisionStore.getState().decisions).toMatchObject([{ name: 'Team lead' }]);
  expect(screen.getByRole('heading', { name: 'Decision Kit' })).toBeVisible();
});

test('today’s side can be corrected 6 days after the kit got its figures', async () => {
  await editKitFigures(6);

  expect(screen.getByLabelText('Income today')).toBeEnabled();
});

test('today’s side is locked after 7 days', async () => {
  await editKitFigures(7);

  expect(screen.getByLabelText('Income today')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Increase Workdays today' })).toBeDisabled();
});

test('a counter-offer updates the kit after today’s side is locked', async () => {
  await editKitFigures(7);

  await fillField('Weekly hours with raise', '42');
  await pressControl('Save and open kit');

  // 50,000 × 2,136 hours ÷ 2,040 hours, rounded up
  expect(screen.getAllByText('$52,353')).not.toHaveLength(0);
});

test('saving a restored kit’s figures binds them and returns to the kit', async () => {
  await openKit(buildRaiseDecision({ terms: null }), null);
  await pressControl('Enter the figures');
  await fillField('Income with raise', '66000');

  await pressControl('Save and open kit');
  await pressControl('Save');

  expect(screen.getByText('Your threshold')).toBeVisible();
  expect(kitStore.getState().kits).toMatchObject([{ figuresBoundAt: expect.any(String) }]);
});

test('a restored kit without figures takes the current currency of the profile', async () => {
  const decision = buildRaiseDecision({ currency: 'EUR', terms: null });
  await openKit(decision, null);
  await pressControl('Enter the figures');
  await fillField('Income with raise', '66000');

  await pressControl('Save and open kit');
  await pressControl('Save');

  expect(decisionStore.getState().decisions).toMatchObject([{ id: decision.id, currency: 'USD' }]);
});
