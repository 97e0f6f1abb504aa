import { describe, expect, jest, test } from '@jest/globals';
import {
    ERROR_REASONS,
    formatIsoTime,
    HOUR_MS,
    MINUTE_MS,
    validateSessionInput,
} from '@swellback/domain';
import range from 'lodash/range.js';
import { buildSnapshot } from '../support/fixtures.js';
import { buildSessionDocuments } from '../support/serverDocuments.js';
import { waitForDelay } from '../support/store/fakeDevice.js';
import {
    advanceTime,
    awaitWithTimers,
    createFailingHook,
    createSession,
    editSession,
    getSession,
    SESSION_VALUES,
    setUpStore,
} from '../support/store/harness.js';

let server;
let device;
setUpStore((context) => ({ server, device } = context));

const TODAY_START_AT = '2026-01-13T05:00:00.000Z';

/** Adds one pending session per month, from January 2024 on, as another device would. */
function addPendingMonths(monthCount) {
    const overridesList = range(monthCount).map((monthIndex) => ({
        id: `month-${monthIndex}`,
        startAt: formatIsoTime(Date.UTC(2024, monthIndex, 10)),
        snapshot: null,
        snapshotState: 'pending',
    }));
    server.writeDocuments(buildSessionDocuments(overridesList));
}

const countSessions = (snapshotState) =>
    device.getState().sessions.filter((session) => session.snapshotState === snapshotState).length;

async function createWithFailure(reason) {
    device.requestHooks.getSnapshots = createFailingHook(reason);
    await createSession(device, 'new');
    await advanceTime();
    device.requestHooks = {};
}

describe('a session of today', () => {
    test('takes its snapshot from a fresh forecast', async () => {
        await createSession(device, 'new', { startAt: TODAY_START_AT });
        expect(getSession(device, 'new').snapshot.time).toBe('2026-01-13T06:00:00.000Z');
    });

    test('is pending offline', async () => {
        device.setNetworkState('down');
        await createSession(device, 'new', { startAt: TODAY_START_AT });
        expect(getSession(device, 'new').snapshotState).toBe('pending');
    });

    test('is pending when the forecast is over 3 hours old', async () => {
        device.clockOffsetMs = 3 * HOUR_MS;
        await createSession(device, 'new', { startAt: TODAY_START_AT });
        expect(getSession(device, 'new').snapshotState).toBe('pending');
    });
});

test('a summer session in Amsterdam, logged in February, is stored and resolved in UTC', async () => {
    const { values } = validateSessionInput(
        { ...SESSION_VALUES, date: '2024-08-25', startTime: '08:00' },
        { timezone: 'Europe/Amsterdam', nowMs: Date.parse('2025-02-10T12:00:00Z') },
    );
    await createSession(device, 'new', values);
    await advanceTime();
    expect(server.getDocument('sessions', 'new')).toMatchObject({
        startAt: '2024-08-25T06:00:00.000Z',
        snapshot: { time: '2024-08-25T07:00:00.000Z' },
    });
});

describe('an edit', () => {
    test.each([
        [{ spotId: 'spot-2' }, { source: { tide: 'spot-2' } }],
        [{ startAt: '2019-06-01T07:00:00.000Z' }, { time: '2019-06-01T08:00:00.000Z' }],
        [{ durationMin: 240 }, { time: '2025-10-14T09:00:00.000Z' }],
    ])('of %j fetches the snapshot again', async (overrides, expectedSnapshot) => {
        await editSession(device, 'session-1', overrides);
        await advanceTime();
        expect(getSession(device, 'session-1').snapshot).toMatchObject(expectedSnapshot);
    });

    test.each([{ rating: 3 }, { durationMin: 130 }])(
        'of %j keeps the snapshot',
        async (overrides) => {
            await editSession(device, 'session-1', overrides);
            await advanceTime();
            expect(getSession(device, 'session-1').snapshot).toEqual(buildSnapshot());
        },
    );
});

