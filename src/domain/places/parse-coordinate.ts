import type { Coordinates } from './locality';
import type { ParseResult } from './numeric-text';
import { DECIMAL_PATTERN, normalizeNumericText, parseDecimal } from './numeric-text';

export type Axis = 'lat' | 'lon';
/** 1 is north or east; -1 is south or west. */
export type HemisphereSign = 1 | -1;

export interface ParsedCoordinate {
  magnitudeDeg: number;
  /** Null when the text has neither a sign nor a hemisphere. */
  sign: HemisphereSign | null;
}

export type CoordinateError =
  'notCoordinate' | 'sexagesimalRange' | 'signConflict' | 'latHemisphere' | 'lonHemisphere';

/** Hemisphere names and their abbreviations in the six languages. */
const HEMISPHERE_NAMES: Record<Axis, { positive: string[]; negative: string[] }> = {
  lat: {
    positive: [
      'n',
      'north',
      'nord',
      'k',
      'kuzey',
      'ش',
      'شمال',
      'شمالا',
      'شمالی',
      'צ',
      'צפ',
      'צפון',
    ],
    negative: ['s', 'south', 'sud', 'g', 'güney', 'ج', 'جنوب', 'جنوبا', 'جنوبی', 'ד', 'דר', 'דרום'],
  },
  lon: {
    positive: ['e', 'east', 'est', 'd', 'doğu', 'ش', 'ق', 'شرق', 'شرقا', 'شرقی', 'מז', 'מזרח'],
    negative: [
      'w',
      'west',
      'o',
      'ouest',
      'b',
      'batı',
      'bati',
      'غ',
      'غرب',
      'غربا',
      'غربی',
      'מע',
      'מערב',
    ],
  },
};

const WORD = "([a-z\\u00e0-\\u017f\\u05d0-\\u05ea\\u0621-\\u064a\\u06cc]+)['.]?";
const MINUTES_AND_SECONDS = `(${DECIMAL_PATTERN}) ?(?:' ?(?:(${DECIMAL_PATTERN}) ?"?)?)?`;
const ANGLE = `(${DECIMAL_PATTERN}) ?(?:° ?(?:${MINUTES_AND_SECONDS})?)?`;
const COORDINATE = new RegExp(`^(?:${WORD})? ?([+-])? ?${ANGLE} ?(?:${WORD})?$`);

const PAIR_SEPARATORS = /[,; ]+/g;
const WHOLE_DEGREES = /^\D*\d+$/;
const SEXAGESIMAL_BASE = 60;

function normalizeCoordinateText(text: string): string {
  return normalizeNumericText(text.replace(/[()\u064b]/g, ''))
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´\u05f3]/g, "'")
    .replace(/[″”“\u05f4]|''/g, '"');
}

function findHemisphereSign(name: string, axis: Axis): HemisphereSign | null {
  if (HEMISPHERE_NAMES[axis].positive.includes(name)) return 1;
  return HEMISPHERE_NAMES[axis].negative.includes(name) ? -1 : null;
}

/** `parts` holds the degrees, then the minutes and the seconds if they were given. */
function sumSexagesimalParts(parts: number[]): ParseResult<number, CoordinateError> {
  if (!parts.slice(0, -1).every(Number.isInteger))
    return { isValid: false, cause: 'notCoordinate' };
  if (parts.slice(1).some((part) => part >= SEXAGESIMAL_BASE)) {
    return { isValid: false, cause: 'sexagesimalRange' };
  }
  const value = parts.reduce((sum, part, index) => sum + part / SEXAGESIMAL_BASE ** index, 0);
  return { isValid: true, value };
}

/** Parses one coordinate such as `33,5`, `−7.6`, `7.6° W` or `24°42'49"N`. Checks no range. */
export function parseCoordinate(
  text: string,
  axis: Axis,
): ParseResult<ParsedCoordinate, CoordinateError> {
  const [, prefix, signSymbol, degrees, minutes, seconds, suffix] =
    COORDINATE.exec(normalizeCoordinateText(text)) ?? [];
  if (degrees === undefined || (prefix && suffix))
    return { isValid: false, cause: 'notCoordinate' };

  const magnitude = sumSexagesimalParts(
    [degrees, minutes, seconds].filter((part) => part !== undefined).map(parseDecimal),
  );
  if (!magnitude.isValid) return magnitude;

  const symbolSign = signSymbol === '-' ? -1 : 1;
  const hemisphereName = prefix ?? suffix;
  if (hemisphereName === undefined) {
    const sign = signSymbol ? symbolSign : null;
    return { isValid: true, value: { magnitudeDeg: magnitude.value, sign } };
  }

  const sign = findHemisphereSign(hemisphereName, axis);
  if (sign === null) return { isValid: false, cause: `${axis}Hemisphere` };
  // "−7.6 W" may mean west or, as a double negative, east.
  if (signSymbol && (symbolSign === -1 || sign === -1)) {
    return { isValid: false, cause: 'signConflict' };
  }
  return { isValid: true, value: { magnitudeDeg: magnitude.value, sign } };
}

export function getHemisphere(axis: Axis, signedValue: number): 'n' | 's' | 'e' | 'w' {
  if (axis === 'lat') return signedValue < 0 ? 's' : 'n';
  return signedValue < 0 ? 'w' : 'e';
}

export function toSignedDegrees(
  { magnitudeDeg, sign }: ParsedCoordinate,
  defaultSign: HemisphereSign,
): number {
  // Adding zero turns a negative zero into zero.
  return magnitudeDeg * (sign ?? defaultSign) + 0;
}

function parseCoordinates(latText: string, lonText: string): Coordinates | null {
  const lat = parseCoordinate(latText, 'lat');
  const lon = parseCoordinate(lonText, 'lon');
  if (!lat.isValid || !lon.isValid) return null;
  return { lat: toSignedDegrees(lat.value, 1), lon: toSignedDegrees(lon.value, 1) };
}

/** Whether the parts may be one coordinate with minutes ("33 30") or a stray comma ("46,,7"). */
function isAmbiguousSplit(firstText: string, separator: string, secondText: string): boolean {
  if (separator === ' ') return WHOLE_DEGREES.test(firstText);
  return /^,+$/.test(separator) && [firstText, secondText].some((text) => WHOLE_DEGREES.test(text));
}

/**
 * Parses two coordinates, latitude first unless their hemispheres say otherwise. Returns null for
 * a single coordinate such as `33,5`, and for text that can be split in more than one way.
 */
export function parseCoordinatePair(text: string): Coordinates | null {
  if (parseCoordinate(text, 'lat').isValid || parseCoordinate(text, 'lon').isValid) return null;

  const normalizedText = normalizeCoordinateText(text);
  const candidates = Array.from(normalizedText.matchAll(PAIR_SEPARATORS), (separator) => {
    const firstText = normalizedText.slice(0, separator.index);
    const secondText = normalizedText.slice(separator.index + separator[0].length);
    if (isAmbiguousSplit(firstText, separator[0], secondText)) return null;
    return parseCoordinates(firstText, secondText) ?? parseCoordinates(secondText, firstText);
  }).filter((candidate) => candidate !== null);
  return candidates.length === 1 ? candidates[0]! : null;
}
