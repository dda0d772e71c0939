import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';

import type { DateSpan } from '@/domain/mansions/almanac';
import { getYearFraction } from '@/domain/mansions/almanac';
import { clampPosition, layOutLabels } from '@/domain/star-chart/label-layout';
import type { CivilDate } from '@/domain/time/civil-date';
import { addDays } from '@/domain/time/civil-date';
import { useFormatter } from '@/hooks/useFormatter';
import { useDirection } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';

import { useContentWidth } from '../detail/useDetailLayout';
import { Drawing } from '../graphics/Drawing';
import { DrawingLabels } from '../graphics/DrawingLabels';
import type { LabelStyle } from '../graphics/text-label';
import { createTextLabel } from '../graphics/text-label';

const HEIGHT = 94;
const ROWS = { eventLabel: 10, eventMark: 27, todayAbove: 35, axis: 50, month: 66, todayBelow: 84 };
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const EVENT_MARK_RADIUS = 7;
/** A four-pointed star, relative to its centre. */
const EVENT_MARK_PATH = 'm0,-7l1.6,5.4 5.4,1.6 -5.4,1.6 -1.6,5.4 -1.6,-5.4 -5.4,-1.6 5.4,-1.6z';

const STYLES = {
  event: { variant: 'caption', weight: 'medium', color: 'heritage' },
  today: { variant: 'caption', weight: 'medium', color: 'accent' },
  month: { variant: 'caption', color: 'textTertiary' },
} satisfies Record<string, LabelStyle>;

interface YearScaleProps {
  /** The mansion's own days, which start with its dawn rising. */
  period: DateSpan;
  season: DateSpan;
  settingDate: CivilDate;
  today: CivilDate;
}

/** The almanac's dates on a line from January to December, which follows the layout direction. */
export function YearScale({ period, season, settingDate, today }: YearScaleProps) {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormatter();
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl';
  const width = useContentWidth();
  const bounds = { left: 0, top: 0, right: width, bottom: HEIGHT };

  const getFractionX = (fraction: number) =>
    EVENT_MARK_RADIUS + (width - 2 * EVENT_MARK_RADIUS) * (isMirrored ? 1 - fraction : fraction);
  const getX = (date: CivilDate) => getFractionX(getYearFraction(date));
  const createBarPath = (startFraction: number, endFraction: number) =>
    `M${getFractionX(startFraction)},${ROWS.axis}H${getFractionX(endFraction)}`;

  function createSpanPath({ startDate, endDate }: DateSpan): string {
    const startFraction = getYearFraction(startDate);
    const endFraction = getYearFraction(addDays(endDate, 1));
    if (startFraction < endFraction) return createBarPath(startFraction, endFraction);
    return createBarPath(startFraction, 1) + createBarPath(0, endFraction);
  }

  function createDateLabel(text: string, style: LabelStyle, date: CivilDate, ys: number[]) {
    return createTextLabel(text, style, (size) =>
      ys.map((y) => clampPosition({ x: getX(date), y }, size, bounds)),
    );
  }

  const eventXs = [period.startDate, settingDate].map(getX);
  const tickXs = [
    ...MONTHS.map((month) => getX({ year: today.year, month, day: 1 })),
    getFractionX(1),
  ];
  const monthLabels = MONTHS.map((month) => ({
    text: formatMonth(month, 'narrow'),
    style: STYLES.month,
    position: {
      x: getX({ year: today.year, month, day: 16 }),
      y: ROWS.month,
      anchor: 'center' as const,
    },
  }));
  const dateLabels = layOutLabels(
    [
      createDateLabel(t('mansionDetail.almanac.risesAtDawn'), STYLES.event, period.startDate, [
        ROWS.eventLabel,
      ]),
      createDateLabel(t('mansionDetail.almanac.setsAtDawn'), STYLES.event, settingDate, [
        ROWS.eventLabel,
      ]),
      createDateLabel(t('mansionDetail.almanac.today'), STYLES.today, today, [
        ROWS.todayAbove,
        ROWS.todayBelow,
      ]),
    ],
    {
      bounds,
      obstacles: eventXs.map((x) => ({
        left: x - EVENT_MARK_RADIUS,
        top: ROWS.eventMark,
        right: x + EVENT_MARK_RADIUS,
        bottom: ROWS.axis,
      })),
    },
  );
  const description = t('mansionDetail.almanac.scaleLabel', {
    rising: formatDate(period.startDate),
    setting: formatDate(settingDate),
  });

  return (
    <Drawing width={width} height={HEIGHT} label={description}>
      <Svg width={width} height={HEIGHT}>
        <Path
          d={createBarPath(0, 1) + tickXs.map((x) => `M${x},${ROWS.axis}v5`).join('')}
          stroke={colors.borderStrong}
        />
        <Path d={createSpanPath(season)} stroke={colors.heritageLine} strokeWidth={2.5} />
        <Path d={createSpanPath(period)} stroke={colors.heritage} strokeWidth={4.5} />
        <Path
          d={eventXs.map((x) => `M${x},${ROWS.eventMark}V${ROWS.axis}`).join('')}
          stroke={colors.heritage}
        />
        <Path
          d={eventXs.map((x) => `M${x},${ROWS.eventMark}${EVENT_MARK_PATH}`).join('')}
          fill={colors.heritageBright}
        />
        <Circle
          cx={getX(today)}
          cy={ROWS.axis}
          r={5}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Svg>
      <DrawingLabels labels={[...monthLabels, ...dateLabels]} />
    </Drawing>
  );
}
