import { useTranslation } from 'react-i18next';

import type { Place } from '@/domain/places/place';
import type { CivilDate } from '@/domain/time/civil-date';
import { useCrescentEvening } from '@/hooks/useCrescentEvening';
import { useEveningText } from '@/hooks/useEveningText';
import { useFormatter } from '@/hooks/useFormatter';

import { EveningCard } from './EveningCard';

interface NextCrescentCardProps {
  date: CivilDate;
  place: Place;
  onSelectDate: (date: CivilDate) => void;
}

export function NextCrescentCard({ date, place, onSelectDate }: NextCrescentCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const evening = useCrescentEvening(date, place);
  const { title: verdict } = useEveningText(evening, date, place.timeZone);

  return (
    <EveningCard
      evening={evening}
      caption={t('crescent.card.next')}
      title={formatDate(date, { hasWeekday: true })}
      message={verdict}
      onPress={() => onSelectDate(date)}
    />
  );
}
