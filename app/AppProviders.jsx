import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/ErrorBoundary.jsx';
import { ChartFontsProvider } from '../context/ChartFontsContext.jsx';
import { ServicesContext } from '../context/ServicesContext.js';
import { ThemeProvider } from '../context/ThemeContext.jsx';

export const AppProviders = ({ services, children }) => (
    <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
                <ThemeProvider>
                    <StatusBar style="auto" />
                    <ServicesContext value={services}>
                        <ChartFontsProvider>
                            <ErrorBoundary>{children}</ErrorBoundary>
                        </ChartFontsProvider>
                    </ServicesContext>
                </ThemeProvider>
            </KeyboardProvider>
        </SafeAreaProvider>
    </GestureHandlerRootView>
);
