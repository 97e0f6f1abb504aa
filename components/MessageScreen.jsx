import { useNavigation } from '@react-navigation/native';
import { Button } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';
import { Screen, ScreenScrollView } from './Screen.jsx';
import { ScreenHeader } from './ScreenHeader.jsx';

/** Replaces a pushed screen that has nothing to show. `action` holds a Button's props. */
export const MessageScreen = ({ headerTitle, action, ...emptyStateProps }) => {
    const navigation = useNavigation();
    return (
        <Screen>
            <ScreenHeader title={headerTitle} onBack={navigation.goBack} />
            <ScreenScrollView>
                <EmptyState {...emptyStateProps}>
                    <Button label="Go back" onPress={navigation.goBack} {...action} />
                </EmptyState>
            </ScreenScrollView>
        </Screen>
    );
};
