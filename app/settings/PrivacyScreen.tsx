import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BulletList } from '@/components/BulletList';
import { Card } from '@/components/Card';
import { FeatureRow } from '@/components/FeatureRow';
import { IconTile } from '@/components/IconTile';
import { RowCard } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { PRIVACY_TOPICS } from '@/components/settings/privacyTopics';
import { StackHeader } from '@/components/StackHeader';
import { spacing } from '@/theme';

const COMMITMENTS = ['No ads', 'No sale of financial data', 'No cross-app tracking'].map(
  (text) => ({ icon: Check, text }),
);

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Privacy" />}>
      <Card tone="positive" style={styles.summary}>
        <IconTile icon={ShieldCheck} tone="positive" />
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            Your income stays on this phone
          </AppText>
          <AppText color="textSecondary">
            Every calculation happens here, with no account and no connection.
          </AppText>
        </View>
        <BulletList items={COMMITMENTS} iconColor="positive" color="textPrimary" />
      </Card>
      {PRIVACY_TOPICS.map(({ title, tone, statements }) => (
        <Section key={title} title={title}>
          <RowCard>
            {statements.map((statement) => (
              <FeatureRow key={statement.title} tone={tone} {...statement} />
            ))}
          </RowCard>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.cardPadding, padding: spacing.screenPadding },
  heading: { gap: 6 },
});
