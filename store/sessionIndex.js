import groupBy from 'lodash/groupBy.js';

function compareNewestFirst(first, second) {
    const field = first.startAt === second.startAt ? 'id' : 'startAt';
    return first[field] < second[field] ? 1 : -1;
}

/** Returns, by binary search, the index at which `session` is or belongs. */
function findSortedIndex(sessions, session) {
    let lowIndex = 0;
    let highIndex = sessions.length;
    while (lowIndex < highIndex) {
        const middleIndex = Math.floor((lowIndex + highIndex) / 2);
        if (compareNewestFirst(session, sessions[middleIndex]) > 0) {
            lowIndex = middleIndex + 1;
        } else {
            highIndex = middleIndex;
        }
    }
    return lowIndex;
}

// Both functions below copy the unchanged ranges natively, which is far faster than a loop on an
// engine without a JIT compiler. Their arguments are sorted newest first.

function removeSessions(sessions, removedSessions) {
    const indexes = removedSessions.map((session) => findSortedIndex(sessions, session));
    const ranges = indexes.map((index, changeIndex) =>
        sessions.slice(index + 1, indexes[changeIndex + 1]),
    );
    return sessions.slice(0, indexes[0]).concat(...ranges);
}

function insertSessions(sessions, addedSessions) {
    if (sessions.length === 0) {
        return addedSessions;
    }
    const indexes = addedSessions.map((session) => findSortedIndex(sessions, session));
    const ranges = indexes.map((index, changeIndex) =>
        [addedSessions[changeIndex]].concat(sessions.slice(index, indexes[changeIndex + 1])),
    );
    return sessions.slice(0, indexes[0]).concat(...ranges);
}

function updateSessions(sessions = [], removedSessions = [], addedSessions = []) {
    return insertSessions(removeSessions(sessions, removedSessions), addedSessions);
}

/** Returns the index with the changes applied. The arrays of unaffected spots keep their identity. */
export function updateSessionIndex(sessionIndex, { removedSessions, addedSessions }) {
    const removals = [...removedSessions].sort(compareNewestFirst);
    const additions = [...addedSessions].sort(compareNewestFirst);
    const removalsBySpotId = groupBy(removals, 'spotId');
    const additionsBySpotId = groupBy(additions, 'spotId');
    const sessionsBySpotId = { ...sessionIndex.sessionsBySpotId };
    Object.keys({ ...removalsBySpotId, ...additionsBySpotId }).forEach((spotId) => {
        sessionsBySpotId[spotId] = updateSessions(
            sessionsBySpotId[spotId],
            removalsBySpotId[spotId],
            additionsBySpotId[spotId],
        );
    });
    return {
        sessions: updateSessions(sessionIndex.sessions, removals, additions),
        sessionsBySpotId,
    };
}
