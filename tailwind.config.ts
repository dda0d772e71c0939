import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { COLOR_TOKENS, getColorClassName, getColorVariableName } from './src/theme/colors';

const colors = Object.fromEntries(
  COLOR_TOKENS.map((token) => [getColorClassName(token), `var(${getColorVariableName(token)})`]),
);

export default {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.tsx'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    // Replaces Tailwind's palette, so that no class can bypass red mode.
    colors: { transparent: 'transparent', ...colors },
    extend: {
      borderRadius: { control: '12px', card: '16px', panel: '24px' },
    },
  },
} satisfies Config;
