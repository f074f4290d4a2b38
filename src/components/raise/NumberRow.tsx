import { type ReactElement, type ReactNode, use, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/Field';
import { NumberField } from '@/components/form/NumberField';
import { useFieldLink } from '@/hooks/useFieldLink';
import { useParseResultStore } from '@/hooks/useLiveForm';
import type { RaiseValues } from '@/types/formValues';

import { ComparisonContext, JobRow, RowHeading } from './JobRow';

interface NumberRowProps {
  path: 'pay.amount' | 'weeklyHours' | 'commuteMinDaily';
  label: string;
  heading: ReactNode;
  currency?: string;
  onEditCurrent?: (text: string) => void;
  onEditNew?: () => void;
}

/** One typed number of both jobs. Errors take the whole row, since a cell is too narrow. */
export function NumberRow({
  path,
  label,
  heading,
  currency,
  onEditCurrent,
  onEditNew,
}: NumberRowProps): ReactElement {
  const { isTodayLocked } = use(ComparisonContext);
  const [currentError, setCurrentError] = useState<string>();
  const [newError, setNewError] = useState<string>();
  const error = currentError ?? newError;

  return (
    <>
      <JobRow heading={heading}>
        <NumberField
          isLabelHidden
          size="compact"
          name={`currentJob.${path}`}
          label={`${label} today`}
          currency={currency}
          isLocked={isTodayLocked}
          placeholder={currency && 'Pay now'}
          onEdit={onEditCurrent}
          onErrorChange={setCurrentError}
        />
        <NumberField
          isLabelHidden
          size="compact"
          name={`newJob.${path}`}
          label={`${label} with raise`}
          currency={currency}
          placeholder={currency && 'New pay'}
          onEdit={onEditNew}
          onErrorChange={setNewError}
        />
      </JobRow>
      {error !== undefined && (
        <JobRow>
          <View style={currentError === undefined && styles.newJobError}>
            <FieldError message={error} />
          </View>
        </JobRow>
      )}
    </>
  );
}

interface TimeRowProps {
  path: 'weeklyHours' | 'commuteMinDaily';
  label: string;
  caption: string;
  /** Replaces `label` and `caption` for screen readers. */
  accessibilityLabel: string;
}

export function TimeRow({ path, label, caption, accessibilityLabel }: TimeRowProps): ReactElement {
  const { setValue } = useFormContext<RaiseValues>();
  const { getResult } = useParseResultStore();
  const { isLinked, removeLink } = useFieldLink(path);

  function copyToNewJob(text: string): void {
    const isValid = getResult().errors[`currentJob.${path}`] === undefined;
    if (isValid && isLinked()) setValue(`newJob.${path}`, text);
  }

  return (
    <NumberRow
      path={path}
      label={accessibilityLabel}
      heading={<RowHeading label={label} caption={caption} />}
      onEditCurrent={copyToNewJob}
      onEditNew={removeLink}
    />
  );
}

const styles = StyleSheet.create({
  newJobError: { alignSelf: 'flex-end', minWidth: '48%', maxWidth: '100%' },
});
