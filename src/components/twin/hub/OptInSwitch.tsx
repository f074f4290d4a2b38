import type { ReactElement } from 'react';

import { RowCard } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';

interface OptInSwitchProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: () => void;
}

export function OptInSwitch(props: OptInSwitchProps): ReactElement {
  return (
    <RowCard>
      <SwitchRow
        {...props}
        label="Take part in Member Twin"
        caption={props.isOn ? 'On. You can withdraw at any time.' : 'Off. Nobody can find you.'}
      />
    </RowCard>
  );
}
