import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findNamedStar } from '@/domain/catalog/load-named-stars';
import { useFormatter } from '@/hooks/useFormatter';
import { loadStarText } from '@/i18n/load-heritage-texts';
import { spellArabicName } from '@/i18n/sky-object-name';

import { AppText } from '../AppText';
import { SectionHeader } from '../SectionHeader';

/** Renders nothing for a star that has no story. */
export const StarStory = memo(function StarStory({ hip }: { hip: number }) {
  const { t } = useTranslation();
  const { locale, isolateValue, localizeDigits } = useFormatter();
  const text = loadStarText(hip, locale.language);
  if (!text) return null;

  const sourcePhrase = findNamedStar(hip)?.sourcePhrase;
  return (
    <View>
      <SectionHeader title={t('detail.story')} />
      {sourcePhrase && (
        <View className="mb-2.5">
          <AppText weight="medium" color="heritage">
            {text.meaning}
          </AppText>
          <AppText variant="subhead" color="textTertiary">
            {t('objectDetail.sourcePhrase', {
              phrase: isolateValue(spellArabicName(sourcePhrase, locale.language)),
            })}
          </AppText>
        </View>
      )}
      <AppText variant="story">{localizeDigits(text.story)}</AppText>
    </View>
  );
});
