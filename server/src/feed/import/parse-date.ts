const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** Spreadsheets append it to a date cell that has a date-time format. */
const MIDNIGHT_SUFFIX = /[t ](0?0:00(:00(\.0+)?)?z?|12:00(:00)? am)$/;

const YEAR_FIRST = /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/;
const DAY_FIRST = /^(?<day>\d\d?)[-/. ](?<month>\d\d?|[a-z]{3,})[-/., ]+(?<year>\d{4})$/;
const MONTH_FIRST = /^(?<month>\d\d?|[a-z]{3,})[-/. ]+(?<day>\d\d?)[-/., ]+(?<year>\d{4})$/;

function toIsoDate({ year, month, day }: Record<string, string>): string | null {
  const monthIndex = /\d/.test(month!)
    ? Number(month) - 1
    : MONTH_NAMES.findIndex((name) => name.startsWith(month!));
  const date = new Date(Date.UTC(Number(year), monthIndex, Number(day)));
  const isValid = date.getUTCFullYear() === Number(year) && date.getUTCMonth() === monthIndex;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

/** Lists the ISO dates that `text` can denote: none if invalid, two if ambiguous (01/02/2027). */
export function listDateCandidates(text: string): string[] {
  const dateText = text.toLowerCase().replace(MIDNIGHT_SUFFIX, '');
  const candidates = [YEAR_FIRST, DAY_FIRST, MONTH_FIRST].flatMap((pattern) => {
    const parts = pattern.exec(dateText)?.groups;
    return (parts && toIsoDate(parts)) ?? [];
  });
  return [...new Set(candidates)];
}
