import { colors } from '@/theme';

import { LINE_HEIGHT_RATIO } from './fitText';
import type { Markup } from './markup';
import {
  CONTENT_PADDING,
  FOOTER_HEIGHT,
  HEADER_HEIGHT,
  PAGE_MARGIN,
  type PageLayout,
} from './pageLayout';

// The lengths, in CSS pixels, that the choice of font sizes also depends on.
export const SECTION_GAP = 14;
export const SECTION_TITLE_HEIGHT = 22;
export const LIST_INDENT = 30;
export const SCENARIO_GAP = 10;
export const SCENARIO_PADDING = 12;
export const QUESTION_HEIGHT = 16;
export const LIST_ITEM_GAP = 5;

// Inter's contextual alternates are off: text copied from a PDF would lose those characters.
const COMMON_RULES = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { font: 400 13px/${LINE_HEIGHT_RATIO} Inter, sans-serif; color: ${colors.pdfTextSecondary}; overflow-wrap: anywhere; font-variant-ligatures: no-contextual; }
  svg { display: block; flex: none; overflow: visible; }
  strong, h1, h3 { font-weight: 600; color: ${colors.pdfText}; }
  h1 { letter-spacing: -0.02em; }
  h2 { flex: none; height: ${SECTION_TITLE_HEIGHT}px; font-size: 11px; font-weight: 600; letter-spacing: 0.09em; text-transform: uppercase; color: ${colors.pdfAccent}; }
  h3 { font-size: 13px; }
  .page { display: flex; flex-direction: column; padding: ${PAGE_MARGIN.top}px ${PAGE_MARGIN.side}px ${PAGE_MARGIN.bottom}px; background: ${colors.pdfBackground}; overflow: hidden; }
  .page + .page { page-break-before: always; }
  header, footer { display: flex; flex: none; justify-content: space-between; }
  header { align-items: center; gap: 10px; height: ${HEADER_HEIGHT}px; padding-bottom: 12px; border-bottom: 1.5px solid ${colors.accentDeep}; }
  header svg { width: 32px; height: 32px; }
  footer { align-items: flex-end; height: ${FOOTER_HEIGHT}px; border-top: 1px solid ${colors.pdfBorder}; font-size: 11px; }
  main { display: flex; flex: none; flex-direction: column; justify-content: space-between; gap: ${SECTION_GAP}px; margin: ${CONTENT_PADDING}px 0; }
  .wordmark { flex: 1; font: 700 20px Cinzel, serif; color: ${colors.pdfText}; }
  .panel { border: 1px solid ${colors.pdfBorder}; border-radius: 14px; background: ${colors.pdfSurface}; }
  .split { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
  .figure { flex: none; white-space: nowrap; }
`;

const FIGURES_PAGE_RULES = `
  .subtitle { font-size: 15px; }
  .section-note { float: right; font-size: 11px; }
  .threshold { display: flex; align-items: center; gap: 22px; padding: 16px 22px; }
  .threshold h2 { height: auto; }
  .threshold-figure { flex: none; }
  .threshold-figure strong { display: block; line-height: 1.2; letter-spacing: -0.03em; }
  .threshold-text { display: grid; gap: 5px; padding-left: 22px; border-left: 1px solid ${colors.pdfBorder}; font-size: 14px; }
  .breakdown { display: flex; gap: 36px; }
  .bar-chart { position: relative; }
  .bar, .bar-figure { position: absolute; }
  .bar-figure { transform: translateX(-50%); }
  .bar-labels { display: flex; margin-top: 6px; text-align: center; }
  .bar-labels p { flex: 1; }
  .metrics { display: flex; flex: 1; flex-direction: column; }
  .metrics p { flex: 1; font-size: 14px; }
  .metrics p + p { border-top: 1px solid ${colors.pdfBorder}; }
  .ladder { display: flex; }
  .ladder ol { display: flex; flex: 1; flex-direction: column; }
  .ladder li { display: grid; flex: 1; grid-template-columns: 150px 1fr auto; align-items: center; padding: 0 16px; border: 1.5px solid transparent; border-radius: 10px; }
  .ladder li.accent { border-color: ${colors.pdfAccent}; background: ${colors.pdfSurface}; }
  .ladder strong { font-size: 15px; }
  .assumptions { padding: 12px 16px; font-size: 11px; }
  .assumptions dl { display: flex; align-items: flex-end; justify-content: space-between; gap: 12px; margin-bottom: 8px; padding-bottom: 8px; border-bottom: 1px solid ${colors.pdfBorder}; }
  .assumptions div { min-width: auto; }
  .assumptions dt { overflow-wrap: normal; }
  .assumptions dd { font-size: 13px; white-space: nowrap; }
`;

const CONVERSATION_PAGE_RULES = `
  .scenarios { display: flex; gap: ${SCENARIO_GAP}px; font-size: 11px; }
  .scenario { flex: 1; padding: ${SCENARIO_PADDING - 1}px; }
  .scenario > strong { display: block; line-height: 30px; letter-spacing: -0.02em; }
  .scenario h4 { margin-top: 7px; font-size: inherit; font-weight: 600; color: ${colors.pdfAccent}; }
  .scenario q { color: ${colors.pdfText}; }
  .list, .list ol, .questions li { display: flex; flex: 1 0 auto; flex-direction: column; }
  .list ol { justify-content: space-between; gap: ${LIST_ITEM_GAP - 1}px; }
  .list li { position: relative; padding-left: ${LIST_INDENT}px; list-style: none; }
  .user-text { color: ${colors.pdfText}; }
  .numeral { position: absolute; left: 0; font: 700 13px/${QUESTION_HEIGHT}px Cinzel, serif; color: ${colors.pdfAccent}; }
  .questions { flex-grow: 5; }
  .questions h3 { line-height: ${QUESTION_HEIGHT}px; }
  .questions p { flex: 2 0 auto; min-height: ${LINE_HEIGHT_RATIO}em; border-bottom: 1px solid ${colors.pdfBorder}; }
  .questions li::after { content: ''; flex: 1; }
  .plan li::before { content: ''; position: absolute; top: 0.1em; left: 0; width: 1em; height: 1em; border: 1px solid ${colors.pdfTextSecondary}; border-radius: 0.3em; }
  .plan li:empty::after { content: ''; display: block; height: ${LINE_HEIGHT_RATIO}em; border-bottom: 1px solid ${colors.pdfBorder}; }
`;

export function renderStyles({ width, height, contentHeight }: PageLayout): Markup {
  const sizeRules = `.page { width: ${width}px; height: ${height}px; } main { height: ${contentHeight}px; }`;
  const rules = [COMMON_RULES, FIGURES_PAGE_RULES, CONVERSATION_PAGE_RULES, sizeRules];
  return { source: `<style>${rules.join('')}</style>` };
}
