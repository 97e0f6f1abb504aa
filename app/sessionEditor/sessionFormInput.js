import { getLocalDateTime, MINUTE_MS } from '@swellback/domain';
import uniq from 'lodash/uniq.js';

const DEFAULT_DURATION_MIN = 90;
const START_STEP_MS = 5 * MINUTE_MS;
const RECENT_SESSION_COUNT = 50;
const RECENT_BOARD_COUNT = 4;

/** The date starts unset, so that a remembered day cannot be saved as today by mistake. */
const PAST_DAY_START = { date: null, startTime: '09:00' };

export function convertSessionToInput(session, timezone) {
    const { spotId, durationMin, rating, board, notes } = session;
    const { date, time } = getLocalDateTime(session.startAt, timezone);
    return { spotId, date, startTime: time, durationMin, rating, board: board ?? '', notes };
}

/** Returns the `{ date, startTime }` of a session that has just ended. */
export function getJustEndedStart({ durationMin, timezone, nowMs }) {
    const startMs = Math.floor((nowMs - durationMin * MINUTE_MS) / START_STEP_MS) * START_STEP_MS;
    const { date, time } = getLocalDateTime(startMs, timezone);
    return { date, startTime: time };
}

/** Defaults to the spot in view or the last one surfed, with the last board and duration. */
export function getNewSessionInput({ spots, sessions, spotIdInView, isPastDay, nowMs }) {
    const [lastSession] = sessions;
    const findSpot = (spotId) => spots.find((spot) => spot.id === spotId);
    const spot = findSpot(spotIdInView) ?? findSpot(lastSession?.spotId) ?? spots[0];
    const durationMin = lastSession?.durationMin ?? DEFAULT_DURATION_MIN;
    return {
        spotId: spot.id,
        ...(isPastDay
            ? PAST_DAY_START
            : getJustEndedStart({ durationMin, timezone: spot.timezone, nowMs })),
        durationMin,
        rating: null,
        board: lastSession?.board ?? '',
        notes: '',
    };
}

export function getRecentBoards(sessions) {
    const boards = sessions.slice(0, RECENT_SESSION_COUNT).map((session) => session.board);
    return uniq(boards.filter(Boolean)).slice(0, RECENT_BOARD_COUNT);
}
