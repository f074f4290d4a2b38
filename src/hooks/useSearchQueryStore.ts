import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

export type SearchQueryStore = StoreApi<string>;

/** Holds the text of a SearchField. A keystroke re-renders its subscribers, but not the caller. */
export function useSearchQueryStore(initialQuery = ''): SearchQueryStore {
  const [queryStore] = useState(() => createStore(() => initialQuery));
  return queryStore;
}
