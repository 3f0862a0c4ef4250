import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StateCreator } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const resetFunctions: (() => void)[] = [];
const hydrationFunctions: (() => Promise<void> | void)[] = [];

/**
 * Creates a store that is saved on the phone and emptied at sign-out. Raise `version` and pass
 * `migrate` when the stored shape changes: what an owner stored must open in every later release.
 */
export function createOwnerStore<State extends object>(
  options: { name: string; version: number; migrate?: (stored: unknown, version: number) => State },
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
) {
  const useStore = create<State>()(
    persist(initializer, { ...options, storage: createJSONStorage(() => AsyncStorage) }),
  );
  resetFunctions.push(() => useStore.setState(useStore.getInitialState(), true));
  hydrationFunctions.push(() => useStore.persist.rehydrate());
  return useStore;
}

export async function loadOwnerStores(): Promise<void> {
  await Promise.all(hydrationFunctions.map((hydrate) => hydrate()));
}

export async function clearOwnerStores(): Promise<void> {
  resetFunctions.forEach((reset) => reset());
  // Also removes the query cache and the stores of screens that have not been loaded.
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
}
