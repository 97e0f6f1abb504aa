import { useNavigation } from '@react-navigation/native';
import { findBestWindow, isReadySession, selectBestWindow } from '@swellback/domain';
import { useShallow } from 'zustand/react/shallow';
import { use24HourClock, useAccountState, useNowMs } from '../../context/AccountContext.js';
import { selectScoredHours } from '../../store/selectors.js';
import { describeSurfWindow } from '../../utils/surfWindowText.js';
import { HeadlineCard } from './HeadlineCard.jsx';

const WINDOW_PRESENTATIONS = {
    match: { overline: 'Best match this week', isHighlighted: true },
    predicted: { overline: 'Best predicted rating', figureColor: 'rating', figureIcon: 'star' },
    closest: { overline: 'Closest this week' },
};

/** The best upcoming window of the week across all spots. */
export const BestWindowCard = () => {
    const navigation = useNavigation();
    const nowMs = useNowMs();
    const uses24HourClock = use24HourClock();
    const spots = useAccountState((state) => state.spots);
    const hasEmptyLog = useAccountState((state) => state.hasSynced && state.sessions.length === 0);
    const hasReadySession = useAccountState((state) => state.sessions.some(isReadySession));
    const hoursBySpotIndex = useAccountState(
        useShallow((state) => state.spots.map((spot) => selectScoredHours(state, spot))),
    );

    if (hasEmptyLog) {
        return (
            <HeadlineCard
                isHighlighted
                overline="Start here"
                title="What’s the best day you remember?"
                message="Log it and we’ll look out for the next one."
                figureIcon="arrow-forward"
                onPress={() => navigation.navigate('SessionEditor', { isPastDay: true })}
            />
        );
    }

    const surfWindows = spots.flatMap((spot, index) => {
        const surfWindow = findBestWindow(hoursBySpotIndex[index] ?? [], nowMs);
        return surfWindow ? [{ ...surfWindow, spot }] : [];
    });
    const bestWindow = selectBestWindow(surfWindows);
    if (!bestWindow) {
        return hasReadySession && hoursBySpotIndex.every(Boolean) ? (
            <HeadlineCard
                overline="This week"
                title="No match in sight"
                message="Nothing in the forecast resembles your sessions."
            />
        ) : (
            <HeadlineCard
                overline="This week"
                title="Waiting for conditions"
                message="Your best window needs a forecast and a session with its conditions."
            />
        );
    }

    const { spot, kind, peakValue, peakHour } = bestWindow;
    const { timeText, reasonText } = describeSurfWindow(bestWindow, {
        timezone: spot.timezone,
        nowMs,
        uses24HourClock,
    });
    return (
        <HeadlineCard
            {...WINDOW_PRESENTATIONS[kind]}
            title={timeText}
            message={`${spot.name} ${reasonText}`}
            figure={String(Math.round(peakValue))}
            onPress={() =>
                navigation.navigate('Forecast', {
                    spotId: spot.id,
                    hourTime: peakHour.snapshot.time,
                })
            }
        />
    );
};
