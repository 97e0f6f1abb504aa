import {
    formatKeyConditions,
    formatLocalDate,
    HOUR_MS,
    isCompleteSnapshot,
} from '@swellback/domain';
import memoize from 'lodash/memoize.js';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { applyOpacity, RADII } from '../../../constants/theme.js';
import { use24HourClock, useUnits } from '../../../context/AccountContext.js';
import { useStyles } from '../../../context/ThemeContext.jsx';
import { joinLabelParts } from '../../../utils/formatting.js';
import { formatHourTime } from '../../../utils/surfWindowText.js';

const getWeekdayName = memoize((localDate) => formatLocalDate(localDate, 'EEEE'));

function describeHour(hour, { spot, tideEvent, units, uses24HourClock }) {
    const { snapshot, score, prediction } = hour;
    const parts = [
        `${getWeekdayName(hour.localDate)} ${formatHourTime(hour, uses24HourClock)}`,
        score === null ? 'no score' : `match ${score}`,
        prediction && `likely rating ${prediction.rating.toFixed(0)}`,
        isCompleteSnapshot(snapshot)
            ? formatKeyConditions(snapshot, spot.facingDeg, units)
            : 'values missing',
        `${tideEvent?.type ?? snapshot.tideTrend} tide`,
    ];
    return joinLabelParts(parts);
}

/** Transparent touch targets over the canvas, which also give each hour a screen-reader label. */
export const HourColumns = memo(function HourColumns({
    spot,
    hours,
    tideEvents,
    columnWidth,
    onPressHour,
}) {
    const styles = useStyles(createStyles);
    const units = useUnits();
    const uses24HourClock = use24HourClock();
    const tideEventsByHourMs = new Map(
        tideEvents.map((event) => [Math.round(Date.parse(event.time) / HOUR_MS) * HOUR_MS, event]),
    );
    const getColumnStyle = ({ pressed }) => [
        { width: columnWidth },
        pressed && styles.pressedColumn,
    ];

    return hours.map((hour) => (
        <Pressable
            key={hour.timeMs}
            testID="hour-column"
            role="button"
            aria-label={describeHour(hour, {
                spot,
                tideEvent: tideEventsByHourMs.get(hour.timeMs),
                units,
                uses24HourClock,
            })}
            onPress={() => onPressHour(hour.timeMs)}
            style={getColumnStyle}
        />
    ));
});

const createStyles = ({ colors }) =>
    StyleSheet.create({
        pressedColumn: {
            borderRadius: RADII.badge,
            backgroundColor: applyOpacity(colors.accent, 0.12),
        },
    });
