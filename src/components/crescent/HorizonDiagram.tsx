import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';

import { applyRefraction } from '@/domain/astronomy/refraction';
import type { ConjunctionEvening } from '@/domain/crescent/evening';
import {
  getPrimaryGeometry,
  hasCrescent,
  roundToMinuteMs,
} from '@/domain/crescent/evening-summary';
import { useFormatter } from '@/hooks/useFormatter';

import { Drawing } from '../graphics/Drawing';
import { DrawingLabel } from '../graphics/DrawingLabel';
import type { HorizonLayout } from './horizon-layout';
import { createHorizonLayout, DIAGRAM_HEIGHT, HORIZON_Y, MOON_RADIUS } from './horizon-layout';
import { HorizonMarks } from './HorizonMarks';

const LINE_HEIGHT = 18;
const AZIMUTH_LABEL_CLEARANCE = 18;

/** Text any nearer to the horizon would lose its contrast against the afterglow. */
const MAX_SKY_LABEL_Y = HORIZON_Y - 42;

/** Returns the position of a label that lies `gap` to the right of `x` for `sign` 1, else to its left. */
function getLabelPosition(x: number, sign: number, gap: number) {
  return { x: x + sign * gap, anchor: sign > 0 ? 'left' : 'right' } as const;
}

function AzimuthLabels({ layout: { ticks, width, lowerBody } }: { layout: HorizonLayout }) {
  const { formatAzimuth } = useFormatter();
  const hasClearance = (x: number) =>
    x > AZIMUTH_LABEL_CLEARANCE &&
    x < width - AZIMUTH_LABEL_CLEARANCE &&
    Math.abs(x - lowerBody.x) > AZIMUTH_LABEL_CLEARANCE;

  return ticks
    .filter(({ x, isMajor }) => isMajor && hasClearance(x))
    .map(({ x, azimuthDeg }) => (
      <DrawingLabel key={x} x={x + 2} y={HORIZON_Y + 26} color="textTertiary">
        {formatAzimuth(azimuthDeg)}
      </DrawingLabel>
    ));
}

interface HorizonDiagramProps {
  evening: ConjunctionEvening;
  timeZone: string;
}

/** Where and when to look: the western horizon at the best time, or else at sunset. */
export const HorizonDiagram = memo(function HorizonDiagram({
  evening,
  timeZone,
}: HorizonDiagramProps) {
  const { t } = useTranslation();
  const { formatAzimuth, formatCompassPoint, formatDegrees, formatTime } = useFormatter();
  const { width } = useWindowDimensions();
  const layout = createHorizonLayout(evening, width);
  const { isMoonUp, upperBody, lowerBody, track, motionSign } = layout;
  const geometry = getPrimaryGeometry(evening);
  const [upper, lower] = isMoonUp ? [geometry.moon, geometry.sun] : [geometry.sun, geometry.moon];

  const time = formatTime(roundToMinuteMs(geometry.instantMs), timeZone);
  const altitude = formatDegrees(Math.max(0, applyRefraction(upper.altitudeDeg)), 1);
  const depression = formatDegrees(-lower.altitudeDeg, 1);
  const direction = formatCompassPoint(upper.azimuthDeg, 'long');
  const description = isMoonUp
    ? t('crescent.diagram.moonAbove', {
        time,
        angle: altitude,
        direction,
        azimuth: formatAzimuth(upper.azimuthDeg),
      })
    : t('crescent.diagram.moonBelow', { time, angle: depression });
  const upperLines = [
    t(track ? 'crescent.diagram.best' : 'crescent.diagram.sunset', { time }),
    ...(isMoonUp ? [t('crescent.diagram.altitude', { angle: altitude })] : []),
    t('crescent.diagram.facing', { direction }),
  ];
  const upperLabelPosition = isMoonUp
    ? getLabelPosition(upperBody.x, motionSign, MOON_RADIUS + 12)
    : { x: upperBody.x };
  // The last line is level with the Moon, because the track passes below it.
  const firstLineY = Math.min(upperBody.y, MAX_SKY_LABEL_Y) - 2 * LINE_HEIGHT;

  return (
    <Drawing width={width} height={DIAGRAM_HEIGHT} label={description}>
      <Svg width={width} height={DIAGRAM_HEIGHT} style={StyleSheet.absoluteFill}>
        <HorizonMarks layout={layout} geometry={geometry} isCrescentLit={hasCrescent(evening)} />
      </Svg>
      {upperLines.map((line, index) => (
        <DrawingLabel
          key={index}
          {...upperLabelPosition}
          y={firstLineY + index * LINE_HEIGHT}
          variant={index === 0 ? 'subhead' : 'caption'}
          weight={index === 0 ? 'semibold' : 'regular'}
        >
          {line}
        </DrawingLabel>
      ))}
      {track &&
        [
          t('crescent.figures.atSunset'),
          formatTime(roundToMinuteMs(evening.sunsetMs), timeZone),
        ].map((line, index) => (
          <DrawingLabel
            key={index}
            {...getLabelPosition(track.start.x, -motionSign, 12)}
            y={track.start.y + (index - 0.6) * LINE_HEIGHT}
            color="mapStarLabel"
          >
            {line}
          </DrawingLabel>
        ))}
      <AzimuthLabels layout={layout} />
      <DrawingLabel
        {...getLabelPosition(lowerBody.x, lowerBody.x <= width / 2 ? 1 : -1, 15)}
        y={lowerBody.y}
        color="textSecondary"
      >
        {t('crescent.diagram.bodyBelow', {
          body: t(isMoonUp ? 'bodies.sun' : 'bodies.moon'),
          angle: depression,
        })}
      </DrawingLabel>
    </Drawing>
  );
});
