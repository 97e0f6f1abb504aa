import { RefreshControl } from 'react-native';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useAccountActions } from '../../context/AccountContext.js';
import { useTheme } from '../../context/ThemeContext.jsx';

/** Returns the useAsyncAction result of fetching the forecasts of `spots` again. */
export function useForecastRefresh(spots) {
    const { refreshForecast, retryConnection } = useAccountActions();
    return useAsyncAction(() => {
        retryConnection();
        return Promise.all(spots.map(refreshForecast));
    });
}

export function useForecastRefreshControl(spots) {
    const { colors } = useTheme();
    const { runAction, isBusy } = useForecastRefresh(spots);
    return (
        <RefreshControl
            refreshing={isBusy}
            onRefresh={runAction}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
        />
    );
}
