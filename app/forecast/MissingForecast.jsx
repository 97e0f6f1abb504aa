import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { selectForecastRequestStatus } from '../../store/selectors.js';
import { ForecastSkeleton } from './ForecastSkeleton.jsx';
import { useForecastRefresh } from './useForecastRefresh.jsx';

export const MISSING_FORECAST_TITLES = {
    loading: 'Getting the forecast…',
    offline: 'Forecast unavailable offline',
    failed: 'Couldn’t get the forecast',
};

const MESSAGES = {
    offline: 'It loads as soon as you’re back online. You can still log a session.',
    failed: 'The forecast service isn’t answering. You can still log a session.',
};

export const MissingForecast = ({ spot }) => {
    const status = useAccountState((state) => selectForecastRequestStatus(state, spot.id));
    const { runAction, isBusy } = useForecastRefresh([spot]);

    if (status === 'loading') {
        return <ForecastSkeleton label={MISSING_FORECAST_TITLES.loading} />;
    }
    return (
        <EmptyState
            icon="cloud-offline-outline"
            title={MISSING_FORECAST_TITLES[status]}
            message={MESSAGES[status]}
        >
            <Button label="Try again" variant="secondary" isBusy={isBusy} onPress={runAction} />
        </EmptyState>
    );
};
