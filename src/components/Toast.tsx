import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { sizes, spacing, type Tone } from '@/theme';

import { Banner } from './Banner';

const DEFAULT_DURATION_MS = 4000;

interface Notice {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
}

const toastConfig: ToastConfig = {
  // The library renders this type until the first toast; screen readers would find it.
  success: () => null,
  notice: ({ isVisible, props }: ToastConfigParams<Notice>) => (
    <View aria-hidden={!isVisible} style={styles.notice}>
      <Banner {...props} isAlert={isVisible} />
    </View>
  ),
};

export function showToast(notice: Notice, durationMs = DEFAULT_DURATION_MS): void {
  Toast.show({ type: 'notice', props: notice, visibilityTime: durationMs });
}

/** Shows toasts below the header, so that they never cover the back button. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + sizes.header + spacing.small} />;
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch', paddingHorizontal: spacing.screenPadding },
});
