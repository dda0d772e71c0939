import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Declaration } from '@/domain/feed/feed-rows';
import { getRegionName } from '@/domain/places/regions';
import type { CivilDate } from '@/domain/time/civil-date';
import { useDeclarationText } from '@/hooks/useDeclarationText';
import { useLanguage } from '@/hooks/useLanguage';

import { AppText } from '../AppText';
import { DeclarationBadge } from './DeclarationBadge';

interface DeclarationBannerProps {
  declaration: Declaration;
  today: CivilDate;
}

export function DeclarationBanner({ declaration, today }: DeclarationBannerProps) {
  const { t } = useTranslation();
  const title = useDeclarationText(declaration, today, 'short');
  const region = getRegionName(declaration.region, useLanguage());

  return (
    <View
      accessible
      className="flex-row flex-wrap items-center gap-x-2 gap-y-1 rounded-card border border-border px-3 py-2"
    >
      <View className="grow basis-3/5">
        <AppText weight="medium">{title}</AppText>
        <AppText variant="subhead" color="textSecondary">
          {t(`feed.${declaration.status}.region`, { region })}
        </AppText>
      </View>
      <DeclarationBadge status={declaration.status} />
    </View>
  );
}
