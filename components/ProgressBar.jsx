import clamp from 'lodash/clamp.js';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';

/** `fraction` runs from 0 to 1. */
export const ProgressBar = ({ label, fraction, color = 'accent' }) => {
    const { colors } = useTheme();
    const percentage = Math.round(clamp(fraction, 0, 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={[styles.bar, { backgroundColor: colors.outline }]}
        >
            <View
                style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
});
