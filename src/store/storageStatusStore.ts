import { create } from 'zustand';

/** `unreadable` covers truncated or invalid data; `newer` is data from a later app version. */
export type LoadStatus = 'loading' | 'ready' | 'unreadable' | 'newer';

interface StorageStatus {
  loadStatus: LoadStatus;
  /** True from a failed write until the user has seen it. */
  hasWriteFailure: boolean;
}

export const useStorageStatus = create<StorageStatus>(() => ({
  loadStatus: 'loading',
  hasWriteFailure: false,
}));
