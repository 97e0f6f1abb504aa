import { drawColumn } from './drawColumn.js';
import { drawTide } from './drawTide.js';
import { COLUMN_WIDTH, getTimeX, ROWS, TIMELINE_HEIGHT } from './layout.js';

/** Keeps the bars of a flat week short. */
const MIN_WAVE_SCALE_M = 1.5;

/** Shades each night as one rectangle; adjacent ones would show seams while scrolling. */
function drawNights(painter, { hours, colors }) {
    let nightStartIndex = 0;
    hours.forEach((hour, index) => {
        if (hour.isDaylight) {
            nightStartIndex = index + 1;
        } else if (index === hours.length - 1 || hours[index + 1].isDaylight) {
            const width = (index + 1 - nightStartIndex) * COLUMN_WIDTH;
            const x = nightStartIndex * COLUMN_WIDTH + width / 2;
            painter.drawBox({ x, top: 0, width, height: TIMELINE_HEIGHT, color: colors.night });
        }
    });
}

function drawSeparators(painter, { hours, colors }) {
    const width = hours.length * COLUMN_WIDTH;
    [ROWS.waves, ROWS.swell, ROWS.wind, ROWS.tide].forEach(({ top }) =>
        painter.drawBox({ x: width / 2, top, width, height: 0.75, color: colors.outline }),
    );
    hours.forEach((hour, index) => {
        if (index > 0 && hour.localDate !== hours[index - 1].localDate) {
            painter.drawBox({
                x: index * COLUMN_WIDTH,
                top: 0,
                width: 1,
                height: TIMELINE_HEIGHT,
                color: colors.outline,
            });
        }
    });
}

/** `scene` is `{ spot, hours, tideEvents, colors, units, uses24HourClock, currentHourMs }`. */
export function drawTimeline(painter, scene) {
    const { hours } = scene;
    const maxWaveHeightM = Math.max(
        MIN_WAVE_SCALE_M,
        ...hours.map((hour) => hour.snapshot.waveHeightM),
    );
    const columnScene = { ...scene, maxWaveHeightM };
    drawNights(painter, scene);
    drawSeparators(painter, scene);
    hours.forEach((hour) =>
        drawColumn(painter, { hour, x: getTimeX(hour.timeMs, hours) }, columnScene),
    );
    drawTide(painter, scene);
}
