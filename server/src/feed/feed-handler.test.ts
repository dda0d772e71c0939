import { describe, expect, it } from 'vitest';

import {
  DECLARATION,
  DECLARATION_LINE,
  importDeclarations,
  importReports,
  REPORT,
  REPORT_LINE,
} from '../../tests/feed-fixtures.js';
import { lockTable, useTestDatabase, waitForBlockedQuery } from '../../tests/test-database.js';
import { startTestServer } from '../../tests/test-server.js';
import { declarations, feedDeletions, feedState, sightingReports } from '../db/schema.js';
import { deleteFeedRow } from './delete-feed-row.js';
import { advanceGeneratedAt, runFeedTransaction } from './feed-transaction.js';

const { database, databaseUrl } = useTestDatabase();

const NO_CHANGES = { declarations: [], reports: [], deletedIds: [] };

describe('content', () => {
  it('is empty, with the Unix epoch as its cursor, before the first import', async () => {
    const { fetchFeed } = await startTestServer(databaseUrl);

    expect(await fetchFeed()).toEqual({ ...NO_CHANGES, generatedAt: '1970-01-01T00:00:00.000Z' });
  });

  it('has every current row, and the time of the latest change, without since', async () => {
    const { client } = await startTestServer(databaseUrl);
    await importDeclarations(database, DECLARATION_LINE, 'eg,EG,9,1447,2026-02-19,declared');
    await deleteFeedRow(database, 'eg');
    await importReports(database, REPORT_LINE);

    const { body } = await client.get('/feed');

    expect(body).toEqual({
      declarations: [{ ...DECLARATION, updatedAt: expect.any(String) }],
      reports: [{ ...REPORT, updatedAt: body.generatedAt }],
      deletedIds: [],
      generatedAt: expect.any(String),
    });
  });

  it('has no row and the same cursor while nothing changes', async () => {
    const { fetchFeed } = await startTestServer(databaseUrl);
    await importDeclarations(database, DECLARATION_LINE);
    const { generatedAt } = await fetchFeed();

    expect(await fetchFeed(generatedAt)).toEqual({ ...NO_CHANGES, generatedAt });
  });

  it('lists withdrawn rows of both kinds in deletedIds, once', async () => {
    const { fetchFeed } = await startTestServer(databaseUrl);
    await importDeclarations(database, DECLARATION_LINE);
    await importReports(database, REPORT_LINE);
    const { generatedAt } = await fetchFeed();
    await deleteFeedRow(database, DECLARATION.id);
    await deleteFeedRow(database, REPORT.id);

    const feed = await fetchFeed(generatedAt);

    expect(feed).toMatchObject({ ...NO_CHANGES, deletedIds: [DECLARATION.id, REPORT.id] });
    expect(await fetchFeed(feed.generatedAt)).toMatchObject(NO_CHANGES);
  });

  it('drops an id from deletedIds when its row is published again', async () => {
    const { fetchFeed } = await startTestServer(databaseUrl);
    await importDeclarations(database, DECLARATION_LINE);
    const { generatedAt } = await fetchFeed();
    await deleteFeedRow(database, DECLARATION.id);
    await importDeclarations(database, DECLARATION_LINE);

    expect(await fetchFeed(generatedAt)).toMatchObject({
      declarations: [DECLARATION],
      deletedIds: [],
    });
  });

  it('is the same on two instances directly after a change', async () => {
    const first = await startTestServer(databaseUrl);
    const second = await startTestServer(databaseUrl);
    await first.fetchFeed();
    await importDeclarations(database, DECLARATION_LINE);

    const response = await second.client.get('/feed');

    expect(response.body.declarations).toMatchObject([DECLARATION]);
    await first.client
      .get('/feed')
      .expect(200, response.body)
      .expect('ETag', response.headers.etag!);
  });
});

