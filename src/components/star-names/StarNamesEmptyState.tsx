import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { EmptyReason } from '@/hooks/useStarNames';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';

/** In a shorter window the ringed illustration would push the button out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 660;

interface StarNamesEmptyStateProps {
  reason: EmptyReason;
  onClearQuery: () => void;
  onClearFilter: () => void;
}

export function StarNamesEmptyState({
  reason,
  onClearQuery,
  onClearFilter,
}: StarNamesEmptyStateProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const isCompact = useWindowDimensions().height < MIN_ILLUSTRATED_WINDOW_HEIGHT;
  const states: Record<EmptyReason, { icon: IconName; label: string; onPress: () => void }> = {
    noPlace: {
      icon: 'map-marker-outline',
      label: t('places.add'),
      onPress: () => router.push('/places/new'),
    },
    noFavorites: { icon: 'star-outline', label: t('starNames.showAll'), onPress: onClearFilter },
    noResults: { icon: 'magnify', label: t('common.clearSearch'), onPress: onClearQuery },
    noneUp: {
      icon: 'weather-sunset-down',
      label: t('starNames.searchAll'),
      onPress: onClearFilter,
    },
    notInFavorites: {
      icon: 'star-outline',
      label: t('starNames.searchAll'),
      onPress: onClearFilter,
    },
  };
  const { icon, ...action } = states[reason];

  return (
    <EmptyState
      illustration={isCompact ? <Icon name={icon} size={32} color="textTertiary" /> : icon}
      title={t(`starNames.empty.${reason}.title`)}
      message={t(`starNames.empty.${reason}.message`)}
    >
      <Button variant={reason === 'noPlace' ? 'primary' : 'secondary'} {...action} />
    </EmptyState>
  );
}
