import type { Size } from '@/domain/sky-map/plane';
import type { LabelPosition, LabelRequest } from '@/domain/star-chart/label-layout';
import type { ColorToken } from '@/theme/colors';
import type { FontWeight } from '@/theme/fonts';
import type { TextVariant } from '@/theme/typography';

import { estimateTextSize } from './estimate-text-size';

export interface LabelStyle {
  variant: TextVariant;
  weight?: FontWeight;
  color: ColorToken;
}

interface StyledText {
  /** One line, or two separated by a line feed. */
  text: string;
  style: LabelStyle;
}

export type TextLabel = StyledText & LabelRequest;

export interface PositionedLabel extends StyledText {
  position: LabelPosition;
}

/** Creates an input of `layOutLabels`. */
export function createTextLabel(
  text: string,
  style: LabelStyle,
  listPositions: (size: Size) => LabelPosition[],
): TextLabel {
  const size = estimateTextSize(text, style.variant);
  return { text, style, size, positions: listPositions(size) };
}
