/** The clients run on axios and React Native's own XMLHttpRequest. Only the native module is mocked. */
import { DeviceEventEmitter } from 'react-native';

import { createDeclaration, createFeedUpdate, createReport } from '../../../tests/feed-rows';
import { createApiClients } from './api-clients';

const API_URL = 'https://samt.invalid/api';
const REQUEST_ID = 1;
const FEED = createFeedUpdate({ declarations: [createDeclaration()], reports: [createReport()] });
const CITY = {
  name: 'Fès',
  country: 'MA',
  lat: 34.03,
  lon: -5,
  timeZone: 'Africa/Casablanca',
  elevationM: 389,
};
const DIAGNOSTIC = {
  kind: 'duration',
  appVersion: '1.0.0',
  platform: 'ios',
  osVersion: '26.0',
  name: 'launch',
  durationMs: 420,
};

const mockRecordRequest = jest.fn(() => REQUEST_ID);
const mockAbortRequest = jest.fn();

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: (name, listener) =>
      jest.requireActual('react-native').DeviceEventEmitter.addListener(name, listener),
    abortRequest: (requestId) => mockAbortRequest(requestId),
    sendRequest: (method, _trackingName, url, headers, body, ...options) => {
      const [onCreate, withCredentials] = options.slice(3);
      onCreate(mockRecordRequest({ method, url, headers, body, withCredentials }));
    },
  },
}));

// axios selects its adapter when it is imported.
jest.mock('axios', () => {
  globalThis.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  return jest.requireActual('axios');
});

const { cityClient, diagnosticsClient, feedClient } = createApiClients(API_URL);
const getLastRequest = () => mockRecordRequest.mock.lastCall[0];

/** Answers the request behind `resultPromise`, and returns that promise. */
async function answerRequest(resultPromise, body, status = 200) {
  resultPromise.catch(() => undefined);
  await jest.advanceTimersByTimeAsync(0);
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, status, {}, API_URL]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [
    REQUEST_ID,
    typeof body === 'string' ? body : JSON.stringify(body),
  ]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, null, false]);
  return resultPromise;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('fetchFeed', () => {
  it('resolves to the rows, with their timestamps as dates', async () => {
    expect(await answerRequest(feedClient.fetchFeed(null), FEED)).toEqual(FEED);
  });

  it('sends no parameter, cookie or locale on the first request', async () => {
    await answerRequest(feedClient.fetchFeed(null), FEED);

    expect(getLastRequest()).toEqual({
      method: 'GET',
      url: `${API_URL}/feed`,
      headers: { accept: 'application/json, text/plain, */*', 'accept-language': '*' },
      body: null,
      withCredentials: false,
    });
  });

  it('sends the cursor as since', async () => {
    await answerRequest(feedClient.fetchFeed(FEED.generatedAt), FEED);

    expect(decodeURIComponent(getLastRequest().url)).toBe(
      `${API_URL}/feed?since=${FEED.generatedAt}`,
    );
  });

  it('accepts a field and a note language that a newer server adds', async () => {
    const reports = [createReport({ note: { ur: 'دھند' } })];

    const feed = await answerRequest(feedClient.fetchFeed(null), { ...FEED, reports, version: 2 });

    expect(feed).toEqual({ ...FEED, reports });
  });

  it.each([
    ['status 500', FEED, 500],
    ['malformed JSON', '{"declarations":[', 200],
    ["a captive portal's HTML", '<!doctype html><title>Sign in</title>', 200],
    ['an empty body', '', 200],
    [
      'a date that does not exist',
      { ...FEED, declarations: [createDeclaration({ gregorianStart: '2027-02-30' })] },
      200,
    ],
    ['a null timestamp', { ...FEED, reports: [createReport({ updatedAt: null })] }, 200],
  ])('rejects %s', async (_, body, status) => {
    await expect(answerRequest(feedClient.fetchFeed(null), body, status)).rejects.toBeDefined();
  });
});

describe('searchCities', () => {
  it('resolves to the cities', async () => {
    expect(await answerRequest(cityClient.searchCities('Fès'), [CITY])).toEqual([CITY]);
  });

  it('sends the query as its only parameter', async () => {
    await answerRequest(cityClient.searchCities('Fès&lat=1%'), []);

    expect(getLastRequest().url).toBe(`${API_URL}/cities?q=F%C3%A8s%26lat%3D1%25`);
  });

  it('finds nothing for a query that is too long for the server', async () => {
    expect(await cityClient.searchCities('a'.repeat(101))).toEqual([]);
  });

  it("rejects a captive portal's HTML", async () => {
    await expect(answerRequest(cityClient.searchCities('Fès'), '<html>')).rejects.toBeDefined();
  });
});

it('posts a diagnostic as JSON', async () => {
  await answerRequest(diagnosticsClient.sendDiagnostic(DIAGNOSTIC), '', 204);

  expect(getLastRequest()).toMatchObject({
    method: 'POST',
    url: `${API_URL}/diagnostics`,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(DIAGNOSTIC),
  });
});

it('aborts a request after 10 s', async () => {
  const handleRejection = jest.fn();
  feedClient.fetchFeed(null).catch(handleRejection);

  await jest.advanceTimersByTimeAsync(9999);
  expect(handleRejection).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleRejection).toHaveBeenCalled();
  expect(mockAbortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

it.each([undefined, ''])('rejects without a request when apiUrl is %j', async (apiUrl) => {
  await expect(createApiClients(apiUrl).feedClient.fetchFeed(null)).rejects.toThrow(
    'EXPO_PUBLIC_API_URL',
  );

  expect(mockRecordRequest).not.toHaveBeenCalled();
});
