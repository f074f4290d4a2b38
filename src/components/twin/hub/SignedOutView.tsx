import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInButtons } from '@/components/account/SignInButtons';
import { Footnote } from '@/components/Footnote';
import { spacing } from '@/theme';

import { IntroductionCard } from './IntroductionCard';

export function SignedOutView(): ReactElement {
  return (
    <>
      <IntroductionCard />
      <View style={styles.signIn}>
        <SignInButtons />
        <Footnote>Signing in does not opt you in.</Footnote>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  signIn: { gap: spacing.medium, marginTop: 'auto' },
});
