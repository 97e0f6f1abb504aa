import { Dialog } from '../../components/Dialog.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useAccountActions, useAccountState } from '../../context/AccountContext.js';
import { selectSpotSessions } from '../../store/selectors.js';
import { formatCount } from '../../utils/formatting.js';

export const DeleteSpotDialog = ({ spot, onDeleted, onCancel }) => {
    const { deleteSpot } = useAccountActions();
    const sessionCount = useAccountState((state) => selectSpotSessions(state, spot.id).length);
    const { runAction, isBusy, errorMessage } = useAsyncAction(async () => {
        await deleteSpot(spot.id);
        onDeleted();
    });
    const consequence =
        sessionCount > 0
            ? `Its alerts and ${formatCount(sessionCount, 'session')} go with it.`
            : 'It has no sessions.';

    return (
        <Dialog
            title={`Delete ${spot.name}?`}
            message={`${consequence} This can’t be undone.`}
            confirmLabel="Delete spot"
            isDestructive
            isBusy={isBusy}
            errorMessage={errorMessage}
            onConfirm={runAction}
            onCancel={onCancel}
        />
    );
};
