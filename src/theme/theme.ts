import { convertToRed } from './color-math';
import type { Colors } from './colors';
import { NORMAL_COLORS, RED_COLORS } from './colors';

export interface Theme {
  isRedMode: boolean;
  colors: Colors;
  /** Adapts an illustration's own `#RRGGBB` colour, one that is not a token, to this theme. */
  adaptColor: (color: string) => string;
}

export const NORMAL_THEME: Theme = {
  isRedMode: false,
  colors: NORMAL_COLORS,
  adaptColor: (color) => color,
};

export const RED_THEME: Theme = { isRedMode: true, colors: RED_COLORS, adaptColor: convertToRed };
