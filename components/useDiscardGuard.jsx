import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Dialog } from './Dialog.jsx';

/**
 * Asks before a screen with unsaved edits closes. Render `discardDialog`, and call `allowExit`
 * before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedEdits) {
    const navigation = useNavigation();
    const isExitAllowedRef = useRef(false);
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(hasUnsavedEdits, ({ data }) => {
        if (isExitAllowedRef.current) {
            navigation.dispatch(data.action);
        } else {
            setBlockedAction(data.action);
        }
    });

    const discardEdits = () => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
    };

    return {
        allowExit() {
            isExitAllowedRef.current = true;
        },
        discardDialog: blockedAction && (
            <Dialog
                title="Discard changes?"
                message="What you entered here hasn’t been saved."
                confirmLabel="Discard"
                cancelLabel="Keep editing"
                isDestructive
                onConfirm={discardEdits}
                onCancel={() => setBlockedAction(null)}
            />
        ),
    };
}
