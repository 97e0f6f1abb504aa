import Ionicons from '@expo/vector-icons/Ionicons';
import { ICON_SIZES } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';

/** A decorative Ionicons glyph. `size` is a key of ICON_SIZES. */
export const Icon = ({ name, size = 'medium', color = 'textPrimary', style }) => {
    const { colors } = useTheme();
    return (
        <Ionicons
            aria-hidden
            name={name}
            size={ICON_SIZES[size]}
            color={colors[color]}
            style={style}
        />
    );
};
