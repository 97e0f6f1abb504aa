import { jest } from '@jest/globals';
import { ERROR_REASONS } from '@swellback/domain';
import range from 'lodash/range.js';
import { buildForecast, METRIC_UNITS } from '../../support/fixtures.js';
import {
    buildOtherUserDocuments,
    buildSessionDocuments,
    OWNER_UID,
} from '../../support/serverDocuments.js';
import { expectFailure, RESOLVED_LOCATION, setUpTestServer } from '../../support/serverHarness.js';

const server = setUpTestServer();

const deleteAccount = () => server.call('deleteAccount');
const createProfile = () =>
    server.call('createUserProfile', {
        units: METRIC_UNITS,
        timezone: 'UTC',
        uses24HourClock: true,
    });

/** Makes the account's deletion run to its end while the server waits for `mockFunction`. */
function deleteAccountDuring(mockFunction, result) {
    mockFunction.mockImplementation(async () => {
        await deleteAccount();
        return result;
    });
}

async function expectAccountErased() {
    expect(await server.listDocumentPaths()).toEqual([]);
    expect((await server.auth.listUsers()).users).toEqual([]);
}

beforeEach(async () => {
    await server.auth.createUser({ uid: OWNER_UID });
    await server.seedAlertingOwner();
});

test('deleting an account with 5,000 sessions leaves no document', async () => {
    await server.refreshForecast();
    await server.writeDocuments(
        buildSessionDocuments(range(5000).map((index) => ({ id: `session-${index}` }))),
    );
    await deleteAccount();
    await expectAccountErased();
});

test('the documents of another user remain', async () => {
    await server.writeDocuments(buildOtherUserDocuments());
    await deleteAccount();
    expect(await server.listDocumentPaths()).toEqual(Object.keys(buildOtherUserDocuments()).sort());
});

test('a repeated call succeeds', async () => {
    await deleteAccount();
    expect(await deleteAccount()).toEqual({});
});

test('the same identity starts empty afterwards', async () => {
    await deleteAccount();
    await server.auth.createUser({ uid: OWNER_UID });
    expect(await createProfile()).toMatchObject({ isNewUser: true, user: { activeSpotIds: [] } });
});

describe('a deletion interrupted while erasing documents', () => {
    beforeEach(() => server.seedOwner({ user: { deletionStartedAt: '2026-01-12T00:00:00.000Z' } }));

    test('is finished by a repeated call', async () => {
        await deleteAccount();
        await expectAccountErased();
    });

    test('is finished by the next sign-in', async () => {
        await expectFailure(createProfile(), ERROR_REASONS.accountMissing);
        await expectAccountErased();
    });
});

describe('a deletion interrupted by an Auth failure', () => {
    beforeEach(async () => {
        jest.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('status 503'));
        await Promise.allSettled([deleteAccount()]);
    });

    test('has already erased the documents', async () => {
        expect(await server.listDocumentPaths()).toEqual([]);
        expect((await server.auth.listUsers()).users).toHaveLength(1);
    });

    test('is finished by a repeated call', async () => {
        await deleteAccount();
        await expectAccountErased();
    });
});

describe('no document is recreated', () => {
    test('by a createSpot call in flight', async () => {
        deleteAccountDuring(server.forecastService.resolveSpotLocation, RESOLVED_LOCATION);
        const spot = { spotId: 'spot-2', name: 'A', notes: '', facingDeg: 0, lat: 43, lon: -2 };
        await expectFailure(server.call('createSpot', spot), ERROR_REASONS.accountMissing);
        await expectAccountErased();
    });

    test('by an evaluation in flight', async () => {
        deleteAccountDuring(server.forecastService.getForecast, buildForecast());
        await server.runSchedule();
        await expectAccountErased();
    });

    test('by a push in flight', async () => {
        deleteAccountDuring(server.pushService.send, 'sent');
        await server.runSchedule();
        await expectAccountErased();
    });

    test('by a createUserProfile call just before the auth user is deleted', async () => {
        const deleteUser = server.auth.deleteUser.bind(server.auth);
        jest.spyOn(server.auth, 'deleteUser').mockImplementation(async (uid) => {
            await createProfile();
            await deleteUser(uid);
        });
        await deleteAccount();
        await expectAccountErased();
    });
});
