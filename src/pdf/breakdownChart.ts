import type { KitContext } from '@/text/kit/kitContext';
import { listBreakdownSteps } from '@/text/raiseBreakdown';
import { colors } from '@/theme';
import { layOutRaiseBreakdown } from '@/utils/raiseBreakdownLayout';

import { fitFigureSize } from './fitText';
import { type Markup, renderHtml } from './markup';
import { PDF_TONE_COLORS } from './toneColors';

const CHART_WIDTH = 360;
const LABEL_HEIGHT = 26;
const MAX_LABEL_SIZE = 17;

function getStepColor(change: number, index: number): string {
  if (index === 0) return PDF_TONE_COLORS.accent;
  if (change === 0) return PDF_TONE_COLORS.neutral;
  return change > 0 ? PDF_TONE_COLORS.positive : PDF_TONE_COLORS.negative;
}

export function renderBreakdownChart(
  { offerResult, formatter }: KitContext,
  height: number,
): Markup {
  const steps = listBreakdownSteps(offerResult);
  const { baselineY, bars, connectors } = layOutRaiseBreakdown(
    steps.map(({ change }) => change),
    { width: CHART_WIDTH, height, labelHeight: LABEL_HEIGHT },
  );

  const barShapes = bars.map((bar, index) => {
    const change = steps[index]?.change ?? 0;
    const color = getStepColor(change, index);
    const figure = formatter.formatPercentChange(change);
    const cornerRadii = bar.isNegative ? '0 0 7px 7px' : '7px 7px 0 0';
    const fontSize = fitFigureSize(figure, CHART_WIDTH / steps.length, MAX_LABEL_SIZE);
    return renderHtml`<div
        class="bar"
        style="left: ${bar.x}px; top: ${bar.y}px; width: ${bar.width}px; height: ${bar.height}px; border-radius: ${cornerRadii}; background: ${index === 0 ? colors.accentDeep : color}"
      ></div>
      <strong
        class="bar-figure figure"
        style="left: ${bar.x + bar.width / 2}px; top: ${bar.labelY}px; line-height: ${LABEL_HEIGHT}px; font-size: ${fontSize}px; color: ${color}"
        >${figure}</strong
      >`;
  });
  const arrows = connectors.map(
    ({ linePath, arrowheadPath }) =>
      renderHtml`<path d="${linePath}" stroke-dasharray="3 4" /><path d="${arrowheadPath}" />`,
  );

  return renderHtml`<div class="bar-chart">
      <svg
        width="${CHART_WIDTH}"
        height="${height}"
        fill="none"
        stroke="${colors.pdfTextSecondary}"
      >
        <path d="M0 ${baselineY}H${CHART_WIDTH}" stroke-opacity="0.6" />
        ${arrows}
      </svg>
      ${barShapes}
    </div>
    <div class="bar-labels">
      ${steps.map(({ label, caption }) => renderHtml`<p><strong>${label}</strong><br />${caption}</p>`)}
    </div>`;
}
