import { useTranslation } from 'react-i18next';

import type { Mansion } from '@/domain/mansions/load-mansions';
import { getMansionIndex } from '@/domain/mansions/sectors';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from '../AppText';

/** About twice the Moon's greatest latitude. */
const MIN_DISTANT_LATITUDE_DEG = 10;

/** Explains why the visiting Moon is not beside the stars. Renders nothing for most mansions. */
export function MarkerOffsetNote({ mansion }: { mansion: Mansion }) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatter();
  const { latitudeDeg, longitudeDeg } = mansion.centroid;
  if (Math.abs(latitudeDeg) < MIN_DISTANT_LATITUDE_DEG) return null;

  const angle = formatDegrees(Math.abs(latitudeDeg));
  const sentences = [t(`mansionDetail.offset.${latitudeDeg > 0 ? 'north' : 'south'}`, { angle })];
  if (getMansionIndex(longitudeDeg) !== mansion.index)
    sentences.push(t('mansionDetail.offset.outsideSector'));

  return (
    <AppText variant="caption" color="textTertiary" className="mb-2 mt-1">
      {sentences.join(' ')}
    </AppText>
  );
}
