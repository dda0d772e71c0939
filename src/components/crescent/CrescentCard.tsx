import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Place } from '@/domain/places/place';
import type { CivilDate } from '@/domain/time/civil-date';
import { useCrescentEvening } from '@/hooks/useCrescentEvening';
import { useEveningText } from '@/hooks/useEveningText';

import { EveningCard } from './EveningCard';

/** Tonight's verdict. It opens the Crescent screen. */
export function CrescentCard({ date, place }: { date: CivilDate; place: Place }) {
  const { t } = useTranslation();
  const router = useRouter();
  const evening = useCrescentEvening(date, place);
  const { title, message, shortMessage } = useEveningText(evening, date, place.timeZone);

  return (
    <EveningCard
      evening={evening}
      caption={t('crescent.card.tonight')}
      title={title}
      message={shortMessage ?? message}
      onPress={() => router.navigate('/crescent')}
    />
  );
}
