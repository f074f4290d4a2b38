import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInButtons } from '@/components/account/SignInButtons';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LogoTile } from '@/components/LogoTile';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSession } from '@/hooks/useSession';
import { spacing } from '@/theme';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

export function AccountCard(): ReactElement {
  const session = useSession();
  const title = session ? `Signed in with ${PROVIDER_NAMES[session.provider]}` : 'Not signed in';
  useAnnouncement(title);

  return (
    <Card tone={session ? 'accent' : 'neutral'} style={styles.card}>
      <View accessible style={styles.row}>
        <LogoTile size={44} />
        <View style={styles.text}>
          <AppText weight="semibold">{title}</AppText>
          <AppText variant="small" color="textSecondary">
            {session ? 'Links your kits and Member Twin' : 'Needed only for kits and Member Twin'}
          </AppText>
        </View>
      </View>
      {session === null && <SignInButtons />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardPadding },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  text: { flex: 1 },
});
