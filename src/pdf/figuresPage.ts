import { describeRaiseTerms } from '@/text/decisionSummary';
import type { KitContext } from '@/text/kit/kitContext';
import { LADDER_SCALE_NOTE } from '@/text/kit/payLadder';
import { describeThreshold } from '@/text/kit/threshold';
import { listRaiseAssumptions, RAISE_OMISSIONS } from '@/text/raiseAssumptions';

import { renderBreakdownChart } from './breakdownChart';
import { fitFigureSize, fitFontSize } from './fitText';
import { renderLadderChart } from './ladderChart';
import { type Markup, renderEmphasis, renderHtml } from './markup';
import type { PageLayout } from './pageLayout';

const TITLE_HEIGHT = 48;
const THRESHOLD_FIGURE_WIDTH = 240;
// The charts take a share of the page, so that they grow on the taller A4 paper.
const BREAKDOWN_HEIGHT_SHARE = 0.165;
const LADDER_HEIGHT_SHARE = 0.23;

function renderTitle(
  { terms, currency, formatter }: KitContext,
  name: string,
  width: number,
): Markup {
  const fontSize = fitFontSize([name], { width, height: TITLE_HEIGHT }, 32);
  return renderHtml`<section>
    <h1 style="font-size: ${fontSize}px"><bdi>${name}</bdi></h1>
    <p class="subtitle">${describeRaiseTerms(terms, currency, formatter)}</p>
  </section>`;
}

function renderThreshold(context: KitContext): Markup {
  const { amount, unit, summary, timeAlternatives, afterInflation } = describeThreshold(context);
  const sentences = [summary, timeAlternatives, afterInflation].filter((text) => text !== null);
  const fontSize = fitFigureSize(amount, THRESHOLD_FIGURE_WIDTH, 42);
  return renderHtml`<section class="panel threshold">
    <div class="threshold-figure">
      <h2>Your threshold</h2>
      <strong class="figure" style="font-size: ${fontSize}px">${amount}</strong>
      <p>${unit}</p>
    </div>
    <div class="threshold-text">
      ${sentences.map((text) => renderHtml`<p>${renderEmphasis(text)}</p>`)}
    </div>
  </section>`;
}

function renderMetrics({ offerResult, currency, formatter }: KitContext): Markup[] {
  const metrics = {
    'Real Raise': formatter.formatPercentChange(offerResult.realRaise),
    'Life-Hour today': formatter.formatMoney(offerResult.lifeHourBefore, currency),
    'Life-Hour with the offer': formatter.formatMoney(offerResult.lifeHourAfter, currency),
    'Life-Hour change': formatter.formatPercentChange(offerResult.lifeHourChange),
    'Time a year': formatter.formatHoursChange(offerResult.annualHoursChange),
  };
  return Object.entries(metrics).map(
    ([label, value]) =>
      renderHtml`<p class="split">${label}<strong class="figure">${value}</strong></p>`,
  );
}

function renderAssumptions({ terms, formatter }: KitContext): Markup {
  const entries = listRaiseAssumptions(terms, formatter).map(
    ({ label, value }) =>
      renderHtml`<div>
        <dt>${label}</dt>
        <dd><strong>${value}</strong></dd>
      </div>`,
  );
  return renderHtml`<section>
    <h2>Assumptions and method</h2>
    <div class="panel assumptions">
      <dl>${entries}</dl>
      <p>
        Life-Hour is take-home pay divided by yearly work and commute hours. The scenarios are
        modelled and predict no outcome. ${RAISE_OMISSIONS}
      </p>
    </div>
  </section>`;
}

/** Page one: the threshold, the raise result, the pay ladder and the assumptions. */
export function renderFiguresPage(
  context: KitContext,
  decisionName: string,
  layout: PageLayout,
): Markup {
  const { contentWidth, contentHeight } = layout;
  return renderHtml`${renderTitle(context, decisionName, contentWidth)} ${renderThreshold(context)}
    <div class="breakdown">
      <section>
        <h2>What the offer comes to</h2>
        ${renderBreakdownChart(context, Math.round(contentHeight * BREAKDOWN_HEIGHT_SHARE))}
      </section>
      <section class="metrics">
        <h2>In figures</h2>
        ${renderMetrics(context)}
      </section>
    </div>
    <section>
      <span class="section-note">A year, before tax. ${LADDER_SCALE_NOTE}</span>
      <h2>Your pay ladder</h2>
      ${renderLadderChart(context, Math.round(contentHeight * LADDER_HEIGHT_SHARE))}
    </section>
    ${renderAssumptions(context)}`;
}
