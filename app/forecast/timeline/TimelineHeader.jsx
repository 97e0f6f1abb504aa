import { formatClockTime, formatLocalDate, getDaylightRange } from '@swellback/domain';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Row } from '../../../components/Layout.jsx';
import { SPACING } from '../../../constants/theme.js';
import { use24HourClock, useAccountState } from '../../../context/AccountContext.js';
import { selectIsDeviceTime } from '../../../store/selectors.js';

function describeDaylight({ spot, hours, localDate, uses24HourClock }) {
    const range = getDaylightRange(localDate, spot);
    if (range) {
        return [range.firstLight, range.lastLight]
            .map((time) => formatClockTime(time, uses24HourClock))
            .join('–');
    }
    const hasDaylight = hours.some((hour) => hour.localDate === localDate && hour.isDaylight);
    return hasDaylight ? 'Light all day' : 'Dark all day';
}

export const TimelineHeader = ({ spot, hours, localDate }) => {
    const daylightText = describeDaylight({
        spot,
        hours,
        localDate,
        uses24HourClock: use24HourClock(),
    });
    const isDeviceTime = useAccountState((state) => selectIsDeviceTime(state, spot.timezone));
    return (
        <Row gap="xs" style={styles.header}>
            <AppText variant="detailStrong" numberOfLines={1} style={styles.date}>
                {formatLocalDate(localDate, isDeviceTime ? 'EEEE d MMM' : 'EEE d MMM')}
                {!isDeviceTime && (
                    <AppText variant="detail" color="textMuted">
                        {' '}
                        · local
                    </AppText>
                )}
            </AppText>
            <Icon name="sunny-outline" size="small" color="textMuted" />
            <AppText variant="detail" color="textMuted" aria-label={`Daylight: ${daylightText}`}>
                {daylightText}
            </AppText>
        </Row>
    );
};

const styles = StyleSheet.create({
    header: { paddingHorizontal: SPACING.m, paddingVertical: SPACING.s },
    date: { flex: 1 },
});
