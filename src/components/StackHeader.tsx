import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/theme';

import { AppText } from './AppText';
import { HeaderFrame } from './HeaderFrame';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      iconSize={26}
      label="Back"
      color="accent"
      onPress={() => navigation.goBack()}
    />
  );
}

interface StackHeaderProps {
  title: string;
  /** One icon button at the end of the bar, such as HideAmountsButton. */
  action?: ReactNode;
}

export function StackHeader({ title, action }: StackHeaderProps): ReactElement {
  return (
    <HeaderFrame>
      <BackButton />
      <AppText
        role="heading"
        variant="subheading"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
