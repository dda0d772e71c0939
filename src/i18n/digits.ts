import type { NumberingSystem } from './locale';

const DIGITS = { arabic: '٠١٢٣٤٥٦٧٨٩', persian: '۰۱۲۳۴۵۶۷۸۹' };
const ARABIC_DECIMAL_SEPARATOR = '٫';

/** A number, with the Latin letter before it when it belongs to a name such as M44 or HIP 677. */
const NUMBER_PATTERN = /([A-Za-z] ?)?\d+(\.\d+)?/g;

/** Rewrites the numbers in `text` in `numberingSystem`. Latin names keep their digits. */
export function convertDigits(text: string, numberingSystem: NumberingSystem): string {
  if (numberingSystem === 'latin') return text;
  const digits = DIGITS[numberingSystem];
  return text.replace(NUMBER_PATTERN, (match, latinPrefix) =>
    latinPrefix
      ? match
      : match
          .replace('.', ARABIC_DECIMAL_SEPARATOR)
          .replace(/\d/g, (digit) => digits[Number(digit)]!),
  );
}
