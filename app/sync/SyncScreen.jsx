import { Banner } from '../../components/Banner.jsx';
import { Icon } from '../../components/Icon.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { MessageScreen } from '../../components/MessageScreen.jsx';
import { Screen, ScreenScrollView } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { SectionTitle } from '../../components/SectionTitle.jsx';
import { useAccountActions, useAccountState } from '../../context/AccountContext.js';
import { formatCount } from '../../utils/formatting.js';
import { describeWrite } from './describeWrite.js';
import { RefusedWriteCard } from './RefusedWriteCard.jsx';

export const SyncScreen = () => {
    const { retryConnection } = useAccountActions();
    const spots = useAccountState((state) => state.spots);
    const pendingWrites = useAccountState((state) => state.pendingWrites);
    const refusedWrites = useAccountState((state) => state.refusedWrites);
    const changeCount = pendingWrites.length + refusedWrites.length;

    if (changeCount === 0) {
        return (
            <MessageScreen
                headerTitle="Sync"
                icon="cloud-done-outline"
                title="Everything is synced"
                message="All your changes are saved to your account."
            />
        );
    }
    return (
        <Screen>
            <ScreenHeader
                overline={`${formatCount(changeCount, 'change')} not synced`}
                title="Sync"
                isPushed
            />
            <ScreenScrollView>
                {refusedWrites.length > 0 && <SectionTitle title="Couldn’t be saved" />}
                {refusedWrites.map((write) => (
                    <RefusedWriteCard
                        key={`${write.collectionName}/${write.documentId}`}
                        write={write}
                        spots={spots}
                    />
                ))}
                {pendingWrites.length > 0 && (
                    <Banner
                        icon="phone-portrait-outline"
                        title="Safe on this phone"
                        message="These sync when you’re back online."
                        actionLabel="Try now"
                        onPress={retryConnection}
                    />
                )}
                {pendingWrites.map((write) => (
                    <ListRow
                        key={write.sequenceNumber}
                        {...describeWrite(write, spots)}
                        leading={<Icon name="time-outline" color="textMuted" />}
                    />
                ))}
            </ScreenScrollView>
        </Screen>
    );
};
