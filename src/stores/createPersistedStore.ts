import { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NumberRange } from '../config/limits';
import type { KeyValueStorage } from '../services/deviceServices';

const WRITE_DEBOUNCE_MS = 500;

export interface PersistedStore<State> extends StoreApi<State> {
  /** Reads the stored state. After a failed read the defaults remain. */
  load(): Promise<void>;
  /** False before `load` has finished, and after a failed read. */
  isLoaded(): boolean;
  /** Changes the state at once, and writes it when the calls pause. For slider drags. */
  setStateDebounced(changes: Partial<State>): void;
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
  let isWriteDeferred = false;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name: storageKey,
      version: formatVersion,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) => storage.getItem(key),
        setItem: async (key, value) => {
          if (!isWriteDeferred) await storage.setItem(key, value).catch(onWriteError);
        },
        removeItem: (key) => storage.removeItem(key),
      })),
      // State of another version keeps every field that `schema` accepts.
      migrate: (storedState) => storedState as State,
      merge: (storedState, defaultState) => schema.safeParse(storedState).data ?? defaultState,
    }),
  );

  function setStateDebounced(changes: Partial<State>): void {
    isWriteDeferred = true;
    store.setState(changes);
    isWriteDeferred = false;
    clearTimeout(writeTimer);
    // The persist middleware writes the whole state on every `setState` call.
    writeTimer = setTimeout(() => store.setState({}), WRITE_DEBOUNCE_MS);
  }

  return {
    ...store,
    load: async () => store.persist.rehydrate(),
    isLoaded: store.persist.hasHydrated,
    setStateDebounced,
  };
}

export function createRangeSchema({ minimum, maximum }: NumberRange): z.ZodNumber {
  return z.number().min(minimum).max(maximum);
}
