import {
    canAddSpot,
    canEnableAlert,
    formatIsoTime,
    getEffectiveAlertRules,
    hasPremium,
    isSpotActive,
} from '@swellback/domain';
import { buildAlertRule, buildUser, NOW_MS } from '../../support/fixtures.js';

const nowMs = NOW_MS;
const USERS = {
    free: buildUser(),
    premium: buildUser({ plan: 'premium', planExpiresAt: formatIsoTime(nowMs + 1) }),
    expired: buildUser({ plan: 'premium', planExpiresAt: formatIsoTime(nowMs) }),
};

function buildEnabledRule(spotId, creationYear = 2025) {
    return buildAlertRule({
        spotId,
        enabled: true,
        createdAt: `${creationYear}-01-01T00:00:00.000Z`,
    });
}

test('a premium plan without an expiry time does not count', () => {
    expect(hasPremium(buildUser({ plan: 'premium' }), nowMs)).toBe(false);
});

test.each([
    ['free', 1, true],
    ['free', 2, false],
    ['expired', 2, false],
    ['premium', 50, true],
])('canAddSpot on the %s plan with %d spots is %s', (planName, spotCount, expected) => {
    expect(canAddSpot({ user: USERS[planName], spotCount, nowMs })).toBe(expected);
});

test.each([
    ['expired', 'spot-2', true],
    ['expired', 'spot-3', false],
    ['premium', 'spot-3', true],
])('isSpotActive on the %s plan for %s is %s', (planName, spotId, expected) => {
    expect(isSpotActive({ user: USERS[planName], spotId, nowMs })).toBe(expected);
});

test.each([
    ['expired', ['spot-2']],
    ['premium', ['spot-1', 'spot-2', 'spot-3']],
])('the effective alert rules on the %s plan are %j', (planName, expectedSpotIds) => {
    const alertRules = [
        buildEnabledRule('spot-1', 2025),
        buildEnabledRule('spot-2', 2024),
        buildEnabledRule('spot-3', 2023),
        buildAlertRule({ spotId: 'spot-4' }),
    ];
    const rules = getEffectiveAlertRules({ user: USERS[planName], alertRules, nowMs });
    expect(rules.map((rule) => rule.spotId)).toEqual(expectedSpotIds);
});

test.each([
    ['free', 'spot-1', true],
    ['free', 'spot-2', false],
    ['expired', 'spot-3', true],
    ['premium', 'spot-2', true],
])(
    'canEnableAlert at spot-1 on the %s plan with an alert at %s is %s',
    (planName, enabledSpotId, expected) => {
        const user = USERS[planName];
        const alertRules = [buildEnabledRule(enabledSpotId)];
        expect(canEnableAlert({ user, alertRules, spotId: 'spot-1', nowMs })).toBe(expected);
    },
);
