import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner, showErrorToast } from '@/components/ErrorNotice';
import { useUnfinishedPurchases } from '@/hooks/useUnfinishedPurchases';
import { useServices } from '@/providers/servicesContext';

import { RefundButton } from './RefundButton';

/** A duplicate payment stays unfinished until this is dismissed, so the notice survives a restart. */
export function DuplicatePurchaseNotice(): ReactElement | null {
  const { billing } = useServices();
  const { data: purchases, refetch } = useUnfinishedPurchases();
  const { mutate: finishPurchase, isPending } = useMutation({
    mutationFn: (purchaseId: string) => billing.finishPurchase(purchaseId),
    onSuccess: () => refetch(),
    onError: showErrorToast,
  });

  const duplicate = purchases?.find(({ status }) => status === 'duplicate');
  if (duplicate === undefined) return null;

  return (
    <ErrorBanner error={duplicate.error}>
      <RefundButton />
      <Button
        variant="text"
        label="Dismiss"
        isLoading={isPending}
        onPress={() => finishPurchase(duplicate.purchaseId)}
      />
    </ErrorBanner>
  );
}
