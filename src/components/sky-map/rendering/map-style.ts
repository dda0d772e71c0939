import type { SkParagraphBuilder } from '@shopify/react-native-skia';

import type { BodyId } from '@/domain/astronomy/bodies';
import { loadStarCatalog } from '@/domain/catalog/load-star-catalog';
import { getBandScaleVectors } from '@/domain/sky-map/mansion-band';
import type { MapLabel } from '@/domain/sky-map/map-labels';
import { listMapLabels } from '@/domain/sky-map/map-labels';
import type { SceneContent } from '@/domain/sky-map/sky-scene';
import type { StarGroup } from '@/domain/sky-map/visibility';
import { getStarGroups } from '@/domain/sky-map/visibility';
import { MOON_COLORS, SUN_COLORS } from '@/theme/body-style';
import { applyOpacity } from '@/theme/color-math';
import type { Colors } from '@/theme/colors';
import { getStarColor } from '@/theme/star-style';
import type { Theme } from '@/theme/theme';

import type { TextContext, TextLine } from './label-text';
import { createLabelLines, createTextLine } from './label-text';
import type { SkyProgram, SkyTints } from './sky-shader';

type BodyColors = Record<BodyId | 'sunGlow' | 'moonGlow' | 'moonUnlit' | 'mare', string>;

/** Everything that the renderer needs and the instant does not change, as data for the UI thread. */
export interface MapStyle {
  colors: Colors;
  bodyColors: BodyColors;
  skyTints: SkyTints;
  skyProgram: SkyProgram;
  starGroups: (StarGroup & { color: string })[];
  starMagnitudes: Float32Array;
  bandScaleVectors: Float32Array;
  labels: (MapLabel & { lines: TextLine[] })[];
  /** North, east, south and west. */
  cardinals: TextLine[][];
  qibla: { bearingDeg: number; lines: TextLine[] } | null;
  /** Null until the fonts have loaded. */
  paragraphBuilder: SkParagraphBuilder | null;
}

export interface MapStyleOptions
  extends TextContext, Pick<MapStyle, 'paragraphBuilder' | 'skyProgram'> {
  content: SceneContent;
  theme: Theme;
  qiblaBearingDeg: number | null;
}

const BODY_COLORS: BodyColors = {
  sun: SUN_COLORS.disc,
  sunGlow: SUN_COLORS.glow,
  moon: MOON_COLORS.lit,
  moonGlow: MOON_COLORS.glow,
  moonUnlit: MOON_COLORS.unlit,
  mare: MOON_COLORS.mare,
  mercury: '#E2DAD0',
  venus: '#FFF8E3',
  mars: '#F5A06E',
  jupiter: '#FBEBCD',
  saturn: '#F3DFA8',
  uranus: '#B5E6E8',
  neptune: '#93B8FA',
};

const CARDINALS = ['n', 'e', 's', 'w'] as const;

export function createMapStyle(options: MapStyleOptions): MapStyle {
  const { content, theme, qiblaBearingDeg, paragraphBuilder, skyProgram, t } = options;
  const { colors, adaptColor } = theme;
  const qiblaLines = [createTextLine(t('tabs.qibla'), 'heritageCaption', options)];

  return {
    colors,
    bodyColors: Object.fromEntries(
      Object.entries(BODY_COLORS).map(([name, color]) => [name, adaptColor(color)]),
    ) as BodyColors,
    skyTints: {
      milkyWay: applyOpacity(adaptColor('#9DB0F0'), theme.isRedMode ? 0.28 : 0.46),
      mansionBand: applyOpacity(colors.mapHighlight, 0.16),
    },
    skyProgram,
    starGroups: getStarGroups().map((group) => ({
      ...group,
      color: adaptColor(getStarColor(group.colorIndex)),
    })),
    starMagnitudes: loadStarCatalog().magnitudes,
    bandScaleVectors: getBandScaleVectors(),
    labels: listMapLabels(content).map((label) => ({
      ...label,
      lines: createLabelLines(label, options),
    })),
    // The horizon ring has a fixed width, so its letters ignore the system's text size.
    cardinals: CARDINALS.map((name) => [
      createTextLine(t(`cardinals.${name}`), 'cardinal', { ...options, fontScale: 1 }),
    ]),
    qibla: qiblaBearingDeg === null ? null : { bearingDeg: qiblaBearingDeg, lines: qiblaLines },
    paragraphBuilder,
  };
}
