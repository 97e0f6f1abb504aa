import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { useAccountActions, useAccountState } from '../../context/AccountContext.js';
import { selectIsSpotLocked, selectSpot } from '../../store/selectors.js';
import { describeWrite } from './describeWrite.js';

/** The server gives no reason for a refusal, so it is inferred from the current data. */
function selectRefusalCause(state, { operation, formInput, isUnreadable }) {
    if (isUnreadable) {
        return 'This phone couldn’t read a change that hadn’t synced. Check your latest sessions.';
    }
    if (formInput && !selectSpot(state, formInput.spotId)) {
        return 'Its spot was deleted. Edit it to choose another.';
    }
    if (formInput && selectIsSpotLocked(state, formInput.spotId)) {
        return 'Its spot is locked on the free plan.';
    }
    return operation === 'create'
        ? 'The server refused it. Check its date, and the date on this phone.'
        : 'The server refused it. It may have been deleted on another device.';
}

export const RefusedWriteCard = ({ write, spots }) => {
    const navigation = useNavigation();
    const { dismissRefusedWrite } = useAccountActions();
    const cause = useAccountState((state) => selectRefusalCause(state, write));
    const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
    const { title, detail } = describeWrite(write, spots);

    return (
        <Card>
            <Column gap="xxs">
                <AppText variant="cardTitle">{title}</AppText>
                {detail && (
                    <AppText variant="detail" color="textMuted" selectable>
                        {detail}
                    </AppText>
                )}
            </Column>
            <InlineMessage tone="error" message={cause} />
            <Row gap="s">
                <Button
                    label="Discard"
                    variant="destructive"
                    onPress={() => setIsDiscardDialogOpen(true)}
                />
                {write.formInput && (
                    <Column fill>
                        <Button
                            label="Edit and save"
                            onPress={() =>
                                navigation.navigate('SessionEditor', {
                                    sessionId: write.documentId,
                                    refusedWrite: write,
                                })
                            }
                        />
                    </Column>
                )}
            </Row>
            {isDiscardDialogOpen && (
                <Dialog
                    title="Discard this change?"
                    message="This phone holds the only copy."
                    confirmLabel="Discard change"
                    isDestructive
                    onConfirm={() => dismissRefusedWrite(write)}
                    onCancel={() => setIsDiscardDialogOpen(false)}
                />
            )}
        </Card>
    );
};
