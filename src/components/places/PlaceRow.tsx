import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Place } from '@/domain/places/place';
import { toObserver } from '@/domain/places/place';
import { useCoordinatesText } from '@/hooks/useCoordinatesText';
import { useFormatter } from '@/hooks/useFormatter';

import { SkyThumbnail } from './SkyThumbnail';

interface PlaceRowProps {
  place: Place;
  nowMs: number;
  hasDivider: boolean;
  isExpanded: boolean;
  onActivate: () => void;
  onToggle: () => void;
  /** Shown under the row while it is expanded. */
  children: ReactNode;
}

export function PlaceRow({
  place,
  nowMs,
  hasDivider,
  isExpanded,
  onActivate,
  onToggle,
  children,
}: PlaceRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const coordinatesText = useCoordinatesText(place);

  return (
    <View className="mx-2">
      {place.isActive && <View className="absolute inset-0 rounded-card bg-accent-subtle" />}
      <View className="flex-row">
        <Touchable
          role="radio"
          aria-checked={place.isActive}
          onPress={onActivate}
          className="flex-1 flex-row items-center gap-3.5 py-3.5 ps-3"
        >
          <SkyThumbnail instantMs={nowMs} {...toObserver(place)} />
          {/* The time wraps below the name where the two do not fit side by side. */}
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <View className="max-w-full grow">
              <View className="flex-row flex-wrap items-center gap-x-2.5">
                <AppText variant="heading" weight="medium" className="max-w-full">
                  {place.name}
                </AppText>
                {place.isActive && (
                  <View className="flex-row items-center gap-1.5">
                    <AppText variant="subhead" color="accent">
                      {t('places.active')}
                    </AppText>
                    <View className="size-[7px] rounded-full bg-accent" />
                  </View>
                )}
              </View>
              <AppText variant="subhead" color={place.isActive ? 'textSecondary' : 'textTertiary'}>
                {coordinatesText}
              </AppText>
            </View>
            <AppText color="textSecondary">{formatTime(nowMs, place.timeZone)}</AppText>
          </View>
        </Touchable>
        <Touchable
          aria-label={t('places.options', { name: place.name })}
          aria-expanded={isExpanded}
          onPress={onToggle}
          className="w-11 items-center justify-center"
        >
          <Icon name={isExpanded ? 'chevron-up' : 'dots-vertical'} color="textSecondary" />
        </Touchable>
      </View>
      {isExpanded && children}
      {hasDivider && <Divider className="absolute bottom-0 end-3 start-[78px]" />}
    </View>
  );
}
