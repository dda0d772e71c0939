import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';

import { AppText } from '../AppText';
import { HeritageText } from '../HeritageText';
import { useContentWidth } from './useDetailLayout';

/** An upper estimate of the mean advance of a letter in Amiri. */
const LETTER_WIDTH_EM = 0.45;
const VOWEL_MARK_PATTERN = /[\u064B-\u0652]/g;

interface ArabicTitleProps {
  text: string;
  maxFontSize: number;
  isHeading: boolean;
}

function ArabicTitle({ text, maxFontSize, isHeading }: ArabicTitleProps) {
  const letterCount = text.replace(VOWEL_MARK_PATTERN, '').length;
  const fontSize = Math.min(
    maxFontSize,
    Math.floor(useContentWidth() / (letterCount * LETTER_WIDTH_EM)),
  );
  return (
    <View className={`max-w-full ${isHeading ? '' : 'grow items-end'}`}>
      {/* Phones clip glyphs to the text's box, and Amiri's reach beyond their advance width. */}
      <HeritageText
        role={isHeading ? 'heading' : undefined}
        fontSize={fontSize}
        color="heritageBright"
        className="-m-2 px-2"
      >
        {text}
      </HeritageText>
    </View>
  );
}

interface DetailHeadingProps {
  /** In the interface language. */
  name: string;
  nameArabic: string | null;
  arabicFontSize: number;
  subtitle: string;
  /** The transliteration or meaning, under the Arabic name. */
  gloss: string | null;
  chip?: ReactNode;
}

/** In Arabic the Amiri name is the heading. Elsewhere it ends the line, or takes one above it. */
export function DetailHeading({
  name,
  nameArabic,
  arabicFontSize,
  subtitle,
  gloss,
  chip,
}: DetailHeadingProps) {
  const isArabic = useLanguage() === 'ar';
  const arabicTitle = nameArabic !== null && (
    <ArabicTitle text={nameArabic} maxFontSize={arabicFontSize} isHeading={isArabic} />
  );

  return (
    <View>
      {isArabic && arabicTitle ? (
        <View className="mb-1.5 flex-row flex-wrap-reverse items-center justify-between gap-x-4 gap-y-3">
          {arabicTitle}
          {chip}
        </View>
      ) : (
        // With reversed wrapping, `items-start` aligns to the bottom.
        <View className="flex-row flex-wrap-reverse items-start gap-x-4 gap-y-2">
          <View className="max-w-full items-start gap-2.5">
            {chip}
            <AppText role="heading" variant="title">
              {name}
            </AppText>
          </View>
          {arabicTitle}
        </View>
      )}
      <View className="mt-0.5 flex-row flex-wrap items-baseline justify-between gap-x-3 gap-y-0.5">
        <AppText
          variant={gloss === null ? 'body' : 'subhead'}
          color="textSecondary"
          className="shrink"
        >
          {subtitle}
        </AppText>
        {gloss !== null && (
          <AppText variant="subhead" color="heritage" className="shrink">
            {gloss}
          </AppText>
        )}
      </View>
    </View>
  );
}
