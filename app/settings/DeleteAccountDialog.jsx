import { useState } from 'react';
import { Dialog } from '../../components/Dialog.jsx';
import { TextField } from '../../components/TextField.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useAccountState } from '../../context/AccountContext.js';
import { useAuthState } from '../../context/AuthContext.js';
import { formatCount } from '../../utils/formatting.js';

const CONFIRMATION_WORD = 'DELETE';

function describeLog({ hasSynced, spots, sessions }) {
    return hasSynced
        ? `${formatCount(spots.length, 'spot')}, ${formatCount(sessions.length, 'session')}`
        : 'your spots, your sessions';
}

export const DeleteAccountDialog = ({ onCancel }) => {
    const logDescription = useAccountState(describeLog);
    const { runAction, isBusy, errorMessage } = useAsyncAction(
        useAuthState((state) => state.deleteAccount),
    );
    const [typedText, setTypedText] = useState('');

    return (
        <Dialog
            title="Delete your account?"
            message={`This erases ${logDescription} and your alerts for good. It doesn’t cancel a store subscription.`}
            confirmLabel="Delete everything"
            canConfirm={typedText.trim().toUpperCase() === CONFIRMATION_WORD}
            isDestructive
            isBusy={isBusy}
            errorMessage={errorMessage}
            onConfirm={runAction}
            onCancel={onCancel}
        >
            <TextField
                label={`Type ${CONFIRMATION_WORD} to confirm`}
                autoCapitalize="characters"
                autoCorrect={false}
                value={typedText}
                onChangeText={setTypedText}
            />
        </Dialog>
    );
};
