import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeMoonPhase } from '@/domain/astronomy/moon-phase';
import { findCurrentMansionIndex } from '@/domain/mansions/visits';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenSkyObject } from '@/hooks/useOpenSkyObject';
import { loadMansionText } from '@/i18n/load-heritage-texts';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** The Moon's phase and the Sun's mansion, in the wheel's lower corners. */
export function WheelCaptions({ nowMs }: { nowMs: number }) {
  const { t } = useTranslation();
  const { locale, formatPercent } = useFormatter();
  const openSkyObject = useOpenSkyObject();
  const phase = computeMoonPhase(nowMs);
  const sunIndex = findCurrentMansionIndex('sun', nowMs);

  return (
    <View pointerEvents="box-none" className="-mt-4 flex-row justify-between gap-4 px-5">
      <View accessible className="shrink">
        <AppText variant="caption" color="textTertiary">
          {t('bodies.moon')}
        </AppText>
        <AppText variant="caption" weight="medium">
          {t('mansions.moonPhase', {
            phase: t(`moonPhases.${phase.name}`),
            percent: formatPercent(phase.illuminatedFraction),
          })}
        </AppText>
      </View>
      <Touchable
        onPress={() => openSkyObject({ kind: 'mansion', index: sunIndex })}
        className="min-h-11 min-w-11 shrink"
      >
        <AppText variant="caption" color="textTertiary" align="end">
          {t('mansions.sunIn')}
        </AppText>
        <AppText variant="caption" weight="medium" align="end">
          {loadMansionText(sunIndex, locale.language).name}
        </AppText>
      </Touchable>
    </View>
  );
}
