import { REQUIRED_SNAPSHOT_FIELDS } from './snapshots.js';

/** The cost of a fit is cubic in this count, and the cost of a prediction quadratic. */
const MAX_TRAINING_SESSION_COUNT = 100;

const EXTREME_SESSION_COUNT = 10;
const RECENT_SESSION_COUNT = MAX_TRAINING_SESSION_COUNT - 2 * EXTREME_SESSION_COUNT;

/** Sessions of the same hour are ordered by their values, so that input order has no effect. */
function compareNewestFirst(first, second) {
    if (first.snapshot.time !== second.snapshot.time) {
        return first.snapshot.time > second.snapshot.time ? -1 : 1;
    }
    const differences = REQUIRED_SNAPSHOT_FIELDS.map(
        (field) => first.snapshot[field] - second.snapshot[field],
    );
    return differences.find(Boolean) ?? first.rating - second.rating;
}

/**
 * Returns at most 100 of `readySessions`, whatever their order: the 80 newest and, of the others,
 * the 10 highest-rated and the 10 lowest-rated, the newer on a tie.
 */
export function selectTrainingSessions(readySessions) {
    const newestFirst = [...readySessions].sort(compareNewestFirst);
    const highestFirst = newestFirst
        .slice(RECENT_SESSION_COUNT)
        .sort((first, second) => second.rating - first.rating);
    const lowestFirst = highestFirst
        .slice(EXTREME_SESSION_COUNT)
        .sort((first, second) => first.rating - second.rating);
    return [
        ...newestFirst.slice(0, RECENT_SESSION_COUNT),
        ...highestFirst.slice(0, EXTREME_SESSION_COUNT),
        ...lowestFirst.slice(0, EXTREME_SESSION_COUNT),
    ];
}
