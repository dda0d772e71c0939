import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMansion } from '@/domain/mansions/load-mansions';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenSkyObject } from '@/hooks/useOpenSkyObject';
import { loadMansionText } from '@/i18n/load-heritage-texts';

import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { SkyObjectBadge } from '../SkyObjectBadge';
import { SkyObjectNames } from '../SkyObjectNames';
import { Touchable } from '../Touchable';

function CurrentMark({ className = '' }: { className?: string }) {
  const { t } = useTranslation();
  return (
    <View className={`flex-row items-center gap-1.5 ${className}`}>
      <AppText variant="subhead" weight="medium" color="accent" className="shrink">
        {t('mansions.moonHereNow')}
      </AppText>
      <View className="size-[7px] rounded-full bg-accent" />
    </View>
  );
}

interface MansionRowProps {
  index: number;
  isCurrent: boolean;
  hasDivider: boolean;
}

export const MansionRow = memo(function MansionRow({
  index,
  isCurrent,
  hasDivider,
}: MansionRowProps) {
  const { locale, formatNumber } = useFormatter();
  const openSkyObject = useOpenSkyObject();
  const object = { kind: 'mansion', index } as const;
  const { name, meaning } = loadMansionText(index, locale.language);
  // An Arabic row has no second name at its end, which leaves room there for the mark.
  const isArabic = locale.language === 'ar';

  return (
    <Touchable
      testID="mansion-row"
      onPress={() => openSkyObject(object)}
      className={`mx-2 min-h-[60px] flex-row items-center rounded-control px-3 ${isCurrent ? 'bg-accent-subtle' : 'bg-surface'}`}
    >
      <AppText
        variant="subhead"
        weight={isCurrent ? 'semibold' : 'regular'}
        color={isCurrent ? 'accent' : 'textTertiary'}
        className="me-1.5 min-w-[18px]"
      >
        {formatNumber(index)}
      </AppText>
      <SkyObjectBadge object={object} size={44} isHighlighted={isCurrent} />
      <View className="ms-3 flex-1 flex-row items-center self-stretch py-2">
        <SkyObjectNames name={name} nameArabic={getMansion(index).nameArabic}>
          {isCurrent && !isArabic ? (
            <CurrentMark />
          ) : (
            <AppText variant="subhead" color="textTertiary">
              {meaning}
            </AppText>
          )}
        </SkyObjectNames>
        {isArabic && isCurrent && <CurrentMark className="max-w-[45%]" />}
        {isArabic && !isCurrent && <Icon name="chevron-right" size={20} color="textTertiary" />}
        {hasDivider && <Divider className="absolute inset-x-0 bottom-0" />}
      </View>
    </Touchable>
  );
});
