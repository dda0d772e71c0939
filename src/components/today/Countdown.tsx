import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getScript } from '@/domain/language';
import type { PrayerTime } from '@/domain/prayer/upcoming-prayers';
import { MS_PER_MINUTE } from '@/domain/time/units';
import { useFormatter } from '@/hooks/useFormatter';
import { getTypeStyle } from '@/theme/typography';

import { AppText } from '../AppText';

/** A number in Latin, Arabic-Indic or Persian digits. `split` keeps the captured group. */
const NUMBER_PATTERN = /([0-9٠-٩۰-۹]+)/;

const LAYOUTS = {
  stacked: { className: 'pt-1', numberVariant: 'display', unitVariant: 'title' },
  inline: {
    className: 'flex-row flex-wrap items-baseline gap-x-2',
    numberVariant: 'headline',
    unitVariant: 'heading',
  },
} as const;

interface CountdownProps {
  nextPrayer: PrayerTime;
  nowMs: number;
  layout: keyof typeof LAYOUTS;
}

export const Countdown = memo(function Countdown({ nextPrayer, nowMs, layout }: CountdownProps) {
  const { t } = useTranslation();
  const { formatDuration, locale } = useFormatter();
  const { className, numberVariant, unitVariant } = LAYOUTS[layout];
  const prayer = t(`prayers.${nextPrayer.name}`);
  const duration = formatDuration(Math.ceil((nextPrayer.instantMs - nowMs) / MS_PER_MINUTE));
  const parts = duration
    .split(NUMBER_PATTERN)
    .map((part) => part.trim())
    .filter(Boolean);
  // Arabic writes one and two without a digit, which must not change the height of the line.
  const minHeight = getTypeStyle(numberVariant, getScript(locale.language)).lineHeight;
  // Arabic's taller line has room for marks above and below the letters, which digits lack.
  const marginVertical = (getTypeStyle(numberVariant, 'latin').lineHeight - minHeight) / 2;

  return (
    <View
      accessible
      role="timer"
      aria-label={t('today.countdown.label', { prayer, duration })}
      className={`px-5 ${className}`}
    >
      <AppText variant="heading" weight="medium">
        {t('today.countdown.lead', { prayer })}
      </AppText>
      <View
        className="shrink flex-row flex-wrap items-baseline gap-x-2"
        style={{ minHeight, marginVertical }}
      >
        {parts.map((part, index) => (
          <AppText
            key={index}
            variant={NUMBER_PATTERN.test(part) ? numberVariant : unitVariant}
            weight="light"
          >
            {part}
          </AppText>
        ))}
      </View>
    </View>
  );
});
