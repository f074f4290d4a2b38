import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/services';

import { buildKit, buildProfile } from '../support/factories';
import { createBuyerServices, DECISION } from '../support/purchases';
import { pressControl, renderApp } from '../support/renderApp';

/** Opens Settings on a phone that holds a profile, a decision and its kit. */
export async function openSettings(services: Services = createBuyerServices()) {
  const storedData = {
    profile: buildProfile(),
    decisions: [DECISION],
    kits: [buildKit(DECISION.id)],
  };
  await renderApp(storedData, services);
  await pressControl('Settings');
  return services;
}

export async function readStoredEntries() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}
