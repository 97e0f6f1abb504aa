import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { MessageScreen } from '../../components/MessageScreen.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { selectIsSpotLocked, selectSession } from '../../store/selectors.js';
import { SessionForm } from './SessionForm.jsx';

/**
 * Route parameters, all optional: `sessionId` to edit a session, `spotId` for the spot in view,
 * `isPastDay` to ask for the date, and `refusedWrite` to start from the input of a write that the
 * server refused.
 */
export const SessionEditorScreen = ({ navigation, route }) => {
    const { sessionId, spotId, isPastDay, refusedWrite } = route.params ?? {};
    // Edits are compared with the session as it was when the screen opened.
    const [session] = useState(
        useAccountState((state) => (sessionId ? selectSession(state, sessionId) : null)),
    );
    const spots = useAccountState(
        useShallow((state) =>
            state.spots.filter(
                ({ id }) => id === session?.spotId || !selectIsSpotLocked(state, id),
            ),
        ),
    );

    // Once shown, the form keeps its input even if the last spot is deleted on another device.
    const [hasShownForm, setHasShownForm] = useState(spots.length > 0);
    if (spots.length > 0 && !hasShownForm) {
        setHasShownForm(true);
    }

    if (!hasShownForm) {
        return (
            <MessageScreen
                headerTitle="Log session"
                icon="location"
                title="Where did you surf?"
                message="Add the spot first, so that we can attach its waves, wind and tide."
                action={{ label: 'Add a spot', onPress: () => navigation.navigate('SpotEditor') }}
            />
        );
    }
    return (
        <SessionForm
            spots={spots}
            session={session}
            refusedWrite={refusedWrite}
            spotIdInView={spotId}
            isPastDay={isPastDay}
        />
    );
};
