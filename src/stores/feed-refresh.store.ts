import { createStoreHook } from './create-store-hook';

type RefreshStatus = 'idle' | 'pending' | 'failed';

interface FeedRefreshStore {
  refreshStatus: RefreshStatus;
  setRefreshStatus: (refreshStatus: RefreshStatus) => void;
}

export const useFeedRefreshStore = createStoreHook<FeedRefreshStore>((set) => ({
  refreshStatus: 'idle',
  setRefreshStatus: (refreshStatus) => set({ refreshStatus }),
}));
