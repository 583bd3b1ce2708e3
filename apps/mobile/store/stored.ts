import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut } from './session';

/** A store of the seller's that survives a restart, and empties at sign-out. */
export function createStored<State extends object>(name: string, empty: State) {
  const storage = createJSONStorage<State>(() => AsyncStorage);
  const store = create<State>()(persist(() => empty, { name, storage }));
  onSignOut(() => store.setState(empty));
  return store;
}
