import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getArabicName } from '@/domain/catalog/arabic-names';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { getStarByHip } from '@/domain/catalog/stars';
import type { Language } from '@/domain/language';
import { useLanguage } from '@/hooks/useLanguage';
import { loadConstellationText } from '@/i18n/load-heritage-texts';
import { getSkyObjectName } from '@/i18n/sky-object-name';

import { AppText } from './AppText';
import { Divider } from './Divider';
import { SkyObjectBadge } from './SkyObjectBadge';
import { SkyObjectNames } from './SkyObjectNames';
import { Touchable } from './Touchable';

export function describeKind(object: SkyObject, language: Language, t: TFunction): string {
  switch (object.kind) {
    case 'star': {
      const { constellationId } = getStarByHip(object.hip);
      return t('skyObjectKinds.star', {
        constellation: loadConstellationText(constellationId, language).name,
      });
    }
    case 'planet':
      return t(
        `skyObjectKinds.${object.body === 'sun' || object.body === 'moon' ? object.body : 'planet'}`,
      );
    case 'constellation':
      return t('skyObjectKinds.constellation');
    case 'mansion':
      return t('skyObjectKinds.mansion', { index: object.index });
  }
}

interface SkyObjectRowProps {
  object: SkyObject;
  onPress: () => void;
  /** A status or a button at the end of the row, outside its touch target. */
  accessory?: ReactNode;
  /** Further lines, under both names. */
  children?: ReactNode;
}

/** Any sky object in a list. It spans the screen's width, with its own gutters and divider. */
export function SkyObjectRow({ object, onPress, accessory, children }: SkyObjectRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View className="flex-row items-center gap-2 px-5">
      <Touchable
        onPress={() => onPress()}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5"
      >
        <SkyObjectBadge object={object} size={44} />
        <View className="flex-1">
          <View className="flex-row">
            <SkyObjectNames
              name={getSkyObjectName(object, language)}
              nameArabic={getArabicName(object)?.nameArabic ?? null}
            >
              <AppText variant="subhead" color="textTertiary">
                {describeKind(object, language, t)}
              </AppText>
            </SkyObjectNames>
          </View>
          {children}
        </View>
      </Touchable>
      {accessory}
      <Divider className="absolute bottom-0 end-5 start-[76px]" />
    </View>
  );
}
