import { formatLocalDate } from '@swellback/domain';
import groupBy from 'lodash/groupBy.js';
import { quoteText } from './cellText.js';

export const SAVE_AS_CSV_HINT =
    'In your spreadsheet app, save it as “CSV UTF-8” and pick that file.';

const formatDate = (date) => formatLocalDate(date, 'd MMMM yyyy');

const MESSAGE_FORMATTERS = {
    'date-order': (text, date) =>
        `${text} is read as ${formatDate(date)}, to match the other dates in the file.`,
    'inferred-year': (text, date) =>
        `Some dates have no full year: ${text} is read as ${formatDate(date)}.`,
    'night-start': (text, time) =>
        `${text} is read as ${time} in the morning. Add “pm” to afternoon times.`,
    'ignored-offset': (text) =>
        `Time zones in the file are ignored: ${text} is read as local time at the spot.`,
    'past-midnight': (text, minutes) =>
        `${text} is read as ending the next day, after ${minutes} minutes.`,
    'afternoon-end': (text, minutes) =>
        `${text} is read as ${minutes} minutes, ending in the afternoon or evening.`,
    'duration-in-hours': (text, minutes) =>
        `Durations look like hours: ${text} is read as ${minutes} minutes.`,
    'rounded-rating': (text, rating) =>
        `Ratings are rounded to whole numbers: ${text} becomes ${rating}.`,
    'converted-rating': (text, rating) =>
        `Ratings are converted to a scale of 10: ${text} becomes ${rating}.`,
    'five-star-scale': (text, rating) =>
        `No rating is above 5, and ${text} is read as ${rating} out of 10. If these are out of 5 stars, name the column “Rating (1-5)” and pick the file again.`,
    'unreadable-letters': (text) =>
        `Some letters can’t be read, as in ${text}. The file may not be UTF-8. ${SAVE_AS_CSV_HINT}`,
    'rows-in-text': (text) =>
        `${text} seems to run on into the rows below it, which won’t become sessions. Check it for a missing quotation mark (").`,
};

/** Returns one `{ kind, line, rowCount, message }` per kind, with its first row as the example. */
export function summarizeInterpretations(interpretations) {
    return Object.values(groupBy(interpretations, 'kind')).map((group) => {
        const { kind, line, sourceText, value } = group[0];
        const message = MESSAGE_FORMATTERS[kind](quoteText(sourceText), value);
        return { kind, line, rowCount: group.length, message };
    });
}
