import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { HeritageText } from '../HeritageText';
import { Icon } from '../Icon';

function Ornament() {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <View className="h-px w-14 bg-heritage-line" />
      <Icon name="star-four-points" size={11} color="heritage" />
      <View className="h-px w-14 bg-heritage-line" />
    </View>
  );
}

/** A rhymed saying, one clause to a line, with its sense and its source. */
export function Saying({ textArabic, translation }: { textArabic: string; translation: string }) {
  const { t } = useTranslation();

  return (
    <View className="mt-7 gap-3">
      <Ornament />
      <HeritageText fontSize={28} align="center">
        {textArabic.replace(/، /g, '\n')}
      </HeritageText>
      <AppText color="textSecondary" align="center" className="px-3">
        {t('mansionDetail.saying.translation', { text: translation })}
      </AppText>
      <AppText variant="caption" color="textTertiary" align="center" className="mb-1 px-3">
        {t('mansionDetail.saying.source')}
      </AppText>
      <Ornament />
    </View>
  );
}
