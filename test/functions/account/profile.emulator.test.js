import { buildUser } from '../../support/fixtures.js';
import {
    buildOtherUserDocuments,
    OTHER_UID,
    OWNER_UID,
    PREMIUM_PLAN,
} from '../../support/serverDocuments.js';
import { setUpTestServer } from '../../support/serverHarness.js';

const server = setUpTestServer();

describe('createUserProfile', () => {
    const preferences = {
        units: { height: 'ft', speed: 'kn' },
        timezone: 'Pacific/Honolulu',
        uses24HourClock: false,
    };
    const expectedUser = buildUser({
        ...preferences,
        createdAt: '2026-01-13T07:12:00.000Z',
        activeSpotIds: [],
    });

    beforeEach(() => server.auth.createUser({ uid: OWNER_UID }));

    test('creates a free profile with the preferences', async () => {
        expect(await server.call('createUserProfile', preferences)).toEqual({
            user: expectedUser,
            isNewUser: true,
        });
    });

    test('ignores a plan and uid in the arguments', async () => {
        await server.call('createUserProfile', { ...preferences, ...PREMIUM_PLAN, uid: OTHER_UID });
        expect(await server.readCollection('users')).toEqual([expectedUser]);
    });

    test('returns an existing profile unchanged', async () => {
        await server.seedOwner({ spotCount: 2 });
        expect(await server.call('createUserProfile', preferences)).toEqual({
            user: buildUser(),
            isNewUser: false,
        });
    });

    test('reports a new user to only one of two simultaneous calls', async () => {
        const results = await Promise.all([
            server.call('createUserProfile', preferences),
            server.call('createUserProfile', preferences),
        ]);
        expect(results.filter((result) => result.isNewUser)).toHaveLength(1);
    });
});

describe('setPushToken', () => {
    const readPushToken = async (uid) => (await server.readDocument(`users/${uid}`)).pushToken;

    beforeEach(() => server.seedOwner({ user: { pushToken: 'token-1' } }));

    test.each(['token-1', 'token-2', null])('stores %s', async (pushToken) => {
        await server.call('setPushToken', { pushToken });
        expect(await readPushToken(OWNER_UID)).toBe(pushToken);
    });

    test('takes the token from its previous user', async () => {
        await server.writeDocuments(buildOtherUserDocuments());
        await server.callAs(OTHER_UID, 'setPushToken', { pushToken: 'token-1' });
        expect(await readPushToken(OWNER_UID)).toBeNull();
        expect(await readPushToken(OTHER_UID)).toBe('token-1');
    });
});
