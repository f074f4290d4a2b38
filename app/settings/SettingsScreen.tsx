import Constants from 'expo-constants';
import Blend from 'lucide-react-native/icons/blend';
import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Footnote } from '@/components/Footnote';
import { ListRow } from '@/components/ListRow';
import { DuplicatePurchaseNotice } from '@/components/purchase/DuplicatePurchaseNotice';
import { RowCard } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { AccountCard } from '@/components/settings/AccountCard';
import { AccountSection } from '@/components/settings/AccountSection';
import { DataSection } from '@/components/settings/DataSection';
import { StackHeader } from '@/components/StackHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { getPlace } from '@/data/places';
import { useHub } from '@/hooks/twin/useTwinQueries';
import { setAmountsHidden, useAreAmountsHidden } from '@/store/preferencesStore';
import { useProfile } from '@/store/profileStore';
import { describeHousehold } from '@/text/household';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import type { Profile } from '@/types/profile';

function describeHome(profile: Profile): string {
  return [getPlace(profile.homePlaceId).name, profile.currency, describeHousehold(profile)].join(
    ' · ',
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const profile = useProfile();
  const areAmountsHidden = useAreAmountsHidden();
  const { data: hub } = useHub();

  return (
    <Screen header={<StackHeader title="Settings" />}>
      <AccountCard />
      <DuplicatePurchaseNotice />
      <AccountSection />
      <Section title="Your view">
        <RowCard>
          <ListRow
            icon={House}
            label="Home, currency and household"
            caption={describeHome(profile)}
            onPress={() => navigation.navigate('HomeSettings')}
          />
        </RowCard>
      </Section>
      <Section title="Privacy and method">
        <RowCard>
          <SwitchRow
            icon={EyeOff}
            label="Hide amounts"
            isOn={areAmountsHidden}
            onChange={(isOn) => void setAmountsHidden(isOn)}
          />
          <ListRow
            icon={Blend}
            label="Member Twin"
            value={hub && (hub.optIn ? 'On' : 'Off')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Twin' })}
          />
          <ListRow
            icon={ShieldCheck}
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={BookOpen}
            label="Method and limits"
            onPress={() => navigation.navigate('Method')}
          />
        </RowCard>
      </Section>
      <DataSection />
      <View style={styles.footer}>
        <Footnote>No ads. No sale of financial data. No cross-app tracking.</Footnote>
        <Footnote>Wagedial {Constants.expoConfig?.version}</Footnote>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', paddingTop: spacing.medium },
});
