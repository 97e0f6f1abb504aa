import { useNavigation } from '@react-navigation/native';
import { groupHoursByDay, hasHourEnded, isReadySession, MATCH_SCORE } from '@swellback/domain';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { ScoreBadge } from '../../components/ScoreBadge.jsx';
import { SkeletonLine } from '../../components/Skeleton.jsx';
import { WeekStrip } from '../../components/WeekStrip.jsx';
import { TEXT_STYLES } from '../../constants/theme.js';
import {
    use24HourClock,
    useAccountState,
    useNowMs,
    useTodayDate,
    useUnits,
} from '../../context/AccountContext.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import {
    selectForecast,
    selectIsSpotLocked,
    selectForecastRequestStatus,
    selectScoredHours,
    selectSpotSessions,
} from '../../store/selectors.js';
import { joinLabelParts } from '../../utils/formatting.js';
import { getScoreColors } from '../../utils/scoreColors.js';
import { formatHourTime } from '../../utils/surfWindowText.js';
import { MISSING_FORECAST_TITLES } from '../forecast/MissingForecast.jsx';
import { CurrentConditions } from './CurrentConditions.jsx';
import { describeCurrentConditions } from './describeCurrentConditions.js';

function describeToday({ bestHour, sessions, nowMs, uses24HourClock }) {
    if (!sessions.some(isReadySession)) {
        return sessions.length > 0
            ? 'Scores need a session’s conditions'
            : 'Log a session here to get scores';
    }
    if (!bestHour?.score) {
        return bestHour ? 'No match today' : 'No score today';
    }
    const hasPassed = hasHourEnded(bestHour, nowMs);
    return `Best today ${hasPassed ? 'was' : 'at'} ${formatHourTime(bestHour, uses24HourClock)}`;
}

export const SpotCard = ({ spot }) => {
    const navigation = useNavigation();
    const { colors } = useTheme();
    const units = useUnits();
    const nowMs = useNowMs();
    const uses24HourClock = use24HourClock();
    const todayDate = useTodayDate(spot.timezone);
    const forecast = useAccountState((state) => selectForecast(state, spot.id));
    const requestStatus = useAccountState((state) => selectForecastRequestStatus(state, spot.id));
    const scoredHours = useAccountState((state) => selectScoredHours(state, spot));
    const isLocked = useAccountState((state) => selectIsSpotLocked(state, spot.id));
    const sessions = useAccountState((state) => selectSpotSessions(state, spot.id));

    const days = groupHoursByDay(scoredHours ?? [], todayDate);
    const { bestHour } = days[0];
    const conditions =
        forecast && describeCurrentConditions({ spot, forecast, nowMs, units, uses24HourClock });
    const subtitle = forecast
        ? describeToday({ bestHour, sessions, nowMs, uses24HourClock })
        : MISSING_FORECAST_TITLES[requestStatus];
    const labelParts = [
        spot.name,
        isLocked && 'locked',
        subtitle,
        bestHour && `match ${bestHour.score}`,
        conditions && `waves ${conditions.waveText}, wind ${conditions.windText}`,
        conditions?.windType,
        conditions?.tideTime && `${conditions.tideLabel} tide ${conditions.tideTime}`,
    ];

    return (
        <Card
            label={joinLabelParts(labelParts)}
            onPress={() => navigation.navigate('Forecast', { spotId: spot.id })}
        >
            <Column gap="s">
                <Row gap="m">
                    <Column fill>
                        <Row gap="xs">
                            <AppText variant="cardTitle" numberOfLines={2} style={styles.name}>
                                {spot.name}
                            </AppText>
                            {isLocked && <Icon name="lock-closed" size="small" color="warning" />}
                        </Row>
                        <AppText variant="detail" color="textMuted">
                            {subtitle}
                        </AppText>
                    </Column>
                    <ScoreBadge score={bestHour?.score} />
                </Row>
                {conditions ? (
                    <CurrentConditions conditions={conditions} />
                ) : (
                    <SkeletonLine width="70%" height={TEXT_STYLES.detail.lineHeight} />
                )}
            </Column>
            <WeekStrip
                days={days.map((day) => ({
                    localDate: day.localDate,
                    fill: getScoreColors(day.bestHour?.score, colors).fill,
                    isHighlighted: day.bestHour?.score >= MATCH_SCORE,
                }))}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    name: { flexShrink: 1 },
});
