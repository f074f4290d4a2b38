import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing, tones } from '@/theme';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { IconButton } from './IconButton';
import { ModalFrame, type ModalProps } from './ModalFrame';

/** The rounded panel at the bottom edge of the screen, clear of the home bar. */
export function SheetPanel({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.medium }]}>
      <GradientFill colors={tones.neutral.gradient} />
      <View style={styles.handle} />
      {children}
    </View>
  );
}

interface BottomSheetProps extends ModalProps {
  title: string;
  /** Actions that stay visible below the scrolling content. */
  footer?: ReactNode;
}

export function BottomSheet({
  title,
  footer,
  children,
  ...modalProps
}: BottomSheetProps): ReactElement {
  return (
    <ModalFrame position="bottom" {...modalProps}>
      <SheetPanel>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label="Close" onPress={modalProps.onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer}
      </SheetPanel>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: spacing.small,
    paddingTop: spacing.small,
    paddingHorizontal: spacing.screenPadding,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.borderButton,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderInput,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.medium },
  title: { flex: 1 },
  content: { gap: spacing.cardGap, paddingBottom: spacing.small },
});
