import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
    HEIGHT_UNITS,
    MAX_NOTES_LENGTH,
    MAX_SPOT_NAME_LENGTH,
    MIN_SCORE_RANGE,
    SPEED_UNITS,
    spotDetailsSchema,
} from '@swellback/domain';
import { deleteField, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { OTHER_UID, OWNER_UID } from '../support/serverDocuments.js';
import { setUpRulesClients } from '../support/serverRules.js';

const clients = setUpRulesClients();
const CLIENT_DATE = new Date('2024-05-05');

describe('users', () => {
    const updateUser = (changes) => updateDoc(doc(clients.owner, 'users', OWNER_UID), changes);

    test.each([
        ...Object.keys(HEIGHT_UNITS).map((height) => ({ units: { height, speed: 'kmh' } })),
        ...Object.keys(SPEED_UNITS).map((speed) => ({ units: { speed, height: 'ft' } })),
        { timezone: 'America/Argentina/Buenos_Aires' },
        { timezone: 'America/Port-au-Prince' },
        { timezone: 'Etc/GMT+5' },
        { timezone: '+05:30' },
    ])('accepts %j', async (changes) => {
        await assertSucceeds(updateUser(changes));
    });

    test.each([
        { uid: OTHER_UID },
        { createdAt: CLIENT_DATE },
        { plan: 'premium' },
        { planExpiresAt: CLIENT_DATE },
        { activeSpotIds: ['spot-1', 'spot-3'] },
        { hasChosenActiveSpots: true },
        { pushToken: 'token' },
        { deletionStartedAt: CLIENT_DATE },
    ])('rejects the server-only field in %j', async (changes) => {
        await assertFails(updateUser(changes));
    });

    test.each([
        { role: 'admin' },
        { units: 'metric' },
        { units: { height: 'yd', speed: 'kmh' } },
        { units: { height: 'm', speed: 'ms' } },
        { units: { height: 'm' } },
        { units: { height: 'm', speed: 'kmh', extra: 1 } },
        { timezone: '' },
        { timezone: 1 },
        { timezone: 'A'.repeat(65) },
        { uses24HourClock: 'yes' },
    ])('rejects the invalid value in %j', async (changes) => {
        await assertFails(updateUser(changes));
    });

    test.each(['units', 'timezone', 'uses24HourClock', 'plan'])(
        'rejects removing %s',
        async (field) => {
            await assertFails(updateUser({ [field]: deleteField() }));
        },
    );
});

describe('spots', () => {
    const updateSpot = (changes) =>
        updateDoc(doc(clients.owner, 'spots/spot-1'), { updatedAt: serverTimestamp(), ...changes });

    test.each(['a', 'é', '波', '🌊'])('accepts full-length text made of %s', async (character) => {
        const details = spotDetailsSchema.parse({
            name: character.repeat(MAX_SPOT_NAME_LENGTH),
            notes: character.repeat(MAX_NOTES_LENGTH),
            facingDeg: 270,
        });
        await assertSucceeds(updateSpot(details));
    });

    test.each([{ facingDeg: 0 }, { facingDeg: 359 }, { notes: 'One\r\nTwo' }])(
        'accepts %j',
        async (changes) => {
            await assertSucceeds(updateSpot(changes));
        },
    );

    test.each([
        { id: 'spot-9' },
        { uid: OTHER_UID },
        { lat: 1 },
        { lon: 1 },
        { gridLat: 1 },
        { gridLon: 1 },
        { timezone: 'UTC' },
        { 'tideModel.datumOffsetM': 1 },
        { createdAt: CLIENT_DATE },
    ])('rejects the server-only field in %j', async (changes) => {
        await assertFails(updateSpot(changes));
    });

    test.each([
        ['an extra field', { isPublic: true }],
        ['an empty name', { name: '' }],
        ['a long name', { name: 'a'.repeat(MAX_SPOT_NAME_LENGTH + 1) }],
        ['a numeric name', { name: 1 }],
        ['a removed name', { name: deleteField() }],
        ['long notes', { notes: 'a'.repeat(MAX_NOTES_LENGTH + 1) }],
        ['null notes', { notes: null }],
        ['a facingDeg of -1', { facingDeg: -1 }],
        ['a facingDeg of 360', { facingDeg: 360 }],
        ['a fractional facingDeg', { facingDeg: 1.5 }],
        ['a client updatedAt', { updatedAt: CLIENT_DATE }],
    ])('rejects %s', async (_, changes) => {
        await assertFails(updateSpot(changes));
    });
});

describe('alertRules', () => {
    const updateRule = (changes) => updateDoc(doc(clients.owner, 'alertRules/spot-1'), changes);

    test.each([
        { minScore: MIN_SCORE_RANGE.min },
        { minScore: MIN_SCORE_RANGE.max },
        { quietStart: '00:00', quietEnd: '23:59' },
        { includesPredictedDays: true },
    ])('accepts %j', async (changes) => {
        await assertSucceeds(updateRule(changes));
    });

    test.each([
        { spotId: 'spot-2' },
        { uid: OTHER_UID },
        { enabled: true },
        { lastSentFor: '2026-01-15' },
        { nextEvaluationAt: CLIENT_DATE },
        { createdAt: CLIENT_DATE },
    ])('rejects the server-only field in %j', async (changes) => {
        await assertFails(updateRule(changes));
    });

    test.each([
        { sound: 'bell' },
        { minScore: MIN_SCORE_RANGE.min - 1 },
        { minScore: MIN_SCORE_RANGE.max + 1 },
        { minScore: 75.5 },
        { minScore: '75' },
        { quietStart: '24:00' },
        { quietStart: 2200 },
        { quietEnd: '6:00' },
        { quietEnd: '06:00:00' },
        { includesPredictedDays: 1 },
    ])('rejects the invalid value in %j', async (changes) => {
        await assertFails(updateRule(changes));
    });
});
