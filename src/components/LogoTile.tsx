import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { LOGO_SVG } from '@/utils/logoSvg';

export function LogoTile({ size = 36 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={LOGO_SVG} width={size} height={size} />
    </View>
  );
}
