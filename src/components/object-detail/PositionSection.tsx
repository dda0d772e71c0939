import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KM_PER_AU } from '@/domain/astronomy/bodies';
import { splitDeclination, splitRightAscension } from '@/domain/catalog/sexagesimal';
import type { CatalogObject } from '@/domain/catalog/sky-object';
import type { Distance, ObjectDetails } from '@/domain/catalog/sky-object-details';
import { formatStarDesignation, getStarByHip } from '@/domain/catalog/stars';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from '../AppText';
import type { Metric } from '../MetricRow';
import { MetricRow } from '../MetricRow';
import { SectionHeader } from '../SectionHeader';

/** Parallaxes support no more. */
const LIGHT_YEAR_SIGNIFICANT_DIGITS = 2;

export function PositionSection({
  object,
  details,
}: {
  object: CatalogObject;
  details: ObjectDetails;
}) {
  const { t } = useTranslation();
  const { formatNumber, isolateValue, localizeDigits } = useFormatter();
  const { equatorial, equinox, distance } = details;

  function formatDeclination(declinationDeg: number): string {
    const { isNegative, degrees, minutes, seconds } = splitDeclination(declinationDeg);
    const fields = [`${isNegative ? '−' : '+'}${degrees}°`, `${minutes}′`, `${seconds}″`];
    // Without an isolate each, adjacent Arabic-Indic numbers run right to left.
    return isolateValue(fields.map((field) => isolateValue(localizeDigits(field))).join(' '));
  }

  function describeDistance({ value, unit }: Distance): Omit<Metric, 'label'> {
    switch (unit) {
      case 'km':
        return {
          value: t('units.kilometers', { value: formatNumber(100 * Math.round(value / 100)) }),
        };
      case 'au':
        return {
          value: formatNumber((value * KM_PER_AU) / 1e6),
          suffix: t('objectDetail.position.millionKilometers'),
          caption: t('objectDetail.position.astronomicalUnits', { value: formatNumber(value, 2) }),
        };
      case 'lightYear':
        return {
          value: formatNumber(
            Number(value.toPrecision(LIGHT_YEAR_SIGNIFICANT_DIGITS)),
            value < 10 ? 1 : 0,
          ),
          suffix: t('objectDetail.position.lightYears'),
        };
    }
  }

  const catalogMetrics: Metric[] = [];
  if (distance)
    catalogMetrics.push({
      label: t('objectDetail.position.distance'),
      ...describeDistance(distance),
    });
  if (object.kind === 'star') {
    catalogMetrics.push({
      label: t('objectDetail.position.designation'),
      value: isolateValue(formatStarDesignation(getStarByHip(object.hip))),
    });
  }

  return (
    <View>
      <SectionHeader
        title={t(
          `objectDetail.position.${object.kind === 'constellation' ? 'centerTitle' : 'title'}`,
        )}
      >
        <AppText variant="subhead" color="textTertiary">
          {t(`objectDetail.position.equinox.${equinox}`)}
        </AppText>
      </SectionHeader>
      <MetricRow
        metrics={[
          {
            label: t('objectDetail.position.rightAscension'),
            value: t(
              'objectDetail.position.rightAscensionValue',
              splitRightAscension(equatorial.rightAscensionDeg),
            ),
          },
          {
            label: t('objectDetail.position.declination'),
            value: formatDeclination(equatorial.declinationDeg),
          },
        ]}
      />
      {catalogMetrics.length > 0 && <MetricRow metrics={catalogMetrics} className="mt-3" />}
    </View>
  );
}
