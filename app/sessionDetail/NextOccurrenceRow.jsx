import { useNavigation } from '@react-navigation/native';
import { findNextSimilarHour, formatDayName, MATCH_SCORE } from '@swellback/domain';
import { ListRow } from '../../components/ListRow.jsx';
import { ScoreBadge } from '../../components/ScoreBadge.jsx';
import {
    use24HourClock,
    useAccountState,
    useNowMs,
    useTodayDate,
} from '../../context/AccountContext.js';
import { selectScoredHours } from '../../store/selectors.js';
import { formatHourTime } from '../../utils/surfWindowText.js';

/** When the forecast next looks like a ready `session`. */
export const NextOccurrenceRow = ({ session, spot }) => {
    const navigation = useNavigation();
    const nowMs = useNowMs();
    const todayDate = useTodayDate(spot.timezone);
    const uses24HourClock = use24HourClock();
    const scoredHours = useAccountState((state) => selectScoredHours(state, spot));

    const occurrence = scoredHours && findNextSimilarHour(session.snapshot, scoredHours, nowMs);
    if (!occurrence) {
        return null;
    }
    const { hour, similarity } = occurrence;
    const timeText = `${formatDayName(hour.localDate, todayDate)} ${formatHourTime(hour, uses24HourClock)}`;
    const isMatch = similarity >= MATCH_SCORE;
    return (
        <ListRow
            title={isMatch ? `Coming again: ${timeText}` : 'Nothing like it this week'}
            detail={
                isMatch
                    ? `The forecast is ${similarity}% similar`
                    : `The closest hour is ${timeText}`
            }
            leading={<ScoreBadge score={similarity} />}
            onPress={() =>
                navigation.navigate('Forecast', { spotId: spot.id, hourTime: hour.snapshot.time })
            }
        />
    );
};
