import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/FittedText';
import { splitRangeText } from '@/utils/formatter';

/** A longer range would shrink below the size of a heading on one line. */
const MAX_SINGLE_LINE_LENGTH = 22;

/** A card's main formatted amount. A long range takes one line for each end. */
export function AmountFigure({ children }: { children: string }): ReactElement {
  if (children.length <= MAX_SINGLE_LINE_LENGTH)
    return <FittedText variant="title">{children}</FittedText>;

  return (
    <View accessible aria-label={children}>
      {splitRangeText(children).map((line, index) => (
        <FittedText key={index} variant="heading">
          {line}
        </FittedText>
      ))}
    </View>
  );
}
