import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';

const RING_RADII = [70, 94, 118, 142, 166, 190, 214];
const CENTER_OFFSET = { right: 10, bottom: 46 };

/** Decorative swell lines that spread from the bottom right corner of a card. */
export const Ripples = ({ color }) => {
    const { colors } = useTheme();
    return (
        <View aria-hidden style={styles.clip}>
            {RING_RADII.map((radius, index) => (
                <View
                    key={radius}
                    style={[
                        styles.ring,
                        {
                            width: radius * 2,
                            height: radius * 2,
                            right: -radius - CENTER_OFFSET.right,
                            bottom: -radius - CENTER_OFFSET.bottom,
                            borderColor: colors[color],
                            opacity: 0.3 * (1 - index / RING_RADII.length),
                        },
                    ]}
                />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    clip: {
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        borderRadius: RADII.card,
        pointerEvents: 'none',
    },
    ring: { position: 'absolute', borderWidth: 1.5, borderRadius: RADII.pill },
});
