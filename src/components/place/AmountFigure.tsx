import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/FittedText';

/** A longer range would shrink below the size of a heading on one line. */
const MAX_SINGLE_LINE_LENGTH = 22;
const SPACE_BEFORE_UPPER_BOUND = / (?=to )/;

/** A card's main formatted amount. A long range takes one line for each end. */
export function AmountFigure({ children }: { children: string }): ReactElement {
  if (children.length <= MAX_SINGLE_LINE_LENGTH)
    return <FittedText variant="title">{children}</FittedText>;

  return (
    <View accessible aria-label={children}>
      {children.split(SPACE_BEFORE_UPPER_BOUND).map((line, index) => (
        <FittedText key={index} variant="heading">
          {line}
        </FittedText>
      ))}
    </View>
  );
}
