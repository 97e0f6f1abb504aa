import { Canvas, createPicture, Group, Picture, RoundedRect } from '@shopify/react-native-skia';
import { HOUR_MS } from '@swellback/domain';
import { memo, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { RADII } from '../../../constants/theme.js';
import { use24HourClock, useAccountState, useUnits } from '../../../context/AccountContext.js';
import { useChartFonts } from '../../../context/ChartFontsContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { drawTimeline } from './drawTimeline.js';
import { COLUMN_WIDTH, getTimeX, TIMELINE_HEIGHT } from './layout.js';
import { createPainter } from './painter.js';

/**
 * Records the week once and translates it on the UI thread. The canvas is only as wide as the
 * viewport, because one as wide as 168 columns would exceed the GPU's texture limit.
 */
export const TimelineCanvas = memo(function TimelineCanvas({
    spot,
    hours,
    tideEvents,
    selectedHour,
    scrollX,
    width,
    scale,
}) {
    const { colors } = useTheme();
    const units = useUnits();
    const uses24HourClock = use24HourClock();
    const currentHourMs = useAccountState((state) => Math.floor(state.nowMs / HOUR_MS) * HOUR_MS);
    const fonts = useChartFonts();
    const transform = useDerivedValue(() => [{ translateX: -scrollX.get() }, { scale }]);

    const picture = useMemo(() => {
        const scene = { spot, hours, tideEvents, colors, units, uses24HourClock, currentHourMs };
        const size = { width: hours.length * COLUMN_WIDTH, height: TIMELINE_HEIGHT };
        return (
            fonts &&
            createPicture((canvas) => drawTimeline(createPainter(canvas, fonts), scene), size)
        );
    }, [fonts, spot, hours, tideEvents, colors, units, uses24HourClock, currentHourMs]);

    const getColumnProps = (timeMs) => ({
        x: getTimeX(timeMs, hours) - COLUMN_WIDTH / 2,
        y: 1,
        width: COLUMN_WIDTH,
        height: TIMELINE_HEIGHT - 4,
        r: RADII.badge,
        color: colors.accent,
    });

    return (
        <Canvas style={{ position: 'absolute', width, height: TIMELINE_HEIGHT * scale }}>
            <Group transform={transform}>
                <RoundedRect {...getColumnProps(currentHourMs)} opacity={0.1} />
                {selectedHour && (
                    <RoundedRect {...getColumnProps(selectedHour.timeMs)} opacity={0.16} />
                )}
                {picture && <Picture picture={picture} />}
            </Group>
        </Canvas>
    );
});
