import { formatHeight, formatPeriod, formatSpeed } from './units.js';
import { getWindType } from './wind.js';

const REQUIRED_FIELDS = [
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
    return REQUIRED_FIELDS.every((field) => Number.isFinite(snapshot[field]));
}

/** Formats the key values of a complete snapshot: '1.7 m · 14 s · 6 km/h offshore'. */
export function formatKeyConditions(snapshot, facingDeg, units) {
    return [
        formatHeight(snapshot.waveHeightM, units),
        formatPeriod(snapshot.swellPeriodS),
        `${formatSpeed(snapshot.windSpeedMs, units)} ${getWindType(snapshot.windDirDeg, facingDeg)}`,
    ].join(' · ');
}
