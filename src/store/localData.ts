import { assumptionStore } from './assumptionStore';
import { decisionStore } from './decisionStore';
import { kitStore } from './kitStore';
import { preferencesStore } from './preferencesStore';
import { profileStore } from './profileStore';
import { type LoadStatus, useStorageStatus } from './storageStatusStore';

const STORES = [profileStore, preferencesStore, assumptionStore, decisionStore, kitStore];

function getCombinedLoadStatus(): LoadStatus {
  const statuses = STORES.map((store) => store.getLoadStatus());
  if (statuses.includes('newer')) return 'newer';
  return statuses.includes('unreadable') ? 'unreadable' : 'ready';
}

export async function loadStoredData(): Promise<void> {
  await Promise.all(STORES.map((store) => store.loadState()));
  useStorageStatus.setState({ loadStatus: getCombinedLoadStatus() });
}

/** Resolves to true when every store is saved. */
export async function retryFailedWrites(): Promise<boolean> {
  const results = await Promise.all(STORES.map((store) => store.retryFailedWrite()));
  return results.every(Boolean);
}

/** Erases every stored document. Without a profile, the app returns to onboarding. */
export async function eraseStoredData(): Promise<void> {
  await Promise.all(STORES.map((store) => store.eraseState()));
}

/** Erases only the documents that failed to load, and keeps the readable ones. */
export async function eraseUnreadableData(): Promise<void> {
  const unreadableStores = STORES.filter((store) => store.getLoadStatus() !== 'ready');
  await Promise.all(unreadableStores.map((store) => store.eraseState()));
  useStorageStatus.setState({ loadStatus: getCombinedLoadStatus() });
}
