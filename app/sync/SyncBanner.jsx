import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { selectIsOffline } from '../../store/selectors.js';
import { formatCount } from '../../utils/formatting.js';

/** Reports refused writes, and pending ones while they cannot be sent. */
export const SyncBanner = () => {
    const navigation = useNavigation();
    const refusedCount = useAccountState((state) => state.refusedWrites.length);
    const waitingCount = useAccountState((state) =>
        selectIsOffline(state) ? state.pendingWrites.length : 0,
    );
    const openSyncScreen = () => navigation.navigate('Sync');

    if (refusedCount > 0) {
        return (
            <Banner
                tone="error"
                title={`${formatCount(refusedCount, 'change')} couldn’t be saved`}
                actionLabel="Review"
                onPress={openSyncScreen}
            />
        );
    }
    if (waitingCount > 0) {
        return (
            <Banner
                icon="cloud-upload-outline"
                title={`${formatCount(waitingCount, 'change')} waiting to sync`}
                actionLabel="View"
                onPress={openSyncScreen}
            />
        );
    }
    return null;
};
