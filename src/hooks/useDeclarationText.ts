import { useTranslation } from 'react-i18next';

import type { Declaration } from '@/domain/feed/feed-rows';
import { getRowDate } from '@/domain/feed/feed-rows';
import type { CivilDate } from '@/domain/time/civil-date';
import { countDaysBetween } from '@/domain/time/civil-date';

import { useFormatter } from './useFormatter';

function getTense(daysUntilStart: number): 'future' | 'today' | 'past' {
  if (daysUntilStart === 0) return 'today';
  return daysUntilStart > 0 ? 'future' : 'past';
}

/** Returns a sentence such as "Ramadan begins Monday 8 Feb", in the tense that fits `today`. */
export function useDeclarationText(
  declaration: Declaration,
  today: CivilDate,
  monthWidth: 'long' | 'short',
): string {
  const { t } = useTranslation();
  const { formatDate, formatHijriMonth, formatWeekday } = useFormatter();
  const startDate = getRowDate(declaration);

  return t(`feed.${declaration.status}.${getTense(countDaysBetween(today, startDate))}`, {
    month: formatHijriMonth(declaration.hijriMonth),
    date: t('calendar.date.withWeekday', {
      weekday: formatWeekday(startDate),
      date: formatDate(startDate, { width: monthWidth, hasYear: startDate.year !== today.year }),
    }),
  });
}
