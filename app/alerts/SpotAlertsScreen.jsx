import { MIN_BEST_RATING } from '@swellback/domain';
import { Button } from '../../components/Button.jsx';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { selectSpot, selectSpotSessions } from '../../store/selectors.js';
import { DeletedSpotScreen } from '../spots/DeletedSpotScreen.jsx';
import { AlertList } from './AlertList.jsx';

/** The Alerts screen for one spot, opened from its forecast. Route parameter: `spotId`. */
export const SpotAlertsScreen = ({ navigation, route }) => {
    const { spotId } = route.params;
    const spot = useAccountState((state) => selectSpot(state, spotId));
    const sessions = useAccountState((state) => selectSpotSessions(state, spotId));
    const needsSession = sessions.every((session) => session.rating < MIN_BEST_RATING);

    if (!spot) {
        return <DeletedSpotScreen />;
    }
    return (
        <Screen>
            <ScreenHeader overline="Checked every 6 hours" title="Alerts" isPushed />
            <ScreenScrollView hasFooter={needsSession}>
                <AlertList spots={[spot]} isExpanded />
            </ScreenScrollView>
            {needsSession && (
                <ScreenFooter>
                    <Button
                        label="Log your best day here"
                        icon="create-outline"
                        onPress={() =>
                            navigation.navigate('SessionEditor', { spotId, isPastDay: true })
                        }
                    />
                </ScreenFooter>
            )}
        </Screen>
    );
};
