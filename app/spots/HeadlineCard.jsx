import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { Ripples } from '../../components/Ripples.jsx';
import { FONTS, SPACING } from '../../constants/theme.js';
import { useStyles } from '../../context/ThemeContext.jsx';
import { joinLabelParts } from '../../utils/formatting.js';

export const HeadlineCard = ({
    overline,
    title,
    message,
    figure,
    figureIcon,
    figureColor = 'textMuted',
    isHighlighted = false,
    onPress,
}) => {
    const styles = useStyles(createStyles);
    const getColor = (plainColor) => (isHighlighted ? 'onAccent' : plainColor);
    return (
        <Card
            label={joinLabelParts([overline, figure, title, message])}
            onPress={onPress}
            style={[styles.card, isHighlighted && styles.highlightedCard]}
        >
            <Ripples color={getColor(figureColor)} />
            <Row gap="xs">
                <Column fill gap="xxs">
                    <AppText variant="overline" color={getColor(figureColor)}>
                        {overline}
                    </AppText>
                    <AppText variant="headline" color={getColor('textPrimary')}>
                        {title}
                    </AppText>
                </Column>
                {figureIcon && (
                    <Icon name={figureIcon} size="large" color={getColor(figureColor)} />
                )}
                {figure && (
                    <AppText variant="score" color={getColor(figureColor)}>
                        {figure}
                    </AppText>
                )}
            </Row>
            <AppText variant="detail" color={getColor('textMuted')} style={styles.message}>
                {message}
            </AppText>
        </Card>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        card: { gap: SPACING.s - SPACING.xxs, padding: SPACING.l },
        highlightedCard: { backgroundColor: colors.accent },
        message: { fontFamily: FONTS.medium },
    });
