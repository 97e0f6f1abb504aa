import { expect, test } from '@jest/globals';
import { DAY_MS, formatIsoTime } from '@swellback/domain';
import range from 'lodash/range.js';
import { selectScoredHours } from '../../store/selectors.js';
import { buildSnapshot, NOW_MS } from '../support/fixtures.js';
import { buildSessionDocuments } from '../support/serverDocuments.js';
import { advanceTime, createSession, editSession, setUpStore } from '../support/store/harness.js';

let server;
let device;
setUpStore((context) => ({ server, device } = context));

const getModel = () => device.getState().ratingModelsBySpotId['spot-1'];

async function fitFirstModel() {
    const overridesList = range(30).map((index) => ({
        id: `rated-${index}`,
        startAt: formatIsoTime(NOW_MS - (index + 1) * DAY_MS),
        rating: 1 + (index % 10),
        snapshot: buildSnapshot({ waveHeightM: 0.5 + (index % 10) / 5 }),
    }));
    server.writeDocuments(buildSessionDocuments(overridesList));
    await advanceTime();
    return getModel();
}

test('a spot gets a model once it has enough sessions', async () => {
    expect(getModel()).toBeNull();
    expect(await fitFirstModel()).toBeTruthy();
});

test('a refit follows an edit and does not delay the save', async () => {
    const firstModel = await fitFirstModel();
    await editSession(device, 'rated-0', { rating: 9 });
    expect(getModel()).toBe(firstModel);
    await advanceTime();
    expect(getModel()).not.toEqual(firstModel);
});

test('a changed facing direction causes a refit', async () => {
    const firstModel = await fitFirstModel();
    server.updateDocument('spots', 'spot-1', { facingDeg: 90 });
    await advanceTime();
    expect(getModel()).not.toBe(firstModel);
});

test('a session at another spot keeps the model and the scored hours', async () => {
    const getScoredHours = () => selectScoredHours(device.getState(), device.getState().spots[0]);
    const firstModel = await fitFirstModel();
    const firstHours = getScoredHours();
    await createSession(device, 'new', { spotId: 'spot-2' });
    await advanceTime();
    expect(getModel()).toBe(firstModel);
    expect(getScoredHours()).toBe(firstHours);
});
