import { reverseBearing } from '@swellback/domain';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.jsx';

/** Points where a wind or swell coming from `fromDeg` is going; north is up. */
export const DirectionArrow = ({ fromDeg, color, size = 'small' }) => (
    <View
        testID="direction-arrow"
        style={{ transform: [{ rotate: `${reverseBearing(fromDeg)}deg` }] }}
    >
        <Icon name="navigate" size={size} color={color} style={styles.glyph} />
    </View>
);

const styles = StyleSheet.create({
    // The glyph points north-east. Narrowing it makes the tip distinct from the other corners.
    glyph: { transform: [{ translateY: 1.5 }, { scaleX: 0.9 }, { rotate: '-45deg' }] },
});