describe('a late response', () => {
    async function createWithSlowResponse() {
        device.responseHooks.getSnapshots = () => waitForDelay(5_000);
        await createSession(device, 'new');
        await advanceTime();
    }

    test('for the previous spot is dropped', async () => {
        await createWithSlowResponse();
        await editSession(device, 'new', { spotId: 'spot-2' });
        await advanceTime(MINUTE_MS);
        expect(getSession(device, 'new').snapshot.source.tide).toBe('spot-2');
    });

    test('does not restore a deleted session', async () => {
        await createWithSlowResponse();
        await device.getActions().deleteSession('new');
        await advanceTime(MINUTE_MS);
        expect([getSession(device, 'new'), server.getDocument('sessions', 'new')]).toEqual([
            null,
            null,
        ]);
    });
});

describe('a failure', () => {
    test.each([
        [ERROR_REASONS.conditionsUnavailable, 'failed'],
        [ERROR_REASONS.unreachable, 'pending'],
        [ERROR_REASONS.rateLimited, 'pending'],
    ])('with reason %s leaves the snapshot %s', async (reason, expectedState) => {
        await createWithFailure(reason);
        expect(getSession(device, 'new').snapshotState).toBe(expectedState);
    });

    test('of one hour marks only its session', async () => {
        jest.spyOn(device.getServices().callables, 'getSnapshots').mockResolvedValue({
            snapshots: [null, buildSnapshot()],
        });
        ['session-1', 'session-2'].forEach((id, index) =>
            server.updateDocument('sessions', id, {
                spotId: 'spot-1',
                startAt: `2025-10-0${index + 1}T07:00:00.000Z`,
                snapshot: null,
                snapshotState: 'pending',
            }),
        );
        await advanceTime();
        expect(device.getState().sessions).toMatchObject([
            { snapshotState: 'failed' },
            { snapshotState: 'ready' },
        ]);
    });

    test('that left the snapshot pending is retried automatically', async () => {
        await createWithFailure(ERROR_REASONS.unreachable);
        await advanceTime(5_000);
        expect(getSession(device, 'new').snapshotState).toBe('ready');
    });

    test('is undone by retrySnapshot', async () => {
        await createWithFailure(ERROR_REASONS.conditionsUnavailable);
        await awaitWithTimers(device.getActions().retrySnapshot('new'));
        expect(getSession(device, 'new').snapshotState).toBe('ready');
    });

    test('of the newest months does not starve the older ones', async () => {
        device.requestHooks.getSnapshots = ({ times }) =>
            times[0] >= '2024-09' && createFailingHook(ERROR_REASONS.invalidArgument)();
        addPendingMonths(12);
        await advanceTime(10_000);
        expect(countSessions('pending')).toBe(4);
    });

    test('does not repeat a concurrent request that is still running', async () => {
        device.requestHooks.getSnapshots = jest
            .fn(() => waitForDelay(10_000))
            .mockImplementationOnce(createFailingHook(ERROR_REASONS.unreachable));
        addPendingMonths(3);
        await advanceTime(MINUTE_MS);
        expect(device.listRequests('getSnapshots')).toHaveLength(4);
    });
});

describe('a provider outage', () => {
    async function simulateOutage(durationMs) {
        device.requestHooks.getSnapshots = createFailingHook(ERROR_REASONS.conditionsUnavailable);
        addPendingMonths(20);
        await advanceTime(durationMs);
        device.requestHooks = {};
        await advanceTime(MINUTE_MS);
    }

    test('that is brief fails only the first round of requests', async () => {
        await simulateOutage(1_500);
        expect([countSessions('failed'), countSessions('pending')]).toEqual([3, 0]);
    });

    test('is undone by retryFailedSnapshots', async () => {
        await simulateOutage(HOUR_MS);
        expect(countSessions('failed')).toBe(20);
        await awaitWithTimers(device.getActions().retryFailedSnapshots(), 5_000);
        expect(countSessions('ready')).toBe(22);
    });
});
