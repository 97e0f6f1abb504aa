import { validateSessionInput } from '@swellback/domain';
import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { getSessionKey } from '../../store/importActions.js';
import { mapInChunks, runTaskInChunks } from '../../utils/sessionCsv/chunks.js';
import { getSpotNameKey } from '../../utils/sessionCsv/index.js';

export const SKIP_SPOT = 'skip';

const getRowSpotKey = (row) => getSpotNameKey(row.spotName);

/**
 * Returns `{ key, name, rowCount, spot, isSkipped }` for each spot name in `rows`. `choices` maps
 * a key to a spot id or SKIP_SPOT; without a choice, a name maps to the spot of the same name.
 */
export function mapSpotNames({ rows, spots, choices }) {
    const rowCounts = countBy(rows, getRowSpotKey);
    return uniqBy(rows, getRowSpotKey).map((row) => {
        const key = getRowSpotKey(row);
        const spot = spots.find(({ id, name }) =>
            choices.has(key) ? id === choices.get(key) : getSpotNameKey(name) === key,
        );
        return {
            key,
            name: row.spotName,
            rowCount: rowCounts[key],
            spot,
            isSkipped: choices.get(key) === SKIP_SPOT,
        };
    });
}

/** Resolves to what an import would do: `{ sessionValues, duplicateCount, rowErrors }`. */
export async function buildImportPlan({ parsedFile, spotMappings, existingSessions, nowMs }) {
    const spotsByKey = new Map(spotMappings.map(({ key, spot }) => [key, spot]));
    const mappedRows = parsedFile.rows.filter((row) => spotsByKey.get(getRowSpotKey(row)));

    const convertRow = (row) => {
        const spot = spotsByKey.get(getRowSpotKey(row));
        const { values, errors } = validateSessionInput(row, { timezone: spot.timezone, nowMs });
        return errors
            ? {
                  error: {
                      line: row.line,
                      message: `${Object.values(errors)[0]}: ${row.date} ${row.startTime}.`,
                  },
              }
            : { values: { spotId: spot.id, ...values } };
    };
    const results = await runTaskInChunks(mapInChunks(mappedRows, convertRow));

    const validValues = results.flatMap(({ values }) => values ?? []);
    const existingKeys = new Set(existingSessions.map(getSessionKey));
    const sessionValues = uniqBy(validValues, getSessionKey).filter(
        (values) => !existingKeys.has(getSessionKey(values)),
    );
    const rowErrors = [
        ...parsedFile.errors.filter(({ line }) => line !== null),
        ...results.flatMap(({ error }) => error ?? []),
    ];
    return {
        sessionValues,
        duplicateCount: validValues.length - sessionValues.length,
        rowErrors: sortBy(rowErrors, 'line'),
    };
}
