import { useNavigation } from '@react-navigation/native';
import { FREE_SPOT_LIMIT } from '@swellback/domain';
import { Banner } from '../../components/Banner.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { selectCanChooseActiveSpots } from '../../store/selectors.js';

/** Shown after a downgrade, until the user has chosen their active spots. */
export const OverLimitBanner = () => {
    const navigation = useNavigation();
    if (!useAccountState(selectCanChooseActiveSpots)) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            icon="lock-closed"
            title="Premium has ended"
            message={`Pick the ${FREE_SPOT_LIMIT} spots that stay active.`}
            actionLabel="Choose"
            onPress={() => navigation.navigate('ActiveSpots')}
        />
    );
};
