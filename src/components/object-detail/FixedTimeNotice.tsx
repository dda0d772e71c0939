import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { toCivilDate } from '@/domain/time/time-zone';
import { useFormatter } from '@/hooks/useFormatter';
import { useViewpoint } from '@/hooks/useViewpoint';

import { InlineNotice } from '../InlineNotice';

/** Names the instant in the route's `at` parameter, and offers to drop it. */
export function FixedTimeNotice({ instantMs }: { instantMs: number }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatTime } = useFormatter();
  const { timeZone } = useViewpoint();

  return (
    <InlineNotice
      tone="info"
      icon="clock-outline"
      title={t('objectDetail.fixedTime.title', {
        date: formatDate(toCivilDate(instantMs, timeZone), {
          width: 'short',
          hasWeekday: true,
          hasYear: true,
        }),
        time: formatTime(instantMs, timeZone),
      })}
      actions={[
        {
          label: t('objectDetail.fixedTime.action'),
          onPress: () => router.setParams({ at: undefined }),
        },
      ]}
      className="mt-4"
    />
  );
}
