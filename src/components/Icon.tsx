import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, colors, sizes } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative icon: the text or control beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'textSecondary',
  size = sizes.icon,
  strokeWidth = sizes.iconStroke,
  style,
}: IconProps): ReactElement {
  return (
    <View aria-hidden style={style}>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});
