import { useNavigation } from '@react-navigation/native';
import {
    canAddSpot,
    ERROR_REASONS,
    isMajorMove,
    spotDetailsSchema,
    validateFields,
} from '@swellback/domain';
import pick from 'lodash/pick.js';
import { useState } from 'react';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useCloseScreen } from '../../components/useCloseScreen.js';
import { useFormState } from '../../components/useFormState.js';
import { useAccountActions, useAccountState } from '../../context/AccountContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { triggerSuccessHaptic } from '../../utils/haptics.js';

const INITIAL_FACING_DEG = 270;

function getInitialInput(spot, suggestedName) {
    return spot
        ? { ...pick(spot, ['name', 'notes', 'facingDeg']), pin: pick(spot, ['lat', 'lon']) }
        : { name: suggestedName, notes: '', facingDeg: INITIAL_FACING_DEG, pin: null };
}

/** The state and saving of Add Spot (`spot` is null) and Edit Spot. */
export function useSpotForm({ spot, newSpotId, suggestedName = '' }) {
    const navigation = useNavigation();
    const closeScreen = useCloseScreen();
    const { system } = useServices();
    const { createSpot, updateSpot } = useAccountActions();
    // One id for every attempt, so that a retry cannot create a second spot.
    const [spotId] = useState(() => newSpotId ?? system.createId());
    const isWithinLimit = useAccountState(({ user, spots, nowMs }) =>
        canAddSpot({ user, nowMs, spotCount: spots.filter(({ id }) => id !== spotId).length }),
    );
    const form = useFormState(() => getInitialInput(spot, suggestedName));
    // 'move', 'facing' or null.
    const [openDialogName, setOpenDialogName] = useState(null);
    const { pin } = form.input;
    const { values: details, errors } = validateFields(spotDetailsSchema, form.input);
    const openPlan = () => navigation.navigate('Plan', { limit: 'spots' });

    function closeSavedForm() {
        form.allowExit();
        closeScreen();
    }

    const saveAction = useAsyncAction(async () => {
        setOpenDialogName(null);
        try {
            await (spot
                ? updateSpot({ spot, details, point: pin })
                : createSpot({ spotId, details, point: pin }));
        } catch (error) {
            if (error.reason !== ERROR_REASONS.spotLimit) {
                throw error;
            }
            openPlan();
            return;
        }
        triggerSuccessHaptic();
        // An arrow left at its initial bearing would invert the wind types on an east coast.
        if (!spot && details.facingDeg === INITIAL_FACING_DEG) {
            setOpenDialogName('facing');
        } else {
            closeSavedForm();
        }
    });

    function submitForm() {
        if (!spot && !isWithinLimit) {
            openPlan();
        } else if (errors || !pin) {
            form.showErrors({ ...errors, pin: pin ? undefined : 'Tap the map to drop a pin' });
        } else if (spot && isMajorMove(spot, pin)) {
            setOpenDialogName('move');
        } else {
            saveAction.runAction();
        }
    }

    return {
        ...form,
        saveAction,
        submitForm,
        closeSavedForm,
        openDialogName,
        closeDialog: () => setOpenDialogName(null),
    };
}
