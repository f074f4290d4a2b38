import fc from 'fast-check';

import { listLadderRows } from '@/text/kit/payLadder';
import { createFormatter } from '@/utils/formatter';
import { calculateLadderLayout, type LadderPoint } from '@/utils/ladderLayout';

import { buildKitContext, raiseTermsArbitrary } from '../support/kitFactories';

const HEIGHT = 300;
const { formatPercentChange } = createFormatter('en-US');
const POINTS: LadderPoint[] = [
  { change: 0.25, tone: 'positive' },
  { change: 0.05, tone: 'accent' },
  { change: 0, tone: 'neutral' },
];

test('markers are to scale between the centres of the first and the last row', () => {
  const { markers } = calculateLadderLayout(POINTS, HEIGHT, formatPercentChange);

  expect(Object.fromEntries(markers.map(({ tone, y }) => [tone, y]))).toEqual({
    positive: 50,
    accent: 210,
    neutral: 250,
  });
});

test('ticks are labelled in round steps', () => {
  const { tickLabels } = calculateLadderLayout(POINTS, HEIGHT, formatPercentChange);

  expect(tickLabels.map(({ text }) => text)).toEqual(['0%', '+10%', '+20%']);
});

test('the markers and labels of any kit lie inside the chart', () => {
  const property = fc.property(raiseTermsArbitrary, (terms) => {
    const rows = listLadderRows(buildKitContext(terms));
    const { markers, tickLabels } = calculateLadderLayout(rows, HEIGHT, formatPercentChange);

    expect([...markers, ...tickLabels].filter(({ y }) => !(y > 0 && y < HEIGHT))).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
