import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';

import type { RaiseValues } from '@/types/formValues';

type JobFieldPath =
  | 'pay.period'
  | 'pay.paymentsPerYear'
  | 'weeklyHours'
  | 'commuteMinDaily'
  | 'workdaysWeek'
  | 'remoteDaysWeek';

interface FieldLink {
  isLinked: () => boolean;
  removeLink: () => void;
}

/**
 * Tracks whether the new job's field at `path` follows the current job's: it does from equal
 * starting values until the user edits it. Otherwise, correcting today's hours would turn the
 * untouched default on the other side into a change of hours.
 */
export function useFieldLink(path: JobFieldPath): FieldLink {
  const { getValues } = useFormContext<RaiseValues>();
  const isLinked = useRef(getValues(`currentJob.${path}`) === getValues(`newJob.${path}`));
  return {
    isLinked: () => isLinked.current,
    removeLink: () => {
      isLinked.current = false;
    },
  };
}
