import { expect, test } from '@playwright/test';

import { MAX_NOTE_LENGTH, MAX_PLAN_LENGTH, MAX_PLAN_LINE_COUNT } from '@/forms/kitTextLimits';
import { selectEvidenceQuestions } from '@/text/kit/evidenceQuestions';
import { MAX_DECISION_NAME_LENGTH } from '@/types/decision';

import { buildKitContext, SAMPLE_TERMS } from '../../test/support/kitFactories';
import { LONG_DECISION, openKitDetail } from '../support/kitDetail';
import { exportKitPdf } from '../support/pdf';

const LETTER = { name: 'Letter', locale: 'en-US', width: 612, height: 792 };
const A4 = { name: 'A4', locale: 'en-GB', width: 595, height: 842 };
const SENTENCE = 'Led the warehouse move in March and cut late orders from 9% to 2%. ';
const MARKUP_STEPS = [
  '<b>&"</b> </li><script>',
  'Обсудить зарплату',
  'Να ζητήσω αύξηση',
  '給与を相談する',
];

/** Returns a plan and notes that reach every limit, made of repetitions of `text`. */
function buildLongestText(text: string) {
  const repeatText = (length: number) => [...text.repeat(length)].slice(0, length).join('');
  const stepLength = Math.floor(MAX_PLAN_LENGTH / MAX_PLAN_LINE_COUNT) - 1;
  const firstSteps = `${repeatText(stepLength)}\n`.repeat(MAX_PLAN_LINE_COUNT - 1);
  const { facts } = buildKitContext(SAMPLE_TERMS.twelveDigits, LONG_DECISION);
  const questions = selectEvidenceQuestions(facts, {});
  return {
    plan: firstSteps + repeatText(MAX_PLAN_LENGTH - [...firstSteps].length),
    notes: Object.fromEntries(questions.map(({ id }) => [id, repeatText(MAX_NOTE_LENGTH)])),
  };
}

const CASES = [
  { content: 'the first plan', decision: {}, kit: {} },
  { content: 'an empty plan', decision: { terms: SAMPLE_TERMS.shorterWeek }, kit: { plan: '' } },
  {
    content: 'markup and non-Latin text',
    decision: { terms: SAMPLE_TERMS.hourly },
    kit: { plan: MARKUP_STEPS.join('\n') },
  },
  { content: 'a long name and 12-digit amounts', decision: LONG_DECISION, kit: {} },
  {
    content: 'the longest plan and notes',
    decision: LONG_DECISION,
    kit: buildLongestText(SENTENCE),
  },
  ...['W', '給'].map((glyph) => ({
    content: `the longest text in the wide glyph ${glyph}`,
    decision: { ...LONG_DECISION, name: glyph.repeat(MAX_DECISION_NAME_LENGTH) },
    kit: buildLongestText(glyph),
  })),
];

for (const paper of [A4, LETTER]) {
  test.describe(paper.name, () => {
    test.use({ locale: paper.locale });

    for (const { content, decision, kit } of CASES) {
      test(`has two unclipped pages with ${content}`, async ({ page }) => {
        await openKitDetail(page, decision, kit);

        const { pageTexts, overflows } = await exportKitPdf(page, paper);

        expect(pageTexts).toEqual([
          expect.stringMatching(/Page 1 of 2/),
          expect.stringMatching(/Page 2 of 2/),
        ]);
        expect(overflows).toEqual([]);
      });
    }
  });
}

test('markup and non-Latin text stay text', async ({ page }) => {
  const notes = { results: '<i>R&D</i>' };
  await openKitDetail(page, { name: '<u>Q&A</u>' }, { plan: MARKUP_STEPS.join('\n'), notes });

  const { pageTexts } = await exportKitPdf(page, LETTER);

  for (const text of ['<u>Q&A</u>', notes.results, ...MARKUP_STEPS]) {
    expect(pageTexts.join('')).toContain(text);
  }
});

test('the fonts of the app are embedded', async ({ page }) => {
  await openKitDetail(page);

  const { fontNames } = await exportKitPdf(page, LETTER);

  expect(new Set(fontNames)).toEqual(new Set(['Cinzel-Bold', 'Inter-Regular', 'Inter-SemiBold']));
});
