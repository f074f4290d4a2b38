import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/Button';
import { showErrorToast } from '@/components/ErrorNotice';
import { useServices } from '@/providers/servicesContext';

const REFUND_URL_BY_STORE = {
  app_store: 'https://reportaproblem.apple.com',
  google_play: 'https://play.google.com/store/account/orderhistory',
};

export function RefundButton(): ReactElement {
  const refundUrl = REFUND_URL_BY_STORE[useServices().billing.store];
  return (
    <Button
      variant="secondary"
      icon={ExternalLink}
      label="Open the refund page"
      onPress={() => void Linking.openURL(refundUrl).catch(showErrorToast)}
    />
  );
}
