import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Icon } from '@/components/Icon';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { formatPercentInput } from '@/forms/fieldText';
import { parseFormValues } from '@/forms/formParser';
import { createJobSchema } from '@/forms/jobForm';
import type { JobFormValues, JobName } from '@/hooks/useJobFields';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { sizes, spacing } from '@/theme';
import type { JobTerms } from '@/types/job';

import { TakeHomeForm } from './TakeHomeForm';

export interface TakeHomeButtonProps {
  /** The job whose gross pay the tax rate applies to. */
  jobName: JobName;
  currency: string;
}

/** Opens a sheet that fills the form's `taxRate` from take-home pay. */
export function TakeHomeButton({ jobName, currency }: TakeHomeButtonProps): ReactElement {
  const locale = useNumberLocale();
  const { getValues, setValue } = useFormContext<JobFormValues & { taxRate: string }>();
  const [grossJob, setGrossJob] = useState<JobTerms | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = 'Work it out from my take-home pay';

  function openSheet(): void {
    const { output } = parseFormValues(createJobSchema({ locale, currency }), getValues(jobName));
    if (output === null) {
      showToast({
        tone: 'info',
        icon: Calculator,
        title: 'Finish your pay and hours first',
        message: 'The rate is the gap between pay before tax and take-home pay.',
      });
      return;
    }
    Keyboard.dismiss();
    setGrossJob(output);
    setIsSheetVisible(true);
  }

  function applyTaxRate(taxRate: number): void {
    setValue('taxRate', formatPercentInput(taxRate, locale), { shouldDirty: true });
    setIsSheetVisible(false);
  }

  return (
    <>
      <Touchable label={label} onPress={openSheet} style={styles.button}>
        <Icon icon={Calculator} color="accent" size={18} />
        <AppText variant="bodyCompact" weight="semibold" color="accent" style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      <BottomSheet
        title="Work out your tax rate"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {grossJob && (
          <TakeHomeForm grossJob={grossJob} currency={currency} onSubmit={applyTaxRate} />
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
