import { useNavigation } from '@react-navigation/native';
import { validateSessionInput } from '@swellback/domain';
import { useState } from 'react';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useCloseScreen } from '../../components/useCloseScreen.js';
import { useFormState } from '../../components/useFormState.js';
import { useAccountActions, useAccountState } from '../../context/AccountContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { triggerSuccessHaptic } from '../../utils/haptics.js';
import {
    convertSessionToInput,
    getJustEndedStart,
    getNewSessionInput,
} from './sessionFormInput.js';

/** The state and saving of Log Session (`session` is null) and Edit Session. */
export function useSessionForm({
    spots,
    session,
    refusedWrite,
    spotIdInView,
    isPastDay,
    onInvalid,
}) {
    const navigation = useNavigation();
    const closeScreen = useCloseScreen();
    const { clock, system } = useServices();
    const { createSession, updateSession, dismissRefusedWrite } = useAccountActions();
    const sessions = useAccountState((state) => state.sessions);
    const deviceTimezone = useAccountState((state) => state.locale.timezone);
    // One id for every press of Save, so that a double tap cannot create a second session.
    const [sessionId] = useState(() => system.createId());
    const [isStartAutomatic, setIsStartAutomatic] = useState(
        !session && !refusedWrite && !isPastDay,
    );

    const findSpot = (spotId) => spots.find((spot) => spot.id === spotId);
    const getTimezone = (spotId) => findSpot(spotId)?.timezone ?? deviceTimezone;

    const form = useFormState(() => {
        if (refusedWrite) {
            return refusedWrite.formInput;
        }
        return session
            ? convertSessionToInput(session, getTimezone(session.spotId))
            : getNewSessionInput({
                  spots,
                  sessions,
                  spotIdInView,
                  isPastDay,
                  nowMs: clock.getNowMs(),
              });
    });
    const { input } = form;
    const timezone = getTimezone(input.spotId);

    /** Until the user sets a start, it follows the spot and duration so that the session ends now. */
    function updateSpotOrDuration(fields) {
        const { spotId, durationMin } = { ...input, ...fields };
        const start =
            isStartAutomatic &&
            getJustEndedStart({
                durationMin,
                timezone: getTimezone(spotId),
                nowMs: clock.getNowMs(),
            });
        form.updateInput({ ...fields, ...start });
    }

    function updateStart(start) {
        setIsStartAutomatic(false);
        form.updateInput(start);
    }

    async function storeSession(values) {
        if (session) {
            await updateSession({ session, values, formInput: input });
        } else {
            await createSession({ sessionId, values, formInput: input });
        }
        if (refusedWrite) {
            dismissRefusedWrite(refusedWrite);
        }
    }

    const saveAction = useAsyncAction(async () => {
        const { values, errors } = validateSessionInput(input, {
            timezone,
            nowMs: clock.getNowMs(),
        });
        const allErrors = findSpot(input.spotId) ? errors : { ...errors, spotId: 'Choose a spot' };
        if (allErrors) {
            form.showErrors(allErrors);
            onInvalid(allErrors);
            return;
        }
        await storeSession({ spotId: input.spotId, ...values });
        triggerSuccessHaptic();
        form.allowExit();
        if (session) {
            closeScreen();
        } else {
            navigation.replace('SessionDetail', { sessionId });
        }
    });

    return { ...form, timezone, saveAction, updateSpotOrDuration, updateStart };
}
