import { MIN_BEST_RATING } from '@swellback/domain';
import { StyleSheet } from 'react-native';
import { applyOpacity, RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './Layout.jsx';

export const RatingBadge = ({ rating }) => {
    const { colors } = useTheme();
    const color = rating >= MIN_BEST_RATING ? 'rating' : 'textMuted';
    return (
        <Row
            gap="xs"
            justify="center"
            style={[styles.badge, { backgroundColor: applyOpacity(colors[color], 0.12) }]}
        >
            <Icon name="star" size="small" color={color} />
            <AppText variant="detailStrong" color={color}>
                {rating}
            </AppText>
        </Row>
    );
};

const styles = StyleSheet.create({
    badge: {
        minWidth: 50,
        paddingHorizontal: SPACING.s,
        paddingVertical: SPACING.xs,
        borderRadius: RADII.pill,
    },
});
