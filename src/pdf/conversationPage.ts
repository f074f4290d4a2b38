import { listPlanSteps } from '@/forms/kitTextLimits';
import { QUESTION_NUMERALS, selectEvidenceQuestions } from '@/text/kit/evidenceQuestions';
import { writeFirstPlan } from '@/text/kit/firstPlan';
import type { KitContext } from '@/text/kit/kitContext';
import { describeScenarios, type ScenarioText, SCRIPT_LABELS } from '@/text/kit/scenarios';
import type { Kit } from '@/types/kit';

import { fitFigureSize, fitFontSize } from './fitText';
import { html, type Markup, renderEmphasis } from './markup';
import type { PageLayout } from './pageLayout';
import {
  LIST_INDENT,
  QUESTION_HEIGHT,
  SCENARIO_GAP,
  SCENARIO_PADDING,
  SECTION_GAP,
  SECTION_TITLE_HEIGHT,
} from './styles';

// The most height that each section can take, in CSS pixels. The questions take what is left.
const MAX_SCENARIOS_HEIGHT = 300;
const MAX_PLAN_HEIGHT = 200;
const LIST_ITEM_GAP = 5;
const MAX_USER_TEXT_SIZE = 13;
/** An empty plan is printed as ruled lines to fill in by hand. */
const BLANK_PLAN_STEPS = ['', '', '', '', ''];

function renderScenario(scenario: ScenarioText, textWidth: number): Markup {
  return html`<article class="panel scenario">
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
  return html`<section>
    <h2>Three modelled scenarios, a year before tax</h2>
    <div class="scenarios">
      ${scenarios.map((scenario) => renderScenario(scenario, columnWidth - 2 * SCENARIO_PADDING))}
    </div>
  </section>`;
}

function renderQuestions(
  context: KitContext,
  { notes }: Kit,
  width: number,
  height: number,
): Markup {
  const questions = selectEvidenceQuestions(context.facts, notes);
  const noteTexts = questions.map(({ id }) => notes[id] ?? '');
  const notesHeight = height - questions.length * (QUESTION_HEIGHT + LIST_ITEM_GAP);
  const fontSize = fitFontSize(noteTexts, { width, height: notesHeight }, MAX_USER_TEXT_SIZE);
  const items = questions.map(
    ({ id, text }, index) =>
      html`<li>
        <span class="numeral">${QUESTION_NUMERALS[index] ?? ''}</span>
        <h3>${text}</h3>
        <p class="user-text" dir="auto">${notes[id] ?? ''}</p>
      </li>`,
  );
  return html`<section class="list questions">
    <h2>Evidence questions</h2>
    <ol style="font-size: ${fontSize}px">
      ${items}
    </ol>
  </section>`;
}

function renderPlan(plan: string, width: number): Markup {
  const writtenSteps = listPlanSteps(plan);
  const steps = writtenSteps.length > 0 ? writtenSteps : BLANK_PLAN_STEPS;
  const height = MAX_PLAN_HEIGHT - steps.length * LIST_ITEM_GAP;
  const fontSize = fitFontSize(steps, { width, height }, MAX_USER_TEXT_SIZE);
  return html`<section class="list plan">
    <h2>Your plan</h2>
    <ol style="font-size: ${fontSize}px">
      ${steps.map((step) => html`<li class="user-text" dir="auto">${step}</li>`)}
    </ol>
  </section>`;
}

/** Page two: the scenarios, the questions with their notes, and the plan. */
export function renderConversationPage(context: KitContext, kit: Kit, layout: PageLayout): Markup {
  const textWidth = layout.contentWidth - LIST_INDENT;
  const headingsHeight = 3 * SECTION_TITLE_HEIGHT + 2 * SECTION_GAP;
  const questionsHeight =
    layout.contentHeight - headingsHeight - MAX_SCENARIOS_HEIGHT - MAX_PLAN_HEIGHT;
  const sections = [
    renderScenarios(context, layout.contentWidth),
    renderQuestions(context, kit, textWidth, questionsHeight),
    renderPlan(kit.plan ?? writeFirstPlan(context), textWidth),
  ];
  return html`${sections}`;
}
