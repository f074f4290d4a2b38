import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';

export function IncomeRequiredBanner(): ReactElement {
  const navigation = useNavigation();
  return (
    <Banner
      tone="info"
      icon={Info}
      title="Add your income to take part"
      message="Matching uses one of ten broad bands, worked out on this phone. The amount is never sent."
    >
      <Button label="Add your income" onPress={() => navigation.navigate('Income')} />
    </Banner>
  );
}
