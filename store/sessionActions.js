import {
    formatIsoTime,
    getMidpointHour,
    isCompleteSnapshot,
    isForecastFresh,
} from '@swellback/domain';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';

const SNAPSHOT_KEY_FIELDS = ['spotId', 'startAt', 'durationMin'];
const PENDING_SNAPSHOT = { snapshot: null, snapshotState: 'pending' };

/** `values` are `spotId` and the result of validateSessionInput. */
export function buildNewSession({ id, uid, values, nowMs }) {
    return { id, uid, ...values, ...PENDING_SNAPSHOT, createdAt: formatIsoTime(nowMs) };
}

export function createSessionActions({
    uid,
    store,
    services,
    connection,
    writeQueue,
    snapshotResolver,
}) {
    const enqueueSessionWrite = (documentId, write) =>
        writeQueue.enqueueWrite({ collectionName: 'sessions', documentId, ...write });

    function getSnapshotFields(values) {
        const forecast = store.getState().forecastsBySpotId[values.spotId];
        if (
            !connection.isOnline() ||
            !forecast ||
            !isForecastFresh(forecast, services.clock.getNowMs())
        ) {
            return PENDING_SNAPSHOT;
        }
        const time = getMidpointHour(values);
        const snapshot = forecast.hours.find(
            (hour) => hour.time === time && isCompleteSnapshot(hour),
        );
        return snapshot ? { snapshot, snapshotState: 'ready' } : PENDING_SNAPSHOT;
    }

    /** Only changed fields are written, so edits of different fields on two devices both survive. */
    function getChangedFields(session, values) {
        const changedFields = pickBy(values, (value, name) => value !== session[name]);
        if (!SNAPSHOT_KEY_FIELDS.some((name) => name in changedFields)) {
            return changedFields;
        }
        // The snapshot and the fields that select it are always written together.
        const keepsSnapshot =
            values.spotId === session.spotId &&
            getMidpointHour(values) === getMidpointHour(session);
        return {
            ...changedFields,
            ...pick(values, SNAPSHOT_KEY_FIELDS),
            ...(keepsSnapshot
                ? pick(session, Object.keys(PENDING_SNAPSHOT))
                : getSnapshotFields(values)),
        };
    }

    return {
        createSession({ sessionId, values, formInput }) {
            const session = buildNewSession({
                id: sessionId,
                uid,
                values,
                nowMs: services.clock.getNowMs(),
            });
            const fields = { ...session, ...getSnapshotFields(values) };
            return enqueueSessionWrite(sessionId, { operation: 'create', fields, formInput });
        },

        /** `session` is the version that the user started editing. */
        async updateSession({ session, values, formInput }) {
            const fields = getChangedFields(session, values);
            if (Object.keys(fields).length > 0) {
                await enqueueSessionWrite(session.id, { operation: 'update', fields, formInput });
            }
        },

        deleteSession: (sessionId) => enqueueSessionWrite(sessionId, { operation: 'delete' }),

        retrySnapshot: (sessionId) =>
            enqueueSessionWrite(sessionId, { operation: 'update', fields: PENDING_SNAPSHOT }),

        /** Retries every failed snapshot. Needs a connection. */
        retryFailedSnapshots: () =>
            snapshotResolver.runWhilePaused(snapshotResolver.resetFailedSnapshots),
    };
}
