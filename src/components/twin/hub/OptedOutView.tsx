import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Footnote } from '@/components/Footnote';
import { useProfileJourney } from '@/hooks/twin/useProfileJourney';

import { HubLinks } from './HubLinks';
import { IncomeRequiredBanner } from './IncomeRequiredBanner';
import { IntroductionCard } from './IntroductionCard';
import { OptInSwitch } from './OptInSwitch';

export function OptedOutView(): ReactElement {
  const navigation = useNavigation();
  const hasJourney = useProfileJourney() !== null;

  return (
    <>
      <OptInSwitch
        isOn={false}
        isDisabled={!hasJourney}
        onChange={() => navigation.navigate('TwinOptIn')}
      />
      {!hasJourney && <IncomeRequiredBanner />}
      <IntroductionCard />
      <Footnote>
        For signed-in members aged 18 or older who have added an income. Buying a kit plays no part
        in matching.
      </Footnote>
      <HubLinks isOptedIn={false} />
    </>
  );
}
