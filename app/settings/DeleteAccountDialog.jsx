import { useState } from 'react';
import { Dialog } from '../../components/Dialog.jsx';
import { TextField } from '../../components/TextField.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useAccountState } from '../../context/AccountContext.js';
import { useAuthState } from '../../context/AuthContext.js';
import { formatCount } from '../../utils/formatting.js';

const CONFIRMATION_WORD = 'DELETE';

export const DeleteAccountDialog = ({ onCancel }) => {
    const spotCount = useAccountState((state) => state.spots.length);
    const sessionCount = useAccountState((state) => state.sessions.length);
    const { runAction, isBusy, errorMessage } = useAsyncAction(
        useAuthState((state) => state.deleteAccount),
    );
    const [typedText, setTypedText] = useState('');

    return (
        <Dialog
            title="Delete your account?"
            message={`This erases ${formatCount(spotCount, 'spot')}, ${formatCount(sessionCount, 'session')} and your alerts for good. It doesn’t cancel a store subscription.`}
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
