import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorNotice';
import type { CheckoutState } from '@/hooks/useCheckout';
import { ApiError, hasErrorCode } from '@/services/api/apiError';
import { describeError, OFFLINE_TITLE } from '@/text/errorText';

import { RefundButton } from './RefundButton';

const NOTICES = {
  offline: {
    tone: 'warning',
    icon: WifiOff,
    title: OFFLINE_TITLE,
    message: 'Buying a kit needs a connection.',
  },
  unavailable: {
    tone: 'info',
    icon: Globe,
    title: 'Not available in your region.',
    message: 'Your saved decision and the free Raise Test are still here.',
  },
  storeFailed: {
    tone: 'warning',
    icon: TriangleAlert,
    title: 'The store is not answering',
    message: 'Its price could not be loaded. Check that you are signed in to the store.',
  },
  awaitingApproval: {
    tone: 'info',
    icon: Hourglass,
    title: 'Waiting for approval',
    message:
      'Your kit arrives once the store confirms the payment, even if you leave this page. If it is declined, you can buy again within a day.',
  },
  cancelled: {
    tone: 'info',
    icon: Info,
    title: 'Purchase cancelled',
    message: 'Nothing was charged. Your decision is still saved.',
  },
  paymentFailed: {
    tone: 'negative',
    icon: TriangleAlert,
    title: 'The purchase did not go through',
    message: 'Check your payment method in the store, then try again.',
  },
} as const;

function FailureNotice({ error }: { error: unknown }): ReactElement {
  if (!(error instanceof ApiError)) return <Banner isAlert {...NOTICES.paymentFailed} />;
  if (error.errorCode === 'offline') return <Banner isAlert {...NOTICES.offline} />;

  const isRefundable = hasErrorCode(error, 'purchase_refused', 'duplicate_purchase');
  return <ErrorBanner error={error}>{isRefundable && <RefundButton />}</ErrorBanner>;
}

export function CheckoutNotice({ state }: { state: CheckoutState }): ReactElement | null {
  switch (state.status) {
    case 'loading':
    case 'ready':
    case 'buying':
      return null;
    case 'failed':
      return <FailureNotice error={state.error} />;
    case 'deliveryDelayed':
      return (
        <Banner
          isAlert
          tone="warning"
          icon={ShieldCheck}
          title={describeError(state.error).title}
          message="Your payment is safe. Your kit arrives as soon as it can be confirmed, and you will not pay again."
        />
      );
    default:
      return <Banner isAlert {...NOTICES[state.status]} />;
  }
}
