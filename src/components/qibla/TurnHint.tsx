import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { calculateTurn } from '@/domain/qibla/alignment';
import { useFormatter } from '@/hooks/useFormatter';
import type { Heading } from '@/hooks/useHeading';
import type { ColorToken } from '@/theme/colors';

import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';

const TURN_ICONS = { left: 'arrow-left-top', right: 'arrow-right-top' } as const;

/** In a narrower window, the longest hint does not fit on one line of the headline style. */
const MIN_HEADLINE_WIDTH = 375;

interface HintTextProps {
  title: string;
  message: string;
  icon?: IconName;
  color?: ColorToken;
  hasLongTitle?: boolean;
}

function HintText({ title, message, icon, color, hasLongTitle = false }: HintTextProps) {
  const titleVariant = useWindowDimensions().width < MIN_HEADLINE_WIDTH ? 'title' : 'headline';

  return (
    <View accessible className="grow justify-center px-3 pt-1">
      <View className="flex-row items-center justify-center gap-2">
        {icon && <Icon name={icon} size={30} color="accent" />}
        <AppText
          variant={hasLongTitle ? 'metric' : titleVariant}
          weight="regular"
          color={color}
          align="center"
          className="shrink"
        >
          {title}
        </AppText>
      </View>
      <AppText variant="subhead" color="textSecondary" align="center" className="mt-0.5">
        {message}
      </AppText>
    </View>
  );
}

interface TurnHintProps {
  heading: Heading;
  bearingDeg: number;
  isAligned: boolean;
}

/** Says which way to turn. It is the only component that renders again as the heading changes. */
export function TurnHint({ heading, bearingDeg, isAligned }: TurnHintProps) {
  const { t } = useTranslation();
  const { formatAzimuth, formatDegrees } = useFormatter();
  const { status, isAccuracyLow, subscribeToHeading } = heading;
  const [wholeHeadingDeg, setWholeHeadingDeg] = useState(0);

  useEffect(
    () => subscribeToHeading((headingDeg) => setWholeHeadingDeg(Math.round(headingDeg))),
    [subscribeToHeading],
  );

  const getTexts = (state: 'static' | 'waiting' | 'uncertain' | 'aligned') => ({
    title: t(`qibla.${state}.title`),
    message: t(`qibla.${state}.message`),
  });

  if (status === 'unavailable') return <HintText {...getTexts('static')} hasLongTitle />;
  if (status === 'waiting') return <HintText {...getTexts('waiting')} />;
  if (isAligned && isAccuracyLow) return <HintText {...getTexts('uncertain')} />;
  if (isAligned) return <HintText {...getTexts('aligned')} icon="check" color="accent" />;

  const { direction, angleDeg } = calculateTurn(wholeHeadingDeg, bearingDeg);
  return (
    <HintText
      icon={TURN_ICONS[direction]}
      title={t(`qibla.turn.${direction}`, { angle: formatDegrees(angleDeg) })}
      message={t('qibla.heading', { heading: formatAzimuth(wholeHeadingDeg) })}
    />
  );
}
