import { useNavigation } from '@react-navigation/native';
import {
    findClosestSessions,
    formatKeyConditions,
    formatLocalDate,
    getLocalDateTime,
    isCompleteSnapshot,
    MATCH_SCORE,
} from '@swellback/domain';
import { useMemo } from 'react';
import { AppText } from '../../components/AppText.jsx';
import { BottomSheet } from '../../components/BottomSheet.jsx';
import { Tile } from '../../components/Card.jsx';
import { ConditionTiles } from '../../components/ConditionTiles.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { RatingBadge } from '../../components/RatingBadge.jsx';
import { ScoreBadge } from '../../components/ScoreBadge.jsx';
import { SectionTitle } from '../../components/SectionTitle.jsx';
import { use24HourClock, useUnits } from '../../context/AccountContext.js';
import { formatHourTime } from '../../utils/surfWindowText.js';
import { MatchBreakdown } from './MatchBreakdown.jsx';
import { PredictedRating } from './PredictedRating.jsx';

const VERDICTS = [
    { minScore: 85, text: 'Great match' },
    { minScore: MATCH_SCORE, text: 'Good match' },
    { minScore: 50, text: 'Fair match' },
    { minScore: 25, text: 'Weak match' },
    { minScore: 0, text: 'No match' },
];

function getVerdict(score) {
    return score === null ? 'No score' : VERDICTS.find(({ minScore }) => score >= minScore).text;
}

export const HourSheet = ({ spot, sessions, hour, onClose }) => {
    const navigation = useNavigation();
    const units = useUnits();
    const uses24HourClock = use24HourClock();
    const closestSessions = useMemo(
        () => findClosestSessions(hour.snapshot, sessions),
        [hour.snapshot, sessions],
    );

    const openSession = (sessionId) => {
        onClose();
        navigation.navigate('SessionDetail', { sessionId });
    };

    return (
        <BottomSheet onClose={onClose}>
            <Row gap="m">
                <Column fill>
                    <AppText variant="overline" color="textMuted">
                        {formatLocalDate(hour.localDate, 'EEEE d MMMM')}
                    </AppText>
                    <AppText role="heading" variant="title">
                        {formatHourTime(hour, uses24HourClock)} · {getVerdict(hour.score)}
                    </AppText>
                </Column>
                <ScoreBadge score={hour.score} />
            </Row>
            {isCompleteSnapshot(hour.snapshot) ? (
                <PredictedRating
                    spotId={spot.id}
                    sessions={sessions}
                    prediction={hour.prediction}
                />
            ) : (
                <InlineMessage
                    tone="warning"
                    message="Some values are missing for this hour, so it has no score."
                />
            )}
            <ConditionTiles snapshot={hour.snapshot} spot={spot} />
            {hour.matchedSession && <MatchBreakdown hour={hour} timezone={spot.timezone} />}
            {closestSessions.length > 0 && <SectionTitle title="Closest sessions" />}
            {closestSessions.map(({ session, similarity }) => {
                const title = formatLocalDate(
                    getLocalDateTime(session.startAt, spot.timezone).date,
                    'd MMM yyyy',
                );
                return (
                    <ListRow
                        key={session.id}
                        Container={Tile}
                        label={`${title}, rated ${session.rating}, ${similarity}% similar`}
                        title={title}
                        detail={formatKeyConditions(session.snapshot, spot.facingDeg, units)}
                        leading={<RatingBadge rating={session.rating} />}
                        trailing={
                            <AppText variant="detail" color="textMuted">
                                {similarity}%
                            </AppText>
                        }
                        onPress={() => openSession(session.id)}
                    />
                );
            })}
        </BottomSheet>
    );
};
