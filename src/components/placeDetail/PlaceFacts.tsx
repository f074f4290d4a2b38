import type { ReactElement } from 'react';

import { calculateIncomeQuartiles } from '@/calculations/incomeLens';
import { calculateNationalRelativePrice, calculatePlacePrices } from '@/calculations/placePrices';
import { ConfidenceBadge } from '@/components/ConfidenceBadge';
import { Footnote } from '@/components/Footnote';
import { MetricRow } from '@/components/MetricRow';
import { RowCard } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { hasProfile } from '@/data/places';
import { useFormatter } from '@/hooks/useFormatter';
import { formatMiddleHalf } from '@/text/incomeLens';
import { describeRelativePrice } from '@/text/place';
import type { HomeModel } from '@/types/incomeOverview';
import type { Place, ProfiledPlace } from '@/types/place';

function ProfileFacts({ place, home }: { place: ProfiledPlace; home: HomeModel }): ReactElement {
  const formatter = useFormatter();
  const { profile, country } = place;
  const { relativePrice } = calculatePlacePrices(place, home, null);
  const middleHalf = formatMiddleHalf(
    calculateIncomeQuartiles(profile),
    country.currency,
    formatter,
  );

  return (
    <Section
      title="Built-in profile"
      accessory={<ConfidenceBadge confidence={profile.confidence} />}
    >
      <RowCard>
        {place.id === home.place.id ? (
          <MetricRow
            label="Prices compared with the US"
            value={describeRelativePrice(profile.priceLevel, formatter)}
          />
        ) : (
          <MetricRow
            label="Prices compared with home"
            value={describeRelativePrice(relativePrice, formatter)}
          />
        )}
        <MetricRow
          label="Median income"
          value={formatter.formatWholeMoney(profile.medianIncome, country.currency)}
        />
        <MetricRow label="Middle half earns" value={middleHalf} />
        {profile.typicalTaxRate !== null && (
          <MetricRow
            label="Typical tax rate"
            value={formatter.formatPercent(profile.typicalTaxRate)}
          />
        )}
        <MetricRow label="Data year" value={String(profile.dataYear)} />
      </RowCard>
      <Footnote align="left">{`Incomes are yearly, before tax. ${profile.basis}`}</Footnote>
    </Section>
  );
}

interface PlaceFactsProps {
  place: Place;
  home: HomeModel;
}

function NationalFacts({ place, home }: PlaceFactsProps): ReactElement {
  const formatter = useFormatter();
  const { country } = place;
  const relativePrice = calculateNationalRelativePrice(place, home);

  return (
    <Section title="National figures" accessory={<ConfidenceBadge confidence="low" />}>
      <RowCard>
        {relativePrice && (
          <MetricRow
            label="Prices compared with home"
            value={describeRelativePrice(relativePrice, formatter)}
          />
        )}
        <MetricRow
          label="Typical income"
          value={formatter.formatWholeMoney(country.medianIncomeRange, country.currency)}
        />
        <MetricRow label="Data year" value={String(country.dataYear)} />
      </RowCard>
      <Footnote align="left">
        Incomes are yearly, before tax. These are broad ranges around the country’s averages, not
        measurements of the city.
      </Footnote>
    </Section>
  );
}

/** What the atlas holds for `place`. It needs no income. */
export function PlaceFacts({ place, home }: PlaceFactsProps): ReactElement {
  return hasProfile(place) ? (
    <ProfileFacts place={place} home={home} />
  ) : (
    <NationalFacts place={place} home={home} />
  );
}
