import { MIN_BEST_RATING, RATING_RANGE } from '@swellback/domain';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { RatingFigure } from '../../components/RatingFigure.jsx';
import { StepSlider } from '../../components/StepSlider.jsx';
import { SPACING } from '../../constants/theme.js';
import { getRatingWord } from '../../utils/ratingWords.js';

function describeRating(rating) {
    if (rating === null) {
        return { word: 'Not rated yet', hint: 'Slide to rate it' };
    }
    const hint =
        rating >= MIN_BEST_RATING ? 'We’ll look out for days like this' : 'Every rating teaches us';
    return { word: getRatingWord(rating), hint };
}

export const RatingCard = ({ rating, error, onChange }) => {
    const { word, hint } = describeRating(rating);
    return (
        <Card title="How was it?" style={styles.card}>
            <Row gap="s">
                <RatingFigure rating={rating} />
                <Column fill>
                    <AppText variant="cardTitle" align="right">
                        {word}
                    </AppText>
                    <AppText variant="detail" color="textMuted" align="right">
                        {hint}
                    </AppText>
                </Column>
            </Row>
            <StepSlider
                label="Rating"
                value={rating}
                valueText={rating ? `${rating}, ${word}` : word}
                range={RATING_RANGE}
                color="rating"
                onChange={onChange}
            />
            <InlineMessage tone="error" message={error} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, paddingBottom: SPACING.s },
});
