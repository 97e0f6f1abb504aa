import { MessageScreen } from '../../components/MessageScreen.jsx';

export const DeletedSpotScreen = () => (
    <MessageScreen
        headerTitle="Spot"
        icon="location-outline"
        title="This spot was deleted"
        message="Its forecast, sessions and alerts went with it."
    />
);
