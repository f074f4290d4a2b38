import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';

import { playHaptic } from '@/services/haptics';
import { describeError } from '@/text/errorText';

import { Banner } from './Banner';
import { showToast } from './Toast';

const APPEARANCE_BY_KIND = {
  offline: { tone: 'warning', icon: WifiOff },
  limit: { tone: 'warning', icon: Hourglass },
  refusal: { tone: 'negative', icon: CircleAlert },
  failure: { tone: 'negative', icon: TriangleAlert },
} as const;

export function showErrorToast(error: unknown): void {
  const { kind, ...text } = describeError(error);
  if (kind === 'limit') playHaptic('warning');
  showToast({ ...APPEARANCE_BY_KIND[kind], ...text });
}

interface ErrorBannerProps {
  error: unknown;
  /** Actions, below the message. */
  children?: ReactNode;
}

export function ErrorBanner({ error, children }: ErrorBannerProps): ReactElement {
  const { kind, ...text } = describeError(error);
  return (
    <Banner isAlert {...APPEARANCE_BY_KIND[kind]} {...text}>
      {children}
    </Banner>
  );
}
