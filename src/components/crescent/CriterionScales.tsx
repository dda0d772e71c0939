import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  isOdehZoneVisible,
  isYallopClassVisible,
  ODEH_ZONES,
  YALLOP_CLASSES,
} from '@/domain/crescent/criteria';
import type { EvaluatedEvening } from '@/domain/crescent/evening';
import { getOdehScalePosition, getYallopScalePosition } from '@/domain/crescent/scale-position';
import { useFormatter } from '@/hooks/useFormatter';

import { Divider } from '../Divider';
import { CriterionScale } from './CriterionScale';

export function CriterionScales({ evening: { yallop, odeh } }: { evening: EvaluatedEvening }) {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatter();
  const zoneName = t(`crescent.odeh.zones.${odeh.zone}`);

  return (
    <View className="gap-5">
      <CriterionScale
        name={t('crescent.yallop.name')}
        meaning={t(`crescent.yallop.meanings.${yallop.visibilityClass}`)}
        score={`q = ${formatSignedNumber(yallop.q, 3)}`}
        result={t('crescent.yallop.result', { grade: yallop.visibilityClass })}
        segmentLabels={[...YALLOP_CLASSES].reverse()}
        selectedLabel={yallop.visibilityClass}
        position={getYallopScalePosition(yallop.q)}
        isVisible={isYallopClassVisible(yallop.visibilityClass)}
      />
      <CriterionScale
        name={t('crescent.odeh.name')}
        meaning={t(`crescent.odeh.meanings.${odeh.zone}`)}
        score={`V = ${formatNumber(odeh.v, 2)}`}
        result={t('crescent.odeh.result', { grade: zoneName })}
        segmentLabels={ODEH_ZONES.map((zone) => t(`crescent.odeh.zones.${zone}`)).reverse()}
        selectedLabel={zoneName}
        position={getOdehScalePosition(odeh.v)}
        isVisible={isOdehZoneVisible(odeh.zone)}
      />
      <Divider />
    </View>
  );
}
