import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, spacing } from '@/theme';

export interface ModalProps {
  isVisible: boolean;
  /** Called for a backdrop press, Android back and the screen reader's escape gesture. */
  onClose: () => void;
  /** Called once the modal is gone. iOS cannot present another modal before then. */
  onHidden?: () => void;
  children?: ReactNode;
}

/** The backdrop, animation and keyboard avoidance that sheets and dialogs share. */
export function ModalFrame({
  position,
  isVisible,
  onClose,
  onHidden,
  children,
}: ModalProps & { position: 'bottom' | 'center' }): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isSliding = position === 'bottom' && !isMotionReduced;
  const duration = isSliding ? durations.sheet : durations.modal;

  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      // On iOS, `onModalHide` precedes the native dismissal; only iOS has `onDismiss`.
      {...(Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden })}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      customBackdrop={<Pressable aria-hidden onPress={onClose} style={styles.backdrop} />}
      backdropOpacity={1}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      useNativeDriverForBackdrop
      style={[styles.modal, { paddingTop: insets.top + spacing.medium }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.content, styles[position]]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
