import type { KitContext } from '@/text/kit/kitContext';
import { listLadderRows } from '@/text/kit/payLadder';
import { colors } from '@/theme';
import {
  calculateLadderLayout,
  LADDER_AXIS_X,
  LADDER_WIDTH,
  type LadderLayout,
} from '@/utils/ladderLayout';

import { type Markup, renderHtml } from './markup';
import { PDF_TONE_COLORS } from './toneColors';

function renderAxis(layout: LadderLayout, height: number): Markup {
  const labels = layout.tickLabels.map(
    ({ text, x, y, fontSize }) =>
      renderHtml`<text x="${x}" y="${y}" font-size="${fontSize}">${text}</text>`,
  );
  const segments = layout.axisSegments.map(
    ({ tone, path }) => renderHtml`<path d="${path}" stroke="${PDF_TONE_COLORS[tone]}" />`,
  );
  const connectors = layout.markers.map(
    ({ tone, connectorPath }) =>
      renderHtml`<path d="${connectorPath}" stroke="${PDF_TONE_COLORS[tone]}" />`,
  );
  const markers = layout.markers.map(
    ({ tone, y, radius }) =>
      renderHtml`<circle
        cx="${LADDER_AXIS_X}"
        cy="${y}"
        r="${radius}"
        fill="${PDF_TONE_COLORS[tone]}"
      />`,
  );
  return renderHtml`<svg width="${LADDER_WIDTH}" height="${height}">
    <path d="${layout.ticksPath}" stroke="${colors.pdfTextSecondary}" stroke-opacity="0.5" />
    <g text-anchor="end" fill="${colors.pdfTextSecondary}">${labels}</g>
    <g stroke-width="4" stroke-opacity="0.5">${segments}</g>
    <g fill="none" stroke-opacity="0.7">${connectors}</g>
    <g stroke="${colors.pdfBackground}" stroke-width="2">${markers}</g>
  </svg>`;
}

export function renderLadderChart(context: KitContext, height: number): Markup {
  const rows = listLadderRows(context);
  const layout = calculateLadderLayout(rows, height, context.formatter.formatPercentChange);
  const items = rows.map(
    ({ label, lifeHour, amount, tone }) =>
      renderHtml`<li class="${tone}">
        <strong>${label}</strong>
        <span class="figure">${lifeHour}</span>
        <strong class="figure" style="color: ${PDF_TONE_COLORS[tone]}">${amount}</strong>
      </li>`,
  );
  return renderHtml`<div class="ladder">
    ${renderAxis(layout, height)}
    <ol>
      ${items}
    </ol>
  </div>`;
}
