import { useTranslation } from 'react-i18next';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { calculateAltitudeCurve } from '@/domain/catalog/altitude-curve';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { isBody } from '@/domain/catalog/sky-object';
import { isAboveHorizon } from '@/domain/catalog/sky-object-position';
import type { ViewingOutlook } from '@/domain/catalog/viewing-outlook';
import { useFormatter } from '@/hooks/useFormatter';
import { useSvgId } from '@/hooks/useSvgId';
import { useTheme } from '@/hooks/useTheme';
import { useViewpoint } from '@/hooks/useViewpoint';

import { ClippedGroup } from '../graphics/ClippedGroup';
import { Drawing } from '../graphics/Drawing';
import { DrawingLabels } from '../graphics/DrawingLabels';
import { createPolylinePath } from '../graphics/svg-path';
import { layOutAltitudeLabels, MARKER_RADIUS } from './altitude-labels';
import { layOutAltitudePlot } from './altitude-plot';
import { useContentWidth } from './useDetailLayout';

interface AltitudeCurveProps {
  object: SkyObject;
  outlook: ViewingOutlook;
  isLive: boolean;
}

/** Altitude against time over one pass. The part that can be seen is bold and shaded. */
export function AltitudeCurve({ object, outlook: { present, pass }, isLive }: AltitudeCurveProps) {
  const { t } = useTranslation();
  const { locale, formatDegrees, formatTime } = useFormatter();
  const { colors } = useTheme();
  const { observer, timeZone } = useViewpoint();
  const width = useContentWidth();
  const shadeId = useSvgId();

  const curve = calculateAltitudeCurve(object, pass, present.instantMs, observer);
  const plot = layOutAltitudePlot(curve, present, {
    width,
    timeZone,
    tickStepHours: locale.uses24HourClock ? 4 : 6,
  });
  const { height, horizonY, marker } = plot;
  const curvePath = createPolylinePath(plot.points);
  const visibleRanges = isBody(object, 'sun') ? [{ left: 0, right: width }] : plot.darkRanges;
  const visibleAreaPath = visibleRanges
    .map(({ left, right }) => `M${left},0H${right}V${horizonY}H${left}Z`)
    .join('');
  const altitude = formatDegrees(present.altitudeDeg);
  const labels = layOutAltitudeLabels(plot, {
    marker: isLive ? t('tonight.curve.now', { altitude }) : altitude,
    horizon: t('tonight.curve.horizon'),
    afterDark: t('tonight.curve.afterDark'),
    formatTick: (instantMs) => formatTime(instantMs, timeZone),
  });
  const description = t('tonight.curve.label', {
    time: formatTime(pass.transit.instantMs, timeZone),
    altitude: formatDegrees(pass.transit.altitudeDeg),
  });

  return (
    <Drawing width={width} height={height} label={description}>
      <Svg width={width} height={height}>
        <Path d={`M0,${horizonY}H${width}`} stroke={colors.borderStrong} strokeDasharray="3 3" />
        <Path
          d={curvePath}
          fill="none"
          stroke={colors.borderStrong}
          strokeWidth={1.3}
          strokeLinejoin="round"
        />
        {visibleRanges.length > 0 && (
          <>
            <Defs>
              <LinearGradient
                id={shadeId}
                gradientUnits="userSpaceOnUse"
                x1={0}
                y1={0}
                x2={0}
                y2={horizonY}
              >
                <Stop offset={0} stopColor={colors.textPrimary} stopOpacity={0.22} />
                <Stop offset={1} stopColor={colors.textPrimary} stopOpacity={0.03} />
              </LinearGradient>
            </Defs>
            <ClippedGroup path={visibleAreaPath}>
              <Path d={`${curvePath}V${height}H0Z`} fill={`url(#${shadeId})`} />
              <Path
                d={curvePath}
                fill="none"
                stroke={colors.textPrimary}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            </ClippedGroup>
          </>
        )}
        <Path
          d={`M${marker.x},${marker.y}V${horizonY}`}
          stroke={colors.accent}
          strokeDasharray="3 3"
        />
        <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS + 2.5} fill={colors.surface} />
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={MARKER_RADIUS - 0.75}
          fill={isAboveHorizon(object, present.altitudeDeg) ? colors.accent : colors.surface}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
      </Svg>
      <DrawingLabels labels={labels} />
    </Drawing>
  );
}
