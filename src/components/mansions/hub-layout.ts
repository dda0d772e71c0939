/** The lines of text in the wheel's hub, in wheel units. They keep clear of the Sun and the Moon. */

export interface HubLine {
  /** The vertical centre, below the wheel's centre. */
  y: number;
  fontSize: number;
}

interface HubTexts {
  nameArabic: string;
  /** Null where the interface is in Arabic script, whose readers need the name only once. */
  name: string | null;
  duration: string;
}

interface HubLayout {
  nameArabic: HubLine;
  name: HubLine | null;
  caption: HubLine;
  duration: HubLine;
}

/** The mean advance width of IBM Plex Sans in these names and durations, in all three scripts. */
const CHARACTER_WIDTH_EM = 0.5;

function fitFontSize(text: string, width: number, maxFontSize: number): number {
  return Math.min(maxFontSize, width / (text.length * CHARACTER_WIDTH_EM));
}

/** In Amiri, the bowl of these final letters hangs about 0.6 em below the baseline. */
export function hasDeepDescender(nameArabic: string): boolean {
  return /[حعغ]( |$)/.test(nameArabic);
}

/** Shrinks and raises a name whose descender would touch the next line. */
function fitDescender(nameArabic: string, line: HubLine): HubLine {
  if (!hasDeepDescender(nameArabic)) return line;
  return { y: line.y - 0.12 * line.fontSize, fontSize: 0.92 * line.fontSize };
}

export function layOutHub({ nameArabic, name, duration }: HubTexts): HubLayout {
  const isOneWord = !nameArabic.includes(' ');
  if (name === null) {
    return {
      nameArabic: fitDescender(
        nameArabic,
        isOneWord ? { y: -19, fontSize: 47 } : { y: -16, fontSize: 33 },
      ),
      name: null,
      caption: { y: 25, fontSize: 13 },
      duration: { y: 44, fontSize: fitFontSize(duration, 106, 16) },
    };
  }
  return {
    nameArabic: fitDescender(
      nameArabic,
      isOneWord ? { y: -33, fontSize: 41 } : { y: -25, fontSize: 29 },
    ),
    name: { y: 8, fontSize: fitFontSize(name, 136, 18) },
    caption: { y: 32, fontSize: 12 },
    duration: { y: 50, fontSize: fitFontSize(duration, 100, 16) },
  };
}
