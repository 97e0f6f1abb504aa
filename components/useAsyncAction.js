import { useRef, useState } from 'react';
import { getErrorMessage } from '../utils/errorMessages.js';
import { triggerErrorHaptic } from '../utils/haptics.js';
import { logHandledError } from '../utils/logging.js';

/** Tracks a user-started action. `runAction` ignores calls while one is in progress. */
export function useAsyncAction(performAction) {
    // State changes only on the next render, which a double tap can precede.
    const isRunningRef = useRef(false);
    const [isBusy, setIsBusy] = useState(false);
    const [errorMessage, setErrorMessage] = useState(null);

    async function runAction(...actionArguments) {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setIsBusy(true);
        setErrorMessage(null);
        try {
            await performAction(...actionArguments);
        } catch (error) {
            logHandledError(error);
            triggerErrorHaptic();
            setErrorMessage(getErrorMessage(error));
        }
        isRunningRef.current = false;
        setIsBusy(false);
    }

    return { runAction, isBusy, errorMessage, clearError: () => setErrorMessage(null) };
}
