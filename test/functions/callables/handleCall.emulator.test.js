import { ERROR_REASONS, HOUR_MS } from '@swellback/domain';
import without from 'lodash/without.js';
import { MAX_CALLS_PER_HOUR } from '../../../functions/account/quota.js';
import { MAX_CSV_ROWS } from '../../../utils/sessionCsv/index.js';
import { METRIC_UNITS, NOW_MS } from '../../support/fixtures.js';
import {
    buildOtherUserDocuments,
    OTHER_UID,
    OWNER_UID,
    PREMIUM_PLAN,
} from '../../support/serverDocuments.js';
import { expectFailure, setUpTestServer } from '../../support/serverHarness.js';

const server = setUpTestServer();

const spotId = 'spot-1';
const VALID_ARGUMENTS = {
    createUserProfile: { units: METRIC_UNITS, timezone: 'UTC', uses24HourClock: true },
    createSpot: { spotId, name: 'La Nord', notes: '', facingDeg: 280, lat: 43.67, lon: -1.44 },
    moveSpot: { spotId, lat: 43.67, lon: -1.44 },
    deleteSpot: { spotId },
    getForecast: { spotId },
    getSnapshots: { spotId, times: ['2019-06-01T08:00:00.000Z'] },
    searchPlaces: { query: 'nazare' },
    setAlertEnabled: { spotId, enabled: false },
    setActiveSpots: { spotIds: [spotId] },
    setPushToken: { pushToken: 'token-1' },
    syncEntitlement: null,
    deleteAccount: null,
};
const CALLABLE_NAMES = Object.keys(VALID_ARGUMENTS);
const SPOT_CALLABLE_NAMES = CALLABLE_NAMES.filter(
    (name) => VALID_ARGUMENTS[name]?.spotId || VALID_ARGUMENTS[name]?.spotIds,
);

const callWithValidArguments = (name) => server.call(name, VALID_ARGUMENTS[name]);

function setCallCount(name, callCount) {
    const hourIndex = Math.floor(NOW_MS / HOUR_MS);
    return server.writeDocuments({
        [`quotas/${OWNER_UID}_${name}`]: { uid: OWNER_UID, hourIndex, callCount },
    });
}

beforeEach(async () => {
    await server.auth.createUser({ uid: OWNER_UID });
    await server.seedOwner();
    await server.writeDocuments(buildOtherUserDocuments());
});

describe.each(CALLABLE_NAMES)('%s', (name) => {
    test('returns the owner a result that survives JSON encoding', async () => {
        const result = await callWithValidArguments(name);
        expect(JSON.parse(JSON.stringify(result))).toEqual(result);
    });

    test('rejects a signed-out client', async () => {
        await expectFailure(
            server.callAs(null, name, VALID_ARGUMENTS[name]),
            ERROR_REASONS.unauthenticated,
        );
    });

    test('rejects arguments that are not an object', async () => {
        await expectFailure(server.call(name, 'text'), ERROR_REASONS.invalidArgument);
    });
});

describe.each(without(CALLABLE_NAMES, 'deleteAccount'))('%s account checks', (name) => {
    test('reject the token of a deleted user', async () => {
        await server.call('deleteAccount');
        await expectFailure(callWithValidArguments(name), ERROR_REASONS.accountMissing);
        expect(await server.listDocumentPaths()).toEqual(
            Object.keys(buildOtherUserDocuments()).sort(),
        );
    });

    test('reject a user whose deletion has started', async () => {
        await server.seedOwner({ user: { deletionStartedAt: '2026-01-13T07:00:00.000Z' } });
        await expectFailure(callWithValidArguments(name), ERROR_REASONS.accountMissing);
    });

    test('reject a user over the quota', async () => {
        await setCallCount(name, MAX_CALLS_PER_HOUR.free);
        await expectFailure(callWithValidArguments(name), ERROR_REASONS.rateLimited);
    });
});

test.each(SPOT_CALLABLE_NAMES)('%s rejects the spot of another user', async (name) => {
    const expectedSpot = await server.readDocument('spots/spot-1');
    await expectFailure(
        server.callAs(OTHER_UID, name, VALID_ARGUMENTS[name]),
        ERROR_REASONS.spotNotFound,
    );
    expect(await server.readDocument('spots/spot-1')).toEqual(expectedSpot);
});

