import { Button } from '../components/Button.jsx';
import { EmptyState } from '../components/EmptyState.jsx';
import { Screen } from '../components/Screen.jsx';
import { useAccountState } from '../context/AccountContext.js';
import { useAuthState } from '../context/AuthContext.js';
import { RootNavigator } from './navigation/RootNavigator.jsx';
import { AccountDeletionScreen } from './settings/AccountDeletionScreen.jsx';

/** Shows the app's screens only while the account has a usable profile. */
export const AccountRoot = ({ isNewUser }) => {
    const hasProfile = useAccountState((state) => state.user !== null);
    const hasDeletionStarted = useAccountState((state) => Boolean(state.user?.deletionStartedAt));
    const signOut = useAuthState((state) => state.signOut);

    if (!hasProfile) {
        return (
            <Screen>
                <EmptyState
                    icon="cloud-download-outline"
                    title="Getting your log"
                    message="This phone’s copy couldn’t be read. It downloads again as soon as you’re online."
                >
                    <Button label="Sign out" variant="secondary" onPress={signOut} />
                </EmptyState>
            </Screen>
        );
    }
    return hasDeletionStarted ? <AccountDeletionScreen /> : <RootNavigator isNewUser={isNewUser} />;
};
