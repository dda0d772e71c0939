import { describe, expect, it } from 'vitest';

import {
  DECLARATION,
  DECLARATION_HEADER,
  DECLARATION_LINE,
  parseLines,
  REPORT,
  REPORT_HEADER,
  REPORT_LINE,
} from '../../../tests/feed-fixtures.js';
import { parseFeedFile } from './parse-feed-file.js';

const CSV = `${DECLARATION_HEADER}\n${DECLARATION_LINE}\n`;

function parseValues(...lines: string[]) {
  return parseLines(...lines).rows.map(({ value }) => value);
}

describe('files as spreadsheets save them', () => {
  it.each([
    ['commas', CSV],
    ['a byte order mark', `\ufeff${CSV}`],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['CR', CSV.replaceAll('\n', '\r')],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['a sep= line', `sep=;\n${CSV.replaceAll(',', ';')}`],
    ['title rows', `Month starts by region,,,,,\n\n${CSV}`],
    ['blank rows', CSV.replaceAll('\n', '\n\n,,,,,\n')],
    ['empty trailing columns', CSV.replaceAll('\n', ',,\n')],
    ['quoted cells', CSV.replace(/[^,\n]+/g, '"$&"')],
    ['padded cells', CSV.replaceAll(',', '\u00a0, ')],
    ['upper case', CSV.toUpperCase()],
    ['lower case', CSV.toLowerCase()],
    [
      'spaced headers',
      `ID,Region,Hijri Month,hijri_year,Gregorian-Start,Status\n${DECLARATION_LINE}`,
    ],
    ['reordered columns', CSV.replace(/^(.+),(.+)$/gm, '$2,$1')],
    [
      'Arabic and Persian digits',
      CSV.replace(',9,1447,2026-02-18', ',٩,۱۴۴۷,١٨\u200f/٢\u200f/٢٠٢٦'),
    ],
    ['a thousands separator', CSV.replace(',1447,', ',"1,447",')],
    ['formatted integers', CSV.replace(',9,1447', ',09,1447.00')],
  ])('reads %s', (_name, csv) => {
    expect(parseValues(csv)).toEqual([DECLARATION]);
  });

  it('reads notes into a map without the empty ones', () => {
    expect(parseValues(`${REPORT_HEADER},Note FR`, `${REPORT_LINE},`)).toStrictEqual([REPORT]);
  });

  it('keeps the position of an empty cell between tabs', () => {
    const values = parseValues(
      REPORT_HEADER.replaceAll(',', '\t'),
      'a\tSA\t2026-02-17\tnot_seen\t\tغائم',
    );

    expect(values[0]).toHaveProperty('note', { ar: 'غائم' });
  });

  it('reads a result that is typed with a space', () => {
    expect(parseValues(REPORT_HEADER, 'a,SA,2026-02-17,Not seen')).toMatchObject([
      { result: 'not_seen' },
    ]);
  });

  it('lists the columns that it ignores', () => {
    const file = parseLines(
      `${REPORT_HEADER},updatedAt,note_de`,
      `${REPORT_LINE},2020-01-01,Gesehen`,
    );

    expect(file).toEqual({
      kind: 'reports',
      rows: [{ rowNumber: 2, value: REPORT }],
      ignoredColumns: ['updatedAt', 'note_de'],
    });
  });
});

describe('errors', () => {
  it.each([
    [',SA,9,1447,2026-02-18,declared', 'id: must be 1 to 64'],
    ['a,Saudi Arabia,9,1447,2026-02-18,declared', 'region: must be a two-letter'],
    ['a,XY,9,1447,2026-02-18,declared', 'region: must be an assigned'],
    ['a,UK,9,1447,2026-02-18,declared', 'region: must be an assigned'],
    [
      'a,SA,13,1447,2026-02-18,declared',
      'hijriMonth: must be an integer from 1 to 12, received "13"',
    ],
    ['a,SA,Ramadan,1447,2026-02-18,declared', 'hijriMonth: must be an integer from 1 to 12'],
    ['a,SA,9,2026,2026-02-18,declared', 'hijriYear: must be an integer from 1300 to 1600'],
    [
      'a,SA,9,1447,2026-02-30,declared',
      'gregorianStart: must be a valid date in the form YYYY-MM-DD',
    ],
    [
      'a,SA,9,1447,01/02/2027,declared',
      'gregorianStart: is ambiguous and must be written as 2027-02-01 or 2027-01-02, received "01/02/2027"',
    ],
    ['a,SA,9,1447,2026-02-18,official', 'status: must be one of declared, expected'],
    ['a,SA,9,1447,2026-02-18', 'status: must be one of declared, expected, received ""'],
  ])('names the row and field of the declaration %s', (line, expectedMessage) => {
    expect(() => parseLines(DECLARATION_HEADER, line)).toThrow(`Row 2, ${expectedMessage}`);
  });

  it.each([
    ['a Hijri date', 'a,SA,1447-08-29,not_seen', 'date: must be a Gregorian date'],
    ['an unknown result', 'a,SA,2026-02-17,seen', 'result: must be one of seen_naked'],
    [
      'a long note',
      `a,SA,2026-02-17,not_seen,${'x'.repeat(1001)}`,
      'note_en: must be at most 1000',
    ],
    [
      'an unquoted comma',
      'a,SA,2026-02-17,not_seen,Dust, haze,غبار',
      'column 7: "غبار" has no header',
    ],
    ['an unclosed quote', 'a,SA,2026-02-17,not_seen,"Dust', 'column 5: a quoted cell must end'],
  ])('names the row and field of a report with %s', (_name, line, expectedMessage) => {
    expect(() => parseLines(REPORT_HEADER, line)).toThrow(`Row 2, ${expectedMessage}`);
  });

  it('lists every error, with the row numbers that a spreadsheet shows', () => {
    const lines = [
      'Sightings',
      REPORT_HEADER,
      'a,SA,2026-02-17,not_seen,"Two\nlines"',
      '',
      'b,SA,soon,not_seen',
      'c,SA,2026-02-17,maybe',
    ];

    expect(() => parseLines(...lines)).toThrow(/^Row 5, date: .+\nRow 6, result: .+\nErrors: 2\./);
  });

  it.each([
    ['id,region,hijriMonth,hijriYear,status', 'Row 1, gregorianStart: the column is missing'],
    ['id,region,date', 'Row 1, result: the column is missing'],
    [`${REPORT_HEADER},NOTE_EN`, 'Row 1, note_en: the column appears more than once'],
    [DECLARATION_LINE, 'Found no header row'],
    ['', 'Found no header row'],
  ])('rejects the header "%s"', (header, expectedMessage) => {
    expect(() => parseLines(header)).toThrow(expectedMessage);
  });

  it.each(['latin1', 'utf16le'] as const)('asks for UTF-8 when the file is %s', (encoding) => {
    const content = Buffer.from(`${REPORT_HEADER}\na,MA,2026-02-17,not_seen,Fès`, encoding);

    expect(() => parseFeedFile(content)).toThrow('Save it as "CSV UTF-8"');
  });
});
