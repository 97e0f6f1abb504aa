import { AppError, canAddSpot, DEFAULT_ALERT_PREFERENCES, ERROR_REASONS } from '@swellback/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { runAccountTransaction } from '../account/accountTransaction.js';
import { getRuleReference } from '../alerts/alertRules.js';
import { createOwnerQuery } from '../database.js';
import { readSpotIds, updateActiveSpots } from './activeSpots.js';
import { getSpotReference, parseOptionalOwnSpot, readOwnSpot } from './ownership.js';

function assertCanAddSpot({ user, spotCount, nowMs }) {
    if (!canAddSpot({ user, spotCount, nowMs })) {
        throw new AppError(
            ERROR_REASONS.spotLimit,
            `The free plan allows no further spot at spotCount ${spotCount}`,
        );
    }
}

async function insertSpot({ firestore, clock }, spot) {
    const { id: spotId, uid } = spot;
    const spotReference = getSpotReference(firestore, spotId);
    await runAccountTransaction(firestore, uid, async (transaction, user) => {
        if (parseOptionalOwnSpot(await transaction.get(spotReference), uid)) {
            return;
        }
        const nowMs = clock.getNowMs();
        const spotIds = await readSpotIds(firestore, transaction, uid);
        assertCanAddSpot({ user, spotCount: spotIds.length, nowMs });
        const createdAt = new Date(nowMs);
        const updatedAt = FieldValue.serverTimestamp();
        transaction.create(spotReference, { ...spot, createdAt, updatedAt });
        transaction.create(getRuleReference(firestore, spotId), {
            spotId,
            uid,
            enabled: false,
            ...DEFAULT_ALERT_PREFERENCES,
            lastSentFor: null,
            nextEvaluationAt: null,
            createdAt,
        });
        updateActiveSpots(firestore, transaction, { user, spotIds: [...spotIds, spotId] });
    });
}

/** Creates a spot with its alert rule. A repeated call returns the spot that the first created. */
export async function createSpot(services, user, { spotId, lat, lon, ...details }) {
    const { firestore, clock, forecastService } = services;
    const { uid } = user;
    // Counting first keeps a concurrent call's copy of this same spot out of the count.
    const spotCount = (await createOwnerQuery(firestore, 'spots', uid).count().get()).data().count;
    const storedSpot = parseOptionalOwnSpot(await getSpotReference(firestore, spotId).get(), uid);
    if (storedSpot) {
        return { spot: storedSpot };
    }
    // The limit is reported before the ocean check; insertSpot enforces it atomically.
    assertCanAddSpot({ user, spotCount, nowMs: clock.getNowMs() });
    const location = await forecastService.resolveSpotLocation({ lat, lon });
    await insertSpot(services, { id: spotId, uid, lat, lon, ...details, ...location });
    return { spot: await readOwnSpot(firestore, uid, spotId) };
}
