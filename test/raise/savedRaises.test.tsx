import { screen } from '@testing-library/react-native';

import { decisionStore } from '@/store/decisionStore';

import { openRaiseTest } from './openRaiseTest';
import { setDeviceLocale } from '../support/deviceLocale';
import { buildProfile, buildRaiseDecision } from '../support/factories';
import {
  fillField,
  openDecision,
  pressControl,
  renderApp,
  setAppState,
} from '../support/renderApp';

function getDecisions() {
  return decisionStore.getState().decisions;
}

function expectSavedNewPay(amount: number) {
  expect(getDecisions()).toMatchObject([{ terms: { newJob: { pay: { amount } } } }]);
}

/** Sends the app to the background, ends it there, and launches it again. */
async function restartFromBackground() {
  await setAppState('background');
  screen.unmount();
  await decisionStore.loadState();
  await renderApp();
}

describe('a new test', () => {
  beforeEach(() => openRaiseTest());

  test('is saved as a named promotion', async () => {
    await fillField('Income with raise', '55000');
    await pressControl('Save as decision');

    await pressControl('Promotion', 'radio');
    await fillField('Name', '  Team lead ');
    await pressControl('Save');

    expect(getDecisions()).toMatchObject([
      { name: 'Team lead', type: 'promotion', currency: 'USD' },
    ]);
    expectSavedNewPay(55_000);
  });

  test.each([
    [' ', 'Enter a name.'],
    ['x'.repeat(61), 'Use at most 60 characters.'],
  ])('is not saved with the name "%s"', async (name, message) => {
    await fillField('Income with raise', '55000');
    await pressControl('Save as decision');

    await fillField('Name', name);
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getDecisions()).toEqual([]);
  });

  test('leaves no draft when nothing was typed', async () => {
    await pressControl('Back');

    expect(getDecisions()).toEqual([]);
  });

  test('is kept as a draft with its invalid text when the user leaves', async () => {
    await fillField('Income with raise', '55k');

    await pressControl('Back');
    await openDecision('Pay review');

    expect(screen.getByLabelText('Income with raise')).toHaveDisplayValue('55k');
  });

  test('is kept as a draft when the app ends in the background', async () => {
    await fillField('Weekly hours with raise', '45');

    await restartFromBackground();
    await openDecision('Pay review');

    expect(screen.getByLabelText('Weekly hours with raise')).toHaveDisplayValue('45');
  });

  test('replaces its own draft when it is saved', async () => {
    await fillField('Income with raise', '55000');
    await pressControl('Back');
    await openDecision('Pay review');

    await pressControl('Save as decision');
    await pressControl('Save');
    await pressControl('Back');

    expectSavedNewPay(55_000);
    expect(getDecisions()[0]?.draftValues).toBeUndefined();
  });
});

test('a draft of 12,000 dinars keeps its amount after a change to a decimal comma', async () => {
  await openRaiseTest({ currency: 'JOD' });
  await fillField('Income with raise', '12,000');
  await pressControl('Back');

  setDeviceLocale('fr-FR');
  await restartFromBackground();
  await openDecision('Pay review');
  await pressControl('Save as decision');
  await pressControl('Save');

  expectSavedNewPay(12_000);
});

describe('a saved decision', () => {
  beforeEach(async () => {
    const profile = buildProfile({ homePlaceId: 'berlin', currency: 'EUR' });
    await renderApp({ profile, decisions: [buildRaiseDecision()] });
    await openDecision('Team lead raise');
  });

  test('reopens with its own figures and currency', () => {
    expect(screen.getByLabelText('Life-Hour: $18.38 today, $18.09 with the raise')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
  });

  test('takes edits through "Save changes"', async () => {
    await fillField('Income with raise', '58000');

    await pressControl('Save changes');

    expectSavedNewPay(58_000);
  });

  test.each([
    ['Save and leave', '58,000'],
    ['Discard changes', '55,000'],
  ])('left through "%s" reopens with %s', async (choice, text) => {
    await fillField('Income with raise', '58000');

    await pressControl('Back');
    await pressControl(choice);
    await openDecision('Team lead raise');

    expect(screen.getByLabelText('Income with raise')).toHaveDisplayValue(text);
    expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
  });

  describe('edited before the app ended in the background', () => {
    beforeEach(async () => {
      await fillField('Income with raise', '58000');
      await restartFromBackground();
      await openDecision('Team lead raise');
    });

    test('shows the edits as unsaved', () => {
      expect(screen.getByText('You have unsaved changes')).toBeVisible();
      expect(screen.getByLabelText('Income with raise')).toHaveDisplayValue('58,000');
      expectSavedNewPay(55_000);
    });

    test('can go back to the saved figures', async () => {
      await pressControl('Go back to the saved figures');

      expect(screen.getByLabelText('Income with raise')).toHaveDisplayValue('55,000');
      expect(screen.getByLabelText('Headline: +10%')).toBeVisible();
    });
  });
});
