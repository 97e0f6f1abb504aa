import { Text } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';

const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

/** `variant` is a key of TEXT_STYLES and `color` is the name of a theme colour. */
export const AppText = ({
    variant = 'body',
    color = 'textPrimary',
    align,
    isTabular,
    style,
    ...textProps
}) => {
    const { colors } = useTheme();
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
                TEXT_STYLES[variant],
                { color: colors[color], textAlign: align },
                isTabular && TABULAR_STYLE,
                style,
            ]}
            {...textProps}
        />
    );
};
