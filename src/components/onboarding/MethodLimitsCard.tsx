import Globe from 'lucide-react-native/icons/globe';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';

import { FeatureRow } from '@/components/FeatureRow';
import { RowCard } from '@/components/RowGroup';
import { PLACES, PROFILED_PLACES } from '@/data/places';

export function MethodLimitsCard(): ReactElement {
  return (
    <RowCard>
      <FeatureRow
        icon={Ruler}
        title="Results are illustrative"
        message="They come from a simple model with a limited data year and confidence."
      />
      <FeatureRow
        icon={Globe}
        tone="info"
        title="Listed does not mean verified"
        message={`${PROFILED_PLACES.length} of ${PLACES.length} places have a profile. The rest use assumptions that you can change.`}
      />
      <FeatureRow
        icon={Scale}
        tone="model"
        title="No advice, no predictions"
        message="Nothing here is financial, tax, legal, employment or relocation advice."
      />
      <FeatureRow
        icon={LockKeyhole}
        tone="positive"
        title="Your income stays with you"
        message="The exact amount is kept on this phone and is never on a share card."
      />
    </RowCard>
  );
}
