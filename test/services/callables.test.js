// Runs the real Functions SDK over a mocked fetch.
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { ERROR_REASONS } from '@swellback/domain';
import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { createCallables } from '../../services/callables.js';
import { awaitWithTimers } from '../support/store/harness.js';

let app;
let callables;
let fetchMock;

beforeEach(() => {
    jest.useFakeTimers();
    fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));
    app = initializeApp({ projectId: 'demo-callables' });
    callables = createCallables(getFunctions(app));
});

afterEach(async () => {
    await deleteApp(app);
    jest.useRealTimers();
    jest.restoreAllMocks();
});

const mockResponse = (status, body) =>
    fetchMock.mockResolvedValue({ status, json: async () => body });

test('a callable resolves to its result', async () => {
    mockResponse(200, { result: { places: [] } });
    expect(await callables.searchPlaces({ query: 'Peniche' })).toEqual({ places: [] });
});

test.each([
    [
        'a reason from the server',
        400,
        { status: 'FAILED_PRECONDITION', details: { reason: 'spot-limit' } },
        ERROR_REASONS.spotLimit,
    ],
    ['a server crash', 500, { status: 'INTERNAL' }, ERROR_REASONS.unreachable],
    [
        'a request sent without a token',
        401,
        { status: 'UNAUTHENTICATED', details: { reason: 'unauthenticated' } },
        ERROR_REASONS.unreachable,
    ],
])('%s with status %i rejects with the matching reason', async (_, status, error, reason) => {
    mockResponse(status, { error });
    await expect(callables.createSpot()).rejects.toMatchObject({ reason });
});

test('a lost connection is unreachable', async () => {
    await expect(callables.getForecast()).rejects.toMatchObject({
        reason: ERROR_REASONS.unreachable,
    });
});

test('an unanswered request is unreachable after its timeout', async () => {
    fetchMock.mockReturnValue(new Promise(() => {}));
    await expect(awaitWithTimers(callables.setPushToken(), 8_000)).rejects.toMatchObject({
        reason: ERROR_REASONS.unreachable,
    });
});
