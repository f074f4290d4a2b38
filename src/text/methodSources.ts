import type { MethodTopic } from '@/types/method';

/** The credits shown to users. docs/method.md has the table names and derivations. */
export const SOURCE_TOPICS: MethodTopic[] = [
  {
    title: 'Country figures',
    caption: 'World Bank, ILO, OECD and SWIID',
    entries: [
      [
        'Prices, exchange rates, inflation, GDP, population',
        'World Bank, World Development Indicators (CC BY 4.0)',
      ],
      [
        'Spread of incomes',
        'World Bank Gini index, and Frederick Solt’s Standardized World Income Inequality Database (CC0)',
      ],
      [
        'Ranges for typical pay',
        'Our own ranges around ILOSTAT median earnings (CC BY 4.0), or around GDP per person',
      ],
      [
        'Typical tax rates',
        'OECD Taxing Wages 2025 (CC BY 4.0): a single person without children, on average pay',
      ],
    ],
    note: 'Prices and rates are for 2025, or 2024 where that is the latest. Spreads describe household income or spending, not pay, and some predate 2015. The pay ranges were checked only against the seven profiles.',
  },
  {
    title: 'Pay in the seven profiles',
    caption: 'National statistics offices',
    entries: [
      [
        'Berlin',
        'Bundesagentur für Arbeit, Entgeltstatistik 2025; OECD earnings deciles (CC BY 4.0)',
      ],
      [
        'London',
        'Office for National Statistics, Annual Survey of Hours and Earnings 2025 (Open Government Licence v3)',
      ],
      [
        'Mumbai',
        'Ministry of Statistics and Programme Implementation, Periodic Labour Force Survey 2025; ILOSTAT (CC BY 4.0)',
      ],
      ['New York and the US median', 'US Census Bureau, American Community Survey 2024'],
      ['Sydney', 'Australian Bureau of Statistics, employee earnings surveys 2025'],
      ['Tokyo', 'Ministry of Health, Labour and Welfare, Basic Survey on Wage Structure 2025'],
      ['Toronto', 'Statistics Canada, 2021 Census, raised to 2025 (Open Licence)'],
    ],
    note: 'Some figures come from third parties’ tables of these surveys. No publisher endorses Wagedial or has checked its results.',
  },
  {
    title: 'City prices',
    caption: 'Four cities have their own figure',
    entries: [
      [
        'London',
        'Office for National Statistics, regional price levels 2016, without rent (Open Government Licence v3)',
      ],
      ['New York', 'US Bureau of Economic Analysis, Regional Price Parities 2024'],
      ['Tokyo', 'Statistics Bureau of Japan, regional difference index 2025'],
      ['Toronto', 'Statistics Canada, city price comparison 2019 (Open Licence)'],
    ],
    note: 'Berlin, Mumbai and Sydney use national prices.',
  },
  {
    title: 'Confidence',
    caption: 'How a place’s median pay was found',
    entries: [
      ['High', 'Measured in the city'],
      ['Medium', 'Measured, then scaled to another year or area'],
      ['Low', 'Modelled from an average, or assumed'],
    ],
    note: 'A purchase never adds data or raises confidence.',
  },
  {
    title: 'Names',
    caption: 'Places, regions and currencies',
    entries: [
      ['Cities', 'Our own selection, matched with GeoNames (CC BY)'],
      ['Countries and currencies', 'ISO 3166 and ISO 4217 codes, with Unicode CLDR names'],
      ['Regions', 'Based on United Nations M49'],
    ],
    note: 'Being listed does not mean verified data exists.',
  },
];
