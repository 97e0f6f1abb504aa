import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Spinner } from '../../components/Spinner.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useAuthState } from '../../context/AuthContext.js';

/** Replaces the app once a deletion has started, and finishes one that was interrupted. */
export const AccountDeletionScreen = () => {
    const isDeleting = useAuthState((state) => state.isDeletingAccount);
    const signOut = useAuthState((state) => state.signOut);
    const { runAction, errorMessage } = useAsyncAction(
        useAuthState((state) => state.deleteAccount),
    );

    return (
        <Screen>
            {isDeleting ? (
                <EmptyState
                    icon="trash-outline"
                    title="Deleting your account"
                    message="A long log can take a minute."
                >
                    <Spinner />
                </EmptyState>
            ) : (
                <EmptyState
                    icon="trash-outline"
                    title="Deletion hasn’t finished"
                    message="Some of your data may still be on the server."
                >
                    <InlineMessage tone="error" message={errorMessage} />
                    <Button label="Finish deleting" variant="destructive" onPress={runAction} />
                    <Button label="Sign out" variant="secondary" onPress={signOut} />
                </EmptyState>
            )}
        </Screen>
    );
};
