import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme.js';
import { useStyles } from '../context/ThemeContext.jsx';
import { AppText } from './AppText.jsx';
import { Row } from './Layout.jsx';
import { PressableScale } from './PressableScale.jsx';

/** A card with an optional overline `title` and `detail`. With `onPress` it needs a `label`. */
export const Card = ({ title, detail, label, onPress, style, children }) => {
    const styles = useStyles(createStyles);
    const content = (
        <>
            {title && (
                <Row gap="s" justify="space-between">
                    <AppText
                        role="heading"
                        variant="overline"
                        color="textMuted"
                        numberOfLines={2}
                        style={styles.title}
                    >
                        {title}
                    </AppText>
                    {detail && (
                        <AppText variant="caption" color="textMuted">
                            {detail}
                        </AppText>
                    )}
                </Row>
            )}
            {children}
        </>
    );
    return onPress ? (
        <PressableScale label={label} onPress={() => onPress()} style={[styles.card, style]}>
            {content}
        </PressableScale>
    ) : (
        <View style={[styles.card, style]}>{content}</View>
    );
};

/** A block inside a card or a sheet. */
export const Tile = ({ style, ...cardProps }) => {
    const styles = useStyles(createStyles);
    return <Card style={[styles.tile, style]} {...cardProps} />;
};

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        card: {
            gap: SPACING.m,
            padding: SPACING.l - SPACING.xxs,
            borderRadius: RADII.card,
            backgroundColor: colors.surface,
            boxShadow: shadows.card,
        },
        tile: {
            gap: SPACING.xxs,
            paddingHorizontal: SPACING.m,
            paddingVertical: SPACING.m - SPACING.xxs,
            borderRadius: RADII.tile,
            backgroundColor: colors.surfaceVariant,
            boxShadow: 'none',
        },
        title: { flex: 1 },
    });
