import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import { useMemo, useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { FirstSyncGate } from '../../components/FirstSyncGate.jsx';
import { Column } from '../../components/Layout.jsx';
import { Screen, ScreenScrollView } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { selectIsSpotLocked, selectSpot, selectSpotSessions } from '../../store/selectors.js';
import { formatCount, joinDetails } from '../../utils/formatting.js';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity.js';
import { SnapshotProgressCard } from '../import/SnapshotProgressCard.jsx';
import { SyncBanner } from '../sync/SyncBanner.jsx';
import { ActivityCard } from './ActivityCard.jsx';
import { FailedSnapshotsBanner } from './FailedSnapshotsBanner.jsx';
import { HistoryFilters } from './HistoryFilters.jsx';
import { SessionList } from './SessionList.jsx';
import { SpotInsights } from './SpotInsights.jsx';

const describeTotals = memoizeByIdentity((sessions) => {
    const hourCount = Math.round(sumBy(sessions, 'durationMin') / 60);
    return joinDetails(
        formatCount(sessions.length, 'session'),
        hourCount > 0 && formatCount(hourCount, 'hour'),
    );
});

export const HistoryScreen = ({ navigation }) => {
    const [spotId, setSpotId] = useState(null);
    const [minRating, setMinRating] = useState(null);
    const spots = useAccountState((state) => state.spots);
    const hasSessions = useAccountState((state) => state.sessions.length > 0);
    // Null again once the chosen spot is deleted.
    const filterSpot = useAccountState((state) => selectSpot(state, spotId));
    const spotSessions = useAccountState((state) =>
        filterSpot ? selectSpotSessions(state, spotId) : state.sessions,
    );
    const sessions = useMemo(
        () => (minRating ? spotSessions.filter(({ rating }) => rating >= minRating) : spotSessions),
        [spotSessions, minRating],
    );
    const spotsById = useMemo(() => keyBy(spots, 'id'), [spots]);

    const isFilterSpotLocked = useAccountState(
        (state) => filterSpot !== null && selectIsSpotLocked(state, spotId),
    );

    const openSessionEditor = () =>
        isFilterSpotLocked
            ? navigation.navigate('Plan', { limit: 'spots' })
            : navigation.navigate('SessionEditor', { spotId });
    const clearFilters = () => {
        setSpotId(null);
        setMinRating(null);
    };

    const listHeader = (
        <Column gap="m">
            <HistoryFilters
                spots={spots}
                spotId={filterSpot?.id ?? null}
                minRating={minRating}
                onChangeSpot={setSpotId}
                onChangeMinRating={setMinRating}
            />
            <SyncBanner />
            <SnapshotProgressCard />
            <FailedSnapshotsBanner />
            {sessions.length > 0 && (
                <>
                    <SpotInsights
                        spots={filterSpot ? [filterSpot] : spots}
                        onSelectSpot={setSpotId}
                    />
                    <ActivityCard sessions={sessions} spotsById={spotsById} />
                </>
            )}
        </Column>
    );
    const noResultsState = (
        <EmptyState
            icon="funnel-outline"
            title="No sessions match"
            message="Try another spot or a lower rating."
        >
            <Button label="Clear filters" variant="secondary" onPress={clearFilters} />
        </EmptyState>
    );

    return (
        <Screen>
            <ScreenHeader
                overline={describeTotals(sessions)}
                title="History"
                action={{ icon: 'add', label: 'Log session', onPress: openSessionEditor }}
            />
            {hasSessions ? (
                <SessionList
                    sessions={sessions}
                    spotsById={spotsById}
                    header={listHeader}
                    emptyState={noResultsState}
                />
            ) : (
                <ScreenScrollView>
                    <SyncBanner />
                    <FirstSyncGate placeholderHeights={[110, 154, 64, 64]}>
                        <EmptyState
                            icon="calendar"
                            title="Log a session to start learning"
                            message="Each rating teaches Swellback which waves, wind and tide work for you."
                        >
                            <Button
                                label="Log a session"
                                icon="create-outline"
                                onPress={openSessionEditor}
                            />
                            <Button
                                label="Import a surf diary"
                                variant="secondary"
                                onPress={() => navigation.navigate('Import')}
                            />
                        </EmptyState>
                    </FirstSyncGate>
                </ScreenScrollView>
            )}
        </Screen>
    );
};
