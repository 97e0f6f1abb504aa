import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Column } from '../../components/Layout.jsx';
import { RatingFigure } from '../../components/RatingFigure.jsx';
import { Ripples } from '../../components/Ripples.jsx';
import { SPACING } from '../../constants/theme.js';
import { useAccountState } from '../../context/AccountContext.js';
import { selectSpotSessions } from '../../store/selectors.js';
import { formatDuration, joinDetails } from '../../utils/formatting.js';
import { getRatingWord } from '../../utils/ratingWords.js';

function describeRank(session, spotSessions) {
    if (spotSessions.length === 1) {
        return 'Your first session here';
    }
    if (spotSessions.some((other) => other.rating > session.rating)) {
        return `${getRatingWord(session.rating)} session`;
    }
    const isTied = spotSessions.some(
        (other) => other !== session && other.rating === session.rating,
    );
    return `${isTied ? 'Joint' : 'Your'} best of ${spotSessions.length} here`;
}

export const SessionSummaryCard = ({ session }) => {
    const spotSessions = useAccountState((state) => selectSpotSessions(state, session.spotId));
    return (
        <Card style={styles.card}>
            <Ripples color="rating" />
            <RatingFigure rating={session.rating} />
            <Column gap="xxs">
                <AppText variant="cardTitle">{describeRank(session, spotSessions)}</AppText>
                <AppText variant="detail" color="textMuted">
                    {joinDetails(formatDuration(session.durationMin), session.board)}
                </AppText>
            </Column>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { padding: SPACING.l },
});
