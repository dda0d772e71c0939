import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Star } from '@/domain/catalog/stars';
import { formatStarDesignation } from '@/domain/catalog/stars';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenSkyObject } from '@/hooks/useOpenSkyObject';
import { getSkyObjectName } from '@/i18n/sky-object-name';

import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { StarDot } from '../graphics/StarDot';
import { Icon } from '../Icon';
import { SectionHeader } from '../SectionHeader';
import { Touchable } from '../Touchable';

type ListedStar = Pick<
  Star,
  'hip' | 'magnitude' | 'colorIndex' | 'designation' | 'constellationId'
>;

function StarRow({ star, onPress }: { star: ListedStar; onPress: () => void }) {
  const { t } = useTranslation();
  const { locale, formatNumber, isolateValue } = useFormatter();
  const name = getSkyObjectName({ kind: 'star', hip: star.hip }, locale.language);
  const designation = formatStarDesignation(star);
  const magnitude = formatNumber(star.magnitude, 1);

  return (
    <Touchable
      aria-label={t('detail.starRow', { name, magnitude })}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 py-2"
    >
      <View className="-m-2.5">
        <StarDot star={star} size={46} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2.5">
        <AppText weight="medium" className="shrink">
          {isolateValue(name)}
        </AppText>
        {designation !== name && (
          <AppText variant="subhead" color="textTertiary" className="shrink">
            {isolateValue(designation)}
          </AppText>
        )}
      </View>
      <AppText color="textSecondary">{magnitude}</AppText>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

interface StarListProps {
  title: string;
  stars: readonly ListedStar[];
  /** The instant at which a star's details open. Defaults to the present. */
  fixedInstantMs?: number;
}

/** Renders nothing when `stars` is empty. */
export function StarList({ title, stars, fixedInstantMs }: StarListProps) {
  const { t } = useTranslation();
  const openSkyObject = useOpenSkyObject();
  if (stars.length === 0) return null;

  return (
    <View className="-mb-2">
      <SectionHeader title={title}>
        <AppText variant="subhead" color="textTertiary">
          {t('detail.magnitude')}
        </AppText>
      </SectionHeader>
      {stars.map((star, index) => (
        <View key={star.hip}>
          {index > 0 && <Divider />}
          <StarRow
            star={star}
            onPress={() => openSkyObject({ kind: 'star', hip: star.hip }, fixedInstantMs)}
          />
        </View>
      ))}
    </View>
  );
}
