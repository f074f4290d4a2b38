import fc from 'fast-check';

import { listLadderRows } from '@/text/kit/payLadder';
import { describeScenarios } from '@/text/kit/scenarios';
import { describeThreshold } from '@/text/kit/threshold';
import type { RaiseTerms } from '@/types/decision';

import { buildJobTerms, buildPay, buildRaiseTerms } from '../support/factories';
import { buildKitContext, raiseTermsArbitrary, SAMPLE_TERMS } from '../support/kitFactories';

function getThresholdText(terms: RaiseTerms) {
  return describeThreshold(buildKitContext(terms));
}

function getScenarioTexts(terms: RaiseTerms) {
  return describeScenarios(buildKitContext(terms));
}

describe('the threshold', () => {
  test.each([
    ['moreHours', 'The offer is **$883 below** it.'],
    ['sameTime', 'The offer is **$5,000 above** it.'],
    ['shorterWeek', 'The offer is **$5,000 above** it.'],
    ['payFreeze', 'The offer **matches** it.'],
  ] as const)('of %s says: %s', (name, expected) => {
    expect(getThresholdText(SAMPLE_TERMS[name]).summary).toContain(expected);
  });

  test('is matched by unchanged pay with a fractional annual total', () => {
    const job = buildJobTerms({ pay: buildPay(15.33, { period: 'hour' }), weeklyHours: 38.5 });

    expect(getThresholdText(buildRaiseTerms({ currentJob: job, newJob: job })).summary).toContain(
      'matches',
    );
  });

  test.each([
    [
      'moreHours',
      'Or keep the offer and work at most **44.2\u00A0h a week**, or **2 remote days** a week.',
    ],
    ['sameTime', 'The gain in your Life-Hour is used up at **44.2\u00A0h a week**.'],
    ['hourly', 'Or keep the offer and work **3 remote days** a week.'],
  ] as const)('of %s has the time alternative: %s', (name, expected) => {
    expect(getThresholdText(SAMPLE_TERMS[name]).timeAlternatives).toBe(expected);
  });

  test.each([
    // 56895 / 13 = 4376.5, and 58118 / 2080 = 27.941.
    ['monthly', 'a year, or $4,377 a month'],
    ['hourly', 'a year, or $27.95 an hour'],
  ] as const)('of %s pay is rounded up in its own period', (name, expected) => {
    expect(getThresholdText(SAMPLE_TERMS[name]).unit).toBe(expected);
  });

  test.each([
    [0.05, 'After 5% inflation, the threshold is **$58,677 a year**.'],
    [0, 'With **no inflation** assumed, it is the same after prices.'],
    [-0.02, 'With prices down 2%, the threshold is **$54,765 a year**. The offer covers that.'],
  ])('at inflation %d says: %s', (inflation, expected) => {
    expect(getThresholdText(buildRaiseTerms({ inflation })).afterInflation).toBe(expected);
  });
});

describe('the scenarios', () => {
  test('state what each amount does to Life-Hour', () => {
    expect(getScenarioTexts(SAMPLE_TERMS.moreHours).map(({ outcome }) => outcome)).toEqual([
      'Keeps today’s Life-Hour on the new schedule, before inflation.',
      'Keeps today’s Life-Hour after 5% inflation.',
      'Your Life-Hour rises 5.2% after inflation.',
    ]);
  });

  test('state the extra take-home pay: (55900 − 55000) × 0.75', () => {
    expect(getScenarioTexts(SAMPLE_TERMS.moreHours)[0]?.extraTakeHome).toContain('+$675');
  });

  test.each([
    ['moreHours', 'The new terms take 240 more hours of my time a year.'],
    ['sameTime', 'Thank you for the offer of $55,000 a year.'],
    ['shorterWeek', 'At $45,000 a year, I would be trading some pay for time.'],
    ['payCut', 'The offer lowers what I earn for my time.'],
    ['monthly', 'I am asking for $4,377 a month.'],
    ['hourly', 'I am asking for $27.99 an hour.'],
  ] as const)('of %s open with: %s', (name, expected) => {
    expect(getScenarioTexts(SAMPLE_TERMS[name])[0]?.opening).toContain(expected);
  });

  test('follow a refusal with the time alternatives', () => {
    expect(getScenarioTexts(SAMPLE_TERMS.moreHours)[0]?.followUp).toBe(
      'If the pay is fixed, could we agree on a week of at most 44.2 hours, or on 2 remote days?',
    );
  });

  test('refer to the new role for a promotion', () => {
    const context = buildKitContext(SAMPLE_TERMS.sameTime, { type: 'promotion' });

    expect(describeScenarios(context)[2]?.opening).toContain('the new role');
  });
});

test('the pay ladder of a pay cut has today at the top', () => {
  const rows = listLadderRows(buildKitContext(SAMPLE_TERMS.shorterWeek));

  expect(rows.map(({ label }) => label).join(', ')).toBe(
    'Today, Ambitious, Balanced, Cautious, The offer, Threshold',
  );
});

describe('for any valid terms, the wording', () => {
  function getAllText(terms: RaiseTerms) {
    return [getThresholdText(terms), ...getScenarioTexts(terms)].flatMap(Object.values).join(' ');
  }

  test('has no missing figure', () => {
    const property = fc.property(raiseTermsArbitrary, (terms) => {
      expect(getAllText(terms)).not.toMatch(/NaN|∞|undefined|null|false/);
    });
    fc.assert(property, { seed: 1 });
  });

  test('gives no advice and predicts no outcome', () => {
    const property = fc.property(raiseTermsArbitrary, (terms) => {
      expect(getAllText(terms)).not.toMatch(
        /\b(should|must|recommend|best|will|likely|deserve)\b/i,
      );
    });
    fc.assert(property, { seed: 1 });
  });

  test('describes no shortfall when Life-Hour rises', () => {
    const property = fc.property(raiseTermsArbitrary, (terms) => {
      fc.pre(buildKitContext(terms).offerResult.lifeHourChange > 0);

      expect(getAllText(terms)).not.toMatch(/below|lowers|If the pay is fixed/);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('an unchanged monthly pay of $3,333.40', () => {
  const job = buildJobTerms({ pay: buildPay(3333.4, { period: 'month' }) });
  const terms = buildRaiseTerms({ currentJob: job, newJob: job });

  test('keeps its cents where the offer is quoted', () => {
    expect(getScenarioTexts(terms)[0]?.unit).toBe('a year, or $3,333.40 a month');
  });

  test('is also the monthly figure of the threshold that it matches', () => {
    expect(getThresholdText(terms).unit).toBe('a year, or $3,333.40 a month');
  });

  test('has a whole threshold after inflation', () => {
    expect(getThresholdText(terms).afterInflation).toContain('**$3,501 a month**');
  });
});
