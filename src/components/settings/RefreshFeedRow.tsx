import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useFeedStatus } from '@/hooks/useFeedStatus';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

export function RefreshFeedRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { statusText, isOutdated, isRefreshing, refreshFeed } = useFeedStatus();
  const warningIcon = isOutdated ? <Icon name="alert-outline" size={20} color="warning" /> : null;

  return (
    <ListRow
      icon="refresh"
      title={t('settings.refreshFeed')}
      subtitle={statusText}
      aria-busy={isRefreshing}
      accessory={
        isRefreshing ? <ActivityIndicator color={colors.textSecondary} aria-hidden /> : warningIcon
      }
      onPress={refreshFeed}
    />
  );
}
