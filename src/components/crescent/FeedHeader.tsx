import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useFeedStatus } from '@/hooks/useFeedStatus';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function FeedHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { statusText, isOutdated, isRefreshing, refreshFeed } = useFeedStatus();

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <AppText role="heading" variant="heading">
          {t('feed.title')}
        </AppText>
        <AppText
          variant="subhead"
          color={isOutdated ? 'warning' : 'textTertiary'}
          aria-live="polite"
        >
          {statusText}
        </AppText>
      </View>
      <Touchable
        aria-label={t('settings.refreshFeed')}
        aria-busy={isRefreshing}
        onPress={refreshFeed}
        className="size-11 items-center justify-center rounded-full border border-border bg-panel"
      >
        {isRefreshing ? (
          <ActivityIndicator color={colors.textPrimary} aria-hidden />
        ) : (
          <Icon name="refresh" />
        )}
      </Touchable>
    </View>
  );
}
