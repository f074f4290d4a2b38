import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type SharedValue, useAnimatedReaction, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FittedText } from '@/components/FittedText';
import { useFormatter } from '@/hooks/useFormatter';

interface LifeHourFigureProps {
  lifeHour: number;
  currency: string;
  progress: SharedValue<number>;
}

/** Counts up to `lifeHour` as `progress` goes from 0 to 1. Only this component re-renders. */
export function LifeHourFigure({
  lifeHour,
  currency,
  progress,
}: LifeHourFigureProps): ReactElement {
  const formatter = useFormatter();
  const [fraction, setFraction] = useState(useReducedMotion() ? 1 : 0);

  useAnimatedReaction(
    () => progress.get(),
    (currentProgress) => scheduleOnRN(setFraction, currentProgress),
  );

  return (
    <FittedText variant="display" align="center" style={styles.figure}>
      {formatter.formatMoney(lifeHour * fraction, currency)}
    </FittedText>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'center', width: 170, marginVertical: 2 },
});
