import {
    formatClockTime,
    formatLocalDate,
    getLocalDateTime,
    isReadySession,
} from '@swellback/domain';
import { useState } from 'react';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { Column } from '../../components/Layout.jsx';
import { Screen, ScreenScrollView } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useCloseScreen } from '../../components/useCloseScreen.js';
import {
    use24HourClock,
    useAccountActions,
    useAccountState,
} from '../../context/AccountContext.js';
import { selectSession, selectSpot } from '../../store/selectors.js';
import { joinDetails } from '../../utils/formatting.js';
import { SyncBanner } from '../sync/SyncBanner.jsx';
import { AlertPromptRow } from './AlertPromptRow.jsx';
import { MissingSessionScreen } from './MissingSessionScreen.jsx';
import { NextOccurrenceRow } from './NextOccurrenceRow.jsx';
import { SessionConditionsCard } from './SessionConditionsCard.jsx';
import { SessionSummaryCard } from './SessionSummaryCard.jsx';

/** Route parameter: `sessionId`. */
export const SessionDetailScreen = ({ navigation, route }) => {
    const closeScreen = useCloseScreen();
    const { sessionId } = route.params;
    const { deleteSession } = useAccountActions();
    const uses24HourClock = use24HourClock();
    const session = useAccountState((state) => selectSession(state, sessionId));
    const spot = useAccountState((state) => selectSpot(state, session?.spotId));
    const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
    const deleteAction = useAsyncAction(async () => {
        await deleteSession(sessionId);
        closeScreen();
    });

    if (!session) {
        return <MissingSessionScreen sessionId={sessionId} />;
    }
    const { date, time } = getLocalDateTime(session.startAt, spot.timezone);
    return (
        <Screen>
            <ScreenHeader
                overline={joinDetails(
                    formatLocalDate(date, 'EEE d MMM yyyy'),
                    formatClockTime(time, uses24HourClock),
                )}
                title={spot.name}
                isPushed
                action={{
                    icon: 'pencil',
                    label: 'Edit session',
                    onPress: () => navigation.navigate('SessionEditor', { sessionId }),
                }}
            />
            <ScreenScrollView>
                <SyncBanner />
                <SessionSummaryCard session={session} />
                <SessionConditionsCard session={session} spot={spot} />
                {session.notes !== '' && (
                    <Card title="Notes">
                        <AppText selectable>{session.notes}</AppText>
                    </Card>
                )}
                {isReadySession(session) && <NextOccurrenceRow session={session} spot={spot} />}
                <AlertPromptRow session={session} />
                <Column fill />
                <Button
                    label="Delete session"
                    variant="destructive"
                    onPress={() => setIsDeleteDialogOpen(true)}
                />
            </ScreenScrollView>
            {isDeleteDialogOpen && (
                <Dialog
                    title="Delete this session?"
                    message="It leaves your history and stops counting towards matches. This can’t be undone."
                    confirmLabel="Delete"
                    isDestructive
                    errorMessage={deleteAction.errorMessage}
                    onConfirm={deleteAction.runAction}
                    onCancel={() => setIsDeleteDialogOpen(false)}
                />
            )}
        </Screen>
    );
};
