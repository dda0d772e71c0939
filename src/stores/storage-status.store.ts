import { createStoreHook } from './create-store-hook';

interface StorageStatusStore {
  /** Keys whose latest write failed; their changes exist only in memory. */
  unsavedKeys: string[];
  /** Increases when the user deletes all data. Work begun in an older generation must not write. */
  dataGeneration: number;
  recordWriteResult: (key: string, isSaved: boolean) => void;
  startDataGeneration: () => void;
}

export const useStorageStatusStore = createStoreHook<StorageStatusStore>((set) => ({
  unsavedKeys: [],
  dataGeneration: 0,
  recordWriteResult: (key, isSaved) =>
    set(({ unsavedKeys }) => {
      // A new array would reopen a dismissed notice.
      if (isSaved && !unsavedKeys.includes(key)) return { unsavedKeys };
      const otherKeys = unsavedKeys.filter((unsavedKey) => unsavedKey !== key);
      return { unsavedKeys: isSaved ? otherKeys : [...otherKeys, key] };
    }),
  startDataGeneration: () => set(({ dataGeneration }) => ({ dataGeneration: dataGeneration + 1 })),
}));
