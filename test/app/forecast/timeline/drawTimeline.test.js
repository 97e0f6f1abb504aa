import { scoreForecastHours } from '@swellback/domain';
import { drawTimeline } from '../../../../app/forecast/timeline/drawTimeline.js';
import { COLUMN_WIDTH, getTimeX, ROWS } from '../../../../app/forecast/timeline/layout.js';
import { DARK_THEME } from '../../../../constants/theme.js';
import { buildForecast, buildSession, buildSpot, METRIC_UNITS } from '../../../support/fixtures.js';

const { colors } = DARK_THEME;

/** Draws a week through a recording painter and returns the shapes by kind. */
function recordTimeline({
    spot = buildSpot(),
    sceneFields,
    prediction = null,
    ...forecastOptions
} = {}) {
    const forecast = buildForecast({ spot, ...forecastOptions });
    const hours = scoreForecastHours({ spot, forecast, sessions: [buildSession()] }).map(
        (hour) => ({ ...hour, prediction }),
    );
    const shapes = { texts: [], boxes: [], circles: [], arrows: [], paths: [] };
    const painter = {
        drawText: (text, options) => shapes.texts.push({ text, ...options }),
        drawBox: (box) => shapes.boxes.push(box),
        drawCircle: (circle) => shapes.circles.push(circle),
        drawArrow: (arrow) => shapes.arrows.push(arrow),
        drawPath: (path) => shapes.paths.push(path),
    };
    drawTimeline(painter, {
        spot,
        hours,
        tideEvents: forecast.tideEvents,
        colors,
        units: METRIC_UNITS,
        uses24HourClock: true,
        currentHourMs: hours[7].timeMs,
        ...sceneFields,
    });
    return { ...shapes, hours };
}

const filterRow = (shapes, row) => shapes.filter(({ y }) => y >= row.top && y < row.bottom);

const getRowTexts = (timeline, row) => filterRow(timeline.texts, row).map(({ text }) => text);

test.each([
    ['match', '100'],
    ['rating', '–'],
    ['waves', '1.7'],
])('the %s row shows "%s" in each of 168 columns', (rowName, expectedText) => {
    expect(getRowTexts(recordTimeline(), ROWS[rowName])).toEqual(Array(168).fill(expectedText));
});

test('the current hour is labelled Now', () => {
    expect(getRowTexts(recordTimeline(), ROWS.time).slice(6, 9)).toEqual(['06', 'Now', '08']);
});

test.each([
    ['America/St_Johns', true, '08:30'],
    ['Europe/Lisbon', false, '8am'],
])('in %s with uses24HourClock %s, an hour reads %s', (timezone, uses24HourClock, expectedText) => {
    const timeline = recordTimeline({
        spot: buildSpot({ timezone }),
        sceneFields: { uses24HourClock },
    });
    expect(getRowTexts(timeline, ROWS.time)[8]).toBe(expectedText);
});

test('a confident prediction is rounded', () => {
    expect(getRowTexts(recordTimeline({ prediction: { rating: 7.6 } }), ROWS.rating)[0]).toBe('8');
});

test('wind from 270° at a spot facing 270° is onshore', () => {
    const timeline = recordTimeline({ getHourOverrides: () => ({ windDirDeg: 270 }) });
    expect(filterRow(timeline.arrows, ROWS.wind)[0]).toMatchObject({
        fromDeg: 270,
        color: colors.windOnshore,
    });
});

test('null wind is a dash, with no arrow and no score', () => {
    const timeline = recordTimeline({ getHourOverrides: () => ({ windSpeedMs: null }) });
    expect(getRowTexts(timeline, ROWS.wind)[0]).toBe('–');
    expect(getRowTexts(timeline, ROWS.match)[0]).toBe('–');
    expect(filterRow(timeline.arrows, ROWS.wind)).toEqual([]);
});

test('the shading covers exactly the hours of darkness', () => {
    const { boxes, hours } = recordTimeline();
    const nights = boxes.filter(({ color }) => color === colors.night);
    const isShaded = (hour) =>
        nights.some(({ x, width }) => Math.abs(getTimeX(hour.timeMs, hours) - x) < width / 2);
    expect(hours.map(isShaded)).toEqual(hours.map((hour) => !hour.isDaylight));
});

test('a high tide is marked at its time, with its height above chart datum', () => {
    const timeline = recordTimeline({
        tideEvents: [{ time: '2026-01-13T09:30:00.000Z', type: 'high', heightM: -0.4 }],
    });
    expect(timeline.circles[0].x).toBe(10 * COLUMN_WIDTH);
    expect(getRowTexts(timeline, ROWS.tide)).toEqual(['H 09:30 · 1.6']);
});

test('a 1 cm tide is a flat line without markers', () => {
    const { circles, paths } = recordTimeline({
        getHourOverrides: (hourIndex) => ({ tideHeightM: 0.005 * Math.sin(hourIndex / 2) }),
    });
    const curveYs = paths[0]
        .split('C ')
        .slice(1)
        .map((segment) => Number(segment.split(' ')[5]));
    expect(Math.max(...curveYs) - Math.min(...curveYs)).toBeLessThan(2);
    expect(circles).toEqual([]);
});
