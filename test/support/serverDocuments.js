import { DAY_MS, formatIsoTime } from '@swellback/domain';
import mapValues from 'lodash/mapValues.js';
import range from 'lodash/range.js';
import { buildAlertRule, buildSession, buildSpot, buildUser } from './fixtures.js';

export const OWNER_UID = 'user-1';
export const OTHER_UID = 'user-2';

/** Each holds by the fixed test clock and by the emulator's system clock. */
export const PREMIUM_PLAN = { plan: 'premium', planExpiresAt: '2200-01-01T00:00:00.000Z' };
export const EXPIRED_PLAN = { plan: 'premium', planExpiresAt: '2025-06-01T00:00:00.000Z' };

const TIMESTAMP_FIELD_PATTERN = /At$|^forecastHour$/;

/** Converts the ISO times of a fixture's timestamp fields into dates. */
export function convertTimesToDates(fields) {
    return mapValues(fields, (value, name) =>
        TIMESTAMP_FIELD_PATTERN.test(name) && typeof value === 'string' ? new Date(value) : value,
    );
}

// Each builder below returns documents by path.

export function buildSpotDocuments(spotOverrides, ruleOverrides) {
    const spot = buildSpot(spotOverrides);
    const { id: spotId, uid, createdAt } = spot;
    return {
        [`spots/${spotId}`]: spot,
        [`alertRules/${spotId}`]: buildAlertRule({ spotId, uid, createdAt, ...ruleOverrides }),
    };
}

export function buildSessionDocuments(overridesList) {
    return Object.fromEntries(
        overridesList
            .map((overrides) => buildSession(overrides))
            .map((session) => [
                `sessions/${session.id}`,
                { updatedAt: session.createdAt, ...session },
            ]),
    );
}

/** The owner with `spot-1` (the oldest) to `spot-N`, each with its rule and `session-N`. */
export function buildOwnerDocuments({ user, spot, rule, session, spotCount = 1 } = {}) {
    const spotIds = range(spotCount).map((index) => `spot-${index + 1}`);
    const documentsBySpot = spotIds.map((spotId, index) => {
        const createdAt = formatIsoTime(Date.parse('2025-01-01') + index * DAY_MS);
        return {
            ...buildSpotDocuments({ id: spotId, createdAt, ...spot }, rule),
            ...buildSessionDocuments([{ id: `session-${index + 1}`, spotId, ...session }]),
        };
    });
    const owner = buildUser({ activeSpotIds: spotIds.slice(0, 2), ...user });
    return Object.assign({ [`users/${OWNER_UID}`]: owner }, ...documentsBySpot);
}

/** A second user with `other-spot`, its rule and `other-session`. */
export function buildOtherUserDocuments({ user, rule } = {}) {
    const uid = OTHER_UID;
    return {
        [`users/${uid}`]: buildUser({ uid, activeSpotIds: ['other-spot'], ...user }),
        ...buildSpotDocuments({ id: 'other-spot', uid }, rule),
        ...buildSessionDocuments([{ id: 'other-session', uid, spotId: 'other-spot' }]),
    };
}
