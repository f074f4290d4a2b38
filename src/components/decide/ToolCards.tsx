import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FileSearch from 'lucide-react-native/icons/file-search';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone, tones } from '@/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Columns } from '../Columns';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { SplitRow } from '../SplitRow';
import { Touchable } from '../Touchable';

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
