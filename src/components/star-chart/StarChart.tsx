import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import type { Size } from '@/domain/sky-map/plane';
import type { ChartBody } from '@/domain/star-chart/chart-bodies';
import { getLabelBox } from '@/domain/star-chart/label-layout';
import type { StarField, StarFigure } from '@/domain/star-chart/star-field';
import { useTheme } from '@/hooks/useTheme';
import { mixColors } from '@/theme/color-math';

import { ClippedGroup } from '../graphics/ClippedGroup';
import { Drawing } from '../graphics/Drawing';
import { DrawingLabels } from '../graphics/DrawingLabels';
import { estimateTextSize } from '../graphics/estimate-text-size';
import type { PositionedLabel } from '../graphics/text-label';
import { BodyMark } from './BodyMark';
import { FigureLines } from './FigureLines';
import { getChartZoom } from './star-paths';
import { StarFieldLayer } from './StarFieldLayer';
import { VerticalGradient } from './VerticalGradient';

/** Where the stars start and finish fading in, relative to the bottom of the header. */
const TOP_FADES = {
  belowHeader: { start: -14, end: 22 },
  behindHeader: { start: -52, end: -8 },
};
const BOTTOM_FADE_HEIGHT = 64;

/** The frame runs clockwise and each label anticlockwise, which makes a hole under either fill rule. */
function createLabelClipPath({ width, height }: Size, labels: readonly PositionedLabel[]): string {
  const holes = labels.map(({ text, style, position }) => {
    const { left, top, right, bottom } = getLabelBox(
      position,
      estimateTextSize(text, style.variant),
    );
    return `M${left},${top}V${bottom}H${right}V${top}Z`;
  });
  return `M0,0H${width}V${height}H0Z${holes.join('')}`;
}

interface StarChartProps {
  /** The text equivalent for screen readers. */
  description: string;
  field: StarField;
  figureLines: StarFigure['lines'];
  bodies: readonly ChartBody[];
  labels: readonly PositionedLabel[];
  /** `belowHeader` keeps the stars away from a caption in the header. */
  topFade: keyof typeof TOP_FADES;
  /** SVG elements behind the stars, which fade out with them at the top and the bottom. */
  underlay?: ReactNode;
  /** SVG elements in front of the stars and behind the bodies. */
  children: ReactNode;
}

/** The part of the sky at the top of a detail screen. It fades into the header and the page. */
export function StarChart({
  description,
  field,
  figureLines,
  bodies,
  labels,
  topFade,
  underlay,
  children,
}: StarChartProps) {
  const { colors } = useTheme();
  const { width, height, headerBottom } = field.frame;
  const clipPath = createLabelClipPath(field.frame, labels);

  return (
    <Drawing width={width} height={height} label={description}>
      <Svg width={width} height={height}>
        <VerticalGradient
          size={field.frame}
          stops={[
            { y: headerBottom + TOP_FADES[topFade].start, color: colors.mapZenith, opacity: 1 },
            {
              y: height - BOTTOM_FADE_HEIGHT,
              color: mixColors(colors.mapZenith, colors.mapHorizon, 0.42),
              opacity: 1,
            },
          ]}
        />
        {underlay}
        <StarFieldLayer field={field} clipPath={clipPath} />
        <VerticalGradient
          size={field.frame}
          stops={[
            { y: headerBottom + TOP_FADES[topFade].start, color: colors.mapZenith, opacity: 1 },
            { y: headerBottom + TOP_FADES[topFade].end, color: colors.mapZenith, opacity: 0 },
            { y: height - BOTTOM_FADE_HEIGHT, color: colors.surface, opacity: 0 },
            { y: height, color: colors.surface, opacity: 1 },
          ]}
        />
        <ClippedGroup path={clipPath}>
          <FigureLines lines={figureLines} zoom={getChartZoom(field.projection)} />
        </ClippedGroup>
        {children}
        {bodies.map((body) => (
          <BodyMark key={body.id} body={body} />
        ))}
      </Svg>
      <DrawingLabels labels={labels} />
    </Drawing>
  );
}
