import Percent from 'lucide-react-native/icons/percent';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { showToast } from '@/components/Toast';
import { increasePayValues } from '@/forms/raiseForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { spacing } from '@/theme';
import type { RaiseValues } from '@/types/formValues';
import { isDeepEqual } from '@/utils/isDeepEqual';

import { JobRow, RowHeading } from './JobRow';

const PRESET_RAISES = [0.03, 0.05, 0.1];

/** Fills the new income from a percentage, which is how many raises are offered. */
export function RaisePresets({ currency }: { currency: string }): ReactElement {
  const context = { locale: useNumberLocale(), currency };
  const formatter = useFormatter();
  const { control, getValues, setValue } = useFormContext<RaiseValues>();
  const selectedRaise = useWatch({
    control,
    name: ['currentJob.pay', 'newJob.pay'],
    compute: ([currentPay, newPay]) =>
      PRESET_RAISES.find((raise) =>
        isDeepEqual(increasePayValues(currentPay, raise, context), newPay),
      ) ?? null,
  });

  function applyRaise(raise: number): void {
    const newPay = increasePayValues(getValues('currentJob.pay'), raise, context);
    if (newPay) setValue('newJob.pay', newPay);
    else showToast({ tone: 'info', icon: Percent, title: 'Enter your income today first' });
  }

  return (
    <JobRow heading={<RowHeading label="Or add" caption="to today’s pay" />}>
      <View role="radiogroup" aria-label="Add to today’s pay" style={styles.chips}>
        {PRESET_RAISES.map((raise) => (
          <Chip
            key={raise}
            label={formatter.formatPercentChange(raise)}
            isSelected={raise === selectedRaise}
            onPress={() => applyRaise(raise)}
            style={styles.chip}
          />
        ))}
      </View>
    </JobRow>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  chip: { flexGrow: 1 },
});
