import { createHash } from 'node:crypto';
import { formatIsoTime } from '@swellback/domain';
import { FieldValue } from 'firebase-admin/firestore';
import range from 'lodash/range.js';
import { loadSpotSessions } from '../../../functions/alerts/sessionSummaries.js';
import { buildSnapshot, buildSpot, NOW_MS } from '../../support/fixtures.js';
import { buildSessionDocuments } from '../../support/serverDocuments.js';
import { setUpTestServer } from '../../support/serverHarness.js';
import { measureFirestoreUsage } from '../../support/serverUsage.js';

const server = setUpTestServer();

const loadSessions = () => loadSpotSessions(server.firestore, buildSpot());
const loadSessionIds = async () => (await loadSessions()).map(({ id }) => id).sort();
const deleteSession = (id) => server.firestore.doc(`sessions/${id}`).delete();

function writeSessions(sessions) {
    const updatedAt = FieldValue.serverTimestamp();
    return server.writeDocuments(
        buildSessionDocuments(sessions.map((session) => ({ updatedAt, ...session }))),
    );
}

/** Returns the reads of the evaluation that follows one edit to a history of `sessionCount`. */
async function countEvaluationReads(sessionCount) {
    const updatedAt = formatIsoTime(NOW_MS);
    await writeSessions(
        range(sessionCount).map((index) => ({ id: `session-${index}`, updatedAt })),
    );
    await server.refreshForecast();
    await writeSessions([{ id: 'session-1', rating: 9 }]);
    return (await measureFirestoreUsage(server.refreshForecast)).readCount;
}

beforeEach(async () => {
    await server.seedAlertingOwner();
    await loadSessions();
});

test('includes a new session', async () => {
    await writeSessions([{ id: 'session-2' }]);
    expect(await loadSessionIds()).toEqual(['session-1', 'session-2']);
});

test('includes an edited rating', async () => {
    await writeSessions([{ id: 'session-1', rating: 4 }]);
    expect(await loadSessions()).toMatchObject([{ rating: 4, snapshot: buildSnapshot() }]);
});

test('includes an edit that commits after a write with a later timestamp', async () => {
    await writeSessions([{ id: 'session-2' }]);
    await loadSessions();
    const laterSession = await server.readDocument('sessions/session-2');
    const updatedAt = formatIsoTime(Date.parse(laterSession.updatedAt) - 50);
    await writeSessions([{ id: 'session-1', rating: 4, updatedAt }]);
    expect(await loadSessions()).toContainEqual(expect.objectContaining({ rating: 4 }));
});

test('excludes a deleted session', async () => {
    await deleteSession('session-1');
    expect(await loadSessionIds()).toEqual([]);
});

test('excludes a session that moved to another spot', async () => {
    await writeSessions([{ id: 'session-1', spotId: 'spot-2' }]);
    expect(await loadSessionIds()).toEqual([]);
});

test('excludes a deleted session when a new one leaves the count unchanged', async () => {
    await deleteSession('session-1');
    await writeSessions([{ id: 'session-2' }]);
    expect(await loadSessionIds()).toEqual(['session-2']);
});

test('an unchanged history costs three reads and no write', async () => {
    expect(await measureFirestoreUsage(loadSessions)).toEqual({ readCount: 3, writeCount: 0 });
});

test('an evaluation reads no more documents at ten times the history', async () => {
    const expectedReadCount = await countEvaluationReads(50);
    expect(await countEvaluationReads(500)).toBe(expectedReadCount);
});

test('returns every session of a history that exceeds the document size limit', async () => {
    const sessions = range(150).map((index) => {
        const incompressibleText = createHash('shake256', { outputLength: 8000 })
            .update(`${index}`)
            .digest('base64');
        return {
            id: `session-${index}`,
            snapshot: buildSnapshot({ source: { tide: incompressibleText } }),
            updatedAt: formatIsoTime(NOW_MS + index),
        };
    });
    await writeSessions(sessions);
    await loadSessions();
    expect(await loadSessions()).toHaveLength(150);
});
