import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { selectMissingForecastCause } from '../../store/selectors.js';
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
    const cause = useAccountState((state) => selectMissingForecastCause(state, spot.id));
    const { runAction, isBusy } = useForecastRefresh([spot]);

    if (cause === 'loading') {
        return <ForecastSkeleton label={MISSING_FORECAST_TITLES.loading} />;
    }
    return (
        <EmptyState
            icon="cloud-offline-outline"
            title={MISSING_FORECAST_TITLES[cause]}
            message={MESSAGES[cause]}
        >
            <Button label="Try again" variant="secondary" isBusy={isBusy} onPress={runAction} />
        </EmptyState>
    );
};
