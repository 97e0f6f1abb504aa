import { isMajorMove } from '@swellback/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { runAccountTransaction } from '../account/accountTransaction.js';
import { getSpotReference, parseOwnSpot, readOwnSpot } from './ownership.js';

/** Moves the pin. Sessions keep their snapshots, and a minor move keeps the tide model. */
export async function moveSpot({ firestore, forecastService }, { uid }, { spotId, ...point }) {
    const spot = await readOwnSpot(firestore, uid, spotId);
    const location = await forecastService.resolveSpotLocation(
        isMajorMove(spot, point) ? point : { ...point, tideModel: spot.tideModel },
    );
    const spotReference = getSpotReference(firestore, spotId);
    await runAccountTransaction(firestore, uid, async (transaction) => {
        // The spot may have been deleted during the provider request.
        parseOwnSpot(await transaction.get(spotReference), uid);
        const updatedAt = FieldValue.serverTimestamp();
        transaction.update(spotReference, { ...point, ...location, updatedAt });
    });
    return { spot: await readOwnSpot(firestore, uid, spotId) };
}
