import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { BulletRow } from '@/components/BulletRow';
import { Card } from '@/components/Card';
import { Divider } from '@/components/RowGroup';

export function KitDisclaimers(): ReactElement {
  return (
    <Card>
      <AppText role="heading" weight="semibold">
        A kit does not come with a twin
      </AppText>
      <BulletRow icon={CircleMinus}>No match is created</BulletRow>
      <BulletRow icon={CircleMinus}>No priority in matching</BulletRow>
      <BulletRow icon={CircleMinus}>No guaranteed reply</BulletRow>
      <Divider />
      <AppText variant="small" color="textSecondary">
        The kit is complete on its own. It is an estimate, not advice, and predicts no outcome.
      </AppText>
    </Card>
  );
}
