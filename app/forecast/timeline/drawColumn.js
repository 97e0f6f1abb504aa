import {
    formatHeightValue,
    formatPeriod,
    formatSpeedValue,
    getWindType,
    MIN_BEST_RATING,
    MISSING_VALUE,
} from '@swellback/domain';
import { applyOpacity, RADII, WIND_COLOR_NAMES } from '../../../constants/theme.js';
import { getScoreColors } from '../../../utils/scoreColors.js';
import { formatHourTime } from '../../../utils/surfWindowText.js';
import { COLUMN_WIDTH, ROWS } from './layout.js';

const CELL = { width: COLUMN_WIDTH - 3, radius: RADII.badge };
const MAX_BAR_HEIGHT = 42;
const WIND_LABELS = { offshore: 'off', cross: 'cross', onshore: 'on' };

function drawTime(painter, { hour, x }, { colors, uses24HourClock, currentHourMs }) {
    const y = ROWS.time.top + 15;
    if (hour.timeMs === currentHourMs) {
        painter.drawText('Now', { x, y, color: colors.accent });
        return;
    }
    // '08' or '8am' on the hour, and '08:30' or '8:30' in a zone with a half-hour offset.
    const [digits, suffix = ''] = formatHourTime(hour, uses24HourClock)
        .replace(':00', '')
        .split(' ');
    const text = digits.includes(':') ? digits : digits + suffix;
    const fontName = text.length > 2 ? 'small' : 'regular';
    painter.drawText(text, { x, y, color: colors.textMuted, fontName });
}

function drawMatch(painter, { hour, x }, { colors }) {
    const top = ROWS.match.contentTop;
    // A night hour is never a match, so it shows its score without a match's colour.
    const { fill, textColorName } = getScoreColors(hour.isDaylight ? hour.score : null, colors);
    painter.drawBox({ ...CELL, x, top, height: 28, color: fill });
    painter.drawText(String(hour.score ?? MISSING_VALUE), {
        x,
        y: top + 18.5,
        color: colors[textColorName],
    });
}

function drawRating(painter, { hour, x }, { colors }) {
    const top = ROWS.rating.contentTop;
    const y = top + 13.5;
    if (!hour.prediction) {
        painter.drawText(MISSING_VALUE, { x, y, color: colors.textMuted, fontName: 'regular' });
        return;
    }
    const rating = Math.round(hour.prediction.rating);
    if (rating >= MIN_BEST_RATING) {
        painter.drawBox({ ...CELL, x, top, height: 18, color: applyOpacity(colors.rating, 0.18) });
    }
    painter.drawText(String(rating), { x, y, color: colors.rating });
}

function drawWaves(painter, { hour, x }, { colors, units, maxWaveHeightM }) {
    const { waveHeightM } = hour.snapshot;
    const height =
        waveHeightM === null ? 0 : Math.max(3, (waveHeightM / maxWaveHeightM) * MAX_BAR_HEIGHT);
    const top = ROWS.waves.bottom - 7 - height;
    painter.drawBox({ x, top, width: 22, height, radius: 5, color: colors.wave });
    painter.drawText(formatHeightValue(waveHeightM, units), {
        x,
        y: top - 5,
        color: colors.textPrimary,
    });
}

function drawSwell(painter, { hour, x }, { colors, units }) {
    const { swellHeightM, swellPeriodS, swellDirDeg } = hour.snapshot;
    const top = ROWS.swell.contentTop;
    if (swellDirDeg !== null) {
        painter.drawArrow({ x, y: top + 10, fromDeg: swellDirDeg, color: colors.wave });
    }
    painter.drawText(formatHeightValue(swellHeightM, units), {
        x,
        y: top + 35,
        color: colors.textPrimary,
    });
    painter.drawText(formatPeriod(swellPeriodS).replace(' ', ''), {
        x,
        y: top + 51,
        color: colors.textMuted,
        fontName: 'regular',
    });
}

function drawWind(painter, { hour, x }, { spot, colors, units }) {
    const { windSpeedMs, windDirDeg } = hour.snapshot;
    const top = ROWS.wind.contentTop;
    if (windSpeedMs !== null && windDirDeg !== null) {
        const windType = getWindType(windDirDeg, spot.facingDeg);
        const color = colors[WIND_COLOR_NAMES[windType]];
        painter.drawBox({ ...CELL, x, top, height: 59, color: applyOpacity(color, 0.13) });
        painter.drawArrow({ x, y: top + 14, fromDeg: windDirDeg, color });
        painter.drawText(WIND_LABELS[windType], { x, y: top + 52, color, fontName: 'small' });
    }
    painter.drawText(formatSpeedValue(windSpeedMs, units), {
        x,
        y: top + 38,
        color: colors.textPrimary,
    });
}

/** Draws every row of one hour except the tide. `column` is `{ hour, x }`. */
export function drawColumn(painter, column, scene) {
    [drawTime, drawMatch, drawRating, drawWaves, drawSwell, drawWind].forEach((drawRow) =>
        drawRow(painter, column, scene),
    );
}
