import { useTranslation } from 'react-i18next';

import type { CompassState } from '@/hooks/useHeading';

import { StatusChip } from '../StatusChip';

export function CompassStatusChip({ compass }: { compass: CompassState }) {
  const { t } = useTranslation();
  const { status, isAccuracyLow, isApproximate } = compass;

  if (isAccuracyLow) return <StatusChip status="warning" label={t('qibla.status.lowAccuracy')} />;
  if (isApproximate) return <StatusChip status="warning" label={t('qibla.status.approximate')} />;
  if (status === 'active') return <StatusChip status="on" label={t('qibla.status.trueNorth')} />;
  if (status === 'waiting') return null;
  return <StatusChip status="off" label={t('qibla.status.unavailable')} />;
}
