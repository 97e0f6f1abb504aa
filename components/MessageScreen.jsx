import { Button } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';
import { FirstSyncGate } from './FirstSyncGate.jsx';
import { Screen, ScreenScrollView } from './Screen.jsx';
import { ScreenHeader } from './ScreenHeader.jsx';
import { useCloseScreen } from './useCloseScreen.js';

/** Replaces a pushed screen that has nothing to show. `action` holds a Button's props. */
export const MessageScreen = ({ headerTitle, action, ...emptyStateProps }) => {
    const closeScreen = useCloseScreen();
    return (
        <Screen>
            <ScreenHeader title={headerTitle} isPushed />
            <ScreenScrollView>
                <FirstSyncGate placeholderHeights={[120, 240]}>
                    <EmptyState {...emptyStateProps}>
                        <Button label="Go back" onPress={closeScreen} {...action} />
                    </EmptyState>
                </FirstSyncGate>
            </ScreenScrollView>
        </Screen>
    );
};
