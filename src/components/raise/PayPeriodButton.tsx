import { type ReactElement, use, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { PaymentsField, PayPeriodField } from '@/components/form/PayPeriodFields';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { useFieldLink } from '@/hooks/useFieldLink';
import { PAY_PERIOD_UNITS } from '@/text/pay';
import { sizes } from '@/theme';
import type { RaiseValues } from '@/types/formValues';

import { ComparisonContext, RowHeading } from './JobRow';

/** The heading of the income row. It opens a sheet that sets the pay period of each job. */
export function PayPeriodButton(): ReactElement {
  const { isTodayLocked } = use(ComparisonContext);
  const { control, setValue } = useFormContext<RaiseValues>();
  const [currentPeriod, newPeriod] = useWatch({
    control,
    name: ['currentJob.pay.period', 'newJob.pay.period'],
  });
  const periodLink = useFieldLink('pay.period');
  const paymentsLink = useFieldLink('pay.paymentsPerYear');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const caption =
    currentPeriod === newPeriod ? PAY_PERIOD_UNITS[newPeriod] : `${currentPeriod} to ${newPeriod}`;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Touchable label={`Pay period: ${caption}`} onPress={openSheet} style={styles.button}>
        <RowHeading isAction label="Income" caption={caption} />
      </Touchable>
      <BottomSheet
        title="Pay period"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label="Done" onPress={() => setIsSheetVisible(false)} />}
      >
        {!isTodayLocked && (
          <Section title="Today">
            <PayPeriodField
              name="currentJob"
              label="Pay period today"
              onEdit={(period) => periodLink.isLinked() && setValue('newJob.pay.period', period)}
            />
            <PaymentsField
              name="currentJob"
              label="Payments today"
              onEdit={(count) =>
                paymentsLink.isLinked() && setValue('newJob.pay.paymentsPerYear', count)
              }
            />
          </Section>
        )}
        <Section title="With raise">
          <PayPeriodField
            name="newJob"
            label="Pay period with raise"
            onEdit={periodLink.removeLink}
          />
          <PaymentsField
            name="newJob"
            label="Payments with raise"
            onEdit={paymentsLink.removeLink}
          />
        </Section>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
