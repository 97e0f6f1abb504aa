import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Row } from '../../components/Layout.jsx';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useIsNarrowScreen } from '../../components/screenSize.js';
import { useAccountState } from '../../context/AccountContext.js';
import {
    selectForecast,
    selectIsSpotLocked,
    selectScoredHours,
    selectSpot,
    selectSpotSessions,
} from '../../store/selectors.js';
import { formatBearing, formatCount, joinDetails } from '../../utils/formatting.js';
import { DeletedSpotScreen } from '../spots/DeletedSpotScreen.jsx';
import { ForecastAgeBanner } from './ForecastAgeBanner.jsx';
import { ForecastWeek } from './ForecastWeek.jsx';
import { MissingForecast } from './MissingForecast.jsx';
import { useForecastRefreshControl } from './useForecastRefresh.jsx';

/** Route parameters: `spotId`, and optionally the ISO `hourTime` whose sheet opens at once. */
export const ForecastScreen = ({ navigation, route }) => {
    const { spotId, hourTime } = route.params;
    const spot = useAccountState((state) => selectSpot(state, spotId));
    const forecast = useAccountState((state) => selectForecast(state, spotId));
    const scoredHours = useAccountState((state) => spot && selectScoredHours(state, spot));
    const sessions = useAccountState((state) => selectSpotSessions(state, spotId));
    const isLocked = useAccountState((state) => selectIsSpotLocked(state, spotId));
    const refreshControl = useForecastRefreshControl([spot]);
    const facingPrefix = useIsNarrowScreen() ? '' : 'Faces ';

    if (!spot) {
        return <DeletedSpotScreen />;
    }
    return (
        <Screen>
            <ScreenHeader
                overline={joinDetails(
                    facingPrefix + formatBearing(spot.facingDeg),
                    formatCount(sessions.length, 'session'),
                )}
                title={spot.name}
                isPushed
                action={{
                    icon: 'pencil',
                    label: 'Edit spot',
                    onPress: () => navigation.navigate('SpotEditor', { spotId }),
                }}
            />
            <ScreenScrollView hasFooter refreshControl={refreshControl}>
                <ForecastAgeBanner spots={[spot]} timezone={spot.timezone} />
                {forecast ? (
                    <ForecastWeek
                        spot={spot}
                        sessions={sessions}
                        scoredHours={scoredHours}
                        tideEvents={forecast.tideEvents}
                        initialHourTime={hourTime}
                    />
                ) : (
                    <MissingForecast spot={spot} />
                )}
                {spot.notes !== '' && (
                    <Card title="Spot notes">
                        <AppText selectable>{spot.notes}</AppText>
                    </Card>
                )}
            </ScreenScrollView>
            <ScreenFooter>
                {isLocked ? (
                    <Button
                        label="Unlock logs and alerts"
                        icon="lock-closed"
                        variant="secondary"
                        onPress={() => navigation.navigate('Plan')}
                    />
                ) : (
                    <Row gap="s">
                        <Button
                            label="Log session"
                            icon="create-outline"
                            onPress={() => navigation.navigate('SessionEditor', { spotId })}
                            style={styles.logButton}
                        />
                        <Button
                            label="Alerts"
                            icon="notifications-outline"
                            variant="secondary"
                            onPress={() => navigation.navigate('SpotAlerts', { spotId })}
                        />
                    </Row>
                )}
            </ScreenFooter>
        </Screen>
    );
};

const styles = StyleSheet.create({
    logButton: { flex: 1 },
});
