import { addDaysToDate, formatLocalDate } from '@swellback/domain';
import range from 'lodash/range.js';
import takeWhile from 'lodash/takeWhile.js';
import { createHistoryItem } from './historySections.js';

/**
 * Returns the last `weekCount` weeks, oldest first. A week lists `{ localDate, rating }` from
 * Monday up to today; `rating` is that day's best, or 0 without a session.
 */
export function buildActivityWeeks({ sessions, spotsById, todayDate, weekCount }) {
    const isoWeekday = Number(formatLocalDate(todayDate, 'i'));
    const firstDate = addDaysToDate(todayDate, 1 - isoWeekday - 7 * (weekCount - 1));
    const earliestDate = addDaysToDate(firstDate, -1);

    const ratingsByDate = {};
    takeWhile(sessions, (session) => session.startAt >= earliestDate).forEach((session) => {
        const { localDate } = createHistoryItem(session, spotsById);
        ratingsByDate[localDate] = Math.max(ratingsByDate[localDate] ?? 0, session.rating);
    });

    return range(weekCount).map((weekIndex) =>
        range(7)
            .map((dayIndex) => addDaysToDate(firstDate, weekIndex * 7 + dayIndex))
            .filter((localDate) => localDate <= todayDate)
            .map((localDate) => ({ localDate, rating: ratingsByDate[localDate] ?? 0 })),
    );
}
