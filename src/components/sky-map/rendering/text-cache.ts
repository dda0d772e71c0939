import type { SkParagraph, SkParagraphBuilder, SkPicture } from '@shopify/react-native-skia';
import { Skia } from '@shopify/react-native-skia';

import type { Size } from '@/domain/sky-map/plane';
import type { Colors, ColorToken } from '@/theme/colors';

import type { LabelFont, TextLine } from './label-text';
import type { MapStyle } from './map-style';
import { recordPicture } from './skia-drawing';

/** Shaped text, centred on the origin. */
export interface TextSprite extends Size {
  picture: SkPicture;
}

export interface TextCache {
  /** Shapes `lines` on first use; the array's identity is the key. */
  getSprite: (lines: readonly TextLine[]) => TextSprite;
  dispose: () => void;
}

/** Wider than any name, so that no line wraps. */
const LAYOUT_WIDTH = 600;
const SIDE_PADDING = 1.5;

/** The dimmer label colours lack contrast against a bright sky. */
const DAYLIGHT_TOKENS: Partial<Record<ColorToken, ColorToken>> = {
  mapLabel: 'mapStarLabel',
  heritage: 'heritageBright',
};

function shapeLine(builder: SkParagraphBuilder, line: TextLine, color: string): SkParagraph {
  'worklet';
  const fontFamilies: LabelFont[] = [line.font, 'fallback'];
  builder.reset();
  builder.pushStyle({ color: Skia.Color(color), fontFamilies, fontSize: line.fontSize });
  const paragraph = builder.addText(line.text).build();
  paragraph.layout(LAYOUT_WIDTH);
  return paragraph;
}

/** Keeps a picture and not the paragraphs, each of which Hermes counts as a megabyte. */
export function createTextSprite(
  builder: SkParagraphBuilder | null,
  lines: readonly TextLine[],
  colors: Colors,
  isDaylight: boolean,
): TextSprite {
  'worklet';
  const height = lines.reduce((sum, line) => sum + line.lineHeight, 0);
  let width = 0;
  const picture = recordPicture((canvas) => {
    if (!builder) return;
    let top = -height / 2;
    lines.forEach((line) => {
      const token = (isDaylight && DAYLIGHT_TOKENS[line.color]) || line.color;
      const paragraph = shapeLine(builder, line, colors[token]);
      const y = top + (line.lineHeight - paragraph.getHeight()) / 2;
      paragraph.paint(canvas, -LAYOUT_WIDTH / 2, y);
      width = Math.max(width, paragraph.getLongestLine() + 2 * SIDE_PADDING);
      top += line.lineHeight;
      paragraph.dispose();
    });
  });
  return { picture, width, height };
}

export function createTextCache(style: MapStyle, isDaylight: boolean): TextCache {
  'worklet';
  const sprites = new Map<readonly TextLine[], TextSprite>();
  return {
    getSprite: (lines) => {
      const sprite =
        sprites.get(lines) ??
        createTextSprite(style.paragraphBuilder, lines, style.colors, isDaylight);
      sprites.set(lines, sprite);
      return sprite;
    },
    dispose: () => sprites.forEach((sprite) => sprite.picture.dispose()),
  };
}
