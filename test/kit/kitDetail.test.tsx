import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_NOTE_LENGTH, MAX_PLAN_LENGTH, MAX_PLAN_LINE_COUNT } from '@/forms/kitTextLimits';
import { saveDecisionTerms } from '@/store/decisionStore';
import type { Kit } from '@/types/kit';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { setDeviceLocale } from '../support/deviceLocale';
import { buildKit, buildProfile, buildRaiseDecision } from '../support/factories';
import { SAMPLE_TERMS } from '../support/kitFactories';
import { fillField, openTab, pressControl, renderApp } from '../support/renderApp';

const HOURS_QUESTION = 'Are the extra hours temporary, or here to stay?';
const decision = buildRaiseDecision();

async function openKit(kitOverrides: Partial<Kit> = {}, terms = decision.terms) {
  const { fileExporter } = await renderApp({
    profile: buildProfile(),
    decisions: [{ ...decision, terms }],
    kits: [buildKit(decision.id, kitOverrides)],
  });
  await openTab('Decide');
  await pressControl(/^Team lead raise/);
  return jest.mocked(fileExporter);
}

async function readStoredKit() {
  return JSON.parse(String(await AsyncStorage.getItem('wagedial/kits'))).data.kits[0];
}

test('a signed-out user sees the threshold, which is also announced', async () => {
  await openKit();

  expect(screen.getByText(/The offer is \$883 below it/)).toBeOnTheScreen();
  expect(getAnnouncements()).toContain('Your threshold is $55,883');
});

test('the pay ladder has a label with its values', async () => {
  await openKit();

  expect(
    screen.getByRole('img', { name: /Ambitious: \$61,700, Life-Hour \$20.30/ }),
  ).toBeOnTheScreen();
});

test('every control has a role and a label', async () => {
  await openKit();

  expectAccessibleControls();
});

test('a restored kit asks for its figures in the Raise Test', async () => {
  await openKit({ figuresBoundAt: null }, null);

  await pressControl('Enter the figures');

  expect(screen.getByRole('heading', { name: 'Raise Test' })).toBeOnTheScreen();
});

describe('hidden amounts', () => {
  beforeEach(async () => {
    await openKit({ plan: 'Ask for $58,700' });
    await pressControl('Hide amounts');
  });

  test('appear in no text, label or field', () => {
    expect(screen.queryByText(/\$\d/)).toBeNull();
    expect(screen.queryByLabelText(/\$\d/)).toBeNull();
    expect(screen.queryByDisplayValue(/\$\d/)).toBeNull();
  });

  test('are shown in a field while it is edited', () => {
    fireEvent(screen.getByLabelText('Your plan'), 'focus');

    expect(screen.getByLabelText('Your plan')).toHaveDisplayValue('Ask for $58,700');
  });
});

describe('notes and the plan', () => {
  test('are stored without a save action', async () => {
    await openKit();

    await fillField(HOURS_QUESTION, 'Until June');
    await fillField('Your plan', 'Stay calm');

    expect(await readStoredKit()).toMatchObject({
      plan: 'Stay calm',
      notes: { extraHours: 'Until June' },
    });
  });

  test('stay on the screen after a counter-offer without extra hours', async () => {
    await openKit({ plan: 'Stay calm', notes: { extraHours: 'Until June' } });

    await act(() => saveDecisionTerms(decision, SAMPLE_TERMS.sameTime));

    expect(screen.getByText(/The offer is \$5,000 above it/)).toBeOnTheScreen();
    expect(screen.getByLabelText(HOURS_QUESTION)).toHaveDisplayValue('Until June');
    expect(screen.getByLabelText('Your plan')).toHaveDisplayValue('Stay calm');
  });

  test('an emptied plan is not replaced by the generated one', async () => {
    await openKit();

    await fillField('Your plan', '');

    expect(screen.getByLabelText('Your plan')).toHaveDisplayValue('');
  });

  test.each([
    { plan: 'a'.repeat(MAX_PLAN_LENGTH + 3), message: '3 characters too long' },
    { plan: 'Step\n'.repeat(MAX_PLAN_LINE_COUNT + 1), message: '1 line too long' },
  ])('a plan that is $message is stored whole, with a message', async ({ plan, message }) => {
    await openKit();

    await fillField('Your plan', plan);

    expect(getAnnouncements()).toContain(message);
    expect(await readStoredKit()).toMatchObject({ plan });
  });

  test('a paste too large to store stays in the field, and the stored plan is kept', async () => {
    const pastedText = 'a'.repeat(50_000);
    await openKit({ plan: 'Stay calm' });

    await fillField('Your plan', pastedText);

    expect(screen.getByRole('alert')).toHaveTextContent(/Too long to save/);
    expect(screen.getByLabelText('Your plan')).toHaveDisplayValue(pastedText);
    expect(await readStoredKit()).toMatchObject({ plan: 'Stay calm' });
  });
});

describe('Export PDF', () => {
  test.each([
    { languageTag: 'en-US', width: 612, height: 792 },
    { languageTag: 'es-MX', width: 612, height: 792 },
    { languageTag: 'de-DE', width: 595, height: 842 },
  ])('uses $width × $height points in $languageTag', async ({ languageTag, ...paperSize }) => {
    setDeviceLocale(languageTag);
    const { sharePdf } = await openKit();

    await pressControl('Export PDF');

    expect(sharePdf).toHaveBeenCalledWith(expect.objectContaining(paperSize));
  });

  test('includes the amounts while they are hidden on the screen', async () => {
    const { sharePdf } = await openKit();
    await pressControl('Hide amounts');

    await pressControl('Export PDF');

    expect(sharePdf.mock.lastCall?.[0].html).toContain('$55,883');
  });

  test('is refused with a message while a note is too long', async () => {
    const { sharePdf } = await openKit({ notes: { results: 'a'.repeat(MAX_NOTE_LENGTH + 1) } });

    await pressControl('Export PDF');

    expect(getAnnouncements()).toContain('A note is too long for the PDF');
    expect(sharePdf).not.toHaveBeenCalled();
  });

  test('reports a failure and can be tried again', async () => {
    const { sharePdf } = await openKit();
    sharePdf.mockRejectedValue(new Error('No space left on device'));

    await pressControl('Export PDF');

    expect(getAnnouncements()).toContain('The PDF could not be made');
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
  });
});
