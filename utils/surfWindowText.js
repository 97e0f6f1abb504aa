import {
    formatClockTime,
    formatDayName,
    formatRatingRange,
    getLocalDateTime,
} from '@swellback/domain';
import { formatSessionReference } from './formatting.js';

/** Formats a forecast hour as '08:00' or '8 am'. */
export function formatHourTime(hour, uses24HourClock) {
    return formatClockTime(hour.localTime, uses24HourClock).replace(':00 ', ' ');
}

/** Returns `{ timeText, reasonText }`, such as 'Thu 08:00–11:00' and 'looks like your 10/10 on 14 Oct'. */
export function describeSurfWindow(surfWindow, { timezone, nowMs, uses24HourClock }) {
    const { kind, peakHour, firstHour, lastHour } = surfWindow;
    const dayName = formatDayName(peakHour.localDate, getLocalDateTime(nowMs, timezone).date);
    const times = [...new Set([firstHour, lastHour])].map((hour) =>
        formatHourTime(hour, uses24HourClock),
    );
    const timeText = `${dayName} ${times.join('–')}`;
    if (kind === 'predicted') {
        return {
            timeText,
            reasonText: `is likely ${formatRatingRange(peakHour.prediction)} for you`,
        };
    }
    const reference = formatSessionReference(peakHour.matchedSession, { timezone, nowMs });
    return {
        timeText,
        reasonText: `${kind === 'match' ? 'looks like' : 'comes closest to'} ${reference}`,
    };
}
