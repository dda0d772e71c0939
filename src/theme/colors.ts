/** Green means action or selection, brass means heritage, and blue appears only in skies. */
export const NORMAL_COLORS = {
  canvas: '#000000',
  surface: '#0A0A0A',
  surfaceRaised: '#171717',
  panel: '#171717E0',
  scrim: '#000000B8',
  border: '#262626',
  borderStrong: '#525252',
  textPrimary: '#FAFAFA',
  textSecondary: '#B0B0B0',
  textTertiary: '#8C8C8C',
  accent: '#45CF82',
  accentFill: '#166534',
  onAccent: '#FFFFFF',
  accentSubtle: '#0F2418',
  accentBorder: '#1B4A2F',
  heritage: '#D9B671',
  heritageBright: '#F6E3B0',
  heritageLine: '#8C7240',
  heritageSubtle: '#1C170D',
  warning: '#FB9A5B',
  danger: '#F87171',
  mapZenith: '#050916',
  mapHorizon: '#17274C',
  mapHighlight: '#2A4A9A',
  mapLine: '#7F9BD1',
  mapLabel: '#93A6CC',
  mapStarLabel: '#E6EBF5',
};

export type ColorToken = keyof typeof NORMAL_COLORS;
export type Colors = Record<ColorToken, string>;

export const RED_COLORS: Colors = {
  canvas: '#000000',
  surface: '#000000',
  surfaceRaised: '#0D0000',
  panel: '#000000F0',
  scrim: '#000000B8',
  border: '#520000',
  borderStrong: '#990000',
  textPrimary: '#FF0000',
  textSecondary: '#F00000',
  textTertiary: '#F00000',
  accent: '#FF0000',
  accentFill: '#FF0000',
  onAccent: '#000000',
  accentSubtle: '#180000',
  accentBorder: '#FF0000',
  heritage: '#F00000',
  heritageBright: '#FF0000',
  heritageLine: '#800000',
  heritageSubtle: '#140000',
  warning: '#FF0000',
  danger: '#FF0000',
  mapZenith: '#000000',
  mapHorizon: '#000000',
  mapHighlight: '#240000',
  mapLine: '#C00000',
  mapLabel: '#F00000',
  mapStarLabel: '#FF0000',
};

export const COLOR_TOKENS = Object.keys(NORMAL_COLORS) as ColorToken[];

/** Returns the token as Tailwind classes spell it: `surfaceRaised` gives `bg-surface-raised`. */
export function getColorClassName(token: ColorToken): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export function getColorVariableName(token: ColorToken): `--${string}` {
  return `--color-${getColorClassName(token)}`;
}
