import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { listConstellationStars } from '@/domain/catalog/stars';

import { StarList } from '../detail/StarList';

const MAX_STAR_COUNT = 7;

interface ConstellationStarsProps {
  constellationId: string;
  fixedInstantMs?: number;
}

export const ConstellationStars = memo(function ConstellationStars({
  constellationId,
  fixedInstantMs,
}: ConstellationStarsProps) {
  const { t } = useTranslation();
  const stars = listConstellationStars(constellationId).slice(0, MAX_STAR_COUNT);
  return (
    <StarList title={t('objectDetail.mainStars')} stars={stars} fixedInstantMs={fixedInstantMs} />
  );
});
