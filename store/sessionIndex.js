import groupBy from 'lodash/groupBy.js';

function compareNewestFirst(first, second) {
    const field = first.startAt === second.startAt ? 'id' : 'startAt';
    return first[field] < second[field] ? 1 : -1;
}

/** Merges two sorted arrays. A new session is usually the newest, which ends the loop at once. */
function mergeSessions(sessions, addedSessions) {
    const mergedSessions = [];
    let index = 0;
    addedSessions.forEach((addedSession) => {
        while (index < sessions.length && compareNewestFirst(sessions[index], addedSession) < 0) {
            mergedSessions.push(sessions[index]);
            index += 1;
        }
        mergedSessions.push(addedSession);
    });
    return mergedSessions.concat(sessions.slice(index));
}

/** Returns the index with the changes applied. The arrays of unaffected spots keep their identity. */
export function updateSessionIndex(sessionIndex, { removedSessions, addedSessions }) {
    const removedSet = new Set(removedSessions);
    const updateSessions = (sessions = [], additions = []) => {
        const keptSessions =
            removedSet.size > 0 ? sessions.filter((session) => !removedSet.has(session)) : sessions;
        return mergeSessions(keptSessions, additions);
    };

    const sortedAdditions = [...addedSessions].sort(compareNewestFirst);
    const additionsBySpotId = groupBy(sortedAdditions, 'spotId');
    const sessionsBySpotId = { ...sessionIndex.sessionsBySpotId };
    new Set([...removedSessions, ...addedSessions].map(({ spotId }) => spotId)).forEach(
        (spotId) => {
            sessionsBySpotId[spotId] = updateSessions(
                sessionsBySpotId[spotId],
                additionsBySpotId[spotId],
            );
        },
    );
    return { sessions: updateSessions(sessionIndex.sessions, sortedAdditions), sessionsBySpotId };
}
