import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ModalFrame, type ModalProps } from './ModalFrame';

interface ConfirmationDialogProps extends ModalProps {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isLoading?: boolean;
}

/** A modal covers toasts, so a dialog that can fail shows its error among its children. */
export function ConfirmationDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  isConfirmDisabled,
  isLoading,
  children,
  ...modalProps
}: ConfirmationDialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tone = isDestructive ? 'negative' : 'accent';
  const scrollViewRef = useRef<ScrollView>(null);

  /** The keyboard shrinks the dialog; a text field is its last content. */
  function revealTextField(): void {
    if (KeyboardController.isVisible()) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ModalFrame position="center" {...modalProps}>
      <Card tone={tone} style={[styles.card, { marginBottom: insets.bottom + spacing.medium }]}>
        <ScrollView
          ref={scrollViewRef}
          onLayout={revealTextField}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <IconTile icon={icon} tone={tone} />
          <View style={styles.text}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={modalProps.onClose}
            style={styles.action}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            haptic={isDestructive ? 'warning' : undefined}
            isDisabled={isConfirmDisabled}
            isLoading={isLoading}
            onPress={onConfirm}
            style={styles.action}
          />
        </View>
      </Card>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    gap: spacing.cardPadding,
    marginHorizontal: spacing.screenPadding,
    padding: spacing.screenPadding,
  },
  content: { gap: spacing.cardPadding },
  text: { gap: spacing.extraSmall },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
