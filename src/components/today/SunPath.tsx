import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Defs, LinearGradient, Polyline, Stop, Svg } from 'react-native-svg';

import { STANDARD_HORIZON_DEG } from '@/domain/prayer/solar-events';
import type { TimetableRow } from '@/domain/prayer/timetable-rows';
import type { Point } from '@/domain/sky-map/plane';
import { useFormatter } from '@/hooks/useFormatter';
import type { PrayerSchedule } from '@/hooks/usePrayerSchedule';
import { useSvgId } from '@/hooks/useSvgId';
import { useTheme } from '@/hooks/useTheme';
import { SUN_COLORS } from '@/theme/body-style';

import { Drawing } from '../graphics/Drawing';
import { formatPoint } from '../graphics/svg-path';
import type { SunPathGeometry } from './sun-path-geometry';
import { SunPathLabels } from './SunPathLabels';

const SUN_DISC_COLOR = '#FFFDF4';

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => formatPoint(x, y)).join(' ');
}

const PrayerMark = memo(function PrayerMark({
  x,
  y,
  status,
}: Point & Pick<TimetableRow, 'status'>) {
  const { colors } = useTheme();
  const circleProps = {
    past: { r: 3.5, fill: colors.textPrimary },
    next: { r: 5.25, fill: colors.accent, stroke: colors.textPrimary, strokeWidth: 1.5 },
    upcoming: { r: 3.2, fill: colors.mapHorizon, stroke: colors.textPrimary, strokeWidth: 1.2 },
  }[status];
  return <Circle cx={x} cy={y} {...circleProps} />;
});

/** A bright disc by day, and the astronomers' dotted ring below the horizon. */
function SunDisc({ x, y, isUp }: Point & { isUp: boolean }) {
  const { colors, adaptColor } = useTheme();
  if (isUp) return <Circle cx={x} cy={y} r={8} fill={adaptColor(SUN_DISC_COLOR)} />;

  const color = adaptColor(SUN_COLORS.glow);
  return (
    <>
      <Circle cx={x} cy={y} r={5.5} fill={colors.surface} stroke={color} strokeWidth={1.3} />
      <Circle cx={x} cy={y} r={1.6} fill={color} />
    </>
  );
}

interface SunPathProps {
  geometry: SunPathGeometry;
  schedule: PrayerSchedule;
  sun: Point;
  sunAltitudeDeg: number;
}

/** The day's curve with the six times on it. The part that has elapsed is bold. */
export function SunPath({ geometry, schedule, sun, sunAltitudeDeg }: SunPathProps) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatter();
  const { colors } = useTheme();
  const gradientId = useSvgId();
  const { width, height, horizonY, curve, marks } = geometry;
  const elapsedCurve = curve.filter(({ x }) => x < sun.x);
  const isSunInFrame = Math.min(sun.x, width - sun.x, height - sun.y) > 6;
  const strokeProps = {
    fill: 'none',
    stroke: `url(#${gradientId})`,
    strokeLinejoin: 'round',
  } as const;
  const isSunUp = sunAltitudeDeg > STANDARD_HORIZON_DEG;
  const label = isSunUp
    ? t('today.sunPath.above', { altitude: formatDegrees(Math.max(0, sunAltitudeDeg)) })
    : t('today.sunPath.below', { altitude: formatDegrees(-sunAltitudeDeg) });

  return (
    <Drawing width={width} height={height} label={label}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={horizonY}
            x2={0}
            y2={height}
          >
            <Stop offset={0} stopColor={colors.textPrimary} />
            <Stop offset={0.6} stopColor={colors.textPrimary} stopOpacity={0.6} />
            <Stop offset={1} stopColor={colors.textPrimary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Polyline points={formatPoints(curve)} {...strokeProps} strokeOpacity={0.45} />
        {elapsedCurve.length > 0 && (
          <Polyline
            points={formatPoints([...elapsedCurve, sun])}
            {...strokeProps}
            strokeWidth={1.75}
            strokeOpacity={0.9}
          />
        )}
        {isSunInFrame && <SunDisc {...sun} isUp={isSunUp} />}
        {schedule.rows.map(({ name, status }) => (
          <PrayerMark key={name} {...marks[name]} status={status} />
        ))}
      </Svg>
      <SunPathLabels geometry={geometry} sun={sun} nextPrayerName={schedule.nextPrayer.name} />
    </Drawing>
  );
}
