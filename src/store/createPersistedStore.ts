import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { type LoadStatus, useStorageStatus } from './storageStatusStore';
import { decodeDocument, encodeDocument } from './storedDocument';

const STORAGE_KEY_PREFIX = 'wagedial/';

interface PersistedStoreOptions<State> {
  name: string;
  schema: v.GenericSchema<unknown, State>;
  initialState: State;
}

interface PersistedStore<State> {
  useStore: UseBoundStore<StoreApi<State>>;
  getState: () => State;
  getLoadStatus: () => LoadStatus;
  loadState: () => Promise<void>;
  /**
   * Applies `changes` in memory at once, then writes the whole state. Resolves to false when the
   * write fails: the app reports that to the user, and the changes stay in memory for a retry.
   */
  saveState: (changes: Partial<State>) => Promise<boolean>;
  retryFailedWrite: () => Promise<boolean>;
  eraseState: () => Promise<void>;
}

/**
 * Creates a zustand store backed by one versioned AsyncStorage document. zustand's `persist`
 * middleware is not used because it overwrites data that it could not read.
 */
export function createPersistedStore<State extends object>({
  name,
  schema,
  initialState,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const storageKey = STORAGE_KEY_PREFIX + name;
  const useStore = create<State>(() => initialState);
  let loadStatus: LoadStatus = 'loading';
  let isSaved = true;

  async function readDocument(): Promise<LoadStatus> {
    const text = await AsyncStorage.getItem(storageKey);
    if (text === null) {
      useStore.setState(initialState, true);
      return 'ready';
    }
    const decoded = decodeDocument(text, schema);
    if (decoded.status === 'ready') useStore.setState(decoded.data, true);
    return decoded.status;
  }

  async function loadState(): Promise<void> {
    loadStatus = await readDocument().catch(() => 'unreadable' as const);
    isSaved = true;
  }

  async function writeDocument(): Promise<boolean> {
    try {
      await AsyncStorage.setItem(storageKey, encodeDocument(useStore.getState()));
      isSaved = true;
    } catch {
      isSaved = false;
      useStorageStatus.setState({ hasWriteFailure: true });
    }
    return isSaved;
  }

  async function saveState(changes: Partial<State>): Promise<boolean> {
    if (loadStatus !== 'ready') {
      throw new Error(`Cannot write storageKey=${storageKey} while loadStatus=${loadStatus}`);
    }
    useStore.setState(changes);
    return writeDocument();
  }

  async function eraseState(): Promise<void> {
    await AsyncStorage.removeItem(storageKey);
    loadStatus = 'ready';
    isSaved = true;
    useStore.setState(initialState, true);
  }

  return {
    useStore,
    getState: useStore.getState,
    getLoadStatus: () => loadStatus,
    loadState,
    saveState,
    retryFailedWrite: async () => isSaved || writeDocument(),
    eraseState,
  };
}
