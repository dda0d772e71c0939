import { useTranslation } from 'react-i18next';

import type { Declaration } from '@/domain/feed/feed-rows';

import { OfficialBadge } from '../OfficialBadge';
import { StatusChip } from '../StatusChip';

export function DeclarationBadge({ status }: Pick<Declaration, 'status'>) {
  const { t } = useTranslation();
  if (status === 'declared') return <OfficialBadge />;
  return <StatusChip status="off" label={t('feed.expected.badge')} />;
}
