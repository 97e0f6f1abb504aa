import { setImmediate as waitForEventLoop } from 'node:timers/promises';
import { jest } from '@jest/globals';
import times from 'lodash/times.js';
import { createOpenMeteoClient } from '../../../../functions/forecast/openMeteo/client.js';

const REQUEST = { host: 'api.open-meteo.com', path: '/v1/forecast', parameters: { latitude: 1 } };

function createClient(respond, apiKey) {
    const fetch = jest.fn(async () => respond());
    return { fetch, ...createOpenMeteoClient({ fetch, apiKey, retryDelayMs: 0 }) };
}

test.each([
    [
        'a network error',
        3,
        () => Promise.reject(new TypeError('fetch failed')),
        /unreachable: fetch failed/,
    ],
    ['HTTP 502', 3, () => new Response('<html>', { status: 502 }), /HTTP 502/],
    ['invalid JSON', 3, () => new Response('{"hourly":'), /invalid JSON/],
    [
        'HTTP 400',
        1,
        () => Response.json({ reason: 'Invalid value' }, { status: 400 }),
        /Invalid value/,
    ],
    ['HTTP 429', 1, () => new Response('', { status: 429 }), /HTTP 429/],
])('%s fails after %d attempts', async (_, expectedCount, respond, expectedMessage) => {
    const { fetch, fetchJson } = createClient(respond);
    await expect(fetchJson(REQUEST)).rejects.toThrow(expectedMessage);
    expect(fetch).toHaveBeenCalledTimes(expectedCount);
});

test('a retry recovers from a transient failure', async () => {
    const { fetch, fetchJson } = createClient(() => Response.json({ latitude: 1 }));
    fetch.mockResolvedValueOnce(new Response('', { status: 500 }));
    expect(await fetchJson(REQUEST)).toEqual({ latitude: 1 });
});

test.each([
    [undefined, 'https://api.open-meteo.com/v1/forecast?latitude=1', {}],
    [
        'key-1',
        'https://customer-api.open-meteo.com/v1/forecast?latitude=1',
        { 'X-Api-Key': 'key-1' },
    ],
])('apiKey %s requests %s', async (apiKey, expectedUrl, headers) => {
    const { fetch, fetchJson } = createClient(() => Response.json({}), apiKey);
    await fetchJson(REQUEST);
    expect(fetch).toHaveBeenCalledWith(expectedUrl, { headers, signal: expect.anything() });
});

test('at most five requests run concurrently', async () => {
    let resolveBarrier;
    const barrier = new Promise((resolve) => (resolveBarrier = resolve));
    const { fetch, fetchJson } = createClient(() => barrier.then(() => Response.json({})));
    const requests = times(8, () => fetchJson(REQUEST));
    await waitForEventLoop();
    expect(fetch).toHaveBeenCalledTimes(5);
    resolveBarrier();
    expect(await Promise.all(requests)).toHaveLength(8);
});
