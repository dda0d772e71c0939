import { memo } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { useOpenSkyObject } from '@/hooks/useOpenSkyObject';
import { getSkyObjectName } from '@/i18n/sky-object-name';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SkyObjectBadge } from '../SkyObjectBadge';
import { Touchable } from '../Touchable';

interface MansionCardProps {
  index: number;
  /** How the mansion relates to the subject of the screen. */
  caption: string;
}

/** Opens a related mansion. */
export const MansionCard = memo(function MansionCard({ index, caption }: MansionCardProps) {
  const language = useLanguage();
  const openSkyObject = useOpenSkyObject();
  const object = { kind: 'mansion', index } as const;

  return (
    <Touchable
      onPress={() => openSkyObject(object)}
      className="mt-5 flex-row items-center gap-3 rounded-card bg-heritage-subtle p-3"
    >
      <SkyObjectBadge object={object} size={44} />
      <View className="flex-1">
        <AppText weight="medium">{getSkyObjectName(object, language)}</AppText>
        <AppText variant="subhead" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
});
