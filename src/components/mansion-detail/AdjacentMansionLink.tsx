import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { shiftMansionIndex } from '@/domain/mansions/sectors';
import { useLanguage } from '@/hooks/useLanguage';
import { loadMansionText } from '@/i18n/load-heritage-texts';

import { AppText } from '../AppText';
import { SkyObjectBadge } from '../SkyObjectBadge';
import { Touchable } from '../Touchable';

const SIDES = {
  previous: { offset: -1, align: 'start', className: 'flex-row' },
  next: { offset: 1, align: 'end', className: 'flex-row-reverse' },
} as const;

interface AdjacentMansionLinkProps {
  currentIndex: number;
  side: keyof typeof SIDES;
}

/** Replaces the screen, so that Back leaves the mansions however many were browsed. */
export function AdjacentMansionLink({ currentIndex, side }: AdjacentMansionLinkProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useLanguage();
  const { offset, align, className } = SIDES[side];
  const index = shiftMansionIndex(currentIndex, offset);

  return (
    <Touchable
      onPress={() => router.replace(`/mansions/${index}`)}
      className={`min-w-[48%] max-w-full grow items-center gap-2.5 rounded-card border border-border px-2.5 py-3 ${className}`}
    >
      <SkyObjectBadge object={{ kind: 'mansion', index }} size={44} />
      <View className="shrink">
        <AppText variant="subhead" color="textTertiary" align={align}>
          {t(`mansionDetail.${side}`)}
        </AppText>
        <AppText weight="medium" align={align}>
          {loadMansionText(index, language).name}
        </AppText>
      </View>
    </Touchable>
  );
}
