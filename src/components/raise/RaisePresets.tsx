import Percent from 'lucide-react-native/icons/percent';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { showToast } from '@/components/Toast';
import { increasePayValues } from '@/forms/raiseForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useFormValue } from '@/hooks/useLiveForm';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { spacing } from '@/theme';
import type { PayValues, RaiseValues } from '@/types/formValues';
import { isDeepEqual } from '@/utils/isDeepEqual';

import { JobRow, RowHeading } from './JobRow';

const PRESET_RAISES = [0.03, 0.05, 0.1];

interface Preset {
  label: string;
  /** Null while today's pay is invalid. */
  pay: PayValues | null;
}

function PresetChips({ presets }: { presets: Preset[] }): ReactElement {
  const { setValue } = useFormContext<RaiseValues>();
  const selectedPreset = useFormValue(({ newJob }: RaiseValues) =>
    presets.find(({ pay }) => isDeepEqual(pay, newJob.pay)),
  );

  function applyPreset({ pay }: Preset): void {
    if (pay) setValue('newJob.pay', pay);
    else showToast({ tone: 'info', icon: Percent, title: 'Enter your income today first' });
  }

  return (
    <View role="radiogroup" aria-label="Add to today’s pay" style={styles.chips}>
      {presets.map((preset) => (
        <Chip
          key={preset.label}
          label={preset.label}
          isSelected={preset === selectedPreset}
          onPress={() => applyPreset(preset)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

/** Fills the new income from a percentage, which is how many raises are offered. */
export function RaisePresets({ currency }: { currency: string }): ReactElement {
  const context = { locale: useNumberLocale(), currency };
  const formatter = useFormatter();
  const currentPay = useWatch<RaiseValues, 'currentJob.pay'>({ name: 'currentJob.pay' });
  const presets = PRESET_RAISES.map((raise) => ({
    label: formatter.formatPercentChange(raise),
    pay: increasePayValues(currentPay, raise, context),
  }));

  return (
    <JobRow heading={<RowHeading label="Or add" caption="to today’s pay" />}>
      <PresetChips presets={presets} />
    </JobRow>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  chip: { flexGrow: 1 },
});
