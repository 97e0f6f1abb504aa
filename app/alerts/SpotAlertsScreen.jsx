import { Screen, ScreenScrollView } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { selectSpot } from '../../store/selectors.js';
import { DeletedSpotScreen } from '../spots/DeletedSpotScreen.jsx';
import { AlertList } from './AlertList.jsx';

/** The Alerts screen for one spot, opened from its forecast. Route parameter: `spotId`. */
export const SpotAlertsScreen = ({ navigation, route }) => {
    const spot = useAccountState((state) => selectSpot(state, route.params.spotId));
    if (!spot) {
        return <DeletedSpotScreen />;
    }
    return (
        <Screen>
            <ScreenHeader
                overline="Checked every 6 hours"
                title="Alerts"
                onBack={navigation.goBack}
            />
            <ScreenScrollView>
                <AlertList spots={[spot]} />
            </ScreenScrollView>
        </Screen>
    );
};
