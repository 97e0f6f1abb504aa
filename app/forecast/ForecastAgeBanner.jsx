import { DAY_MS } from '@swellback/domain';
import minBy from 'lodash/minBy.js';
import { Banner } from '../../components/Banner.jsx';
import { useAccountState, useNowMs } from '../../context/AccountContext.js';
import {
    selectForecast,
    selectForecastRequestStatus,
    selectIsOffline,
} from '../../store/selectors.js';
import { formatRecentTime } from '../../utils/formatting.js';
import { useForecastRefresh } from './useForecastRefresh.jsx';

const STATUS_TEXTS = { offline: 'offline', failed: 'couldn’t refresh', loading: 'refreshing' };

/** A routine refresh is silent, but a forecast this old is flagged until its refresh arrives. */
const MAX_UNFLAGGED_AGE_MS = DAY_MS;

function selectOutdatedForecast(state, spots) {
    const isOutdated = ({ spotId, fetchedAt }) =>
        selectIsOffline(state) ||
        state.hasForecastFailedBySpotId[spotId] ||
        state.nowMs - Date.parse(fetchedAt) > MAX_UNFLAGGED_AGE_MS;
    const forecasts = spots.flatMap((spot) => selectForecast(state, spot.id) ?? []);
    return minBy(forecasts.filter(isOutdated), 'fetchedAt');
}

/** `timezone` defaults to the device's. */
export const ForecastAgeBanner = ({ spots, timezone }) => {
    const nowMs = useNowMs();
    const locale = useAccountState((state) => state.locale);
    const forecast = useAccountState((state) => selectOutdatedForecast(state, spots));
    const status = useAccountState((state) => selectForecastRequestStatus(state, forecast?.spotId));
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
            title={`Updated ${updateTime} · ${STATUS_TEXTS[status]}`}
            actionLabel={isBusy ? 'Retrying…' : 'Retry'}
            onPress={runAction}
        />
    );
};
