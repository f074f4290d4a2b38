import type { ReactElement } from 'react';

import { createBaseline } from '@/calculations/baseline';
import { getExchangeRate } from '@/calculations/currency';
import { calculateHomeBuyingPower } from '@/calculations/destination';
import { createHomeModel } from '@/calculations/home';
import { Skyline } from '@/components/artwork/Skyline';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { FormScreen } from '@/components/FormScreen';
import { HideAmountsButton } from '@/components/HideAmountsButton';
import { IncomePrompt } from '@/components/IncomePrompt';
import { LowConfidenceBanner } from '@/components/place/LowConfidenceBanner';
import { BuyingPowerCard } from '@/components/placeDetail/BuyingPowerCard';
import { DestinationEstimate } from '@/components/placeDetail/DestinationEstimate';
import { LocalPositionCard } from '@/components/placeDetail/LocalPositionCard';
import { MakeHomeButton } from '@/components/placeDetail/MakeHomeButton';
import { PlaceFacts } from '@/components/placeDetail/PlaceFacts';
import { PlaceHeading } from '@/components/placeDetail/PlaceHeading';
import { StackHeader } from '@/components/StackHeader';
import { getPlace } from '@/data/places';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/store/profileStore';
import { describeTaxBasis } from '@/text/destination';
import { describeExchangeRate, describeLowConfidence } from '@/text/place';
import type { ScreenProps } from '@/types/navigation';

export function PlaceDetailScreen({ navigation, route }: ScreenProps<'PlaceDetail'>): ReactElement {
  const formatter = useFormatter();
  const profile = useProfile();
  const place = getPlace(route.params.placeId);
  const home = createHomeModel(profile);
  const baseline = createBaseline(profile);
  const isHome = place.id === profile.homePlaceId;
  const distribution = isHome ? home : place.profile;
  const warning = describeLowConfidence(place, home.place);
  const exchangeRate = getExchangeRate(profile.currency, place.country.currency);

  return (
    <FormScreen
      header={<StackHeader title="Place" action={<HideAmountsButton />} />}
      hero={<Skyline isLit={place.profile !== null} />}
    >
      <PlaceHeading place={place} isHome={isHome} />
      {!baseline && (
        <IncomePrompt
          title="See your pay here"
          message={`Add your income to see your Buying Power in ${place.name}. It stays on this phone.`}
        />
      )}
      {!isHome && (
        <DestinationEstimate
          key={`${place.id}/${profile.homePlaceId}`}
          place={place}
          home={home}
          baseline={baseline}
        />
      )}
      {isHome && baseline && (
        <BuyingPowerCard
          place={place}
          buyingPower={calculateHomeBuyingPower(baseline)}
          tone={place.profile ? 'positive' : 'neutral'}
        >
          <Footnote align="left">{describeTaxBasis(baseline.taxRate, formatter)}</Footnote>
        </BuyingPowerCard>
      )}
      {distribution && baseline && (
        <LocalPositionCard place={place} distribution={distribution} baseline={baseline} />
      )}
      {warning !== null && <LowConfidenceBanner message={warning} />}
      <PlaceFacts place={place} home={home} />

      {baseline && (
        <Button
          label="Read an offer here"
          onPress={() => navigation.navigate('OfferReader', { placeId: place.id })}
        />
      )}
      {!isHome && <MakeHomeButton place={place} />}
      {isHome && baseline && (
        <Button
          variant="secondary"
          label={place.profile ? 'Edit income and tax' : 'Edit income and assumptions'}
          onPress={() => navigation.navigate('Income')}
        />
      )}
      <Footnote>
        {exchangeRate && `${describeExchangeRate(exchangeRate, formatter)}.\n`}
        An illustrative estimate, not relocation advice.
      </Footnote>
    </FormScreen>
  );
}
