import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AlertsScreen } from '../alerts/AlertsScreen.jsx';
import { HistoryScreen } from '../history/HistoryScreen.jsx';
import { SettingsScreen } from '../settings/SettingsScreen.jsx';
import { SpotsScreen } from '../spots/SpotsScreen.jsx';
import { FloatingTabBar } from './FloatingTabBar.jsx';

const Tab = createBottomTabNavigator();

export const TabNavigator = () => (
    <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} />}
    >
        <Tab.Screen name="Spots" component={SpotsScreen} />
        <Tab.Screen name="History" component={HistoryScreen} />
        <Tab.Screen name="Alerts" component={AlertsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
);
