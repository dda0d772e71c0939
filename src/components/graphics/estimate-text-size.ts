import type { Size } from '@/domain/sky-map/plane';
import { detectScript } from '@/theme/fonts';
import type { TextVariant } from '@/theme/typography';
import { getTypeStyle } from '@/theme/typography';

const DEFAULT_WIDTH_EM = 0.6;

/** Advance widths in IBM Plex Sans, rounded up: marks and bidi controls, narrow, wide, capitals. */
const WIDTH_CLASSES = [
  { pattern: /[\u0300-\u036F\u200B-\u200F\u2066-\u2069]/g, widthEm: 0 },
  { pattern: /[ .,:‘’\-Iiīıjlftrاأإآلוין׳]/g, widthEm: 0.35 },
  { pattern: /[MWmwسشصضكکگ]/g, widthEm: 0.92 },
  { pattern: /[A-HJ-LN-VX-Z]/g, widthEm: 0.68 },
];

function estimateLineWidthEm(line: string): number {
  return WIDTH_CLASSES.reduce(
    (totalEm, { pattern, widthEm }) =>
      totalEm + (line.match(pattern)?.length ?? 0) * (widthEm - DEFAULT_WIDTH_EM),
    line.length * DEFAULT_WIDTH_EM,
  );
}

/** Estimates the size of a `DrawingLabel`, which native text reports only after it is laid out. */
export function estimateTextSize(text: string, variant: TextVariant): Size {
  const { fontSize, lineHeight } = getTypeStyle(variant, detectScript(text, 'latin'));
  const lines = text.split('\n');
  return {
    width: fontSize * Math.max(...lines.map(estimateLineWidthEm)),
    height: lineHeight * lines.length,
  };
}
