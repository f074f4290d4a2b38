import { AppText } from '@/components/AppText';
import { SheetPanel } from '@/components/BottomSheet';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SplitRow } from '@/components/SplitRow';
import { Touchable } from '@/components/Touchable';
import { colors, sizes, spacing } from '@/theme';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DevControls } from './DevControls';
import type { FakeBilling } from '../fakeBilling';

/** Closed, it is a tab that fits inside the screen's right margin, where no control lies. */
export function DevPanel({ billing }: { billing: FakeBilling }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Touchable label="Development panel" onPress={() => setIsOpen(true)} style={styles.tab}>
        <Icon icon={Wrench} color="textMuted" size={11} />
      </Touchable>
    );
  }

  return (
    <SafeAreaProvider style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <SheetPanel>
        <SplitRow>
          <AppText role="heading" variant="heading">
            Development
          </AppText>
          <IconButton icon={X} label="Close" onPress={() => setIsOpen(false)} />
        </SplitRow>
        <ScrollView contentContainerStyle={styles.content}>
          <DevControls billing={billing} onActionComplete={() => setIsOpen(false)} />
        </ScrollView>
      </SheetPanel>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '55%',
    right: 0,
    width: spacing.screenPadding - 2,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: spacing.small,
    borderBottomLeftRadius: spacing.small,
    backgroundColor: colors.surfaceRaised,
  },
  backdrop: { justifyContent: 'flex-end', paddingTop: 80, backgroundColor: colors.scrim },
  content: { gap: spacing.small },
});
