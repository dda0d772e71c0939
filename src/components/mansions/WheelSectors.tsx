import { memo } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Mansion } from '@/domain/mansions/load-mansions';
import { loadMansions } from '@/domain/mansions/load-mansions';
import { MANSION_WIDTH_DEG } from '@/domain/mansions/sectors';
import { useSvgId } from '@/hooks/useSvgId';
import { useTheme } from '@/hooks/useTheme';

import { createMansionAsterism } from '../graphics/asterism';
import type { AsterismLayout } from '../graphics/asterism-layout';
import { layOutAsterism } from '../graphics/asterism-layout';
import { AsterismMarks } from '../graphics/AsterismMarks';
import { CenteredSvg } from '../graphics/CenteredSvg';
import { createRadialLinesPath, createRingSectorPath, rotatePoint } from '../graphics/svg-path';
import { getWheelColors } from './wheel-colors';
import {
  getSectorAngleDeg,
  getWheelAngleDeg,
  SECTOR_BOUNDARY_ANGLES_DEG,
  WHEEL_RADII,
  WHEEL_SIZE,
} from './wheel-geometry';

const ASTERISM_CENTER_RADIUS = 134;
const ASTERISM_FRAME = { radiusX: 11.6, radiusY: 12.7 };

function layOutSectorAsterism(mansion: Mansion, currentIndex: number): AsterismLayout {
  const angleDeg = getSectorAngleDeg(mansion.index, currentIndex);
  return layOutAsterism(createMansionAsterism(mansion), {
    ...ASTERISM_FRAME,
    transformPoint: ({ x, y }) => rotatePoint({ x, y: y - ASTERISM_CENTER_RADIUS }, angleDeg),
  });
}

function createTicksPath(stepDeg: number, length: number): string {
  const anglesDeg = Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);
  return createRadialLinesPath(anglesDeg, WHEEL_RADII.names, WHEEL_RADII.names + length);
}

function CurrentSector() {
  const theme = useTheme();
  const { colors } = theme;
  const wheelColors = getWheelColors(theme);
  const inlayId = useSvgId();
  const skyId = useSvgId();
  const { names, asterisms, numbers, phases } = WHEEL_RADII;

  return (
    <>
      <Defs>
        <LinearGradient id={inlayId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset={0} stopColor={colors.heritageBright} />
          <Stop offset={0.9} stopColor={colors.heritage} />
        </LinearGradient>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.mapHighlight} />
          <Stop offset={1} stopColor={wheelColors.currentSkyInner} />
        </LinearGradient>
      </Defs>
      <Path
        d={createRingSectorPath(MANSION_WIDTH_DEG, asterisms, names)}
        fill={`url(#${inlayId})`}
      />
      <Path
        d={createRingSectorPath(MANSION_WIDTH_DEG, numbers, asterisms)}
        fill={`url(#${skyId})`}
      />
      <Path
        d={createRingSectorPath(MANSION_WIDTH_DEG, phases, numbers)}
        fill={wheelColors.currentNumberRing}
        stroke={colors.heritage}
        strokeWidth={0.6}
      />
      <Path
        d={createRingSectorPath(MANSION_WIDTH_DEG, phases, names)}
        fill="none"
        stroke={colors.heritageBright}
        strokeWidth={1.1}
        strokeLinejoin="round"
      />
    </>
  );
}

interface WheelSectorsProps {
  currentIndex: number;
  scale: number;
}

/** The degree scale, and the 28 sectors with their stars. Ecliptic north points outward. */
export const WheelSectors = memo(function WheelSectors({ currentIndex, scale }: WheelSectorsProps) {
  const theme = useTheme();
  const { colors } = theme;

  return (
    <CenteredSvg size={WHEEL_SIZE.width * scale} radius={WHEEL_RADII.frame}>
      <G transform={`rotate(${getWheelAngleDeg(0, currentIndex)})`} stroke={colors.heritage}>
        <Path d={createTicksPath(1, 3)} strokeWidth={0.45} strokeOpacity={0.7} />
        <Path d={createTicksPath(5, 5.5)} strokeWidth={0.7} />
      </G>
      <Path
        d={createRadialLinesPath(SECTOR_BOUNDARY_ANGLES_DEG, WHEEL_RADII.phases, WHEEL_RADII.names)}
        stroke={colors.heritageLine}
        strokeWidth={0.55}
        strokeOpacity={0.85}
      />
      <CurrentSector />
      <AsterismMarks
        layouts={loadMansions().map((mansion) => layOutSectorAsterism(mansion, currentIndex))}
        starColor={getWheelColors(theme).star}
      />
    </CenteredSvg>
  );
});
