import { useEffect, useRef } from 'react';
import { type ModalProps, View } from 'react-native';

/** Unlike the preset's mock of Modal, it calls `onDismiss` after closing, as iOS does. */
export function MockModal({ visible, onDismiss, ...viewProps }: ModalProps) {
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  }, [visible, onDismiss]);

  return visible ? <View {...viewProps} /> : null;
}
