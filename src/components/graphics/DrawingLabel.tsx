import { View } from 'react-native';

import type { AppTextProps } from '../AppText';
import { AppText } from '../AppText';

const BOX = { width: 240, height: 48 };

const ANCHORS = {
  left: { offset: 0, alignItems: 'flex-start' },
  center: { offset: BOX.width / 2, alignItems: 'center' },
  right: { offset: BOX.width, alignItems: 'flex-end' },
} as const;

interface DrawingLabelProps extends AppTextProps {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  /** The part of the text that lies at `x`. */
  anchor?: keyof typeof ANCHORS;
}

/** One line of native text inside a `Drawing`. SVG text does not join Arabic letters on Android. */
export function DrawingLabel({ x, y, anchor = 'center', ...textProps }: DrawingLabelProps) {
  const { offset, alignItems } = ANCHORS[anchor];

  return (
    <View
      className="absolute justify-center pointer-events-none"
      style={{ ...BOX, left: x - offset, top: y - BOX.height / 2, alignItems }}
    >
      <AppText
        variant="caption"
        align="center"
        allowFontScaling={false}
        numberOfLines={1}
        {...textProps}
      />
    </View>
  );
}
