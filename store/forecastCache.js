import { getLocalDateTime, isForecastFresh, MINUTE_MS } from '@swellback/domain';
import omit from 'lodash/omit.js';
import { logHandledError } from '../utils/logging.js';

const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;
const INITIAL_BACKOFF = { dueAtMs: 0, delayMs: MINUTE_MS };

const getStorageKey = (spotId) => `forecast/${spotId}`;
const getLocationKey = (spot) => `${spot.id}@${spot.lat},${spot.lon}`;

/** Fetches forecasts and keeps the latest one for each spot on the device. */
export function createForecastCache({ store, services, accountStorage, documentView, signal }) {
    const requestsByLocationKey = new Map();
    const backoffsBySpotId = new Map();

    function isCurrentLocation({ spotId, locationKey }) {
        const spot = documentView.getDocument('spots', spotId);
        return spot !== null && getLocationKey(spot) === locationKey;
    }

    function setHasFailed(spotId, hasFailed) {
        store.setState(({ hasForecastFailedBySpotId }) => ({
            hasForecastFailedBySpotId: { ...hasForecastFailedBySpotId, [spotId]: hasFailed },
        }));
    }

    function storeForecast(forecast) {
        store.setState(({ forecastsBySpotId }) => ({
            forecastsBySpotId: { ...forecastsBySpotId, [forecast.spotId]: forecast },
        }));
        accountStorage
            .saveValues({ [getStorageKey(forecast.spotId)]: forecast })
            .catch(logHandledError);
    }

    async function fetchForecast(spotId, locationKey) {
        try {
            const forecast = { ...(await services.callables.getForecast({ spotId })), locationKey };
            if (isCurrentLocation(forecast) && !signal.aborted) {
                storeForecast(forecast);
                setHasFailed(spotId, false);
            }
        } catch (error) {
            logHandledError(error);
            if (isCurrentLocation({ spotId, locationKey })) {
                setHasFailed(spotId, true);
            }
        }
        requestsByLocationKey.delete(locationKey);
    }

    /** Never rejects: a failure keeps the cached forecast and is recorded in the store. */
    function refreshForecast(spot) {
        const locationKey = getLocationKey(spot);
        if (!requestsByLocationKey.has(locationKey)) {
            requestsByLocationKey.set(locationKey, fetchForecast(spot.id, locationKey));
        }
        return requestsByLocationKey.get(locationKey);
    }

    function needsRefresh(spot) {
        const { forecastsBySpotId, hasForecastFailedBySpotId } = store.getState();
        const forecast = forecastsBySpotId[spot.id];
        const nowMs = services.clock.getNowMs();
        const getDate = (instant) => getLocalDateTime(instant, spot.timezone).date;
        return (
            !forecast ||
            hasForecastFailedBySpotId[spot.id] ||
            !isForecastFresh(forecast, nowMs) ||
            getDate(forecast.hours[0].time) < getDate(nowMs)
        );
    }

    /** Also backs off after a success that stays stale, as it does when the device clock is ahead. */
    function refreshWithBackoff(spot) {
        const nowMs = services.clock.getNowMs();
        const { dueAtMs, delayMs } = backoffsBySpotId.get(spot.id) ?? INITIAL_BACKOFF;
        if (!needsRefresh(spot)) {
            backoffsBySpotId.delete(spot.id);
        } else if (nowMs >= dueAtMs) {
            backoffsBySpotId.set(spot.id, {
                dueAtMs: nowMs + delayMs,
                delayMs: Math.min(delayMs * 2, MAX_RETRY_DELAY_MS),
            });
            refreshForecast(spot);
        }
    }

    return {
        refreshForecast,

        /** The periodic form of refreshStaleForecasts. */
        refreshDueForecasts: () => store.getState().spots.forEach(refreshWithBackoff),

        refreshStaleForecasts() {
            store.getState().spots.filter(needsRefresh).forEach(refreshForecast);
        },

        /** Drops the forecasts of spots that were deleted or moved. */
        removeObsoleteForecasts() {
            const { forecastsBySpotId } = store.getState();
            const obsoleteSpotIds = Object.keys(forecastsBySpotId).filter(
                (spotId) => !isCurrentLocation(forecastsBySpotId[spotId]),
            );
            store.setState({ forecastsBySpotId: omit(forecastsBySpotId, obsoleteSpotIds) });
            obsoleteSpotIds.forEach((spotId) =>
                accountStorage.removeValue(getStorageKey(spotId)).catch(logHandledError),
            );
        },
    };
}
