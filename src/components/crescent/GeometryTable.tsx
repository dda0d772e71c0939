import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ConjunctionEvening } from '@/domain/crescent/evening';
import { roundToMinuteMs } from '@/domain/crescent/evening-summary';
import type { CrescentGeometry } from '@/domain/crescent/geometry';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

const FRAMES = ['geocentric', 'topocentric'] as const;
const CELL_CLASS_NAME = 'min-w-[28%] ps-2';

/** Every figure at sunset and at the best time, in the frame of each criterion. It starts collapsed. */
export function GeometryTable({
  evening,
  timeZone,
}: {
  evening: ConjunctionEvening;
  timeZone: string;
}) {
  const { t } = useTranslation();
  const { formatDegrees, formatNumber, formatTime, isolateValue } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const columns = [{ instant: t('crescent.figures.atSunset'), geometry: evening.atSunset }];
  if (evening.status === 'evaluated') {
    columns.push({ instant: t('crescent.figures.atBestTime'), geometry: evening.atBestTime });
  }

  function renderRow(label: string, formatValue: (geometry: CrescentGeometry) => string) {
    return (
      <View className="flex-row items-baseline py-1">
        <AppText variant="subhead" color="textSecondary" className="flex-1">
          {label}
        </AppText>
        {columns.map(({ instant, geometry }) => {
          const value = formatValue(geometry);
          return (
            <AppText
              key={instant}
              aria-label={t('crescent.table.cell', { instant, value })}
              variant="subhead"
              align="end"
              className={CELL_CLASS_NAME}
            >
              {value}
            </AppText>
          );
        })}
      </View>
    );
  }

  return (
    <View className="border-b border-border">
      <ListRow
        title={t('crescent.table.title')}
        aria-expanded={isExpanded}
        accessory={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
        }
        className="px-0"
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="pb-3">
          <View className="flex-row items-end justify-end pb-1">
            {columns.map(({ instant, geometry }) => (
              <View key={instant} accessible className="w-[28%]">
                <AppText variant="caption" color="textTertiary" align="end">
                  {instant}
                </AppText>
                <AppText variant="subhead" weight="medium" align="end">
                  {formatTime(roundToMinuteMs(geometry.instantMs), timeZone)}
                </AppText>
              </View>
            ))}
          </View>
          {renderRow(t('crescent.figures.age'), ({ ageHours }) =>
            t('crescent.figures.hours', { value: formatNumber(ageHours, 1) }),
          )}
          {renderRow(t('crescent.figures.illumination'), ({ illuminatedFraction }) =>
            t('units.percent', { value: formatNumber(illuminatedFraction * 100, 1) }),
          )}
          {FRAMES.map((frame) => (
            <View key={frame} testID={`${frame}-figures`}>
              <AppText role="heading" variant="subhead" weight="medium" className="pb-1 pt-3">
                {t(`crescent.table.${frame}`)}
              </AppText>
              {renderRow(t('crescent.figures.elongation'), (geometry) =>
                formatDegrees(geometry[frame].elongationDeg, 2),
              )}
              {renderRow(t('crescent.figures.arcOfVision'), (geometry) =>
                formatDegrees(geometry[frame].arcOfVisionDeg, 2),
              )}
              {renderRow(t('crescent.figures.relativeAzimuth'), (geometry) =>
                formatDegrees(geometry[frame].relativeAzimuthDeg, 2),
              )}
              {renderRow(t('crescent.figures.width'), (geometry) =>
                isolateValue(`${formatNumber(geometry[frame].widthArcmin, 2)}′`),
              )}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
