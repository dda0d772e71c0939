import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import type { ChartBody } from '@/domain/star-chart/chart-bodies';
import type { StarField } from '@/domain/star-chart/star-field';
import { useTheme } from '@/hooks/useTheme';
import { mixColors } from '@/theme/color-math';

import { Drawing } from '../graphics/Drawing';
import { DrawingLabels } from '../graphics/DrawingLabels';
import type { PositionedLabel } from '../graphics/text-label';
import { BodyMark } from './BodyMark';
import { StarFieldLayer } from './StarFieldLayer';
import { VerticalGradient } from './VerticalGradient';

const TOP_FADE = { aboveHeaderBottom: 14, belowHeaderBottom: 22 };
const BOTTOM_FADE_HEIGHT = 64;

interface StarChartProps {
  /** The text equivalent for screen readers. */
  description: string;
  field: StarField;
  bodies: readonly ChartBody[];
  labels: readonly PositionedLabel[];
  /** SVG elements behind the stars, which fade out with them at the top and the bottom. */
  underlay?: ReactNode;
  /** SVG elements in front of the stars and behind the bodies. */
  children: ReactNode;
}

/** The part of the sky at the top of a detail screen. It fades into the header and the page. */
export function StarChart({
  description,
  field,
  bodies,
  labels,
  underlay,
  children,
}: StarChartProps) {
  const { colors } = useTheme();
  const { width, height, headerBottom } = field.frame;

  return (
    <Drawing width={width} height={height} label={description}>
      <Svg width={width} height={height}>
        <VerticalGradient
          size={field.frame}
          stops={[
            { y: headerBottom - TOP_FADE.aboveHeaderBottom, color: colors.mapZenith, opacity: 1 },
            {
              y: height - BOTTOM_FADE_HEIGHT,
              color: mixColors(colors.mapZenith, colors.mapHorizon, 0.42),
              opacity: 1,
            },
          ]}
        />
        {underlay}
        <StarFieldLayer field={field} />
        <VerticalGradient
          size={field.frame}
          stops={[
            { y: headerBottom - TOP_FADE.aboveHeaderBottom, color: colors.mapZenith, opacity: 1 },
            { y: headerBottom + TOP_FADE.belowHeaderBottom, color: colors.mapZenith, opacity: 0 },
            { y: height - BOTTOM_FADE_HEIGHT, color: colors.surface, opacity: 0 },
            { y: height, color: colors.surface, opacity: 1 },
          ]}
        />
        {children}
        {bodies.map((body) => (
          <BodyMark key={body.id} body={body} />
        ))}
      </Svg>
      <DrawingLabels labels={labels} />
    </Drawing>
  );
}
