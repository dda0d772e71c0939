import type { TFunction } from 'i18next';

import type { SkyObject } from '@/domain/catalog/sky-object';
import type { Language } from '@/domain/language';
import { getScript } from '@/domain/language';
import { getMansion } from '@/domain/mansions/load-mansions';
import type { MapLabel } from '@/domain/sky-map/map-labels';
import { isTelescopicBody } from '@/domain/sky-map/visibility';
import type { ColorToken } from '@/theme/colors';
import { HERITAGE_LINE_HEIGHT_EM } from '@/theme/typography';

/** The family names of the paragraph builder’s typefaces. */
export type LabelFont = 'regular' | 'semibold' | 'heritage' | 'fallback';

export interface TextLine {
  text: string;
  font: LabelFont;
  fontSize: number;
  lineHeight: number;
  color: ColorToken;
}

export interface TextContext {
  t: TFunction;
  getObjectName: (object: SkyObject, language: Language) => string;
  language: Language;
  fontScale: number;
}

const LINE_STYLES = {
  star: { font: 'regular', fontSize: 11, color: 'mapStarLabel' },
  planet: { font: 'semibold', fontSize: 12, color: 'textPrimary' },
  constellation: { font: 'regular', fontSize: 11, color: 'mapLabel' },
  selected: { font: 'semibold', fontSize: 13, color: 'textPrimary' },
  cardinal: { font: 'semibold', fontSize: 12, color: 'textPrimary' },
  heritageCaption: { font: 'regular', fontSize: 11, color: 'heritage' },
  selectedHeritageCaption: { font: 'regular', fontSize: 12, color: 'heritageBright' },
  compactMansion: { font: 'heritage', fontSize: 13, color: 'heritage' },
  regularMansion: { font: 'heritage', fontSize: 19, color: 'heritage' },
  selectedMansion: { font: 'heritage', fontSize: 28, color: 'heritageBright' },
} satisfies Record<string, Pick<TextLine, 'font' | 'fontSize' | 'color'>>;

export function createTextLine(
  text: string,
  styleName: keyof typeof LINE_STYLES,
  { language, fontScale }: TextContext,
): TextLine {
  const { font, color, fontSize: latinFontSize } = LINE_STYLES[styleName];
  const isArabicScript = getScript(language) === 'arabic' || font === 'heritage';
  const fontSize = (isArabicScript ? latinFontSize + 1 : latinFontSize) * fontScale;
  return { text, font, color, fontSize, lineHeight: fontSize * (isArabicScript ? 1.4 : 1.25) };
}

function createMansionLines(label: MapLabel, index: number, context: TextContext): TextLine[] {
  const { rimName, clusterId } = getMansion(index);
  const captionStyle =
    label.emphasis === 'selected' ? 'selectedHeritageCaption' : 'heritageCaption';
  if (label.anchor === 'reticle' && clusterId) {
    return [createTextLine(context.t(`skyMap.clusters.${clusterId}`), captionStyle, context)];
  }

  const arabicLine = createTextLine(rimName, `${label.emphasis}Mansion`, context);
  if (label.emphasis === 'compact' || getScript(context.language) === 'arabic') return [arabicLine];
  const localName = context.getObjectName(label.object, context.language);
  // The full line height keeps Amiri's descenders off the name below.
  const lineHeight = arabicLine.fontSize * HERITAGE_LINE_HEIGHT_EM;
  return [{ ...arabicLine, lineHeight }, createTextLine(localName, captionStyle, context)];
}

/** Each line has one script and is centred by itself, so that no direction displaces another. */
export function createLabelLines(label: MapLabel, context: TextContext): TextLine[] {
  const { object, emphasis } = label;
  if (object.kind === 'mansion') return createMansionLines(label, object.index, context);
  const name = context.getObjectName(object, context.language);
  if (emphasis === 'selected') return [createTextLine(name, 'selected', context)];
  const isFaintBody = object.kind === 'planet' && isTelescopicBody(object.body);
  return [createTextLine(name, isFaintBody ? 'star' : object.kind, context)];
}
