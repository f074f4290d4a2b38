import type { Kit } from '@/types/kit';
import type { DecisionFacts } from '@/types/kitAnalysis';

export const QUESTION_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
const MAX_QUESTION_COUNT = QUESTION_NUMERALS.length;

/** `text` contains no figure, so that it still matches its note after the figures change. */
export interface EvidenceQuestion {
  /** The key of the stored note. It must never change. */
  id: string;
  text: string;
  hint: string;
  /** The fact that makes the question relevant. Without one, it is always relevant. */
  fact?: keyof DecisionFacts;
}

/** In order of priority. Five questions have no `fact`, which sets the minimum count. */
const EVIDENCE_QUESTIONS: EvidenceQuestion[] = [
  {
    id: 'responsibilities',
    text: 'What have you taken on since your pay was last set?',
    hint: 'Duties, people, systems or customers',
  },
  {
    id: 'results',
    text: 'Which results can you show with dates or figures?',
    hint: 'What changed, and who saw it',
  },
  {
    id: 'newRole',
    fact: 'isPromotion',
    text: 'What will you answer for in the new role that you do not today?',
    hint: 'Decisions, budget, people, on-call',
  },
  {
    id: 'lowerPay',
    fact: 'isPayCut',
    text: 'What else falls with your pay, and is there a way back to today’s terms?',
    hint: 'Pension, paid leave, bonus, end date',
  },
  {
    id: 'extraHours',
    fact: 'hasMoreHours',
    text: 'Are the extra hours temporary, or here to stay?',
    hint: 'What others in this role really work',
  },
  {
    id: 'remoteWork',
    fact: 'hasFewerRemoteDays',
    text: 'What have you delivered on remote days, and which tasks need you on site?',
    hint: 'Examples, and what was agreed before',
  },
  {
    id: 'commuteCost',
    fact: 'hasLongerCommute',
    text: 'What will the longer commute cost you besides time?',
    hint: 'Fares, fuel, parking, childcare',
  },
  {
    id: 'reducedDuties',
    fact: 'hasFewerHours',
    text: 'Which duties go with the hours you give up, and who takes them?',
    hint: 'Targets, meetings, cover',
  },
  {
    id: 'priceReview',
    fact: 'isBelowInflation',
    text: 'When was your pay last adjusted for prices, and by how much?',
    hint: 'Dates, and any company-wide increase',
  },
  {
    id: 'conditions',
    fact: 'isAboveThreshold',
    text: 'Does the offer come with expectations that are not written down yet?',
    hint: 'Availability, travel, targets, notice',
  },
  {
    id: 'comparablePay',
    text: 'What does comparable work pay, and where did you see it?',
    hint: 'Job ads, pay scales, salary surveys',
  },
  {
    id: 'decisionMaker',
    text: 'Who makes the decision, and when is the budget set?',
    hint: 'Names, dates, the next review',
  },
  {
    id: 'otherTerms',
    text: 'Apart from pay, what would make the most difference to you?',
    hint: 'Leave, training, title, flexible hours',
  },
];

/** Returns the questions that have a stored note, including a note that was cleared again. */
function listAnsweredQuestions(notes: Kit['notes']): EvidenceQuestion[] {
  return EVIDENCE_QUESTIONS.filter(({ id }) => id in notes);
}

/** Returns five to seven questions. One with a note stays even when its fact no longer holds. */
export function selectEvidenceQuestions(
  facts: DecisionFacts,
  notes: Kit['notes'],
): EvidenceQuestion[] {
  const answeredQuestions = listAnsweredQuestions(notes);
  const openQuestions = EVIDENCE_QUESTIONS.filter(
    ({ id, fact }) => !(id in notes) && (fact === undefined || facts[fact]),
  );
  const selectedQuestions = [...answeredQuestions, ...openQuestions].slice(0, MAX_QUESTION_COUNT);
  return EVIDENCE_QUESTIONS.filter((question) => selectedQuestions.includes(question));
}
