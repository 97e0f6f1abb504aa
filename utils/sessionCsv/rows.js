import { sessionInputSchema, validateFields } from '@swellback/domain';
import mapValues from 'lodash/mapValues.js';
import { quoteText } from './cellText.js';
import { readFields } from './fieldReaders.js';
import { getFieldLabel } from './fields.js';
import { getSpotNameKey } from './spotNames.js';

function convertEntry(entry, conventions) {
    const { line, structureError, texts, dateCell, ratingCell } = entry;
    if (structureError) {
        return { error: { line, message: structureError } };
    }
    if (!dateCell && !ratingCell) {
        const message = `The row with ${quoteText(Object.values(texts).find(Boolean))} doesn’t look like a session. If it is one, give it a date and a rating.`;
        return { error: { line, message } };
    }
    const fields = readFields(entry, conventions);
    const { values, errors } = validateFields(sessionInputSchema, mapValues(fields, 'value'));
    const messages = [];
    const interpretations = [];
    for (const fieldKey of Object.keys(fields)) {
        const { error, value, sourceText = texts[fieldKey], noticeKinds = [] } = fields[fieldKey];
        if (error) {
            messages.push(error);
        } else if (errors?.[fieldKey] && value !== undefined) {
            const quotedText = quoteText(sourceText || String(value));
            messages.push(
                `${getFieldLabel(fieldKey)} ${quotedText} can’t be used. ${errors[fieldKey]}.`,
            );
        }
        noticeKinds
            .filter(Boolean)
            .forEach((kind) => interpretations.push({ kind, line, sourceText, value }));
    }
    if (messages.length > 0) {
        return { error: { line, message: messages.join(' ') } };
    }
    return { row: { line, spotName: fields.spotName.value, ...values }, interpretations };
}

/**
 * Returns a function that converts the entries of one file, in order, to `{ error }` or
 * `{ row, interpretations }`. It rejects repeated sessions and keeps each spot's first spelling.
 */
export function createEntryConverter(conventions) {
    const spotsByKey = new Map();
    return (entry) => {
        const result = convertEntry(entry, conventions);
        if (result.error) {
            return result;
        }
        const { line, spotName, date, startTime } = result.row;
        const spotKey = getSpotNameKey(spotName);
        const spot = spotsByKey.get(spotKey) ?? { name: spotName, linesByStart: new Map() };
        spotsByKey.set(spotKey, spot);

        const start = `${date} at ${startTime}`;
        if (spot.linesByStart.has(start)) {
            const message = `Duplicate of line ${spot.linesByStart.get(start)}: ${quoteText(spotName)} on ${start}. If it is another session, change its start time.`;
            return { error: { line, message } };
        }
        spot.linesByStart.set(start, line);
        return { ...result, row: { ...result.row, spotName: spot.name } };
    };
}
