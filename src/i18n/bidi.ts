import type { Direction } from '@/domain/language';

const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };
const ISOLATE_STARTS = { ltr: '\u2066', rtl: '\u2067' };
const ISOLATE_END = '\u2069';

/** The first letter of a text; the group captures it when it is Hebrew or Arabic. */
const LETTER_PATTERN = /[A-Za-z\u00C0-\u04FF]|([\u05D0-\u05EA\u0621-\u064A\u0671-\u06D3])/;

function detectDirection(text: string): Direction | null {
  const match = LETTER_PATTERN.exec(text);
  if (!match) return null;
  return match[1] ? 'rtl' : 'ltr';
}

/**
 * Keeps `text` in its own order inside a sentence that runs the other way. Text without letters,
 * such as a signed number or an angle, runs left to right.
 */
export function isolateText(text: string, sentenceDirection: Direction): string {
  const direction = detectDirection(text) ?? 'ltr';
  return direction === sentenceDirection
    ? text
    : `${ISOLATE_STARTS[direction]}${text}${ISOLATE_END}`;
}

/** Android lays a sentence out by its first letter, which may belong to a name in another script. */
export function markBaseDirection(sentence: string, direction: Direction): string {
  const detectedDirection = detectDirection(sentence) ?? direction;
  return detectedDirection === direction ? sentence : `${DIRECTION_MARKS[direction]}${sentence}`;
}
