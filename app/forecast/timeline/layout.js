// The timeline's geometry, in points at the default text size.
import { HOUR_MS } from '@swellback/domain';

export const COLUMN_WIDTH = 32;

/** The space at the top of a row that its pinned label occupies. */
export const ROW_LABEL_HEIGHT = 22;

const ROW_HEIGHTS = { time: 20, match: 50, rating: 45, waves: 86, swell: 80, wind: 86, tide: 92 };

function stackRows() {
    let top = 0;
    const rows = {};
    Object.entries(ROW_HEIGHTS).forEach(([name, height]) => {
        rows[name] = { top, contentTop: top + ROW_LABEL_HEIGHT, bottom: top + height };
        top += height;
    });
    return rows;
}

export const ROWS = stackRows();
export const TIMELINE_HEIGHT = ROWS.tide.bottom;

/** Returns the x coordinate of an instant; each hour is at the centre of its column. */
export function getTimeX(timeMs, hours) {
    return ((timeMs - hours[0].timeMs) / HOUR_MS + 0.5) * COLUMN_WIDTH;
}
