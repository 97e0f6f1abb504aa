import { useNavigation } from '@react-navigation/native';
import { formatClockTime, formatLocalDate, getLocalDateTime } from '@swellback/domain';
import { Icon } from '../../components/Icon.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { RatingBadge } from '../../components/RatingBadge.jsx';
import { ScoreBadge } from '../../components/ScoreBadge.jsx';
import { SectionTitle } from '../../components/SectionTitle.jsx';
import { useAccountState, useNowMs } from '../../context/AccountContext.js';
import { formatRecentTime, joinDetails } from '../../utils/formatting.js';

const AlertEventRow = ({ event, spot }) => {
    const navigation = useNavigation();
    const nowMs = useNowMs();
    const locale = useAccountState((state) => state.locale);
    const { date, time } = getLocalDateTime(event.forecastHour, spot.timezone);
    const verb = event.deliveryState === 'sent' ? 'sent' : 'found';
    return (
        <ListRow
            title={`${formatLocalDate(date, 'EEE d MMM')}, ${formatClockTime(time, locale.uses24HourClock)}`}
            detail={joinDetails(
                spot.name,
                `${verb} ${formatRecentTime(event.sentAt, { ...locale, nowMs })}`,
            )}
            leading={
                event.kind === 'predicted' ? (
                    <RatingBadge rating={Math.round(event.predictedRating)} />
                ) : (
                    <ScoreBadge score={event.score} />
                )
            }
            onPress={() =>
                navigation.navigate('Forecast', { spotId: spot.id, hourTime: event.forecastHour })
            }
        />
    );
};

export const RecentAlerts = ({ spots }) => {
    const alertEvents = useAccountState((state) => state.alertEvents);
    const rows = alertEvents.flatMap((event) => {
        const spot = spots.find(({ id }) => id === event.spotId);
        return spot ? [<AlertEventRow key={event.id} event={event} spot={spot} />] : [];
    });
    return (
        <>
            <SectionTitle title="Recent alerts" />
            {rows.length > 0 ? (
                rows
            ) : (
                <ListRow
                    title="No alerts yet"
                    detail="Each matching day is announced once."
                    leading={<Icon name="notifications-outline" size="large" color="textMuted" />}
                />
            )}
        </>
    );
};
