import { Fragment, memo } from 'react';
import type { TextStyle } from 'react-native';
import { View } from 'react-native';

import { loadMansions } from '@/domain/mansions/load-mansions';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { HeritageText } from '../HeritageText';
import { hasDeepDescender } from './hub-layout';
import { getWheelColors } from './wheel-colors';
import { getSectorAngleDeg, WHEEL_RADII } from './wheel-geometry';

const NAME_RADIUS = (WHEEL_RADII.names + WHEEL_RADII.asterisms) / 2;
const NUMBER_RADIUS = (WHEEL_RADII.numbers + WHEEL_RADII.phases) / 2;
const LABEL_WIDTH = 64;
const LABEL_PROPS = { align: 'center', allowFontScaling: false } as const;

/** Labels further than this from the top are turned over, so that none is upside down. */
const MAX_UPRIGHT_ANGLE_DEG = 95;

function getNameFontSize(name: string, isCurrent: boolean): number {
  if (name.length > 6 || hasDeepDescender(name)) return 12.5;
  return isCurrent ? 14.5 : 13.5;
}

/** Moves a label out from the centre with a transform, which a right-to-left layout leaves alone. */
function getLabelStyle(radius: number, angleDeg: number): TextStyle {
  const flipDeg = Math.abs(angleDeg) > MAX_UPRIGHT_ANGLE_DEG ? 180 : 0;
  return {
    position: 'absolute',
    width: LABEL_WIDTH,
    transform: [
      { rotate: `${angleDeg.toFixed(2)}deg` },
      { translateY: -radius },
      { rotate: `${flipDeg}deg` },
    ],
  };
}

interface WheelLabelsProps {
  currentIndex: number;
  scale: number;
}

/** The name and number of each sector, as native text: SVG text does not join Arabic on Android. */
export const WheelLabels = memo(function WheelLabels({ currentIndex, scale }: WheelLabelsProps) {
  const theme = useTheme();
  const wheelColors = getWheelColors(theme);
  const { formatNumber } = useFormatter();

  return (
    <View className="absolute inset-0 items-center justify-center">
      {loadMansions().map(({ index, rimName }) => {
        const angleDeg = getSectorAngleDeg(index, currentIndex);
        const isCurrent = index === currentIndex;
        return (
          <Fragment key={index}>
            <HeritageText
              {...LABEL_PROPS}
              fontSize={getNameFontSize(rimName, isCurrent) * scale}
              style={{
                ...getLabelStyle(NAME_RADIUS * scale, angleDeg),
                color: isCurrent ? wheelColors.currentName : wheelColors.name,
              }}
            >
              {rimName}
            </HeritageText>
            <AppText
              {...LABEL_PROPS}
              variant="subhead"
              weight={isCurrent ? 'semibold' : 'regular'}
              style={{
                ...getLabelStyle(NUMBER_RADIUS * scale, angleDeg),
                fontSize: 12 * scale,
                color: isCurrent ? theme.colors.heritageBright : wheelColors.number,
              }}
            >
              {formatNumber(index)}
            </AppText>
          </Fragment>
        );
      })}
    </View>
  );
});
