import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Columns } from '@/components/Columns';
import { Section } from '@/components/Section';
import { spacing } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DevSettings, useDevSettings } from '../devSettings';
import { FAKE_API_STATUSES } from '../fakeApiClient';
import { FAKE_PURCHASE_OUTCOMES, type FakeBilling } from '../fakeBilling';
import { loadSampleProfile, SAMPLE_PROFILES } from '../sampleProfiles';

interface SettingChipsProps<Name extends keyof DevSettings> {
  name: Name;
  values: readonly DevSettings[Name][];
}

function SettingChips<Name extends keyof DevSettings>({
  name,
  values,
}: SettingChipsProps<Name>): ReactElement {
  const selectedValue = useDevSettings((settings) => settings[name]);
  return (
    <View role="radiogroup" style={styles.wrappingRow}>
      {values.map((value) => (
        <Chip
          key={value}
          label={value}
          isSelected={value === selectedValue}
          onPress={() => useDevSettings.setState({ [name]: value })}
        />
      ))}
    </View>
  );
}

interface DevControlsProps {
  billing: FakeBilling;
  /** Called after an action whose result shows in the app. */
  onActionComplete: () => void;
}

export function DevControls({ billing, onActionComplete }: DevControlsProps): ReactElement {
  const isApiFake = useDevSettings((settings) => settings.apiMode === 'fake');

  function renderAction(label: string, runAction: () => Promise<void>): ReactElement {
    return (
      <Button
        key={label}
        variant="secondary"
        label={label}
        onPress={() => void runAction().then(onActionComplete)}
        style={styles.action}
      />
    );
  }

  return (
    <>
      <Section title="API">
        <SettingChips name="apiMode" values={['server', 'fake']} />
      </Section>
      {isApiFake && (
        <Section title="Fake API status">
          <SettingChips name="fakeApiStatus" values={FAKE_API_STATUSES} />
        </Section>
      )}
      <Section title="Purchase outcome">
        <SettingChips name="purchaseOutcome" values={FAKE_PURCHASE_OUTCOMES} />
        <Columns>
          {renderAction('Approve pending', billing.approvePendingPurchases)}
          {renderAction('Decline pending', billing.declinePendingPurchases)}
        </Columns>
      </Section>
      <Section title="Load a sample profile">
        <View style={[styles.wrappingRow, styles.buttonRow]}>
          {SAMPLE_PROFILES.map((sample) =>
            renderAction(sample.label, () => loadSampleProfile(sample)),
          )}
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  action: { flexGrow: 1, minWidth: '40%' },
  buttonRow: { rowGap: spacing.small },
});
