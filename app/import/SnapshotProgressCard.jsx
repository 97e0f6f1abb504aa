import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { ProgressBar } from '../../components/ProgressBar.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { selectIsOffline } from '../../store/selectors.js';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity.js';

/** The sessions of one import share `createdAt`, which recovers its total after a restart. */
const getSnapshotProgress = memoizeByIdentity((sessions) => {
    const pendingSessions = sessions.filter((session) => session.snapshotState === 'pending');
    const creationTimes = new Set(pendingSessions.map((session) => session.createdAt));
    const totalCount = sessions.filter((session) => creationTimes.has(session.createdAt)).length;
    return { totalCount, doneCount: totalCount - pendingSessions.length };
});

export const SnapshotProgressCard = () => {
    const isOffline = useAccountState(selectIsOffline);
    const { totalCount, doneCount } = useAccountState((state) =>
        getSnapshotProgress(state.sessions),
    );

    if (totalCount < 2) {
        return null;
    }
    return (
        <Card title="Adding conditions" detail={`${doneCount} of ${totalCount}`}>
            <ProgressBar label="Adding conditions" fraction={doneCount / totalCount} />
            <AppText variant="detail" color="textMuted">
                {isOffline
                    ? 'Paused until you’re back online.'
                    : 'You can keep using the app meanwhile.'}
            </AppText>
        </Card>
    );
};
