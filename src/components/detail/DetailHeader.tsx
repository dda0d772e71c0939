import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SkyObject } from '@/domain/catalog/sky-object';
import { useFavorite } from '@/hooks/useFavorite';
import { useGoBack } from '@/hooks/useGoBack';
import { useLanguage } from '@/hooks/useLanguage';
import { getSkyObjectName } from '@/i18n/sky-object-name';
import { TIMINGS } from '@/theme/motion';

import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { HEADER_HEIGHT } from './useDetailLayout';

/** The header's height is fixed, because the chart is laid out around it. */
const MAX_TITLE_SCALE = 1.3;

interface DetailHeaderProps {
  object: SkyObject;
  /** Shown over the chart, until the object's name replaces it. */
  caption?: string;
  isScrolled: boolean;
}

/** Floats over the chart, and becomes an opaque bar once the page scrolls under it. */
export function DetailHeader({ object, caption, isScrolled }: DetailHeaderProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const { isFavorite, toggleFavorite } = useFavorite(object);
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isScrolled ? 1 : 0, TIMINGS.fade),
  }));

  return (
    <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: insets.top }}>
      <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
        <View className="flex-1 border-b border-border bg-surface" />
      </Animated.View>
      <View className="flex-row items-center gap-2 px-3" style={{ height: HEADER_HEIGHT }}>
        <RoundButton icon="chevron-left" iconSize={28} label={t('common.back')} onPress={goBack} />
        <AppText
          variant={isScrolled ? 'heading' : 'subhead'}
          weight="medium"
          color={isScrolled ? 'textPrimary' : 'textSecondary'}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          className="flex-1"
        >
          {isScrolled ? getSkyObjectName(object, language) : caption}
        </AppText>
        <RoundButton
          icon={isFavorite ? 'star' : 'star-outline'}
          color={isFavorite ? 'accent' : 'textPrimary'}
          label={t(isFavorite ? 'detail.removeFavorite' : 'detail.addFavorite')}
          onPress={toggleFavorite}
        />
      </View>
    </View>
  );
}