describe('cursor', () => {
  it.each([
    ['sighting_reports', sightingReports],
    ['feed_deletions', feedDeletions],
  ])('delivers a change that commits while the request reads %s', async (_name, table) => {
    const { fetchFeed } = await startTestServer(databaseUrl);
    const { transaction, commit } = await lockTable(databaseUrl, table);
    const pendingFeed = fetchFeed('2020-01-01');
    await waitForBlockedQuery(database);
    const updatedAt = await advanceGeneratedAt(transaction);
    await transaction.insert(declarations).values({ ...DECLARATION, updatedAt });
    await commit();

    const firstFeed = await pendingFeed;
    const secondFeed = await fetchFeed(firstFeed.generatedAt);

    expect(firstFeed.declarations).toEqual([]);
    expect(secondFeed.declarations).toMatchObject([DECLARATION]);
  });

  it('delivers a change that is stamped before the request and commits after it', async () => {
    const { fetchFeed } = await startTestServer(databaseUrl);

    const { generatedAt, laterImport } = await runFeedTransaction(database, async (transaction) => {
      const updatedAt = await advanceGeneratedAt(transaction);
      await transaction.insert(declarations).values({ ...DECLARATION, updatedAt });
      const laterImport = importReports(database, REPORT_LINE);
      await waitForBlockedQuery(database);
      return { ...(await fetchFeed()), laterImport };
    });
    await laterImport;

    expect(await fetchFeed(generatedAt)).toMatchObject({
      declarations: [DECLARATION],
      reports: [REPORT],
    });
  });

  it('delivers a change made after the clock is set back', async () => {
    const { fetchFeed } = await startTestServer(databaseUrl);
    await database.insert(feedState).values({ generatedAt: new Date('2999-01-01T00:00:00Z') });
    await importDeclarations(database, DECLARATION_LINE);

    expect(await fetchFeed('2999-01-01T00:00:00Z')).toMatchObject({
      declarations: [DECLARATION],
      generatedAt: '2999-01-01T00:00:00.001Z',
    });
  });

  it('delivers each of many concurrent imports exactly once', async () => {
    const { fetchFeed } = await startTestServer(databaseUrl);
    const expectedIds = Array.from({ length: 24 }, (_, index) => `report-${index + 10}`);
    let isImporting = true;
    const imports = Promise.all(
      expectedIds.map((id) => importReports(database, `${id},SA,2026-02-17,not_seen`)),
    ).finally(() => (isImporting = false));

    const receivedIds: string[] = [];
    let cursor: string | undefined;
    async function fetchChanges() {
      const { reports, generatedAt } = await fetchFeed(cursor);
      receivedIds.push(...reports.map(({ id }) => id));
      cursor = generatedAt;
    }
    while (isImporting) await fetchChanges();
    await imports;
    await fetchChanges();

    expect(receivedIds.sort()).toEqual(expectedIds);
  });
});

describe('since', () => {
  it.each([
    ['2026-02-16', 1],
    ['2026-02-17', 0],
    ['2026-02-16T17:59:59.999Z', 1],
    ['2026-02-16T18:00:00Z', 0],
    ['2026-02-16T20:59:00+03:00', 1],
    ['0000-01-01', 1],
    ['9999-12-31T23:59:59-12:00', 0],
  ])('%s selects %i rows changed at 18:00 UTC on 2026-02-16', async (since, expectedCount) => {
    const { fetchFeed } = await startTestServer(databaseUrl);
    const updatedAt = new Date('2026-02-16T18:00:00Z');
    await database.insert(feedState).values({ generatedAt: updatedAt });
    await database.insert(declarations).values({ ...DECLARATION, updatedAt });

    expect((await fetchFeed(since)).declarations).toHaveLength(expectedCount);
  });

  it.each([
    'yesterday',
    '2026-02-30',
    '2026-02-16T18:00:00',
    '1771264800',
    '2026-01-01&since=2026-01-02',
    '%00',
  ])('rejects %s and names the parameter', async (since) => {
    const { client } = await startTestServer(databaseUrl);

    const { body } = await client.get(`/feed?since=${since}`).expect(400);

    expect(body.error).toEqual({
      parameter: 'since',
      message: expect.stringContaining('since: must be an ISO 8601'),
    });
  });

  it('counts as omitted when it is empty', async () => {
    const { fetchFeed } = await startTestServer(databaseUrl);
    await importDeclarations(database, DECLARATION_LINE);

    expect((await fetchFeed('')).declarations).toMatchObject([DECLARATION]);
  });
});

describe('transfer', () => {
  it.each([
    ['gzip, deflate, br', 'gzip'],
    ['identity', undefined],
  ])('answers Accept-Encoding "%s" with the encoding %s', async (accepted, expectedEncoding) => {
    const { client } = await startTestServer(databaseUrl);
    await importReports(database, REPORT_LINE);

    const { headers, body } = await client.get('/feed').set('Accept-Encoding', accepted);

    expect(headers['content-encoding']).toBe(expectedEncoding);
    expect(headers.vary).toContain('Accept-Encoding');
    expect(body.reports).toMatchObject([REPORT]);
  });

  it('is cacheable, and answers 304 until the feed changes', async () => {
    const { client } = await startTestServer(databaseUrl);
    const { headers } = await client
      .get('/feed')
      .expect('Cache-Control', 'public, max-age=0, s-maxage=60');

    await client.get('/feed').set('If-None-Match', headers.etag!).expect(304);
    await importReports(database, REPORT_LINE);
    await client.get('/feed').set('If-None-Match', headers.etag!).expect(200);
  });
});
