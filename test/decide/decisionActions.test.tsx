import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { deleteDecision } from '@/store/decisionActions';
import { decisionStore } from '@/store/decisionStore';
import { createCopyName } from '@/text/decisionSummary';

import { getAnnouncements } from '../support/accessibility';
import { buildKit, buildProfile, buildRaiseDecision } from '../support/factories';
import { advanceTimers, fillField, openTab, pressControl, renderApp } from '../support/renderApp';
import type { StoredData } from '../support/storedData';

const decision = buildRaiseDecision();

async function openMenu(storedData: StoredData = {}) {
  await renderApp({ profile: buildProfile(), decisions: [decision], ...storedData });
  await openTab('Decide');
  await pressControl('Options for Team lead raise');
}

/** Presses a control that closes a modal, and waits for the step that follows it. */
async function chooseAction(name: string) {
  await pressControl(name);
  await advanceTimers();
}

function queryCard(name: RegExp) {
  return screen.queryByRole('button', { name });
}

test('Rename changes the name in the list', async () => {
  await openMenu();
  await chooseAction('Rename');

  await fillField('Name', 'March review');
  await chooseAction('Save');

  expect(queryCard(/^March review, Saved/)).toBeOnTheScreen();
});

test('focusing the suggested name selects it by command only on iOS', async () => {
  await openMenu();
  await chooseAction('Rename');

  fireEvent(screen.getByLabelText('Name'), 'focus');

  const expectedCalls = Platform.OS === 'ios' ? [[0, decision.name.length]] : [];
  expect(jest.mocked(TextInput.prototype.setSelection).mock.calls).toEqual(expectedCalls);
});

test.each([
  { type: 'raise', expectedType: 'promotion' },
  { type: 'promotion', expectedType: 'raise' },
] as const)('a saved $type can be marked as a $expectedType', async ({ type, expectedType }) => {
  await openMenu({ decisions: [{ ...decision, type }] });

  await chooseAction(`Mark as a ${expectedType}`);

  expect(decisionStore.getState().decisions).toEqual([{ ...decision, type: expectedType }]);
});

test('Duplicate adds a copy of the figures without the kit', async () => {
  await openMenu({ kits: [buildKit(decision.id)] });

  await chooseAction('Duplicate');

  expect(
    queryCard(/^Team lead raise \(copy\), Saved, Raise · \$50,000 to \$55,000/),
  ).toBeOnTheScreen();
  expect(queryCard(/^Team lead raise, Kit purchased/)).toBeOnTheScreen();
});

test('the name of a copy is shortened to the limit without splitting a character', () => {
  expect(createCopyName('🌅'.repeat(30))).toBe(`${'🌅'.repeat(26)} (copy)`);
});

describe('Archive', () => {
  beforeEach(async () => {
    await openMenu();
    await chooseAction('Archive');
  });

  test('removes the decision from the active list and announces it', () => {
    expect(queryCard(/^Team lead raise/)).toBeNull();
    expect(getAnnouncements()).toContain('Moved to Archived');
  });

  test('lists the decision under Archived', async () => {
    await pressControl('Archived (1)', 'radio');

    expect(queryCard(/^Team lead raise, Archived/)).toBeOnTheScreen();
  });

  test('is reversed by Unarchive', async () => {
    await pressControl('Archived (1)', 'radio');
    await pressControl('Options for Team lead raise');

    await chooseAction('Unarchive');

    expect(queryCard(/^Team lead raise, Saved/)).toBeOnTheScreen();
  });
});

test.each([
  { answer: 'Delete', expectedCount: 0 },
  { answer: 'Cancel', expectedCount: 1 },
])(
  'answering $answer to Delete leaves $expectedCount decisions',
  async ({ answer, expectedCount }) => {
    await openMenu();
    await chooseAction('Delete');

    await chooseAction(answer);

    expect(decisionStore.getState().decisions).toHaveLength(expectedCount);
  },
);

describe.each([
  { purchase: 'a kit', storedData: { kits: [buildKit(decision.id)] } },
  { purchase: 'a pending purchase', storedData: { pendingDecisionIds: [decision.id] } },
])('a decision with $purchase', ({ storedData }) => {
  beforeEach(() => openMenu(storedData));

  test('has an explanation in place of Delete', () => {
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
    expect(screen.getByText(/can be archived but not deleted/)).toBeOnTheScreen();
  });

  test('is kept by deleteDecision', async () => {
    await deleteDecision(decision.id);

    expect(decisionStore.getState().decisions).toEqual([decision]);
  });
});
