import { Canvas, Group, Path } from '@shopify/react-native-skia';
import clamp from 'lodash/clamp.js';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { PinOverlay } from '../../app/spotEditor/PinOverlay.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { useLayoutSize } from '../../components/useLayoutSize.js';
import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { buildLandPath, createProjection } from './coastlines.js';

/** The coastline has a vertex every few kilometres, so a closer view would show nothing. */
const MIN_SPAN_DEG = 0.35;
const ZOOM_FACTOR = 3;
const NO_DRAG = { x: 0, y: 0 };

function limitRegion({ lat, lon, spanDeg }) {
    return { lat: clamp(lat, -75, 75), lon, spanDeg: clamp(spanDeg, MIN_SPAN_DEG, 300) };
}

/** Stands in for NativeSpotMap where there is no Maps key: real coastlines, drawn with Skia. */
export const KeylessMap = ({ region, topInset, pin, onPressPoint, children }) => {
    const { colors } = useTheme();
    const [size, handleLayout] = useLayoutSize();
    const viewport = useMemo(() => size && { ...size, topInset }, [size, topInset]);
    const [drag, setDrag] = useState(NO_DRAG);
    // The user's panning and zooming apply until the screen passes a new `region`.
    const [movement, setMovement] = useState(null);
    const visibleRegion = useMemo(
        () => limitRegion(movement?.from === region ? movement.to : region),
        [movement, region],
    );
    const landPath = useMemo(
        () => viewport && buildLandPath(visibleRegion, viewport),
        [visibleRegion, viewport],
    );
    const projection = viewport && createProjection(visibleRegion, viewport);
    const pinCoordinates = pin && projection?.([pin.lon, pin.lat]);

    const moveMap = (fields) => setMovement({ from: region, to: { ...visibleRegion, ...fields } });
    const getPointAt = (x, y) => {
        const [lon, lat] = projection.invert([x, y]);
        return { lat, lon };
    };
    const gesture = Gesture.Race(
        Gesture.Pan()
            .runOnJS(true)
            .onUpdate(({ translationX, translationY }) =>
                setDrag({ x: translationX, y: translationY }),
            )
            .onEnd(({ translationX, translationY }) => {
                const [centerX, centerY] = projection.translate();
                moveMap(getPointAt(centerX - translationX, centerY - translationY));
                setDrag(NO_DRAG);
            }),
        Gesture.Tap()
            .runOnJS(true)
            .onEnd(({ x, y }) => onPressPoint(getPointAt(x, y))),
    );

    return (
        <>
            <GestureDetector gesture={gesture}>
                <View
                    testID="spot-map"
                    collapsable={false}
                    style={StyleSheet.absoluteFill}
                    onLayout={handleLayout}
                >
                    {landPath && (
                        <Canvas style={size}>
                            <Group transform={[{ translateX: drag.x }, { translateY: drag.y }]}>
                                <Path path={landPath} color={colors.mapLand} />
                                <Path
                                    path={landPath}
                                    color={colors.wave}
                                    opacity={0.3}
                                    style="stroke"
                                    strokeWidth={1}
                                />
                            </Group>
                        </Canvas>
                    )}
                </View>
            </GestureDetector>
            {pinCoordinates && (
                <PinOverlay
                    position={{ x: pinCoordinates[0] + drag.x, y: pinCoordinates[1] + drag.y }}
                >
                    {children}
                </PinOverlay>
            )}
            <View style={styles.zoomButtons}>
                <IconButton
                    icon="add"
                    label="Zoom in"
                    onPress={() =>
                        moveMap({ ...pin, spanDeg: visibleRegion.spanDeg / ZOOM_FACTOR })
                    }
                />
                <IconButton
                    icon="remove"
                    label="Zoom out"
                    onPress={() => moveMap({ spanDeg: visibleRegion.spanDeg * ZOOM_FACTOR })}
                />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    zoomButtons: { position: 'absolute', right: SPACING.l, bottom: SPACING.s },
});
