import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFakeProviderFetch } from '../../../dev/provider/index.js';
import { listHoursMs } from '../../../functions/forecast/hours.js';
import { createFixedClock } from '../../support/fixtures.js';
import { fetchBody, WIND_REQUEST } from './requests.js';

const HEADER =
    'time,wave_height,wave_period,wave_direction,swell_wave_height,swell_wave_period,swell_wave_direction,wind_speed_10m_kmh,wind_direction_10m';
const directory = mkdtempSync(join(tmpdir(), 'swellback-replay-'));

function writeReplayFile(fileName, lines) {
    const path = join(directory, fileName);
    writeFileSync(path, lines.join('\n'));
    return path;
}

/** The wave height, period and direction encode the row's hour, day of the month and year. */
function formatRow(timeMs) {
    const date = new Date(timeMs);
    const encodedTime = [date.getUTCHours(), date.getUTCDate(), date.getUTCFullYear() - 2000];
    return `${date.toISOString()},${encodedTime},1,,300,36,90`;
}

function createProvider(path) {
    return createFakeProviderFetch({ clock: createFixedClock(), replayFile: path });
}

const replayFile = writeReplayFile('series.csv', [
    HEADER,
    ...listHoursMs(Date.parse('2022-01-01'), Date.parse('2023-02-01')).map(formatRow),
]);

afterAll(() => rmSync(directory, { recursive: true }));

test("today is the latest recorded year's same date and hour", async () => {
    const { hourly } = await fetchBody(
        { hourly: 'wave_height,wave_period,wave_direction' },
        { replayFile },
    );
    expect([hourly.wave_height[9], hourly.wave_period[9], hourly.wave_direction[9]]).toEqual([
        9, 13, 23,
    ]);
});

test('recorded wind is converted from km/h', async () => {
    const { hourly } = await fetchBody({ ...WIND_REQUEST, wind_speed_unit: 'ms' }, { replayFile });
    expect(hourly.wind_speed_10m[0]).toBe(10);
});

test('an empty value is null', async () => {
    const { hourly } = await fetchBody({ hourly: 'swell_wave_period' }, { replayFile });
    expect(hourly.swell_wave_period[0]).toBeNull();
});

test('hours before the series are synthetic', async () => {
    const request = { start_hour: '2022-06-01T00:00', end_hour: '2022-06-01T05:00' };
    expect(await fetchBody(request, { replayFile })).toEqual(await fetchBody(request));
});

test.each([
    [[], 'it has no time column'],
    [['time,height'], 'it has no wave_height column'],
    [[HEADER], 'it has no rows'],
    [[HEADER, 'noon,1,1,1,1,1,1,1,1'], 'time "noon" on line 2 is not a whole UTC hour'],
    [
        [HEADER, '2022-01-01T00:00Z,big,1,1,1,1,1,1,1'],
        'wave_height "big" on line 2 is not a number',
    ],
    [
        [HEADER, formatRow(Date.parse('2022-06-01'))],
        "it does not cover today's date and the week after it in any year",
    ],
])('invalid file %# is refused at creation', (lines, expectedCause) => {
    const path = writeReplayFile('invalid.csv', lines);
    expect(() => createProvider(path)).toThrow(`Cannot replay ${path}: ${expectedCause}.`);
});

test('a missing file is refused at creation', () => {
    expect(() => createProvider(join(directory, 'missing.csv'))).toThrow(
        /^Cannot replay .*no such file/,
    );
});
