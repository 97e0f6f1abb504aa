import { StyleSheet, TextInput } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';

/** A bare input; its container draws the background and the focus ring. */
export const ThemedTextInput = ({ style, ...inputProps }) => {
    const { colors, isDark } = useTheme();
    return (
        <TextInput
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accent}
            style={[styles.input, { color: colors.textPrimary }, style]}
            {...inputProps}
        />
    );
};

const styles = StyleSheet.create({
    input: {
        ...TEXT_STYLES.input,
        minHeight: 21,
        padding: 0,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
