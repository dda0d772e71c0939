import type { TFunction } from 'i18next';

import { normalizeDegrees } from '@/domain/astronomy/angles';
import { getDirection } from '@/domain/language';

import { isolateText } from './bidi';
import { convertDigits } from './digits';
import type { Locale } from './locale';

const MINUS_SIGN = '−';

// prettier-ignore
const COMPASS_POINTS = [
  'n', 'nne', 'ne', 'ene', 'e', 'ese', 'se', 'sse', 's', 'ssw', 'sw', 'wsw', 'w', 'wnw', 'nw', 'nnw',
] as const;

function getSeparators({ language, numberingSystem }: Locale): { decimal: string; group: string } {
  // In Plex the Arabic thousands separator looks like the decimal one, so digits are not grouped.
  if (numberingSystem !== 'latin') return { decimal: '٫', group: '' };
  if (language === 'fr') return { decimal: ',', group: '\u00A0' };
  if (language === 'tr' || language === 'ar') return { decimal: ',', group: '.' };
  return { decimal: '.', group: ',' };
}

export function createNumberFormatter(locale: Locale, t: TFunction) {
  const separators = getSeparators(locale);
  const direction = getDirection(locale.language);

  /** Rewrites the ASCII digits of a text that did not come from `t`, such as a story. */
  function localizeDigits(text: string): string {
    return convertDigits(text, locale.numberingSystem);
  }

  /** Wraps a name or a value whose direction may differ from that of the sentence around it. */
  function isolateValue(text: string): string {
    return isolateText(text, direction);
  }

  function formatDigits(value: number, fractionDigits: number, positiveSign = ''): string {
    const fixedText = Math.abs(value).toFixed(fractionDigits);
    const [integerText = '', ...fractionTexts] = fixedText.split('.');
    const groupedText = integerText.replace(/\B(?=(\d{3})+$)/g, separators.group);
    const digits = localizeDigits([groupedText, ...fractionTexts].join(separators.decimal));
    if (Number(fixedText) === 0) return digits;
    return `${value < 0 ? MINUS_SIGN : positiveSign}${digits}`;
  }

  function formatNumber(value: number, fractionDigits = 0): string {
    const text = formatDigits(value, fractionDigits);
    return value < 0 ? isolateValue(text) : text;
  }

  function formatSignedNumber(value: number, fractionDigits = 0): string {
    return isolateValue(formatDigits(value, fractionDigits, '+'));
  }

  function formatDegrees(angleDeg: number, fractionDigits = 0): string {
    return isolateValue(`${formatDigits(angleDeg, fractionDigits)}°`);
  }

  /** Formats a bearing in [0°, 360°), also when it rounds up to a full turn. */
  function formatAzimuth(azimuthDeg: number, fractionDigits = 0): string {
    return formatDegrees(
      normalizeDegrees(Number(azimuthDeg.toFixed(fractionDigits))),
      fractionDigits,
    );
  }

  function formatPercent(fraction: number): string {
    return t('units.percent', { value: formatNumber(fraction * 100) });
  }

  /** Names the nearest of 16 compass points: "WSW" when `short`, "west-southwest" when `long`. */
  function formatCompassPoint(azimuthDeg: number, width: 'short' | 'long'): string {
    const pointIndex = Math.round((normalizeDegrees(azimuthDeg) / 360) * COMPASS_POINTS.length);
    return t(`compassPoints.${width}.${COMPASS_POINTS[pointIndex % COMPASS_POINTS.length]!}`);
  }

  return {
    localizeDigits,
    isolateValue,
    formatNumber,
    formatSignedNumber,
    formatDegrees,
    formatAzimuth,
    formatPercent,
    formatCompassPoint,
  };
}
