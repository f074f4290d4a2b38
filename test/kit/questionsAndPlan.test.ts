import fc from 'fast-check';

import { getPlanError } from '@/forms/kitTextLimits';
import { selectEvidenceQuestions } from '@/text/kit/evidenceQuestions';
import { writeFirstPlan } from '@/text/kit/firstPlan';
import type { KitContext } from '@/text/kit/kitContext';

import { buildAnnualJob, buildRaiseTerms } from '../support/factories';
import { buildKitContext, raiseTermsArbitrary, SAMPLE_TERMS } from '../support/kitFactories';

const contextArbitrary = fc
  .tuple(raiseTermsArbitrary, fc.constantFrom('raise', 'promotion'))
  .map(([terms, type]) => buildKitContext(terms, { type }));

function selectQuestionIds({ facts }: KitContext, notes = {}) {
  return selectEvidenceQuestions(facts, notes).map(({ id }) => id);
}

test.each([
  ['moreHours', 'extraHours'],
  ['returnToOffice', 'remoteWork'],
  ['payFreeze', 'priceReview'],
  ['sameTime', 'conditions'],
  ['payCut', 'lowerPay'],
] as const)('%s adds only the question %s to the general ones', (name, expectedId) => {
  expect(selectQuestionIds(buildKitContext(SAMPLE_TERMS[name]))).toEqual([
    'responsibilities',
    'results',
    expectedId,
    'comparablePay',
    'decisionMaker',
    'otherTerms',
  ]);
});

test('a longer commute asks about its cost', () => {
  expect(selectQuestionIds(buildKitContext(SAMPLE_TERMS.hourly))).toContain('commuteCost');
});

test('a promotion asks about the new role', () => {
  const context = buildKitContext(SAMPLE_TERMS.sameTime, { type: 'promotion' });

  expect(selectQuestionIds(context)).toContain('newRole');
});

test('dropping a remote workday is not treated as a return to the office', () => {
  const terms = buildRaiseTerms({
    currentJob: buildAnnualJob(50_000, { remoteDaysWeek: 5 }),
    newJob: buildAnnualJob(45_000, { workdaysWeek: 4, remoteDaysWeek: 4 }),
  });

  expect(selectQuestionIds(buildKitContext(terms))).not.toContain('remoteWork');
});

test('every decision has five to seven questions', () => {
  const property = fc.property(contextArbitrary, (context) => {
    expect([5, 6, 7]).toContain(selectQuestionIds(context).length);
  });
  fc.assert(property, { seed: 1 });
});

test('no sequence of changes to the figures removes a question that has a note', () => {
  const property = fc.property(fc.array(contextArbitrary, { maxLength: 5 }), (contexts) => {
    const notes: Record<string, string> = {};
    for (const context of contexts) {
      const questionIds = selectQuestionIds(context, notes);
      expect(questionIds).toEqual(expect.arrayContaining(Object.keys(notes)));
      for (const id of questionIds) notes[id] = 'A note';
    }
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['moreHours', 'Walk through the move from 40 to 45 hours.'],
  ['returnToOffice', 'Explain what losing 3 remote days changes.'],
  ['hourly', 'Mention the extra 60 min of daily travel.'],
  ['shorterWeek', 'Agree on what fits into 32 hours.'],
  ['payFreeze', 'Set the offer beside 5% inflation.'],
  ['sameTime', 'Check what is expected in return.'],
] as const)('the first plan of %s has the step: %s', (name, expectedStep) => {
  expect(writeFirstPlan(buildKitContext(SAMPLE_TERMS[name])).split('\n')).toContain(expectedStep);
});

test('every first plan is within the limits of the PDF', () => {
  const property = fc.property(contextArbitrary, (context) => {
    expect(getPlanError(writeFirstPlan(context))).toBeUndefined();
  });
  fc.assert(property, { seed: 1 });
});
