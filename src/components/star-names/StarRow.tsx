import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NamedStar } from '@/domain/catalog/load-named-stars';
import type { Language } from '@/domain/language';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenSkyObject } from '@/hooks/useOpenSkyObject';
import { loadConstellationText, loadStarText } from '@/i18n/load-heritage-texts';

import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { StarDot } from '../graphics/StarDot';
import { Icon } from '../Icon';
import { SkyObjectNames } from '../SkyObjectNames';
import { Touchable } from '../Touchable';

/** Several stars can share an Arabic name, so an Arabic row says which star it is. */
function listCaptions(star: NamedStar, language: Language): string[] {
  if (language === 'ar')
    return [loadConstellationText(star.constellationId, language).name, star.name];
  return star.translit === null ? [] : [star.translit];
}

function FavoriteMark() {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('starNames.isFavorite')}>
      <Icon name="star" size={16} color="accent" />
    </View>
  );
}

export const StarRow = memo(function StarRow({
  star,
  isFavorite,
}: {
  star: NamedStar;
  isFavorite: boolean;
}) {
  const language = useLanguage();
  const openSkyObject = useOpenSkyObject();
  const { name, meaning } = loadStarText(star.hip, language)!;

  return (
    <Touchable
      testID="star-row"
      onPress={() => openSkyObject({ kind: 'star', hip: star.hip })}
      className="min-h-[66px] flex-row items-center gap-2 py-2 pe-5 ps-4"
    >
      <StarDot star={star} />
      <SkyObjectNames
        name={name}
        nameArabic={star.nameArabic}
        nameMark={isFavorite && <FavoriteMark />}
        captions={listCaptions(star, language)}
      >
        <AppText variant="subhead" color="textTertiary">
          {meaning}
        </AppText>
      </SkyObjectNames>
      <Divider className="absolute bottom-0 end-5 start-[60px]" />
    </Touchable>
  );
});