test.each(without(SPOT_CALLABLE_NAMES, 'createSpot', 'deleteSpot'))(
    '%s rejects a deleted spot',
    async (name) => {
        await callWithValidArguments('deleteSpot');
        await expectFailure(callWithValidArguments(name), ERROR_REASONS.spotNotFound);
    },
);

test.each([
    ['createUserProfile', 'an unknown unit', { units: { height: 'yd', speed: 'kmh' } }],
    ['createUserProfile', 'an unknown timezone', { timezone: 'Mars/Olympus' }],
    ['createUserProfile', 'a string uses24HourClock', { uses24HourClock: 'yes' }],
    ['createSpot', 'a blank name', { name: '  ' }],
    ['createSpot', 'a long name', { name: 'a'.repeat(41) }],
    ['createSpot', 'a facingDeg of 360', { facingDeg: 360 }],
    ['createSpot', 'a lat of 91', { lat: 91 }],
    ['moveSpot', 'a string lon', { lon: '-1.44' }],
    ['moveSpot', 'a lon of 181', { lon: 181 }],
    ['deleteSpot', 'a path as spotId', { spotId: 'spot-1/sessions/a' }],
    ['getForecast', 'a missing spotId', { spotId: undefined }],
    ['getSnapshots', 'no times', { times: [] }],
    ['getSnapshots', 'an unparsable time', { times: ['yesterday'] }],
    ['getSnapshots', 'a half hour', { times: ['2019-06-01T08:30:00.000Z'] }],
    ['getSnapshots', 'a time before 2017', { times: ['2016-12-31T23:00:00.000Z'] }],
    ['getSnapshots', '201 times', { times: Array(201).fill('2019-06-01T08:00:00.000Z') }],
    [
        'getSnapshots',
        'a span over 32 days',
        { times: ['2019-06-01T08:00:00Z', '2019-07-03T09:00:00Z'] },
    ],
    ['searchPlaces', 'a blank query', { query: ' ' }],
    ['searchPlaces', 'a long query', { query: 'a'.repeat(81) }],
    ['setAlertEnabled', 'a numeric enabled', { enabled: 1 }],
    ['setActiveSpots', 'no spotIds', { spotIds: [] }],
    ['setActiveSpots', 'a string spotIds', { spotIds: spotId }],
    ['setPushToken', 'an empty pushToken', { pushToken: '' }],
    ['setPushToken', 'a numeric pushToken', { pushToken: 1 }],
])('%s rejects %s', async (name, _, overrides) => {
    await expectFailure(
        server.call(name, { ...VALID_ARGUMENTS[name], ...overrides }),
        ERROR_REASONS.invalidArgument,
    );
});

describe('quota', () => {
    const expectedResult = { places: [expect.objectContaining({ name: 'Nazaré' })] };

    test('counts each call', async () => {
        await setCallCount('searchPlaces', MAX_CALLS_PER_HOUR.free - 1);
        await callWithValidArguments('searchPlaces');
        await expectFailure(callWithValidArguments('searchPlaces'), ERROR_REASONS.rateLimited);
    });

    test('allows a premium user one getSnapshots call for each row of the largest import', async () => {
        await server.seedOwner({ user: PREMIUM_PLAN });
        await setCallCount('getSnapshots', MAX_CSV_ROWS);
        expect(await callWithValidArguments('getSnapshots')).toHaveProperty('snapshots');
    });

    test('limits a premium user', async () => {
        await server.seedOwner({ user: PREMIUM_PLAN });
        await setCallCount('getSnapshots', MAX_CALLS_PER_HOUR.premium);
        await expectFailure(callWithValidArguments('getSnapshots'), ERROR_REASONS.rateLimited);
    });

    test('resets in the next hour', async () => {
        await setCallCount('searchPlaces', MAX_CALLS_PER_HOUR.free);
        server.setTime('2026-01-13T08:00:00Z');
        await callWithValidArguments('searchPlaces');
        expect(await callWithValidArguments('searchPlaces')).toEqual(expectedResult);
    });

    test('is separate for each callable', async () => {
        await setCallCount('getSnapshots', MAX_CALLS_PER_HOUR.free);
        expect(await callWithValidArguments('searchPlaces')).toEqual(expectedResult);
    });

    test('is separate for each user', async () => {
        await setCallCount('searchPlaces', MAX_CALLS_PER_HOUR.free);
        expect(await server.callAs(OTHER_UID, 'searchPlaces', { query: 'nazare' })).toEqual(
            expectedResult,
        );
    });
});
