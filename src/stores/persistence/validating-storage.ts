import { z } from 'zod';
import type { PersistStorage } from 'zustand/middleware';

import { useStorageStatusStore } from '../storage-status.store';
import type { KeyValueStorage } from './key-value-storage';

/** The format version of every stored value. Raising it requires a migration from the last one. */
export const STORAGE_VERSION = 1;

let writeQueue = Promise.resolve();

/** Resolves when every write requested so far has succeeded or been reported as failed. */
export function waitForWrites(): Promise<void> {
  return writeQueue;
}

/**
 * Adapts `storage` for one store. A value that cannot be read, parsed or validated rejects, and
 * writes stay blocked until a read succeeds, so that defaults never replace the user's data.
 */
export function createValidatingStorage(
  storage: KeyValueStorage,
  stateSchema: z.ZodType,
): PersistStorage<unknown> {
  const valueSchema = z.object({ version: z.literal(STORAGE_VERSION), state: stateSchema });
  const { recordWriteResult } = useStorageStatusStore.getState();
  let isWritable = false;

  return {
    getItem: async (key) => {
      const text = await storage.getItem(key);
      const value = text === null ? null : valueSchema.parse(JSON.parse(text));
      isWritable = true;
      return value;
    },
    setItem: (key, value) => {
      if (!isWritable) return;
      writeQueue = writeQueue
        .then(() => storage.setItem(key, JSON.stringify(value)))
        .then(
          () => recordWriteResult(key, true),
          () => recordWriteResult(key, false),
        );
    },
    removeItem: (key) => storage.removeItem(key),
  };
}
