import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { onSignOut } from '@/store/session';
import { forgetAllPictures } from '@/utils/device/picture-cache';

/** Android cannot read back an entry of over 2 MB. */
const MAX_STORED_CHARACTERS = 1_500_000;

/** Keeps the most recently fetched queries that fit. */
export function serialiseWithinLimit(client: PersistedClient): string {
  let room = MAX_STORED_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    // A refresh that failed leaves good data behind, and the error would not survive JSON.
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'offline-cache',
  serialize: serialiseWithinLimit,
});

export const offlineCache = {
  persister,
  maxAge: Infinity,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }: Query) =>
      state.data !== undefined && meta?.persist !== false,
  },
};

onSignOut(() => {
  void persister.removeClient();
  void forgetAllPictures();
});
