import { FREE_SPOT_LIMIT } from '@swellback/domain';
import xor from 'lodash/xor.js';
import { useState } from 'react';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { OptionRow } from '../../components/OptionRow.jsx';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useCloseScreen } from '../../components/useCloseScreen.js';
import { useAccountActions, useAccountState } from '../../context/AccountContext.js';
import { formatCount } from '../../utils/formatting.js';

export const ActiveSpotsScreen = () => {
    const closeScreen = useCloseScreen();
    const { setActiveSpots } = useAccountActions();
    const spots = useAccountState((state) => state.spots);
    const sessionsBySpotId = useAccountState((state) => state.sessionsBySpotId);
    const [selectedIds, setSelectedIds] = useState(
        useAccountState((state) => state.user.activeSpotIds),
    );
    const { runAction, isBusy, errorMessage } = useAsyncAction(async () => {
        await setActiveSpots(selectedIds);
        closeScreen();
    });

    return (
        <Screen>
            <ScreenHeader
                overline={`${selectedIds.length} of ${FREE_SPOT_LIMIT} chosen`}
                title="Active spots"
                isPushed
            />
            <ScreenScrollView hasFooter>
                <Card>
                    <AppText color="textMuted">
                        Spots you leave out keep their forecasts and history, but are locked for new
                        sessions and alerts. You can choose once.
                    </AppText>
                    {spots.map(({ id, name }) => (
                        <OptionRow
                            key={id}
                            role="checkbox"
                            label={name}
                            detail={formatCount(sessionsBySpotId[id]?.length ?? 0, 'session')}
                            isSelected={selectedIds.includes(id)}
                            onPress={() =>
                                setSelectedIds(xor(selectedIds, [id]).slice(-FREE_SPOT_LIMIT))
                            }
                        />
                    ))}
                </Card>
            </ScreenScrollView>
            <ScreenFooter>
                <InlineMessage tone="error" message={errorMessage} />
                <Button
                    label="Keep these active"
                    isBusy={isBusy}
                    disabled={selectedIds.length < FREE_SPOT_LIMIT}
                    onPress={runAction}
                />
            </ScreenFooter>
        </Screen>
    );
};
