import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSession } from '@/hooks/useSession';
import { spacing } from '@/theme';

import { SignInButtons } from '../account/SignInButtons';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { LogoTile } from '../LogoTile';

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
