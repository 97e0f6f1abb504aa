import {
    DefaultTheme,
    NavigationContainer,
    StackActions,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useStyles } from '../../context/ThemeContext.jsx';
import { SpotAlertsScreen } from '../alerts/SpotAlertsScreen.jsx';
import { ForecastScreen } from '../forecast/ForecastScreen.jsx';
import { ImportScreen } from '../import/ImportScreen.jsx';
import { ActiveSpotsScreen } from '../plan/ActiveSpotsScreen.jsx';
import { PlanScreen } from '../plan/PlanScreen.jsx';
import { SessionDetailScreen } from '../sessionDetail/SessionDetailScreen.jsx';
import { SessionEditorScreen } from '../sessionEditor/SessionEditorScreen.jsx';
import { ArticleScreen } from '../settings/ArticleScreen.jsx';
import { SpotEditorScreen } from '../spotEditor/SpotEditorScreen.jsx';
import { SyncScreen } from '../sync/SyncScreen.jsx';
import { TabNavigator } from './TabNavigator.jsx';

const Stack = createNativeStackNavigator();

const NEW_USER_STATE = { routes: [{ name: 'Tabs' }, { name: 'SpotEditor' }] };

// From iOS 26 the back swipe starts anywhere by default, which would capture slider and dial drags.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export const RootNavigator = ({ isNewUser }) => {
    const { push } = useServices();
    const navigationRef = useNavigationContainerRef();
    const navigationTheme = useStyles(createNavigationTheme);
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
        const openAlertHour = ({ spotId, forecastHour }) =>
            navigationRef.dispatch(
                StackActions.push('Forecast', { spotId, hourTime: forecastHour }),
            );
        return isReady ? push.onReceive(openAlertHour) : undefined;
    }, [isReady, navigationRef, push]);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={navigationTheme}
            initialState={isNewUser ? NEW_USER_STATE : undefined}
            onReady={() => setIsReady(true)}
        >
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen name="SpotEditor" component={SpotEditorScreen} />
                <Stack.Screen name="Forecast" component={ForecastScreen} />
                <Stack.Screen name="SpotAlerts" component={SpotAlertsScreen} />
                <Stack.Screen
                    name="SessionEditor"
                    component={SessionEditorScreen}
                    options={{ animation: 'slide_from_bottom' }}
                />
                <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
                <Stack.Screen name="Plan" component={PlanScreen} />
                <Stack.Screen name="ActiveSpots" component={ActiveSpotsScreen} />
                <Stack.Screen name="Import" component={ImportScreen} />
                <Stack.Screen name="Sync" component={SyncScreen} />
                <Stack.Screen name="Article" component={ArticleScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );
};

const createNavigationTheme = ({ colors, isDark }) => ({
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, primary: colors.accent },
});
