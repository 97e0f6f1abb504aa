import clamp from 'lodash/clamp.js';
import { useMemo, useRef } from 'react';
import {
    useAnimatedReaction,
    useAnimatedScrollHandler,
    useReducedMotion,
    useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The number of columns that stay visible before the hour that is scrolled to. */
const LEADING_COLUMN_COUNT = 3;

/** Tracks the scroll offset on the UI thread; React hears only of a change of day. */
export function useTimelineScroll({
    hours,
    initialHour,
    columnWidth,
    viewportWidth,
    onVisibleDateChange,
}) {
    const getHourOffset = (hour) =>
        clamp(
            (hours.indexOf(hour) - LEADING_COLUMN_COUNT) * columnWidth,
            0,
            hours.length * columnWidth - viewportWidth,
        );

    const scrollViewRef = useRef(null);
    const hasOpenedRef = useRef(false);
    const isMotionReduced = useReducedMotion();
    const scrollX = useSharedValue(getHourOffset(initialHour));
    const columnDates = useMemo(() => hours.map((hour) => hour.localDate), [hours]);

    const handleScroll = useAnimatedScrollHandler((event) => {
        scrollX.set(event.contentOffset.x);
    });

    useAnimatedReaction(
        () => {
            const columnIndex = Math.round(scrollX.get() / columnWidth) + LEADING_COLUMN_COUNT;
            return columnDates[Math.max(0, Math.min(columnIndex, columnDates.length - 1))];
        },
        (localDate, previousDate) => {
            if (localDate !== previousDate) {
                scheduleOnRN(onVisibleDateChange, localDate);
            }
        },
        [columnDates, columnWidth, onVisibleDateChange],
    );

    return {
        scrollViewRef,
        scrollX,
        handleScroll,

        handleContentSizeChange() {
            if (!hasOpenedRef.current) {
                hasOpenedRef.current = true;
                scrollViewRef.current.scrollTo({ x: getHourOffset(initialHour), animated: false });
            }
        },

        scrollToHour(hour) {
            scrollViewRef.current.scrollTo({ x: getHourOffset(hour), animated: !isMotionReduced });
        },
    };
}
