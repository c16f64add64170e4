import type { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/deviceServices';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Reads the stored state. After a failed read the defaults remain. */
  load(): Promise<void>;
}

export interface PersistenceOptions {
  readonly storage: KeyValueStorage;
  readonly onWriteError: () => void;
}

interface StoreDefinition<State> {
  readonly storageKey: string;
  readonly formatVersion: number;
  /** Gives each field a `.catch` default, so that an invalid field resets only itself. */
  readonly schema: z.ZodType<State>;
}

export function createPersistedStore<State>(
  { storageKey, formatVersion, schema }: StoreDefinition<State>,
  { storage, onWriteError }: PersistenceOptions,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name: storageKey,
      version: formatVersion,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) => storage.getItem(key),
        setItem: (key, value) => storage.setItem(key, value).catch(onWriteError),
        removeItem: (key) => storage.removeItem(key),
      })),
      // State of another version keeps every field that `schema` accepts.
      migrate: (storedState) => storedState as State,
      merge: (storedState, defaultState) => schema.safeParse(storedState).data ?? defaultState,
    }),
  );
  return { ...store, load: async () => store.persist.rehydrate() };
}
