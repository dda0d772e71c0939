import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Mansion } from '@/domain/mansions/load-mansions';
import { useFormatter } from '@/hooks/useFormatter';
import { loadMansionText } from '@/i18n/load-heritage-texts';

import { AppText } from '../AppText';
import { StarList } from '../detail/StarList';
import { SectionHeader } from '../SectionHeader';
import { AdjacentMansionLink } from './AdjacentMansionLink';
import { Saying } from './Saying';
import { TraditionSection } from './TraditionSection';

/** The sections of Mansion Detail that depend on neither the time nor the place. */
export const MansionHeritage = memo(function MansionHeritage({ mansion }: { mansion: Mansion }) {
  const { t } = useTranslation();
  const { locale, localizeDigits } = useFormatter();
  const { story, saying } = loadMansionText(mansion.index, locale.language);

  return (
    <View>
      <StarList title={t('mansionDetail.stars.own')} stars={mansion.stars} />
      <StarList
        title={t(
          `mansionDetail.stars.${mansion.markerType === 'emptyField' ? 'necklace' : 'related'}`,
        )}
        stars={mansion.contextStars}
      />
      <SectionHeader title={t('detail.story')} />
      <AppText variant="story">{localizeDigits(story)}</AppText>
      {mansion.sayingArabic !== null && saying !== undefined && (
        <Saying textArabic={mansion.sayingArabic} translation={saying} />
      )}
      <TraditionSection mansion={mansion} />
      <View className="mt-7 flex-row flex-wrap gap-2.5">
        <AdjacentMansionLink currentIndex={mansion.index} side="previous" />
        <AdjacentMansionLink currentIndex={mansion.index} side="next" />
      </View>
    </View>
  );
});
