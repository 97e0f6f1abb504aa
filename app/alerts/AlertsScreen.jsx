import { getEffectiveAlertRules } from '@swellback/domain';
import { FirstSyncGate } from '../../components/FirstSyncGate.jsx';
import { Screen, ScreenScrollView } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { formatCount } from '../../utils/formatting.js';
import { NoSpotsState } from '../spots/NoSpotsState.jsx';
import { SyncBanner } from '../sync/SyncBanner.jsx';
import { AlertList } from './AlertList.jsx';

export const AlertsScreen = () => {
    const spots = useAccountState((state) => state.spots);
    const enabledCount = useAccountState((state) => getEffectiveAlertRules(state).length);
    const hasSpots = spots.length > 0;
    return (
        <Screen>
            <ScreenHeader
                overline={
                    hasSpots
                        ? `On for ${enabledCount} of ${formatCount(spots.length, 'spot')}`
                        : 'No spots yet'
                }
                title="Alerts"
            />
            <ScreenScrollView>
                <SyncBanner />
                {hasSpots ? (
                    <AlertList spots={spots} />
                ) : (
                    <FirstSyncGate placeholderHeights={[72, 72]}>
                        <NoSpotsState
                            icon="notifications"
                            title="Never miss your kind of day"
                            message="Add a spot and log a session rated 8+. We’ll tell you when it’s coming back."
                        />
                    </FirstSyncGate>
                )}
            </ScreenScrollView>
        </Screen>
    );
};
