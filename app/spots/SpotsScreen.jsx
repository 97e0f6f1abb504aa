import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { formatLocalDate } from '@swellback/domain';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { FirstSyncGate } from '../../components/FirstSyncGate.jsx';
import { Screen, ScreenScrollView } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { RADII, SPACING } from '../../constants/theme.js';
import { useAccountState, useTodayDate } from '../../context/AccountContext.js';
import { useStyles } from '../../context/ThemeContext.jsx';
import { formatCount, joinDetails } from '../../utils/formatting.js';
import { ForecastAgeBanner } from '../forecast/ForecastAgeBanner.jsx';
import { useForecastRefreshControl } from '../forecast/useForecastRefresh.jsx';
import { OverLimitBanner } from '../plan/OverLimitBanner.jsx';
import { SyncBanner } from '../sync/SyncBanner.jsx';
import { BestWindowCard } from './BestWindowCard.jsx';
import { NoSpotsState } from './NoSpotsState.jsx';
import { SpotCard } from './SpotCard.jsx';

const LOG_BUTTON_CLEARANCE = 62;

export const SpotsScreen = ({ navigation }) => {
    const styles = useStyles(createStyles);
    const spots = useAccountState((state) => state.spots);
    const todayDate = useTodayDate(useAccountState((state) => state.locale.timezone));
    const refreshControl = useForecastRefreshControl(spots);
    const tabBarHeight = useBottomTabBarHeight();
    const hasSpots = spots.length > 0;

    return (
        <Screen>
            <ScreenHeader
                overline={joinDetails(
                    formatLocalDate(todayDate, 'EEEE d MMMM'),
                    hasSpots && formatCount(spots.length, 'spot'),
                )}
                title="Spots"
                action={{
                    icon: 'add',
                    label: 'Add spot',
                    onPress: () => navigation.navigate('SpotEditor'),
                }}
            />
            <ScreenScrollView
                refreshControl={refreshControl}
                extraBottomPadding={hasSpots ? LOG_BUTTON_CLEARANCE : 0}
            >
                <SyncBanner />
                <ForecastAgeBanner spots={spots} />
                <OverLimitBanner />
                {hasSpots ? (
                    <BestWindowCard />
                ) : (
                    <FirstSyncGate placeholderHeights={[104, 132, 132]}>
                        <NoSpotsState message="Drop a pin where you surf to get its waves, wind and tide for the week ahead." />
                    </FirstSyncGate>
                )}
                {spots.map((spot) => (
                    <SpotCard key={spot.id} spot={spot} />
                ))}
            </ScreenScrollView>
            {hasSpots && (
                <Button
                    label="Log session"
                    icon="create-outline"
                    onPress={() => navigation.navigate('SessionEditor')}
                    style={[styles.logButton, { bottom: tabBarHeight + SPACING.m }]}
                />
            )}
        </Screen>
    );
};

const createStyles = ({ shadows }) =>
    StyleSheet.create({
        logButton: {
            position: 'absolute',
            right: SPACING.xl,
            paddingHorizontal: SPACING.xl - SPACING.xs,
            borderRadius: RADII.pill,
            boxShadow: shadows.floating,
        },
    });
