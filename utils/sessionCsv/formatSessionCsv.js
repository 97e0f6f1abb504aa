import { AppError, ERROR_REASONS, getLocalDateTime } from '@swellback/domain';
import { csvFormatRows } from 'd3-dsv';
import sortBy from 'lodash/sortBy.js';
import { BYTE_ORDER_MARK, escapeFormula } from './cellText.js';
import { deduplicateSpotNames } from './spotNames.js';

const CELL_GETTERS_BY_HEADER = {
    spot: ({ spot }) => spot.name,
    date: ({ localStart }) => localStart.date,
    start: ({ localStart }) => localStart.time,
    duration_min: ({ session }) => session.durationMin,
    rating: ({ session }) => session.rating,
    board: ({ session }) => session.board,
    notes: ({ session }) => session.notes,
    timezone: ({ spot }) => spot.timezone,
    latitude: ({ spot }) => spot.lat,
    longitude: ({ spot }) => spot.lon,
    conditions_state: ({ session }) => session.snapshotState,
    conditions_time_utc: ({ snapshot }) => snapshot?.time,
    wave_height_m: ({ snapshot }) => snapshot?.waveHeightM,
    wave_period_s: ({ snapshot }) => snapshot?.wavePeriodS,
    wave_direction_deg: ({ snapshot }) => snapshot?.waveDirDeg,
    swell_height_m: ({ snapshot }) => snapshot?.swellHeightM,
    swell_period_s: ({ snapshot }) => snapshot?.swellPeriodS,
    swell_direction_deg: ({ snapshot }) => snapshot?.swellDirDeg,
    swell_is_estimated: ({ snapshot }) => snapshot?.isSwellEstimated,
    wind_speed_m_s: ({ snapshot }) => snapshot?.windSpeedMs,
    wind_direction_deg: ({ snapshot }) => snapshot?.windDirDeg,
    tide_height_m: ({ snapshot }) => snapshot?.tideHeightM,
    tide_trend: ({ snapshot }) => snapshot?.tideTrend,
    marine_source: ({ snapshot }) => snapshot?.source.marine,
    wind_source: ({ snapshot }) => snapshot?.source.wind,
    tide_source: ({ snapshot }) => snapshot?.source.tide,
    model_run: ({ snapshot }) => snapshot?.source.modelRun,
};

function buildCells(session, spot) {
    if (!spot) {
        throw new AppError(
            ERROR_REASONS.spotNotFound,
            `spots has no spot with id ${session.spotId}, required by session ${session.id}`,
        );
    }
    const localStart = getLocalDateTime(session.startAt, spot.timezone);
    const context = { session, spot, localStart, snapshot: session.snapshot };
    return Object.values(CELL_GETTERS_BY_HEADER).map((getCell) => {
        const value = getCell(context);
        return typeof value === 'string' ? escapeFormula(value) : value;
    });
}

/** Returns every session as CSV, oldest first. The byte-order mark makes Excel read UTF-8. */
export function formatSessionCsv({ sessions, spots }) {
    // Import identifies a spot by its name.
    const spotsById = new Map(deduplicateSpotNames(spots).map((spot) => [spot.id, spot]));
    const rows = sortBy(sessions, 'startAt').map((session) =>
        buildCells(session, spotsById.get(session.spotId)),
    );
    return `${BYTE_ORDER_MARK}${csvFormatRows([Object.keys(CELL_GETTERS_BY_HEADER), ...rows])}\n`;
}
