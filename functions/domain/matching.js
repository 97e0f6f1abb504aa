import orderBy from 'lodash/orderBy.js';
import {
    computeSquaredDistance,
    convertDistanceToSimilarity,
    convertSimilarityToDistance,
    exceedsSquaredDistance,
} from './similarity.js';
import { isCompleteSnapshot } from './snapshots.js';

export const MIN_BEST_RATING = 8;

/** The score from which an hour is presented as a match. */
export const MATCH_SCORE = 75;

const FALLBACK_SESSION_COUNT = 3;
const CLOSEST_SESSION_COUNT = 3;

export function isReadySession(session) {
    return session.snapshotState === 'ready';
}

export function getBestSessions(sessions) {
    return sessions.filter(
        (session) => session.rating >= MIN_BEST_RATING && isReadySession(session),
    );
}

/**
 * Returns the sessions that hours are scored against: the best sessions or, with none, the three
 * top-rated ready ones. Fallback scores are for display and never cause an alert.
 */
export function getReferenceSessions(sessions) {
    const bestSessions = getBestSessions(sessions);
    if (bestSessions.length > 0) {
        return bestSessions;
    }
    const readySessions = sessions.filter(isReadySession);
    const rankedSessions = orderBy(readySessions, ['rating', 'startAt', 'id'], ['desc', 'desc']);
    return rankedSessions.slice(0, FALLBACK_SESSION_COUNT);
}

/** Scales a similarity by 0.8 for ratings up to 7, rising to 1.0 for a rating of 10. */
export function applyRatingWeight(similarity, rating) {
    return Math.round(similarity * (0.8 + (0.2 * Math.max(0, rating - 7)) / 3));
}

/**
 * Returns `{ score, session }` for the highest-scoring of `referenceSessions`, the closer session
 * on a tie, or null with nothing to compare.
 */
export function findBestMatch(forecastSnapshot, referenceSessions) {
    if (!isCompleteSnapshot(forecastSnapshot)) {
        return null;
    }
    let best = { score: 0, session: null, squaredDistance: Infinity };
    let maxSquaredDistance = Infinity;
    referenceSessions.forEach((session) => {
        if (exceedsSquaredDistance(forecastSnapshot, session.snapshot, maxSquaredDistance)) {
            return;
        }
        const squaredDistance = computeSquaredDistance(forecastSnapshot, session.snapshot);
        const similarity = convertDistanceToSimilarity(squaredDistance);
        const score = applyRatingWeight(similarity, session.rating);
        if (
            score > best.score ||
            (score === best.score && squaredDistance < best.squaredDistance)
        ) {
            best = { score, session, squaredDistance };
            // The rating weight is at most 1, so a more distant session cannot replace `best`.
            maxSquaredDistance = Math.max(
                squaredDistance,
                convertSimilarityToDistance(score + 0.4),
            );
        }
    });
    return best.session && { score: best.score, session: best.session };
}

/** Returns an hour's score from 0 to 100 given all of one spot's sessions, or null. */
export function computeHourScore(forecastSnapshot, sessions) {
    return findBestMatch(forecastSnapshot, getReferenceSessions(sessions))?.score ?? null;
}

/** Returns `{ session, similarity }` for the three nearest ready sessions, whatever their rating. */
export function findClosestSessions(forecastSnapshot, sessions) {
    if (!isCompleteSnapshot(forecastSnapshot)) {
        return [];
    }
    let closest = [];
    sessions.filter(isReadySession).forEach((session) => {
        const maxSquaredDistance = closest[CLOSEST_SESSION_COUNT - 1]?.squaredDistance ?? Infinity;
        if (exceedsSquaredDistance(forecastSnapshot, session.snapshot, maxSquaredDistance)) {
            return;
        }
        const squaredDistance = computeSquaredDistance(forecastSnapshot, session.snapshot);
        if (squaredDistance < maxSquaredDistance) {
            const candidates = orderBy(
                [...closest, { session, squaredDistance }],
                'squaredDistance',
            );
            closest = candidates.slice(0, CLOSEST_SESSION_COUNT);
        }
    });
    return closest.map(({ session, squaredDistance }) => ({
        session,
        similarity: convertDistanceToSimilarity(squaredDistance),
    }));
}
