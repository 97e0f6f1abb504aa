import { StyleSheet, View } from 'react-native';

/** Android delivers touches only inside a parent's bounds, so the box must contain the dial. */
const OVERLAY_SIZE = 280;

/** Centres `children` on `position`, an `{ x, y }` within the map. */
export const PinOverlay = ({ position, children }) => (
    <View
        style={[
            styles.overlay,
            { left: position.x - OVERLAY_SIZE / 2, top: position.y - OVERLAY_SIZE / 2 },
        ]}
    >
        {children}
    </View>
);

const styles = StyleSheet.create({
    overlay: {
        position: 'absolute',
        width: OVERLAY_SIZE,
        height: OVERLAY_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'box-none',
    },
});
