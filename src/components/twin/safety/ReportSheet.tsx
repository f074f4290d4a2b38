import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { CheckboxRow } from '@/components/CheckboxRow';
import { ErrorBanner } from '@/components/ErrorNotice';
import { OptionGroup } from '@/components/OptionGroup';
import { OptionRow } from '@/components/OptionRow';
import { showToast } from '@/components/Toast';
import { useTwinMutation } from '@/hooks/twin/useTwinMutations';
import type { ReportReason } from '@/services/api/twinTypes';
import type { SelectOption } from '@/types/selectOption';

const REASON_OPTIONS: SelectOption<ReportReason>[] = [
  { value: 'unwanted_contact', label: 'Unwanted contact' },
  { value: 'spam', label: 'Spam' },
  { value: 'seems_under_18', label: 'Seems under 18' },
  { value: 'seems_fake', label: 'Seems fake' },
  { value: 'other', label: 'Something else' },
];

interface ReportSheetProps {
  matchId: string;
  onHidden: () => void;
}

export function ReportSheet({ matchId, onHidden }: ReportSheetProps): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const [shouldBlock, setShouldBlock] = useState(false);
  const { mutate, isPending, error } = useTwinMutation(async (apiClient, reason: ReportReason) => {
    // Both calls are idempotent, so a retry after a partial failure is safe.
    await apiClient.reportTwin(matchId, reason);
    if (shouldBlock) await apiClient.blockTwin(matchId);
  });

  function handleSuccess(): void {
    setIsVisible(false);
    const title = shouldBlock ? 'Report sent and member blocked' : 'Report sent';
    showToast({ tone: 'positive', icon: CircleCheck, title });
  }

  function sendReport(): void {
    if (selectedReason !== null) mutate(selectedReason, { onSuccess: handleSuccess });
  }

  return (
    <BottomSheet
      title="Report this member"
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
      footer={
        <>
          {error && <ErrorBanner error={error} />}
          <Button
            variant="destructive"
            label="Send report"
            haptic="warning"
            isDisabled={selectedReason === null}
            isLoading={isPending}
            onPress={sendReport}
          />
        </>
      }
    >
      <AppText variant="bodyCompact" color="textSecondary">
        They are not told. A report alone does not end a match.
      </AppText>
      <OptionGroup label="Reason">
        {REASON_OPTIONS.map(({ value, label }) => (
          <OptionRow
            key={value}
            label={label}
            isSelected={value === selectedReason}
            onSelect={() => setSelectedReason(value)}
          />
        ))}
      </OptionGroup>
      <CheckboxRow
        label="Also block this member"
        caption="You are never matched again."
        isChecked={shouldBlock}
        onChange={setShouldBlock}
      />
    </BottomSheet>
  );
}
