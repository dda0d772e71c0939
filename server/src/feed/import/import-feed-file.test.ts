import { describe, expect, it } from 'vitest';

import {
  DECLARATION,
  DECLARATION_LINE,
  importDeclarations,
  importReports,
  REPORT_LINE,
} from '../../../tests/feed-fixtures.js';
import { useTestDatabase } from '../../../tests/test-database.js';
import { readFeed } from '../read-feed.js';

const { database } = useTestDatabase();

const ONE_ADDED = { addedCount: 1, updatedCount: 0, unchangedCount: 0 };

it('changes nothing when a file is imported again', async () => {
  await importDeclarations(database, DECLARATION_LINE);
  await importReports(database, REPORT_LINE);
  const expectedFeed = await readFeed(database, null);

  expect(await importDeclarations(database, DECLARATION_LINE)).toMatchObject({ unchangedCount: 1 });
  expect(await importReports(database, REPORT_LINE)).toMatchObject({ unchangedCount: 1 });
  expect(await readFeed(database, null)).toEqual(expectedFeed);
});

it('publishes only the rows that changed', async () => {
  const unchangedLine = 'eg,EG,9,1447,2026-02-19,expected';
  await importDeclarations(database, 'sa-1447-09,SA,9,1447,2026-02-19,expected', unchangedLine);
  const { generatedAt } = await readFeed(database, null);

  const summary = await importDeclarations(database, DECLARATION_LINE, unchangedLine);

  expect(summary).toEqual({ addedCount: 0, updatedCount: 1, unchangedCount: 1 });
  expect((await readFeed(database, new Date(generatedAt))).declarations).toMatchObject([
    DECLARATION,
  ]);
});

it('removes a note whose cell is emptied', async () => {
  await importReports(database, REPORT_LINE);
  await importReports(database, 'sa-report,SA,2026-02-17,seen_naked,"Seen, briefly",');

  expect((await readFeed(database, null)).reports[0]?.note).toEqual({ en: 'Seen, briefly' });
});

it('publishes no row when one is refused', async () => {
  const expectedFeed = await readFeed(database, null);

  await expect(
    importDeclarations(database, DECLARATION_LINE, 'eg,EG,9,1447,2026-03-19,declared'),
  ).rejects.toThrow('Row 3, gregorianStart');

  expect(await readFeed(database, null)).toEqual(expectedFeed);
});

describe('ids', () => {
  it('refuses an id that the file repeats', async () => {
    await expect(importReports(database, REPORT_LINE, REPORT_LINE)).rejects.toThrow(
      'Row 3, id: "sa-report" is already in row 2',
    );
  });

  it('refuses a report with the id of a declaration', async () => {
    await importDeclarations(database, DECLARATION_LINE);

    await expect(importReports(database, 'sa-1447-09,SA,2026-02-17,not_seen')).rejects.toThrow(
      'Row 2, id: "sa-1447-09" is already in the stored declarations',
    );
  });
});

describe('distance from the tabular start of Ramadan 1447, 2026-02-18', () => {
  it.each(['2026-02-15', '2026-02-21'])('accepts %s', async (date) => {
    expect(await importDeclarations(database, `a,SA,9,1447,${date},declared`)).toEqual(ONE_ADDED);
  });

  it.each(['2026-02-14,declared', '2026-02-22,declared', '2027-02-18,expected'])(
    'refuses %s',
    async (cells) => {
      await expect(importDeclarations(database, `a,SA,9,1447,${cells}`)).rejects.toThrow(
        'Row 2, gregorianStart: must be within 3 days of 2026-02-18',
      );
    },
  );
});

describe('a second row for a region and month', () => {
  const duplicateLine = 'other,SA,9,1447,2026-02-19,expected';

  it('is refused within a file', async () => {
    await expect(importDeclarations(database, DECLARATION_LINE, duplicateLine)).rejects.toThrow(
      'Row 3, hijriMonth: SA 1447-09 is already in row 2',
    );
  });

  it('is refused when the first is stored', async () => {
    await importDeclarations(database, DECLARATION_LINE);

    await expect(importDeclarations(database, duplicateLine)).rejects.toThrow(
      'Row 2, hijriMonth: SA 1447-09 is already in the stored declaration "sa-1447-09"',
    );
  });

  it('does not arise when two stored rows exchange regions', async () => {
    await importDeclarations(
      database,
      'a,SA,9,1447,2026-02-19,declared',
      'b,EG,9,1447,2026-02-18,declared',
    );

    const summary = await importDeclarations(
      database,
      'a,EG,9,1447,2026-02-19,declared',
      'b,SA,9,1447,2026-02-18,declared',
    );

    expect(summary.updatedCount).toBe(2);
  });
});

describe('month lengths, with Ramadan 1447 declared for 2026-02-18 in SA', () => {
  it.each([
    ['29 days', 'a,SA,10,1447,2026-03-19,declared'],
    ['30 days', 'a,SA,10,1447,2026-03-20,declared'],
    ['58 days for two months', 'a,SA,11,1447,2026-04-17,declared'],
    ['120 days for four months, into the next year', 'a,SA,1,1448,2026-06-18,declared'],
    ['31 days to an expected start', 'a,SA,10,1447,2026-03-21,expected'],
    ['31 days to the start of another region', 'a,EG,10,1447,2026-03-21,declared'],
  ])('accepts %s', async (_name, line) => {
    await importDeclarations(database, DECLARATION_LINE);

    expect(await importDeclarations(database, line)).toEqual(ONE_ADDED);
  });

  it.each([
    ['28 days', 'a,SA,10,1447,2026-03-18,declared', '29 to 30 days after'],
    ['31 days', 'a,SA,10,1447,2026-03-21,declared', '29 to 30 days after'],
    ['61 days for two months', 'a,SA,11,1447,2026-04-20,declared', '58 to 60 days after'],
    ['121 days for four months', 'a,SA,1,1448,2026-06-19,declared', '116 to 120 days after'],
    ['28 days for the month before', 'a,SA,8,1447,2026-01-21,declared', '29 to 30 days before'],
  ])('refuses %s', async (_name, line, expectedRange) => {
    await importDeclarations(database, DECLARATION_LINE);

    await expect(importDeclarations(database, line)).rejects.toThrow(
      `Row 2, gregorianStart: must be ${expectedRange} 2026-02-18, the start of SA 1447-09 in the stored declaration "sa-1447-09"`,
    );
  });

  it('refuses 31 days between two unordered rows of a file', async () => {
    await expect(
      importDeclarations(database, 'a,SA,10,1447,2026-03-21,declared', DECLARATION_LINE),
    ).rejects.toThrow(/Row 2, gregorianStart: .+ in row 3/);
  });

  it('accepts a file that corrects two adjacent stored starts together', async () => {
    await importDeclarations(database, DECLARATION_LINE, 'a,SA,10,1447,2026-03-19,declared');

    const summary = await importDeclarations(
      database,
      'sa-1447-09,SA,9,1447,2026-02-20,declared',
      'a,SA,10,1447,2026-03-21,declared',
    );

    expect(summary.updatedCount).toBe(2);
  });

  it('accepts only one of two concurrent imports that conflict', async () => {
    const results = await Promise.allSettled([
      importDeclarations(database, DECLARATION_LINE),
      importDeclarations(database, 'a,SA,10,1447,2026-03-21,declared'),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});
