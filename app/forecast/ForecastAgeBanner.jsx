import minBy from 'lodash/minBy.js';
import { Banner } from '../../components/Banner.jsx';
import { useAccountState, useNowMs } from '../../context/AccountContext.js';
import { selectForecast, selectIsOffline } from '../../store/selectors.js';
import { formatRecentTime } from '../../utils/formatting.js';
import { useForecastRefresh } from './useForecastRefresh.jsx';

/** Returns the oldest of the spots' forecasts that cannot be refreshed at present. */
function selectOutdatedForecast(state, spots) {
    const forecasts = spots
        .filter((spot) => selectIsOffline(state) || state.hasForecastFailedBySpotId[spot.id])
        .map((spot) => selectForecast(state, spot.id));
    return minBy(forecasts, 'fetchedAt');
}

/** `timezone` defaults to the device's. */
export const ForecastAgeBanner = ({ spots, timezone }) => {
    const nowMs = useNowMs();
    const locale = useAccountState((state) => state.locale);
    const isOffline = useAccountState(selectIsOffline);
    const forecast = useAccountState((state) => selectOutdatedForecast(state, spots));
    const { runAction, isBusy } = useForecastRefresh(spots);

    if (!forecast) {
        return null;
    }
    const updateTime = formatRecentTime(forecast.fetchedAt, {
        ...locale,
        timezone: timezone ?? locale.timezone,
        nowMs,
    });
    return (
        <Banner
            tone="warning"
            icon="cloud-offline-outline"
            title={`Updated ${updateTime} · ${isOffline ? 'offline' : 'couldn’t refresh'}`}
            actionLabel={isBusy ? 'Retrying…' : 'Retry'}
            onPress={runAction}
        />
    );
};
