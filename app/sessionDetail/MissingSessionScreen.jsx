import { useNavigation } from '@react-navigation/native';
import { MessageScreen } from '../../components/MessageScreen.jsx';
import { useAccountState } from '../../context/AccountContext.js';

export const MissingSessionScreen = ({ sessionId }) => {
    const navigation = useNavigation();
    const wasRefused = useAccountState((state) =>
        state.refusedWrites.some((write) => write.documentId === sessionId),
    );

    return wasRefused ? (
        <MessageScreen
            headerTitle="Session"
            icon="alert-circle-outline"
            title="This session wasn’t saved"
            message="Its spot may have been deleted or locked. We’ve kept what you entered."
            action={{ label: 'Review it', onPress: () => navigation.replace('Sync') }}
        />
    ) : (
        <MessageScreen
            headerTitle="Session"
            icon="trash-outline"
            title="Session deleted"
            message="It’s no longer in your history."
        />
    );
};
