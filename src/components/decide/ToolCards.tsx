import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FileSearch from 'lucide-react-native/icons/file-search';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SplitRow } from '@/components/SplitRow';
import { Touchable } from '@/components/Touchable';
import { spacing, type Tone, tones } from '@/theme';

interface ToolCardProps {
  title: string;
  caption: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

function ToolCard({ title, caption, icon, tone, onPress }: ToolCardProps): ReactElement {
  return (
    <Touchable label={title} accessibilityHint={caption} onPress={onPress} style={styles.tool}>
      <Card tone={tone} style={styles.card}>
        <SplitRow>
          <IconTile icon={icon} tone={tone} />
          <Icon icon={ArrowRight} color={tones[tone].foreground} size={18} />
        </SplitRow>
        <View style={styles.text}>
          <AppText variant="subheading">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

export function ToolCards(): ReactElement {
  const navigation = useNavigation();
  return (
    <Columns>
      <ToolCard
        title="Test a raise"
        caption="After prices and hours"
        icon={TrendingUp}
        tone="accent"
        onPress={() => navigation.navigate('RaiseTest')}
      />
      <ToolCard
        title="Read an offer"
        caption="In money and time"
        icon={FileSearch}
        tone="info"
        onPress={() => navigation.navigate('OfferReader')}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1 },
  card: { flexGrow: 1, paddingLeft: spacing.cardGap, paddingRight: 10 },
  text: { gap: 2 },
});
