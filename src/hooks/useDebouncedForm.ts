import { useMemo } from 'react';

import type { ParseResultStore } from './useLiveForm';

/** Longer than the usual interval between two digits of one number. */
const DEBOUNCE_DELAY_MS = 400;

/**
 * Returns `form` with subscribers that are notified only after a pause in editing. It suits result
 * cards, which the keyboard covers and which would otherwise redraw for 5, 55, 550 and 5,500.
 */
export function useDebouncedForm<Form extends ParseResultStore<unknown>>(form: Form): Form {
  return useMemo(() => {
    function subscribeListener(listener: () => void): () => void {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = form.subscribe(() => {
        clearTimeout(timer);
        timer = setTimeout(listener, DEBOUNCE_DELAY_MS);
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    }
    return { ...form, subscribe: subscribeListener };
  }, [form]);
}
