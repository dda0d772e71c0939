import type { ReactNode } from 'react';
import { useDeferredValue, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SkyObject } from '@/domain/catalog/sky-object';

import { Screen } from '../Screen';
import { DetailHeader } from './DetailHeader';
import { GUTTER } from './useDetailLayout';

const SCROLL_THRESHOLD = 16;

interface DetailScreenProps {
  object: SkyObject;
  /** Shown in the header, over the chart. */
  caption?: string;
  chart: ReactNode;
  /** The content under the chart. `children` follow it one render later, so that the screen opens sooner. */
  summary: ReactNode;
  children: ReactNode;
}

export function DetailScreen({ object, caption, chart, summary, children }: DetailScreenProps) {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const isFirstRender = useDeferredValue(false, true);

  return (
    <Screen edges={[]}>
      <DetailHeader object={object} caption={caption} isScrolled={isScrolled} />
      <ScrollView
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLL_THRESHOLD)}
      >
        {chart}
        <View style={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom + GUTTER }}>
          {summary}
          {!isFirstRender && children}
        </View>
      </ScrollView>
    </Screen>
  );
}
