const BAR_WIDTH_SHARE = 0.56;
const MIN_BAR_HEIGHT = 2;
/** Changes smaller than this fraction do not fill the chart, which would exaggerate them. */
const MIN_CHANGE_SPAN = 0.02;
const CONNECTOR_GAP = 4;
const ARROWHEAD_SIZE = 4;

interface BreakdownSize {
  width: number;
  height: number;
  /** The height of the figure above a gain or below a loss. */
  labelHeight: number;
}

export interface BreakdownBar {
  change: number;
  x: number;
  y: number;
  width: number;
  height: number;
  isNegative: boolean;
  /** The top edge of the bar's figure. */
  labelY: number;
}

/** SVG path data for an arrow from the top of one bar down to the next. */
interface BreakdownConnector {
  linePath: string;
  arrowheadPath: string;
}

interface BreakdownLayout {
  baselineY: number;
  bars: BreakdownBar[];
  connectors: BreakdownConnector[];
}

/** Returns null when `target` is not far enough below `source` for an arrow. */
function createConnector(source: BreakdownBar, target: BreakdownBar): BreakdownConnector | null {
  const tipX = target.x + target.width / 2;
  const tipY = Math.min(target.y, target.labelY) - CONNECTOR_GAP;
  if (tipY - source.y < 2 * ARROWHEAD_SIZE) return null;

  const wingY = tipY - ARROWHEAD_SIZE;
  return {
    linePath: `M${source.x + source.width + CONNECTOR_GAP} ${source.y + 1}H${tipX}V${tipY}`,
    arrowheadPath: `M${tipX - ARROWHEAD_SIZE} ${wingY}L${tipX} ${tipY}L${tipX + ARROWHEAD_SIZE} ${wingY}`,
  };
}

/** Lays out one bar per fractional change, in equal columns, on one scale from a zero baseline. */
export function layOutRaiseBreakdown(changes: number[], size: BreakdownSize): BreakdownLayout {
  const maxGain = Math.max(0, ...changes);
  const maxLoss = -Math.min(0, ...changes);
  const topInset = changes.some((change) => change >= 0) ? size.labelHeight : 0;
  const bottomInset = maxLoss > 0 ? size.labelHeight : 0;
  const plotHeight = size.height - topInset - bottomInset;
  const scale = plotHeight / Math.max(maxGain + maxLoss, MIN_CHANGE_SPAN);
  const baselineY = size.height - bottomInset - maxLoss * scale;
  const columnWidth = size.width / changes.length;
  const width = columnWidth * BAR_WIDTH_SHARE;

  const bars = changes.map((change, index): BreakdownBar => {
    const isNegative = change < 0;
    const height = Math.max(Math.abs(change) * scale, MIN_BAR_HEIGHT);
    const x = (index + 0.5) * columnWidth - width / 2;
    const y = isNegative ? baselineY : baselineY - height;
    const labelY = isNegative ? y + height : y - size.labelHeight;
    return { change, x, y, width, height, isNegative, labelY };
  });

  const connectors = bars.flatMap((bar, index) => {
    const nextBar = bars[index + 1];
    return (nextBar && createConnector(bar, nextBar)) ?? [];
  });
  return { baselineY, bars, connectors };
}
