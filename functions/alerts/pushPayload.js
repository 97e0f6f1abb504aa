import {
    formatClockTime,
    formatDayName,
    formatKeyConditions,
    formatLocalDate,
    formatPastDate,
    formatRatingRange,
    getLocalDateTime,
} from '@swellback/domain';
import maxBy from 'lodash/maxBy.js';

const dayListFormat = new Intl.ListFormat('en-GB');

/** A match outranks a prediction, and the earlier day wins a tie. */
function selectHeadlineDay(alertDays) {
    const matchDays = alertDays.filter(({ kind }) => kind === 'match');
    return maxBy(matchDays, 'hour.score') ?? maxBy(alertDays, 'hour.prediction.rating');
}

function getDayPeriod(localTime) {
    if (localTime < '12:00') {
        return 'morning';
    }
    return localTime < '17:00' ? 'afternoon' : 'evening';
}

function formatTitle({ kind, hour }, { spot, todayDate }) {
    const day = hour.localDate === todayDate ? 'This' : formatLocalDate(hour.localDate, 'EEEE');
    const outlook = kind === 'match' ? 'looks good' : 'could be good';
    return `${day} ${getDayPeriod(hour.localTime)} ${outlook} at ${spot.name}`;
}

function formatReason({ kind, hour }, { spot, todayDate }) {
    if (kind === 'predicted') {
        return `is one you’d likely rate ${formatRatingRange(hour.prediction)}`;
    }
    const { rating, startAt } = hour.matchedSession;
    const sessionDate = formatPastDate(getLocalDateTime(startAt, spot.timezone).date, todayDate);
    return `scores ${hour.score}, like your ${rating}/10 on ${sessionDate}`;
}

/** Returns the one push that describes the best of `alertDays` and names the others. */
export function buildPushPayload({ user, spot, alertDays, nowMs }) {
    const todayDate = getLocalDateTime(nowMs, spot.timezone).date;
    const headlineDay = selectHeadlineDay(alertDays);
    const { localDate, localTime, snapshot } = headlineDay.hour;
    const dayName = formatDayName(localDate, todayDate);
    const clockTime = formatClockTime(localTime, user.uses24HourClock);
    const reason = formatReason(headlineDay, { spot, todayDate });
    const conditions = formatKeyConditions(snapshot, spot.facingDeg, user.units);
    const sentences = [`${dayName} ${clockTime} ${reason}: ${conditions}.`];
    const otherDayNames = alertDays
        .filter((alertDay) => alertDay !== headlineDay)
        .map(({ hour }) =>
            hour.localDate === todayDate ? 'today' : formatDayName(hour.localDate, todayDate),
        );
    if (otherDayNames.length > 0) {
        sentences.push(`Also ${dayListFormat.format(otherDayNames)}.`);
    }
    return {
        title: formatTitle(headlineDay, { spot, todayDate }),
        body: sentences.join(' '),
        data: { spotId: spot.id, forecastHour: snapshot.time },
    };
}
