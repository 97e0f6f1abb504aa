import { StyleSheet, View } from 'react-native';
import { applyOpacity, RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { joinLabelParts } from '../utils/formatting.js';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';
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
        <Card
            label={joinLabelParts([title, message, actionLabel])}
            onPress={onPress}
            style={styles.banner}
        >
            <View style={[styles.iconDisc, { backgroundColor: applyOpacity(colors[color], 0.14) }]}>
                <Icon name={icon} color={color} />
            </View>
            <Column fill>
                <AppText variant="detailStrong" color={tone === 'neutral' ? 'textPrimary' : color}>
                    {title}
                </AppText>
                {message && (
                    <AppText variant="detail" color="textMuted">
                        {message}
                    </AppText>
                )}
            </Column>
            {onPress && (
                <AppText variant="detailStrong" color="accent">
                    {actionLabel}
                </AppText>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.s,
        paddingVertical: SPACING.s,
        paddingLeft: SPACING.s,
    },
    iconDisc: {
        width: 34,
        height: 34,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.pill,
    },
});
