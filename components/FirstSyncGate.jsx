import { Button } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';
import { SkeletonCards } from './Skeleton.jsx';
import { useAccountActions, useAccountState } from '../context/AccountContext.js';
import { selectIsOffline } from '../store/selectors.js';

/** Holds back an empty state until the server has confirmed that the account is empty. */
export const FirstSyncGate = ({ placeholderHeights, children }) => {
    const { retryConnection } = useAccountActions();
    const hasSynced = useAccountState((state) => state.hasSynced);
    const isOffline = useAccountState(selectIsOffline);

    if (hasSynced) {
        return children;
    }
    return isOffline ? (
        <EmptyState
            icon="cloud-offline-outline"
            title="Can’t load your log yet"
            message="This phone needs a connection once to download it."
        >
            <Button label="Try again" variant="secondary" onPress={retryConnection} />
        </EmptyState>
    ) : (
        <SkeletonCards label="Loading your log" heights={placeholderHeights} />
    );
};
