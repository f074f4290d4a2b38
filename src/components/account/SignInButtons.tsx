import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorNotice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsSessionRevoked, useSignIn } from '@/hooks/useSession';
import { useServices } from '@/providers/servicesContext';
import { SIGNED_OUT_TEXT } from '@/text/errorText';
import { colors, spacing } from '@/theme';

const PROGRESS_TEXT = 'Signing in…';

/** Each provider's own button, with the progress and failure of a sign-in. Never navigates. */
export function SignInButtons(): ReactElement {
  const { identityProviders } = useServices();
  const isSessionRevoked = useIsSessionRevoked();
  const { mutate: signIn, isPending, error } = useSignIn();
  useAnnouncement(isPending ? PROGRESS_TEXT : null);

  return (
    <View style={styles.stack}>
      {error !== null && <ErrorBanner error={error} />}
      {error === null && isSessionRevoked && (
        <Banner isAlert tone="info" icon={LogOut} {...SIGNED_OUT_TEXT} />
      )}
      <View>
        <View aria-hidden={isPending} style={[styles.stack, isPending && styles.hidden]}>
          {identityProviders.map((provider) => (
            <provider.SignInButton key={provider.name} onPress={() => signIn(provider)} />
          ))}
        </View>
        {isPending && (
          <View style={[StyleSheet.absoluteFill, styles.progress]}>
            <ActivityIndicator aria-hidden color={colors.accent} />
            <AppText color="textSecondary">{PROGRESS_TEXT}</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.medium },
  hidden: { opacity: 0, pointerEvents: 'none' },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
});
