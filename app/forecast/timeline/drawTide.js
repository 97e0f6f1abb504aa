import { formatClockTime, formatHeightValue, getLocalDateTime } from '@swellback/domain';
import clamp from 'lodash/clamp.js';
import { applyOpacity } from '../../../constants/theme.js';
import { convertToChartDatum } from '../../../utils/tideHeights.js';
import { COLUMN_WIDTH, getTimeX, ROWS } from './layout.js';

/** Keeps a sea with almost no tide flat, instead of stretching its centimetres over the row. */
const MIN_RANGE_M = 0.6;

const CURVE_TOP = ROWS.tide.contentTop + 20;
const CURVE_BOTTOM = ROWS.tide.bottom - 10;
const LABEL_HALF_WIDTH = 46;

function createHeightScale(hours) {
    const heightsM = hours.map((hour) => hour.snapshot.tideHeightM);
    const minHeightM = Math.min(...heightsM);
    const rangeM = Math.max(Math.max(...heightsM) - minHeightM, MIN_RANGE_M);
    return (heightM) =>
        CURVE_BOTTOM - ((heightM - minHeightM) / rangeM) * (CURVE_BOTTOM - CURVE_TOP);
}

/** Returns an SVG path of a Catmull-Rom spline through evenly spaced `points`, edge to edge. */
function buildCurvePath(points, width) {
    const getY = (index) => points[clamp(index, 0, points.length - 1)].y;
    const getTangentY = (index) => (getY(index + 1) - getY(index - 1)) / 6;
    const segments = points.slice(1).map((end, index) => {
        const start = points[index];
        const firstControl = `${start.x + COLUMN_WIDTH / 3} ${start.y + getTangentY(index)}`;
        const secondControl = `${end.x - COLUMN_WIDTH / 3} ${end.y - getTangentY(index + 1)}`;
        return `C ${firstControl} ${secondControl} ${end.x} ${end.y}`;
    });
    return `M 0 ${points[0].y} H ${points[0].x} ${segments.join(' ')} H ${width}`;
}

export function drawTide(painter, { spot, hours, tideEvents, colors, units, uses24HourClock }) {
    const width = hours.length * COLUMN_WIDTH;
    const getHeightY = createHeightScale(hours);
    const points = hours.map((hour) => ({
        x: getTimeX(hour.timeMs, hours),
        y: getHeightY(hour.snapshot.tideHeightM),
    }));
    const curvePath = buildCurvePath(points, width);
    painter.drawPath(`${curvePath} V ${ROWS.tide.bottom} H 0 Z`, {
        color: applyOpacity(colors.wave, 0.16),
    });
    painter.drawPath(curvePath, { color: colors.wave, strokeWidth: 2 });

    tideEvents.forEach(({ time, type, heightM }) => {
        const x = getTimeX(Date.parse(time), hours);
        if (x < 0 || x > width) {
            return;
        }
        const y = getHeightY(heightM);
        const timeText = formatClockTime(
            getLocalDateTime(time, spot.timezone).time,
            uses24HourClock,
        );
        const heightText = formatHeightValue(convertToChartDatum(heightM, spot), units);
        painter.drawCircle({ x, y, radius: 5, color: colors.wave });
        painter.drawCircle({ x, y, radius: 3, color: colors.surface });
        painter.drawText(`${type === 'high' ? 'H' : 'L'} ${timeText} · ${heightText}`, {
            x: clamp(x, LABEL_HALF_WIDTH, width - LABEL_HALF_WIDTH),
            y: y - 11,
            color: colors.textPrimary,
            fontName: 'small',
        });
    });
}
