import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { PickerButton } from '@/components/PickerField';
import { getCurrency } from '@/data/currencies';

interface CurrencyButtonProps {
  label: string;
  code: string | null;
  onPress: () => void;
}

/** The closed state of the home currency picker. */
export function CurrencyButton({ code, ...buttonProps }: CurrencyButtonProps): ReactElement {
  if (code === null) return <PickerButton {...buttonProps} valueLabel="Follows your home place" />;

  const { name, symbol } = getCurrency(code);
  return (
    <PickerButton
      {...buttonProps}
      valueLabel={name}
      prefix={
        symbol !== code && (
          <AppText variant="subheading" color="accent">
            {symbol}
          </AppText>
        )
      }
      suffix={
        <AppText variant="small" color="textMuted">
          {code}
        </AppText>
      }
    />
  );
}
