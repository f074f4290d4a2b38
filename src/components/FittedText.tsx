import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFittedFont } from '@/hooks/useFittedFont';

import { AppText, type AppTextProps } from './AppText';

interface FittedTextProps extends Omit<AppTextProps, 'children'> {
  children: string;
}

/** A one-line figure that shrinks to its box. Inside a row, give it a `flex` or a `width`. */
export const FittedText = memo(function FittedText({
  children,
  variant = 'body',
  style,
  ...textProps
}: FittedTextProps): ReactElement {
  const { fontStyle, onLayout } = useFittedFont(children, variant);

  return (
    <AppText
      isFigure
      {...textProps}
      variant={variant}
      numberOfLines={1}
      allowFontScaling={false}
      onLayout={onLayout}
      style={[styles.text, style, fontStyle]}
    >
      {children}
    </AppText>
  );
});

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch' },
});
