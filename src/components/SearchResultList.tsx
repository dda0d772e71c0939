import { useState } from 'react';
import type { FlatListProps } from 'react-native';
import { FlatList } from 'react-native';

/** In list heights. Each keystroke renders the whole window, so it grows only for scrolling. */
const WINDOW_SIZES = { atTop: 2, scrolled: 7 };

/** With keys by index, a keystroke updates the mounted rows instead of replacing their views. */
const getIndexKey = (_item: unknown, index: number) => String(index);

interface SearchResultListProps<Item> extends FlatListProps<Item> {
  /** Identifies the search. The list returns to its top when it changes. */
  searchKey: string;
}

/** A list whose `data` changes with each keystroke. Its rows must keep no state about their item. */
export function SearchResultList<Item>({ searchKey, ...listProps }: SearchResultListProps<Item>) {
  const [scrolledSearchKey, setScrolledSearchKey] = useState<string | null>(null);
  const [resetCount, setResetCount] = useState(0);

  // A scrolled list is replaced: the new one starts at the top, with the small window.
  if (scrolledSearchKey !== null && scrolledSearchKey !== searchKey) {
    setScrolledSearchKey(null);
    setResetCount(resetCount + 1);
  }

  return (
    <FlatList
      key={resetCount}
      keyExtractor={getIndexKey}
      windowSize={scrolledSearchKey === null ? WINDOW_SIZES.atTop : WINDOW_SIZES.scrolled}
      onScroll={() => setScrolledSearchKey(searchKey)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}
