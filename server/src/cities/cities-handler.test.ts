import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { beforeAll, describe, expect, it } from 'vitest';

import { useTestDatabase } from '../../tests/test-database.js';
import { startTestServer } from '../../tests/test-server.js';
import { citySchema } from '../api/schemas.js';
import { cities } from '../db/schema.js';
import { createCitySearch } from './city-search.js';
import { readGazetteer } from './gazetteer.js';
import { replaceCities } from './replace-cities.js';

const { database, databaseUrl } = useTestDatabase();

beforeAll(async () => replaceCities(database, await readGazetteer()));

async function searchCities(query: string) {
  const { client } = await startTestServer(databaseUrl);
  const response = await client.get('/cities').query({ q: query }).expect(200);
  return citySchema.strict().array().parse(response.body);
}

async function searchLabels(query: string) {
  return (await searchCities(query)).map(({ name, country }) => `${name} ${country}`);
}

it('returns the position, time zone and elevation of a city', async () => {
  expect((await searchCities('Cairo'))[0]).toEqual({
    name: 'Cairo',
    country: 'EG',
    lat: 30.06263,
    lon: 31.24967,
    timeZone: 'Africa/Cairo',
    elevationM: 23,
  });
});

it.each([
  ['القاهرة', 'القاهرة', 'EG'],
  ['قاهرة', 'القاهرة', 'EG'],
  ['القاه', 'القاهرة', 'EG'],
  ['مكه', 'مكة', 'SA'],
  ['مکه', 'مکه', 'SA'],
  ['الاسكندرية', 'الإسكندرية', 'EG'],
  ['تهران', 'تهران', 'IR'],
  ['اصفهان', 'اصفهان', 'IR'],
  ['ירושלים', 'ירושלים', 'IL'],
  ['استانبول', 'استانبول', 'TR'],
  ['איסטנבול', 'איסטנבול', 'TR'],
  ['Mecca', 'Mecca', 'SA'],
  ['istanbul', 'Istanbul', 'TR'],
  [' İSTANBUL ', 'Istanbul', 'TR'],
  ['Fès', 'Fès', 'MA'],
  ['fes', 'Fès', 'MA'],
  ['Le Caire', 'Cairo', 'EG'],
  ['Al-Riyadh', 'Riyadh', 'SA'],
  ['Tanta', 'Tanta', 'EG'],
  ['sanliurfa', 'Şanlıurfa', 'TR'],
  ['El Jadida', 'El Jadida', 'MA'],
  ['Frankfurt Oder', 'Frankfurt (Oder)', 'DE'],
])('ranks first for %s the city %s in %s', async (query, name, country) => {
  expect((await searchCities(query))[0]).toMatchObject({ name, country });
});

describe('ranking', () => {
  it('puts an exact match before a prefix match with more inhabitants', async () => {
    const labels = await searchLabels('Bam');

    expect(labels[0]).toBe('Bam IR');
    expect(labels).toContain('Bamako ML');
  });

  it('orders exact matches by population', async () => {
    expect((await searchLabels('Tripoli')).slice(0, 2)).toEqual(['Tripoli LY', 'Tripoli LB']);
  });

  it('returns at most 20 cities, each once', async () => {
    const labels = await searchLabels('ma');

    expect(labels).toHaveLength(20);
    expect(new Set(labels).size).toBe(20);
  });
});

describe('input', () => {
  it.each(['%', 'Cair%', '_airo', '"Cairo', "'", "' or 1=1 --", '\\', '\0'])(
    'treats %j as plain text',
    async (query) => {
      expect(await searchCities(query)).toEqual([]);
    },
  );

  it('finds a name that contains a quote', async () => {
    expect((await searchLabels("N'Djamena"))[0]).toBe("N'Djamena TD");
  });

  it.each(['', 'q=', 'q=%20', 'q=a&q=b', `q=${'a'.repeat(101)}`])(
    'rejects "%s" and names the parameter',
    async (queryString) => {
      const { client } = await startTestServer(databaseUrl);

      await client.get(`/cities?${queryString}`).expect(400, {
        error: { message: 'q: must be given once, with 1 to 100 characters', parameter: 'q' },
      });
    },
  );
});

it('compresses a long response', async () => {
  const { client } = await startTestServer(databaseUrl);

  await client.get('/cities?q=ma').expect('Content-Encoding', 'gzip');
});

it.each(['q=Cairo', 'q=%25', 'q=a&q=b'])(
  'forbids every cache to store the response to %s',
  async (queryString) => {
    const { client } = await startTestServer(databaseUrl);

    await client.get(`/cities?${queryString}`).expect('Cache-Control', 'no-store');
  },
);

it('searches through indexes only', async () => {
  const queries: { text: string; values: unknown[] }[] = [];
  const logger = { logQuery: (text: string, values: unknown[]) => queries.push({ text, values }) };
  await createCitySearch(drizzle(database.$client, { logger }))('cai');

  const { rows } = await database.$client.query(`explain ${queries[0]!.text}`, queries[0]!.values);

  expect(JSON.stringify(rows)).toContain('Index Cond: ((search_key >=');
  expect(JSON.stringify(rows)).not.toContain('Seq Scan');
});

describe('gazetteer', () => {
  it('has about 30,000 cities', async () => {
    expect(await database.$count(cities)).toBe(30_585);
  });

  it.each(['Pasragad Branch', 'ביזנטיון'])('omits the wrong name %s', async (query) => {
    expect(await searchCities(query)).toEqual([]);
  });

  it('omits airport codes, such as MEC for Manta', async () => {
    expect(await searchLabels('mec')).not.toContain('Manta EC');
  });

  it('has only elevations that the app accepts', async () => {
    expect(await database.$count(cities, sql`elevation_m not between -500 and 9000`)).toBe(0);
  });
});
