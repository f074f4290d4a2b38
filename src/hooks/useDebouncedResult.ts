import { useCallback, useSyncExternalStore } from 'react';

import type { ParseResult } from '@/forms/formParser';

import type { ParseResultStore } from './useLiveForm';

/** Longer than the usual interval between two digits of one number. */
const DEBOUNCE_DELAY_MS = 400;

/**
 * Returns the result of `form`, and re-renders the caller only after a pause in editing. It suits
 * result cards, which the keyboard covers and which would otherwise redraw for 5, 55, 550 and 5,500.
 */
export function useDebouncedResult<Output>(form: ParseResultStore<Output>): ParseResult<Output> {
  const subscribeListener = useCallback(
    (listener: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = form.subscribe(() => {
        clearTimeout(timer);
        timer = setTimeout(listener, DEBOUNCE_DELAY_MS);
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [form],
  );
  return useSyncExternalStore(subscribeListener, form.getResult);
}
