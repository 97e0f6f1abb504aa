import { StyleSheet } from 'react-native';
import { applyOpacity, MIN_TOUCH_SIZE, SPACING } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { AppText } from './AppText.jsx';
import { Tile } from './Card.jsx';
import { Icon } from './Icon.jsx';
import { TONES } from './InlineMessage.jsx';
import { Column } from './Layout.jsx';

/** A notice about the whole screen. With `onPress`, all of it is the button named `actionLabel`. */
export const Banner = ({
    title,
    message,
    tone = 'neutral',
    icon = TONES[tone].icon,
    actionLabel,
    onPress,
}) => {
    const { colors } = useTheme();
    const { color } = TONES[tone];
    return (
        <Tile
            label={[title, message, actionLabel].filter(Boolean).join(', ')}
            onPress={onPress}
            style={[styles.banner, { backgroundColor: applyOpacity(colors[color], 0.12) }]}
        >
            <Icon name={icon} color={color} />
            <Column fill>
                <AppText variant="detailStrong">{title}</AppText>
                {message && (
                    <AppText variant="detail" color="textMuted">
                        {message}
                    </AppText>
                )}
            </Column>
            {onPress && (
                <AppText variant="detailStrong" style={styles.action}>
                    {actionLabel}
                </AppText>
            )}
        </Tile>
    );
};

const styles = StyleSheet.create({
    banner: {
        minHeight: MIN_TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.m,
    },
    action: { textDecorationLine: 'underline' },
});
