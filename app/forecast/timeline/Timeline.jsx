import clamp from 'lodash/clamp.js';
import { useImperativeHandle } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Card } from '../../../components/Card.jsx';
import { MAX_FONT_SCALE, SPACING } from '../../../constants/theme.js';
import { HourColumns } from './HourColumns.jsx';
import { COLUMN_WIDTH, TIMELINE_HEIGHT } from './layout.js';
import { RowLabels } from './RowLabels.jsx';
import { TimelineCanvas } from './TimelineCanvas.jsx';
import { TimelineHeader } from './TimelineHeader.jsx';
import { useTimelineScroll } from './useTimelineScroll.js';

/** The hourly forecast. `ref` receives `{ scrollToHour }`. */
export const Timeline = ({
    ref,
    spot,
    sessions,
    hours,
    tideEvents,
    initialHour,
    selectedHour,
    visibleDate,
    onVisibleDateChange,
    onPressHour,
}) => {
    const { width: windowWidth, fontScale } = useWindowDimensions();
    const viewportWidth = windowWidth - 2 * SPACING.l;
    // Skia text ignores the system's text size, so the whole drawing is scaled by it.
    const scale = clamp(fontScale, 1, MAX_FONT_SCALE);
    const columnWidth = COLUMN_WIDTH * scale;
    const { scrollViewRef, scrollX, handleScroll, handleContentSizeChange, scrollToHour } =
        useTimelineScroll({
            hours,
            initialHour,
            columnWidth,
            viewportWidth,
            onVisibleDateChange,
        });
    useImperativeHandle(ref, () => ({ scrollToHour }));

    return (
        <Card style={styles.card}>
            <TimelineHeader spot={spot} hours={hours} localDate={visibleDate} />
            <View style={{ height: TIMELINE_HEIGHT * scale }}>
                <TimelineCanvas
                    spot={spot}
                    hours={hours}
                    tideEvents={tideEvents}
                    selectedHour={selectedHour}
                    scrollX={scrollX}
                    width={viewportWidth}
                    scale={scale}
                />
                <RowLabels sessions={sessions} scale={scale} />
                <Animated.ScrollView
                    ref={scrollViewRef}
                    testID="timeline"
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    scrollEventThrottle={16}
                    onScroll={handleScroll}
                    onContentSizeChange={handleContentSizeChange}
                >
                    <HourColumns
                        spot={spot}
                        hours={hours}
                        tideEvents={tideEvents}
                        columnWidth={columnWidth}
                        onPressHour={onPressHour}
                    />
                </Animated.ScrollView>
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0, overflow: 'hidden' },
});
