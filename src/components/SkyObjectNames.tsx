import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';

import type { AppTextProps } from './AppText';
import { AppText } from './AppText';
import { HeritageText } from './HeritageText';

const ARABIC_FONT_SIZE = { min: 17, max: 24 };
const FULL_SIZE_CHARACTER_COUNT = 11;

/** The window width, at the default text size, that two columns of names need. */
const MIN_TWO_COLUMN_WIDTH = 290;

function fitArabicFontSize(name: string): number {
  const { min, max } = ARABIC_FONT_SIZE;
  return Math.max(min, Math.round(max * Math.min(1, FULL_SIZE_CHARACTER_COUNT / name.length)));
}

/** An Arabic name in a list row. At the row's end it shares the line, so a long name shrinks. */
export function RowArabicName({ name, align }: { name: string } & Pick<AppTextProps, 'align'>) {
  return (
    // Phones clip glyphs to the text's box, and Amiri's madda reaches beyond its advance width.
    <HeritageText
      fontSize={align === 'end' ? fitArabicFontSize(name) : ARABIC_FONT_SIZE.max}
      align={align}
      className="-mx-1 -mb-0.5 -mt-1.5 shrink px-1"
    >
      {name}
    </HeritageText>
  );
}

interface SkyObjectNamesProps {
  /** In the interface language. */
  name: string;
  nameArabic: string | null;
  /** A small mark after the name. */
  nameMark?: ReactNode;
  /** Short lines at the end of the row, under the Arabic name. */
  captions?: readonly string[];
  /** The lines under the name. */
  children: ReactNode;
}

/** The text of a sky object's row. In Arabic the Amiri name leads; elsewhere it ends the row. */
export function SkyObjectNames({
  name,
  nameArabic,
  nameMark,
  captions = [],
  children,
}: SkyObjectNamesProps) {
  const isArabic = useLanguage() === 'ar';
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < MIN_TWO_COLUMN_WIDTH * fontScale;
  const align = isStacked ? 'start' : 'end';

  return (
    <View className={isStacked ? 'flex-1' : 'flex-1 flex-row items-center gap-2'}>
      <View className={isStacked ? 'w-full' : 'flex-1'}>
        <View className="flex-row items-center gap-1.5">
          {isArabic && nameArabic !== null ? (
            <RowArabicName name={name} />
          ) : (
            <AppText weight="medium" className="min-w-0 shrink">
              {name}
            </AppText>
          )}
          {nameMark}
        </View>
        {children}
      </View>
      <View className={isStacked ? 'items-start' : 'max-w-[45%] items-end'}>
        {!isArabic && nameArabic !== null && <RowArabicName name={nameArabic} align={align} />}
        {captions.map((caption) => (
          <AppText key={caption} variant="caption" color="textTertiary" align={align}>
            {caption}
          </AppText>
        ))}
      </View>
    </View>
  );
}
