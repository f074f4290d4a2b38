import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useFittedFont } from '@/hooks/useFittedFont';

import { AppText, type AppTextProps } from './AppText';

interface FittedTextProps extends Omit<AppTextProps, 'children' | 'style'> {
  children: string;
  /** Styles the box that the text must fit. Inside a row, give it a `flex` or a `width`. */
  style?: StyleProp<ViewStyle>;
}

/** A one-line figure that shrinks to its box. */
export const FittedText = memo(function FittedText({
  children,
  variant = 'body',
  style,
  ...textProps
}: FittedTextProps): ReactElement {
  const { fontStyle, onLayout } = useFittedFont(children, variant);

  return (
    <View style={[styles.box, style]} onLayout={onLayout}>
      <AppText
        isFigure
        {...textProps}
        variant={variant}
        numberOfLines={1}
        allowFontScaling={false}
        style={fontStyle}
      >
        {children}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  box: { alignSelf: 'stretch', justifyContent: 'center' },
});
