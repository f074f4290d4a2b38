import { useIsFocused } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { calculateWorkdayHours } from '@/calculations/job';
import { AppText } from '@/components/AppText';
import { DayDial } from '@/components/artwork/DayDial';
import { HeroScene } from '@/components/artwork/HeroScene';
import { Scene } from '@/components/artwork/Scene';
import { FormulaButton } from '@/components/formula/FormulaButton';
import { Icon } from '@/components/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDialReveal } from '@/hooks/useDialReveal';
import { useFormatter } from '@/hooks/useFormatter';
import { describeWorkday } from '@/text/workday';
import { spacing } from '@/theme';
import type { IncomeOverview } from '@/types/incomeOverview';

import { DayLegend } from './DayLegend';
import { LifeHourFigure } from './LifeHourFigure';

const SCENE_SIZE = { skyHeight: 322, waterHeight: 78 };

interface LifeHourHeroProps {
  overview: IncomeOverview;
  onPress: () => void;
}

export function LifeHourHero({
  overview: { job, lifeHour, currency },
  onPress,
}: LifeHourHeroProps): ReactElement {
  const formatter = useFormatter();
  const { progress, nightOpacity } = useDialReveal();
  const nightStyle = useAnimatedStyle(() => ({ opacity: nightOpacity.get() }));
  const hours = calculateWorkdayHours(job);
  const workday = describeWorkday(job, formatter);
  const result = `Life-Hour: ${formatter.formatMoney(lifeHour, currency)}`;
  useAnnouncement(useIsFocused() ? result : null);

  return (
    <View>
      <HeroScene
        lighting="dusk"
        {...SCENE_SIZE}
        overlay={
          <Animated.View style={[StyleSheet.absoluteFill, nightStyle]}>
            <Scene lighting="night" {...SCENE_SIZE} />
          </Animated.View>
        }
      >
        <DayDial workHours={hours.work} commuteHours={hours.commute} progress={progress}>
          <FormulaButton
            label={`${result}. A workday has ${workday.work} of work and ${workday.commute} of commute.`}
            onPress={onPress}
            style={styles.face}
          >
            <AppText variant="overline" color="accent" maxFontSizeMultiplier={1.2}>
              Life-Hour
            </AppText>
            <LifeHourFigure lifeHour={lifeHour} currency={currency} progress={progress} />
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.15}
              style={styles.caption}
            >
              take-home for each hour{'\n'}of work and commute
            </AppText>
            <Icon icon={Info} color="accent" size={18} />
          </FormulaButton>
        </DayDial>
      </HeroScene>
      <View style={styles.legend}>
        <DayLegend workday={workday} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.sectionGap },
  caption: { marginBottom: spacing.small },
  legend: { marginTop: -34, paddingHorizontal: spacing.medium, paddingBottom: spacing.small },
});
