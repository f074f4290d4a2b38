import { listPlanSteps } from '@/forms/kitTextLimits';
import {
  type EvidenceQuestion,
  QUESTION_NUMERALS,
  selectEvidenceQuestions,
} from '@/text/kit/evidenceQuestions';
import { writeFirstPlan } from '@/text/kit/firstPlan';
import type { KitContext } from '@/text/kit/kitContext';
import { describeScenarios, type ScenarioText, SCRIPT_LABELS } from '@/text/kit/scenarios';
import type { Kit } from '@/types/kit';

import { fitFigureSize, fitFontSize } from './fitText';
import { type Markup, renderEmphasis, renderHtml } from './markup';
import type { PageLayout } from './pageLayout';
import {
  LIST_INDENT,
  LIST_ITEM_GAP,
  QUESTION_HEIGHT,
  SCENARIO_GAP,
  SCENARIO_PADDING,
  SECTION_GAP,
  SECTION_TITLE_HEIGHT,
} from './styles';

/** The height of a scenario with the longest sentences and amounts, in CSS pixels. */
const MAX_SCENARIO_HEIGHT = 295;
const MAX_USER_TEXT_SIZE = 13;
/** An empty plan is printed as ruled lines to fill in by hand. */
const BLANK_PLAN_STEPS = ['', '', '', '', ''];

function renderScenario(scenario: ScenarioText, textWidth: number): Markup {
  return renderHtml`<article class="panel scenario">
    <div class="split">
      <h3>${scenario.label}</h3>
      <span class="figure">${scenario.headlineRaise}</span>
    </div>
    <strong class="figure" style="font-size: ${fitFigureSize(scenario.amount, textWidth, 24)}px"
      >${scenario.amount}</strong
    >
    <p>${scenario.outcome} ${renderEmphasis(scenario.extraTakeHome)}</p>
    <h4>${SCRIPT_LABELS.opening}</h4>
    <q>${scenario.opening}</q>
    <h4>${SCRIPT_LABELS.followUp}</h4>
    <q>${scenario.followUp}</q>
  </article>`;
}

function renderScenarios(context: KitContext, contentWidth: number): Markup {
  const scenarios = describeScenarios(context);
  const columnWidth = (contentWidth + SCENARIO_GAP) / scenarios.length - SCENARIO_GAP;
  return renderHtml`<section>
    <h2>Three modelled scenarios, a year before tax</h2>
    <div class="scenarios">
      ${scenarios.map((scenario) => renderScenario(scenario, columnWidth - 2 * SCENARIO_PADDING))}
    </div>
  </section>`;
}

function renderQuestion({ text }: EvidenceQuestion, index: number, note: string): Markup {
  return renderHtml`<li>
    <span class="numeral">${QUESTION_NUMERALS[index] ?? ''}</span>
    <h3>${text}</h3>
    <p class="user-text" dir="auto">${note}</p>
  </li>`;
}

/** Returns the font size at which all notes and plan steps fit below the scenarios. */
function fitUserTextSize(notes: string[], steps: string[], layout: PageLayout): number {
  const reservedHeight =
    3 * SECTION_TITLE_HEIGHT +
    2 * SECTION_GAP +
    MAX_SCENARIO_HEIGHT +
    notes.length * QUESTION_HEIGHT +
    (notes.length + steps.length) * LIST_ITEM_GAP;
  const box = {
    width: layout.contentWidth - LIST_INDENT,
    height: layout.contentHeight - reservedHeight,
  };
  return fitFontSize([...notes, ...steps], box, MAX_USER_TEXT_SIZE);
}

/** Page two: the scenarios, the questions with their notes, and the plan. */
export function renderConversationPage(context: KitContext, kit: Kit, layout: PageLayout): Markup {
  const questions = selectEvidenceQuestions(context.facts, kit.notes);
  const getNote = ({ id }: EvidenceQuestion): string => kit.notes[id] ?? '';
  const writtenSteps = listPlanSteps(kit.plan ?? writeFirstPlan(context));
  const steps = writtenSteps.length > 0 ? writtenSteps : BLANK_PLAN_STEPS;
  const fontSize = fitUserTextSize(questions.map(getNote), steps, layout);

  return renderHtml`${renderScenarios(context, layout.contentWidth)}
    <section class="list questions" style="font-size: ${fontSize}px">
      <h2>Evidence questions</h2>
      <ol>
        ${questions.map((question, index) => renderQuestion(question, index, getNote(question)))}
      </ol>
    </section>
    <section class="list plan" style="font-size: ${fontSize}px">
      <h2>Your plan</h2>
      <ol>
        ${steps.map((step) => renderHtml`<li class="user-text" dir="auto">${step}</li>`)}
      </ol>
    </section>`;
}
