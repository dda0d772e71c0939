import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getArabicName } from '@/domain/catalog/arabic-names';
import { findNamedStar } from '@/domain/catalog/load-named-stars';
import type { CatalogObject } from '@/domain/catalog/sky-object';
import { getStarByHip, getStarColorClass } from '@/domain/catalog/stars';
import type { Language } from '@/domain/language';
import { useFormatter } from '@/hooks/useFormatter';
import { loadConstellationText, loadStarText } from '@/i18n/load-heritage-texts';
import { getSkyObjectName } from '@/i18n/sky-object-name';

import { DetailHeading } from '../detail/DetailHeading';
import { describeKind } from '../SkyObjectRow';

const ARABIC_FONT_SIZE = 44;

function describeType(object: CatalogObject, language: Language, t: TFunction): string {
  switch (object.kind) {
    case 'star': {
      const { colorIndex, constellationId } = getStarByHip(object.hip);
      const constellation = loadConstellationText(constellationId, language).name;
      return t(`objectDetail.starTypes.${getStarColorClass(colorIndex)}`, { constellation });
    }
    case 'constellation': {
      const { meaning } = loadConstellationText(object.constellationId, language);
      return t('objectDetail.termWithMeaning', {
        term: describeKind(object, language, t),
        meaning,
      });
    }
    case 'planet':
      return describeKind(object, language, t);
  }
}

/** The meaning of a star that has a `sourcePhrase` is not that of its Arabic name: see `StarStory`. */
function findNameMeaning(object: CatalogObject, language: Language): string | null {
  if (object.kind !== 'star' || findNamedStar(object.hip)?.sourcePhrase) return null;
  return loadStarText(object.hip, language)?.meaning ?? null;
}

export const ObjectHeading = memo(function ObjectHeading({ object }: { object: CatalogObject }) {
  const { t } = useTranslation();
  const {
    locale: { language },
    isolateValue,
  } = useFormatter();
  const arabicName = getArabicName(object);
  const translit = language === 'ar' ? undefined : arabicName?.translit;
  const meaning = findNameMeaning(object, language);

  function formatGloss(): string | null {
    // The meaning of a proper name already spells it out.
    if (!translit || meaning?.toLowerCase().startsWith(translit.toLowerCase())) return meaning;
    const term = isolateValue(translit);
    return meaning ? t('objectDetail.termWithMeaning', { term, meaning }) : term;
  }

  return (
    <DetailHeading
      name={isolateValue(getSkyObjectName(object, language))}
      nameArabic={arabicName?.nameArabic ?? null}
      arabicFontSize={ARABIC_FONT_SIZE}
      subtitle={describeType(object, language, t)}
      gloss={formatGloss()}
    />
  );
});
