import { create } from 'zustand';

type RefreshStatus = 'idle' | 'pending' | 'failed';

interface FeedRefreshStore {
  refreshStatus: RefreshStatus;
  setRefreshStatus: (refreshStatus: RefreshStatus) => void;
}

export const useFeedRefreshStore = create<FeedRefreshStore>()((set) => ({
  refreshStatus: 'idle',
  setRefreshStatus: (refreshStatus) => set({ refreshStatus }),
}));
