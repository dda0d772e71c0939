import { createDeclaration, createFeedUpdate, createReport } from '../../../tests/feed-rows';
import { LANGUAGES } from '../language';
import { applyFeedUpdate, NO_FEED_ROWS } from './feed-merge';

const CACHED_ROWS = { declarations: [createDeclaration()], reports: [createReport()] };

describe('applyFeedUpdate', () => {
  it('keeps the rows that the update does not name', () => {
    expect(applyFeedUpdate(CACHED_ROWS, createFeedUpdate())).toEqual(CACHED_ROWS);
  });

  it('replaces the row that has the same id', () => {
    const declarations = [createDeclaration({ gregorianStart: '2027-02-09' })];

    expect(applyFeedUpdate(CACHED_ROWS, createFeedUpdate({ declarations })).declarations).toEqual(
      declarations,
    );
  });

  it('removes withdrawn rows of both kinds', () => {
    const update = createFeedUpdate({ deletedIds: ['sa-1448-09', 'om-2027-02-07', 'unknown'] });

    expect(applyFeedUpdate(CACHED_ROWS, update)).toEqual(NO_FEED_ROWS);
  });

  it('keeps a row that was withdrawn and published again', () => {
    const update = createFeedUpdate({ ...CACHED_ROWS, deletedIds: ['sa-1448-09'] });

    expect(applyFeedUpdate(CACHED_ROWS, update)).toEqual(CACHED_ROWS);
  });

  it.each([
    ['2027-05-01', 1, 1],
    ['2027-06-01', 1, 0],
    ['2028-02-08', 1, 0],
    ['2028-04-01', 0, 0],
  ])(
    'prunes by the server date %s to %i declarations and %i reports',
    (isoDate, declarationCount, reportCount) => {
      const rows = applyFeedUpdate(
        CACHED_ROWS,
        createFeedUpdate({ generatedAt: `${isoDate}T00:00:00.000Z` }),
      );

      expect([rows.declarations.length, rows.reports.length]).toEqual([
        declarationCount,
        reportCount,
      ]);
    },
  );

  describe('with 1,000 reports of the maximum size', () => {
    const note = Object.fromEntries(LANGUAGES.map((language) => [language, 'ه'.repeat(1000)]));
    const reports = Array.from({ length: 1000 }, (_, index) =>
      createReport({
        id: `report-${index}`,
        date: index < 999 ? '2027-01-09' : '2027-02-07',
        note,
      }),
    );
    const rows = applyFeedUpdate(NO_FEED_ROWS, createFeedUpdate({ reports }));

    it('stays below the 2 MB that Android can read', () => {
      expect(Buffer.byteLength(JSON.stringify(rows))).toBeLessThan(1_900_000);
    });

    it('keeps the latest evening', () => {
      expect(rows.reports).toContain(reports[999]);
    });
  });
});
