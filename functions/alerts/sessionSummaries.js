// A summary is a server-only copy of one spot's sessions in a single document, so that the reads
// of an evaluation follow the sessions changed since the last one, not the size of the history.
import { gunzipSync, gzipSync } from 'node:zlib';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { runAccountTransaction } from '../account/accountTransaction.js';
import { createOwnerQuery, parseDocument, parseDocuments } from '../database.js';
import { getSpotReference, parseOwnSpot } from '../spots/ownership.js';

const SUMMARY_FIELDS = ['id', 'startAt', 'rating', 'snapshot', 'snapshotState', 'updatedAt'];

/** Leaves room for the other fields within Firestore's 1 MiB document limit. */
const MAX_COMPRESSED_BYTES = 1_000_000;

/**
 * A write's server timestamp precedes its commit. A summary omits sessions updated this recently,
 * so that its latest `updatedAt` is earlier than that of any write still in flight.
 */
const MAX_COMMIT_DELAY_MS = 10_000;

export function getSummaryReference(firestore, spotId) {
    return firestore.collection('sessionSummaries').doc(spotId);
}

async function readSummary(firestore, spot) {
    const summary = parseDocument(await getSummaryReference(firestore, spot.id).get());
    return summary ? JSON.parse(gunzipSync(summary.compressedSessions)) : [];
}

/**
 * Compresses as many of `sessions` as fit in a document. It drops the most recently updated, which
 * the next evaluation then reads as changed.
 */
function compressSessions(sessions) {
    const compressedSessions = gzipSync(JSON.stringify(sessions));
    if (compressedSessions.length <= MAX_COMPRESSED_BYTES) {
        return compressedSessions;
    }
    const cutoffTime = sortBy(sessions, 'updatedAt')[Math.floor(sessions.length * 0.9)].updatedAt;
    return compressSessions(sessions.filter((session) => session.updatedAt < cutoffTime));
}

async function writeSummary(firestore, { id: spotId, uid }, sessions) {
    const compressedSessions = compressSessions(sessions);
    await runAccountTransaction(firestore, uid, async (transaction) => {
        // A spot deleted meanwhile must not get its summary back.
        parseOwnSpot(await transaction.get(getSpotReference(firestore, spotId)), uid);
        transaction.set(getSummaryReference(firestore, spotId), { uid, compressedSessions });
    });
}

/** Returns the fields that matching needs of every session at `spot`, and updates its summary. */
export async function loadSpotSessions(firestore, spot) {
    const query = createOwnerQuery(firestore, 'sessions', spot.uid).where('spotId', '==', spot.id);
    const readSessionsUpdatedAfter = async (time) =>
        parseDocuments(
            await query
                .where('updatedAt', '>', new Date(time))
                .select(...SUMMARY_FIELDS)
                .get(),
        );

    const summarySessions = await readSummary(firestore, spot);
    const [changedSessions, countSnapshot] = await Promise.all([
        readSessionsUpdatedAfter(maxBy(summarySessions, 'updatedAt')?.updatedAt ?? 0),
        query.count().get(),
    ]);
    const mergedSessions = unionBy(changedSessions, summarySessions, 'id');
    // A session that was deleted or moved to another spot shows only in the count.
    const isStale = mergedSessions.length !== countSnapshot.data().count;
    const sessions = isStale ? await readSessionsUpdatedAfter(0) : mergedSessions;
    if (isStale || changedSessions.length > 0) {
        const cutoffMs = countSnapshot.readTime.toMillis() - MAX_COMMIT_DELAY_MS;
        const olderSessions = sessions.filter(({ updatedAt }) => Date.parse(updatedAt) < cutoffMs);
        await writeSummary(firestore, spot, olderSessions);
    }
    return sessions;
}
