import {
  BUYING_POWER_REFERENCE,
  CHILD_WEIGHT,
  FURTHER_ADULT_WEIGHT,
} from '@/calculations/buyingPower';
import { POINT_RANGE_MARGIN } from '@/calculations/estimate';
import { DEFAULT_PRICE_FACTOR } from '@/calculations/home';
import { PAID_WEEKS_PER_YEAR, WORK_WEEKS_PER_YEAR } from '@/calculations/job';
import { MODELLED_COUNTRY_COUNT } from '@/calculations/position';
import { AMBITIOUS_FACTOR, BALANCED_FACTOR } from '@/calculations/scenarios';
import type { MethodTopic } from '@/types/method';
import type { Formatter } from '@/utils/formatter';

import { RAISE_OMISSIONS } from './raiseAssumptions';

export function listIncomeTopics({
  formatNumber,
  formatPercent,
  formatWholeMoney,
}: Formatter): MethodTopic[] {
  const { medianIncome, taxRate, dataYear } = BUYING_POWER_REFERENCE;
  return [
    {
      title: 'Life-Hour',
      caption: 'What an hour of work and travel earns',
      entries: [
        [
          'Yearly pay',
          `Monthly pay × payments a year, or hourly pay × weekly hours × ${PAID_WEEKS_PER_YEAR}`,
        ],
        ['Take-home pay', 'Yearly pay × (1 − tax rate)'],
        ['Hours a year', `${WORK_WEEKS_PER_YEAR} × (weekly hours + commute × days you travel)`],
        ['Life-Hour', 'Take-home pay ÷ hours a year'],
      ],
      note: 'Tax is one flat rate. There are no brackets, allowances or benefits.',
    },
    {
      title: 'Local and global position',
      caption: 'Your rank among modelled earners',
      entries: [
        ['Local', '100 × Φ(ln(yearly pay ÷ median) ÷ spread)'],
        [
          'Global',
          `The same rank in each of ${MODELLED_COUNTRY_COUNT} countries, averaged by population. Your pay is in US dollars ÷ your home price level.`,
        ],
      ],
      note: 'Φ is the share of a bell curve below a point, and spread is how unequal pay is. This model fits the highest and lowest pay least well. The global rank uses GDP per person as each country’s median: household surveys, which count everyone, rank the same income higher.',
    },
    {
      title: 'Buying Power',
      caption: 'What your take-home pay buys',
      entries: [
        [
          'Buying Power',
          '100 × take-home pay in US dollars ÷ price level ÷ US median take-home pay',
        ],
        [
          'For a household',
          `The Buying Power of all adults’ take-home pay ÷ (1 + ${formatNumber(FURTHER_ADULT_WEIGHT, 1)} per further adult + ${formatNumber(CHILD_WEIGHT, 1)} per child)`,
        ],
      ],
      note: `The US median is ${formatWholeMoney(medianIncome, 'USD')} (${dataYear}), less ${formatPercent(taxRate)} tax. A price level describes an average basket, and your own rent can differ greatly from it.`,
    },
    {
      title: 'Income Lens',
      caption: 'A model, never a real person',
      entries: [
        ['Your distance from the median', 'z = ln(yearly pay ÷ median) ÷ spread'],
        ['The same position elsewhere', 'That place’s median × exp(z × its spread)'],
      ],
      note: 'The middle half of pay leaves out the lowest and the highest quarter of modelled earners.',
    },
  ];
}

export function listPlaceTopics({ formatNumber, formatPercent }: Formatter): MethodTopic[] {
  const priceFactor = formatNumber(DEFAULT_PRICE_FACTOR, 1);
  return [
    {
      title: 'Another place',
      caption: 'Equivalent pay and rent',
      entries: [
        ['Equivalent pay', 'Take-home pay × prices compared with home ÷ (1 − tax rate there)'],
        ['After rent', 'Buying Power there × (1 − rent share)'],
      ],
      note: 'Currencies convert at a yearly average rate, which each result names. Today’s rate can be quite different.',
    },
    {
      title: 'Places without a profile',
      caption: 'Always a range',
      entries: [
        [
          'As your home',
          `National prices × ${priceFactor}, and a broad range for national pay, until you replace them`,
        ],
        [
          'As a destination',
          `Your own assumptions. “Start from national averages” enters national prices × ${priceFactor} ÷ home prices.`,
        ],
      ],
      note: `Ranges keep the lowest and highest result of their assumptions, and round outward. If your lowest and highest values are equal, the range is widened by ${formatPercent(POINT_RANGE_MARGIN)} each way.`,
    },
  ];
}

export function listDecisionTopics({ formatPercent }: Formatter): MethodTopic[] {
  return [
    {
      title: 'Raise Test',
      caption: 'A raise after prices and hours',
      entries: [
        ['Headline', 'New pay ÷ today’s pay − 1'],
        [
          'New take-home pay',
          'Pay up to today’s at your tax rate, plus the extra pay at its own rate',
        ],
        ['Real Raise', 'New take-home pay ÷ today’s ÷ (1 + inflation) − 1'],
        ['Per hour', 'New Life-Hour ÷ today’s ÷ (1 + inflation) − 1'],
      ],
      note: RAISE_OMISSIONS,
    },
    {
      title: 'Offer Reader',
      caption: 'An offer in money and time',
      entries: [
        [
          'Money',
          'The offer’s take-home pay in your currency ÷ prices compared with home − today’s take-home pay',
        ],
        ['Time', 'The offer’s hours a year − today’s'],
      ],
      note: 'An offer’s Life-Hour uses the same price-adjusted pay. Offers leave out inflation. Compare measures every decision against your current details.',
    },
    {
      title: 'The kit',
      caption: 'A threshold and three scenarios',
      entries: [
        ['Threshold', 'The lowest yearly pay at which your Life-Hour does not fall'],
        ['Cautious', 'The offer or the threshold, whichever is higher'],
        [
          'Balanced',
          `Cautious + ${formatPercent(BALANCED_FACTOR - 1)}, or the pay that holds your Life-Hour after inflation if that is higher`,
        ],
        ['Ambitious', `Balanced + ${formatPercent(AMBITIOUS_FACTOR - 1)}`],
        [
          'Time instead of money',
          'The most hours, or the fewest remote days, at which the offer holds your Life-Hour',
        ],
      ],
      note: 'Scenarios other than the offer itself round up to three significant digits. They are ways to open a conversation, and predict nothing.',
    },
  ];
}
