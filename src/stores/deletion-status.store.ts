import { createStoreHook } from './create-store-hook';

interface DeletionStatusStore {
  /** Whether the last "Delete all my data" may have left a stored key or a notification. */
  hasDeletionFailed: boolean;
  setDeletionFailed: (hasDeletionFailed: boolean) => void;
}

export const useDeletionStatusStore = createStoreHook<DeletionStatusStore>((set) => ({
  hasDeletionFailed: false,
  setDeletionFailed: (hasDeletionFailed) => set({ hasDeletionFailed }),
}));
