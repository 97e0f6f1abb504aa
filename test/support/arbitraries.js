import { formatIsoTime, HOUR_MS } from '@swellback/domain';
import fc from 'fast-check';
import { buildSession, buildSnapshot } from './fixtures.js';

/** Uniform in steps of 0.01, as the provider reports; fc.double would favour values near zero. */
export function createDecimalArbitrary(min, max) {
    return fc
        .integer({ min: Math.round(min * 100), max: Math.round(max * 100) })
        .map((hundredths) => hundredths / 100);
}

export const bearingArbitrary = fc.integer({ min: 0, max: 360 });

export const timeMsArbitrary = fc.integer({
    min: Date.parse('2017-01-02'),
    max: Date.parse('2030-01-01'),
});

/** Includes fractional offsets, a 30-minute clock change, one at midnight and the date line. */
export const timezoneArbitrary = fc.constantFrom(
    'Europe/Lisbon',
    'Europe/Amsterdam',
    'Africa/Casablanca',
    'America/St_Johns',
    'America/Santiago',
    'Asia/Colombo',
    'Australia/Lord_Howe',
    'Pacific/Chatham',
    'Pacific/Honolulu',
    'Pacific/Kiritimati',
);

export const snapshotArbitrary = fc
    .record({
        waveHeightM: createDecimalArbitrary(0, 8),
        wavePeriodS: createDecimalArbitrary(0, 20),
        waveDirDeg: bearingArbitrary,
        swellHeightM: createDecimalArbitrary(0, 8),
        swellPeriodS: createDecimalArbitrary(0, 20),
        swellDirDeg: bearingArbitrary,
        isSwellEstimated: fc.boolean(),
        windSpeedMs: createDecimalArbitrary(0, 25),
        windDirDeg: bearingArbitrary,
        tideHeightM: createDecimalArbitrary(-3, 3),
    })
    .map(buildSnapshot);

/** Two arbitrary snapshots nearly always score 0; these are close enough to span 0 to 100. */
export const clusteredSnapshotArbitrary = fc
    .record({
        waveHeightM: createDecimalArbitrary(1.4, 2),
        wavePeriodS: createDecimalArbitrary(8, 11),
        waveDirDeg: fc.integer({ min: 280, max: 310 }),
        swellPeriodS: createDecimalArbitrary(10, 13),
        swellDirDeg: fc.integer({ min: 285, max: 315 }),
        isSwellEstimated: fc.boolean(),
        windSpeedMs: createDecimalArbitrary(0, 4),
        windDirDeg: fc.integer({ min: 335, max: 385 }).map((angleDeg) => angleDeg % 360),
        tideHeightM: createDecimalArbitrary(-0.4, 0.4),
    })
    .map(buildSnapshot);

/** Ready sessions with distinct ids and start times; several may share a snapshot hour. */
export function createSessionsArbitrary(sessionSnapshotArbitrary, lengthConstraints) {
    const firstHourMs = Date.parse('2025-01-01');
    const valuesArbitrary = fc.record({
        hourIndex: fc.nat(200),
        rating: fc.integer({ min: 1, max: 10 }),
        snapshot: sessionSnapshotArbitrary,
    });
    return fc.array(valuesArbitrary, { size: 'max', ...lengthConstraints }).map((entries) =>
        entries.map(({ hourIndex, rating, snapshot }, index) => {
            const hourMs = firstHourMs + hourIndex * HOUR_MS;
            return buildSession({
                id: `session-${index}`,
                startAt: formatIsoTime(hourMs + index),
                rating,
                snapshot: { ...snapshot, time: formatIsoTime(hourMs) },
            });
        }),
    );
}
