import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import { useState } from 'react';
import { triggerErrorHaptic } from '../utils/haptics.js';
import { useDiscardGuard } from './useDiscardGuard.jsx';

/** Holds a form's input and field errors, and guards unsaved edits with useDiscardGuard. */
export function useFormState(getInitialInput) {
    const [initialInput] = useState(getInitialInput);
    const [input, setInput] = useState(initialInput);
    const [errors, setErrors] = useState({});

    return {
        ...useDiscardGuard(!isEqual(input, initialInput)),
        input,
        errors,

        /** Changes `fields` and clears their errors. */
        updateInput(fields) {
            setInput((currentInput) => ({ ...currentInput, ...fields }));
            setErrors((currentErrors) => omit(currentErrors, Object.keys(fields)));
        },

        showErrors(newErrors) {
            triggerErrorHaptic();
            setErrors(newErrors);
        },
    };
}
