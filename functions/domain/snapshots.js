import { formatHeight, formatPeriod, formatSpeed } from './units.js';
import { getWindType } from './wind.js';

export const REQUIRED_SNAPSHOT_FIELDS = [
    'waveHeightM',
    'swellHeightM',
    'swellPeriodS',
    'swellDirDeg',
    'windSpeedMs',
    'windDirDeg',
    'tideHeightM',
];

/** A forecast hour may hold nulls. Only a complete snapshot is scored or stored on a session. */
export function isCompleteSnapshot(snapshot) {
    return REQUIRED_SNAPSHOT_FIELDS.every((field) => Number.isFinite(snapshot[field]));
}

/**
 * Returns the total sea's period and direction as `{ swellPeriodS, swellDirDeg }`. An estimated
 * swell is the total sea, so it is comparable only with these. They are optional in a complete
 * snapshot, and the swell's own value replaces a missing one.
 */
export function getTotalSeaAsSwell(snapshot) {
    return {
        swellPeriodS: snapshot.wavePeriodS ?? snapshot.swellPeriodS,
        swellDirDeg: snapshot.waveDirDeg ?? snapshot.swellDirDeg,
    };
}

/** Formats the key values of a complete snapshot: '1.7 m · 14 s · 6 km/h offshore'. */
export function formatKeyConditions(snapshot, facingDeg, units) {
    return [
        formatHeight(snapshot.waveHeightM, units),
        formatPeriod(snapshot.swellPeriodS),
        `${formatSpeed(snapshot.windSpeedMs, units)} ${getWindType(snapshot.windDirDeg, facingDeg)}`,
    ].join(' · ');
}
