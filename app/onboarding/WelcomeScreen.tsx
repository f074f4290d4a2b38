import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PrivacyHighlights } from '@/components/onboarding/PrivacyHighlights';
import { WelcomeHero } from '@/components/onboarding/WelcomeHero';
import { Screen } from '@/components/Screen';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  return (
    <Screen
      hero={<WelcomeHero />}
      footer={<Button label="Get started" onPress={() => navigation.navigate('MethodLimits')} />}
      contentStyle={styles.content}
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title" align="center" style={styles.title}>
          See what an hour of&nbsp;your&nbsp;life earns
        </AppText>
        <AppText color="textSecondary" align="center">
          A private look at your income, with your place, hours, commute and household counted in.
        </AppText>
      </View>
      <PrivacyHighlights />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screenPadding, paddingTop: 0, paddingBottom: spacing.small },
  heading: { gap: 10 },
  title: { fontSize: 32, lineHeight: 38, letterSpacing: -0.9 },
});
