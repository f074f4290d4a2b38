import { eraseStoredData } from '@/store/localData';

import type { Services } from './services';

/** Signs out at once, also offline. A session that the server could not end expires unused. */
export async function signOut({ apiClient, sessionStore }: Services): Promise<void> {
  if (sessionStore.getSession() !== null) apiClient.deleteSession().catch(() => undefined);
  await sessionStore.clearSession();
}

/** Signs out first, so that no purchase is delivered to the phone after it has been erased. */
export async function clearLocalData(services: Services): Promise<void> {
  await signOut(services);
  await services.fileExporter.deleteExportedFiles();
  await eraseStoredData();
}
