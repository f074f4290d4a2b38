import { estimateTextWidth } from './estimateTextWidth';

export const LADDER_WIDTH = 104;
export const LADDER_AXIS_X = 60;
const TICK_LABEL_WIDTH = 38;
const TICK_LABEL_FONT_SIZE = 11;
const TICK_END_X = 50;
const MAX_MAJOR_INTERVAL_COUNT = 4;
const MINOR_TICKS_PER_MAJOR = 5;

/** `accent` marks the threshold. */
export type LadderTone = 'positive' | 'negative' | 'accent' | 'neutral';

export interface LadderPoint {
  /** The change from today's income, as a fraction. */
  change: number;
  tone: LadderTone;
}

interface TickLabel {
  text: string;
  /** The end of the text on its baseline. */
  x: number;
  y: number;
  fontSize: number;
}

export interface LadderLayout {
  /** The axis above and below the threshold. */
  axisSegments: { tone: LadderTone; path: string }[];
  ticksPath: string;
  tickLabels: TickLabel[];
  /** In drawing order: the threshold comes last, so that no other marker covers it. */
  markers: { tone: LadderTone; y: number; radius: number; connectorPath: string }[];
}

/** Returns the smallest of 1, 2, 5 or 10 times a power of ten that is at least `minStep`. */
function roundStepUp(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

function listTicks(minChange: number, maxChange: number): { change: number; isMajor: boolean }[] {
  const majorStep = roundStepUp((maxChange - minChange) / MAX_MAJOR_INTERVAL_COUNT);
  const minorStep = majorStep / MINOR_TICKS_PER_MAJOR;
  const firstIndex = Math.ceil(minChange / minorStep);
  const tickCount = Math.floor(maxChange / minorStep) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, offset) => ({
    change: (firstIndex + offset) * minorStep,
    isMajor: (firstIndex + offset) % MINOR_TICKS_PER_MAJOR === 0,
  }));
}

function createTickLabel(text: string, tickY: number): TickLabel {
  const fontSize = Math.min(TICK_LABEL_FONT_SIZE, TICK_LABEL_WIDTH / estimateTextWidth(text, 1));
  return { text, x: TICK_LABEL_WIDTH, y: tickY + fontSize / 3, fontSize };
}

/**
 * Places `points` to scale on a vertical axis, and connects each to one of as many equal rows.
 * `points` must be in descending order and span a non-zero range.
 */
export function calculateLadderLayout(
  points: LadderPoint[],
  height: number,
  formatChange: (change: number) => string,
): LadderLayout {
  const rowHeight = height / points.length;
  const changes = points.map(({ change }) => change);
  const minChange = Math.min(...changes);
  const maxChange = Math.max(...changes);
  const thresholdChange = points.find(({ tone }) => tone === 'accent')?.change ?? minChange;
  const ticks = listTicks(minChange, maxChange);

  function getY(change: number): number {
    return rowHeight / 2 + ((maxChange - change) / (maxChange - minChange)) * (height - rowHeight);
  }

  const thresholdPoint = `M${LADDER_AXIS_X} ${getY(thresholdChange)}`;
  const controlX = (LADDER_AXIS_X + LADDER_WIDTH) / 2 + 4;
  return {
    axisSegments: [
      { tone: 'positive', path: `${thresholdPoint}V${getY(maxChange)}` },
      { tone: 'negative', path: `${thresholdPoint}V${getY(minChange)}` },
    ],
    ticksPath: ticks
      .map(({ change, isMajor }) => `M${TICK_END_X} ${getY(change)}h${isMajor ? -8 : -4}`)
      .join(''),
    tickLabels: ticks
      .filter(({ isMajor }) => isMajor)
      .map(({ change }) => createTickLabel(formatChange(change), getY(change))),
    markers: points
      .map(({ change, tone }, index) => {
        const y = getY(change);
        const rowY = (index + 0.5) * rowHeight;
        const connectorPath = `M${LADDER_AXIS_X} ${y}C${controlX} ${y} ${controlX} ${rowY} ${LADDER_WIDTH} ${rowY}`;
        return { tone, y, radius: tone === 'accent' ? 7.5 : 5.5, connectorPath };
      })
      .sort((first, second) => first.radius - second.radius),
  };
}
