import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Emblem } from '@/components/graphics/Emblem';
import { HeritageText } from '@/components/HeritageText';

import { NightSky } from './NightSky';

const EMBLEM_SIZE = { min: 64, max: 184 };
/** The height of everything else on the language step, at the default text size. */
const RESERVED_HEIGHT = 600;

export function BrandHero() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { fontScale, height } = useWindowDimensions();
  const freeHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT * fontScale;

  return (
    <View className="grow items-center justify-center pb-3" style={{ paddingTop: insets.top + 20 }}>
      <NightSky />
      <Emblem size={Math.min(EMBLEM_SIZE.max, Math.max(EMBLEM_SIZE.min, freeHeight))} />
      <View
        accessible
        aria-label={t('common.appName')}
        className="mt-2 flex-row items-center gap-4"
      >
        <AppText variant="headline" weight="medium">
          Samt
        </AppText>
        <View className="h-7 w-px bg-heritage-line" />
        <HeritageText fontSize={40}>سمت</HeritageText>
      </View>
      <AppText color="textSecondary" align="center" className="-mt-2">
        {t('common.tagline')}
      </AppText>
    </View>
  );
}
