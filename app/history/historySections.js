import { DAY_MS, getLocalDateTime } from '@swellback/domain';
import groupBy from 'lodash/groupBy.js';
import takeWhile from 'lodash/takeWhile.js';

/** Pairs a session with its spot and spot-local date. */
export function createHistoryItem(session, spotsById) {
    const spot = spotsById[session.spotId];
    return { session, spot, localDate: getLocalDateTime(session.startAt, spot.timezone).date };
}

const getMonth = (item) => item.localDate.slice(0, 7);

/**
 * Returns `{ month, data }` for the whole months that cover the first `minCount` of the
 * newest-first `sessions`. Older sessions cost nothing until the list is scrolled to them.
 */
export function buildMonthSections({ sessions, spotsById, minCount }) {
    if (sessions.length === 0) {
        return [];
    }
    const lastMonth = getMonth(createHistoryItem(sessions.slice(0, minCount).at(-1), spotsById));
    // No zone is a day from UTC, so this bound includes the month's start at every spot.
    const earliestMs = Date.parse(`${lastMonth}-01`) - DAY_MS;
    const items = takeWhile(sessions, (session) => Date.parse(session.startAt) >= earliestMs)
        .map((session) => createHistoryItem(session, spotsById))
        .filter((item) => getMonth(item) >= lastMonth);
    return Object.entries(groupBy(items, getMonth)).map(([month, data]) => ({
        key: month,
        month,
        data,
    }));
}
