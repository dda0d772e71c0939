import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Mansion } from '@/domain/mansions/load-mansions';
import { findCurrentMansionIndex } from '@/domain/mansions/visits';
import { useLanguage } from '@/hooks/useLanguage';
import { loadMansionText } from '@/i18n/load-heritage-texts';

import { DetailHeading } from '../detail/DetailHeading';
import { ShowOnMapButton } from '../detail/ShowOnMapButton';
import { Divider } from '../Divider';
import { StatusChip } from '../StatusChip';
import { MarkerOffsetNote } from './MarkerOffsetNote';
import { VisitRow } from './VisitRow';

const ARABIC_FONT_SIZES = { oneWord: 60, twoWords: 46 };

/** The mansion's names, Show on map, and the dates of the Moon and the Sun. */
export function MansionSummary({ mansion, nowMs }: { mansion: Mansion; nowMs: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { index, nameVocalized, translit } = mansion;
  const { name, meaning } = loadMansionText(index, language);
  const isCurrent = findCurrentMansionIndex('moon', nowMs) === index;

  return (
    <View className="-mb-2 mt-3">
      <DetailHeading
        name={name}
        nameArabic={nameVocalized}
        arabicFontSize={ARABIC_FONT_SIZES[nameVocalized.includes(' ') ? 'twoWords' : 'oneWord']}
        subtitle={meaning}
        gloss={language === 'ar' || name === translit ? null : translit}
        chip={isCurrent && <StatusChip status="on" label={t('mansions.moonHereNow')} />}
      />
      <ShowOnMapButton object={{ kind: 'mansion', index }} className="mb-3 mt-6" />
      <VisitRow body="moon" index={index} nowMs={nowMs} />
      <Divider className="ms-[50px]" />
      <VisitRow body="sun" index={index} nowMs={nowMs} />
      <MarkerOffsetNote mansion={mansion} />
    </View>
  );
}
