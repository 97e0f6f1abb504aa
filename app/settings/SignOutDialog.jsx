import { Dialog } from '../../components/Dialog.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useAccountState } from '../../context/AccountContext.js';
import { useAuthState } from '../../context/AuthContext.js';
import { formatCount } from '../../utils/formatting.js';

export const SignOutDialog = ({ onCancel }) => {
    const pendingCount = useAccountState((state) => state.pendingWrites.length);
    const { runAction, isBusy } = useAsyncAction(useAuthState((state) => state.signOut));
    const message =
        pendingCount > 0
            ? `This phone keeps your ${formatCount(pendingCount, 'unsynced change')} until you sign in here again.`
            : 'Your log stays in your account. Alerts stop on this phone.';

    return (
        <Dialog
            title="Sign out?"
            message={message}
            confirmLabel="Sign out"
            isBusy={isBusy}
            onConfirm={runAction}
            onCancel={onCancel}
        />
    );
};
