import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';
import { View } from 'react-native';

import { getScript } from '@/domain/language';
import { getMansion } from '@/domain/mansions/load-mansions';
import { useLanguage } from '@/hooks/useLanguage';
import { loadMansionText } from '@/i18n/load-heritage-texts';

import { AppText } from '../AppText';
import { HeritageText } from '../HeritageText';
import type { HubLine } from './hub-layout';
import { layOutHub } from './hub-layout';

interface WheelHubProps {
  currentIndex: number;
  /** The formatted time until the Moon moves on. */
  duration: string;
  scale: number;
}

export function WheelHub({ currentIndex, duration, scale }: WheelHubProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { nameArabic } = getMansion(currentIndex);
  const name =
    getScript(language) === 'arabic' ? null : loadMansionText(currentIndex, language).name;
  const layout = layOutHub({ nameArabic, name, duration });

  function getLineProps({ y, fontSize }: HubLine) {
    const style: TextStyle = {
      position: 'absolute',
      width: '100%',
      fontSize: fontSize * scale,
      transform: [{ translateY: y * scale }],
    };
    return { style, align: 'center', allowFontScaling: false } as const;
  }

  return (
    <View className="absolute inset-0 justify-center">
      <HeritageText
        fontSize={layout.nameArabic.fontSize * scale}
        color="heritageBright"
        {...getLineProps(layout.nameArabic)}
      >
        {nameArabic}
      </HeritageText>
      {layout.name && (
        <AppText variant="heading" {...getLineProps(layout.name)}>
          {name}
        </AppText>
      )}
      <AppText color="textSecondary" {...getLineProps(layout.caption)}>
        {t('mansions.movesOnIn')}
      </AppText>
      <AppText weight="medium" {...getLineProps(layout.duration)}>
        {duration}
      </AppText>
    </View>
  );
}
