import AsyncStorage from '@react-native-async-storage/async-storage';

import { assumptionStore } from '@/store/assumptionStore';
import { decisionStore } from '@/store/decisionStore';
import { kitStore } from '@/store/kitStore';
import { preferencesStore } from '@/store/preferencesStore';
import { profileStore } from '@/store/profileStore';

import version1 from './version1.json';

test.each([
  ['wagedial/profile', profileStore],
  ['wagedial/preferences', preferencesStore],
  ['wagedial/assumptions', assumptionStore],
  ['wagedial/decisions', decisionStore],
  ['wagedial/kits', kitStore],
] as const)('loads every value of %s at version 1', async (storageKey, store) => {
  await AsyncStorage.setItem(storageKey, JSON.stringify(version1[storageKey]));

  await store.loadState();

  expect(store.getState()).toMatchObject(version1[storageKey].data);
});
