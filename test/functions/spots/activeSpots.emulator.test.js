import { ERROR_REASONS } from '@swellback/domain';
import { EXPIRED_PLAN, OWNER_UID, PREMIUM_PLAN } from '../../support/serverDocuments.js';
import { expectFailure, setUpTestServer } from '../../support/serverHarness.js';

const server = setUpTestServer();

const USER_PATH = `users/${OWNER_UID}`;

const setActiveSpots = (...spotIds) => server.call('setActiveSpots', { spotIds });
const deleteSpot = (spotId) => server.call('deleteSpot', { spotId });
const readActiveSpotIds = async () => (await server.readDocument(USER_PATH)).activeSpotIds.sort();

beforeEach(() => server.seedOwner({ user: EXPIRED_PLAN, spotCount: 4 }));

test('before a choice, deleting an active spot activates the next oldest', async () => {
    await deleteSpot('spot-1');
    expect(await readActiveSpotIds()).toEqual(['spot-2', 'spot-3']);
});

test('three spots cannot be chosen', async () => {
    await expectFailure(setActiveSpots('spot-1', 'spot-2', 'spot-3'), ERROR_REASONS.spotLimit);
});

test('a call on the premium plan does not use up the choice', async () => {
    await server.writeDocuments({ [USER_PATH]: PREMIUM_PLAN });
    await setActiveSpots('spot-3', 'spot-4');
    await server.writeDocuments({ [USER_PATH]: EXPIRED_PLAN });
    await setActiveSpots('spot-1', 'spot-4');
    expect(await readActiveSpotIds()).toEqual(['spot-1', 'spot-4']);
});

describe('after a choice', () => {
    beforeEach(() => setActiveSpots('spot-3', 'spot-4'));

    test('the chosen spots are active', async () => {
        expect(await readActiveSpotIds()).toEqual(['spot-3', 'spot-4']);
    });

    test('a retry succeeds', async () => {
        expect(await setActiveSpots('spot-4', 'spot-3')).toEqual({});
    });

    test('a different choice is rejected', async () => {
        await expectFailure(
            setActiveSpots('spot-1', 'spot-3'),
            ERROR_REASONS.activeSpotsAlreadyChosen,
        );
    });

    test('the user can fill a slot freed by a deletion', async () => {
        await deleteSpot('spot-4');
        await setActiveSpots('spot-2', 'spot-3');
        expect(await readActiveSpotIds()).toEqual(['spot-2', 'spot-3']);
    });

    test('both spots are active once only two remain', async () => {
        await deleteSpot('spot-4');
        await deleteSpot('spot-1');
        expect(await readActiveSpotIds()).toEqual(['spot-2', 'spot-3']);
    });
});
