import { Banner } from '../../components/Banner.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useAccountActions, useAccountState } from '../../context/AccountContext.js';
import { formatCount } from '../../utils/formatting.js';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity.js';

const countFailedSnapshots = memoizeByIdentity(
    (sessions) => sessions.filter((session) => session.snapshotState === 'failed').length,
);

/** Offers one retry for many failed snapshots, as a provider outage during an import leaves. */
export const FailedSnapshotsBanner = () => {
    const failedCount = useAccountState((state) => countFailedSnapshots(state.sessions));
    const { runAction, isBusy, errorMessage } = useAsyncAction(
        useAccountActions().retryFailedSnapshots,
    );

    if (failedCount < 2) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            title={`${formatCount(failedCount, 'session')} have no conditions`}
            message={errorMessage}
            actionLabel={isBusy ? 'Retrying…' : 'Retry all'}
            onPress={runAction}
        />
    );
};
