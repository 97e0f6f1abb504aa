import { findBestWindow, isReadySession, MIN_BEST_RATING } from '@swellback/domain';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Icon } from '../../components/Icon.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { PressableScale } from '../../components/PressableScale.jsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme.js';
import { use24HourClock, useNowMs } from '../../context/AccountContext.js';
import { describeSurfWindow } from '../../utils/surfWindowText.js';

const WINDOW_ICONS = {
    match: { name: 'sparkles', color: 'accent' },
    predicted: { name: 'star', color: 'rating' },
    closest: { name: 'sparkles-outline', color: 'textMuted' },
};

export const ForecastHeadline = ({ spot, sessions, hours, onPressHour }) => {
    const nowMs = useNowMs();
    const uses24HourClock = use24HourClock();

    if (!sessions.some(isReadySession)) {
        const advice =
            sessions.length > 0
                ? 'They appear once a session has its conditions.'
                : 'Log a session here, even one from years ago.';
        return <InlineMessage message={`No match scores yet. ${advice}`} />;
    }
    const surfWindow = findBestWindow(hours, nowMs);
    const usesFallback = hours.some((hour) => hour.matchedSession?.rating < MIN_BEST_RATING);
    const text =
        surfWindow &&
        describeSurfWindow(surfWindow, { timezone: spot.timezone, nowMs, uses24HourClock });
    const prefix = surfWindow?.kind === 'predicted' ? 'Predicted: ' : '';

    return (
        <>
            {surfWindow ? (
                <PressableScale
                    label={`${prefix}${text.timeText} ${text.reasonText}`}
                    onPress={() => onPressHour(surfWindow.peakHour)}
                    style={styles.headline}
                >
                    <Icon size="small" {...WINDOW_ICONS[surfWindow.kind]} />
                    <AppText variant="detail" color="textMuted" style={styles.text}>
                        {prefix}
                        <AppText variant="detailStrong">{text.timeText}</AppText> {text.reasonText}
                    </AppText>
                </PressableScale>
            ) : (
                <InlineMessage message="Nothing this week resembles your sessions here." />
            )}
            {usesFallback && (
                <InlineMessage
                    tone="warning"
                    message="No session rated 8+ here yet, so scores use your top-rated ones."
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    headline: {
        minHeight: MIN_TOUCH_SIZE,
        marginVertical: -SPACING.m,
        paddingVertical: SPACING.m,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.s,
    },
    text: { flex: 1 },
});
