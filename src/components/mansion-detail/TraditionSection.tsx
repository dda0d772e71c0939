import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ArabicName } from '@/domain/catalog/arabic-names';
import type { Mansion } from '@/domain/mansions/load-mansions';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/hooks/useLanguage';
import { loadMansionText } from '@/i18n/load-heritage-texts';

import { AppText } from '../AppText';
import { MansionCard } from '../detail/MansionCard';
import { Divider } from '../Divider';
import { SectionHeader } from '../SectionHeader';
import { RowArabicName } from '../SkyObjectNames';

function Fact({
  label,
  hasDivider = true,
  children,
}: {
  label: string;
  hasDivider?: boolean;
  children: ReactNode;
}) {
  return (
    <View accessible className="gap-0.5">
      <AppText variant="subhead" color="textTertiary">
        {label}
      </AppText>
      {children}
      {hasDivider && <Divider className="my-3" />}
    </View>
  );
}

/** A line of text with its Arabic term at the end. */
function TermLine({ text, termArabic }: { text: string; termArabic: string | null }) {
  return (
    <View className="flex-row items-center gap-3">
      <AppText className="flex-1">{text}</AppText>
      {termArabic !== null && (
        <View className="max-w-[50%]">
          <RowArabicName name={termArabic} align="end" />
        </View>
      )}
    </View>
  );
}

function OtherNames({ names }: { names: readonly ArabicName[] }) {
  if (useLanguage() === 'ar')
    return <AppText>{names.map((name) => name.nameArabic).join('، ')}</AppText>;
  return names.map(({ nameArabic, translit }) => (
    <TermLine key={nameArabic} text={translit} termArabic={nameArabic} />
  ));
}

/** The mansion's traditional meaning, figure, other names, group and opposite. */
export function TraditionSection({ mansion }: { mansion: Mansion }) {
  const { t } = useTranslation();
  const { locale, localizeDigits } = useFormatter();
  const text = loadMansionText(mansion.index, locale.language);

  return (
    <View>
      <SectionHeader title={t('mansionDetail.tradition.title')} />
      <Fact label={t('mansionDetail.tradition.meaning')}>
        <AppText>{localizeDigits(text.tradition)}</AppText>
      </Fact>
      <Fact label={t('mansionDetail.tradition.figure')}>
        <TermLine
          text={text.figure}
          termArabic={locale.language === 'ar' ? null : mansion.figureArabic}
        />
      </Fact>
      {mansion.otherNames.length > 0 && (
        <Fact label={t('mansionDetail.tradition.otherNames')}>
          <OtherNames names={mansion.otherNames} />
        </Fact>
      )}
      <Fact label={t('mansionDetail.tradition.group')} hasDivider={false}>
        <AppText>{t(`mansionDetail.tradition.${mansion.group}`)}</AppText>
      </Fact>
      <MansionCard index={mansion.oppositeIndex} caption={t('mansionDetail.tradition.opposite')} />
    </View>
  );
}
