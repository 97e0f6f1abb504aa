import { useNavigation } from '@react-navigation/native';
import { MIN_BEST_RATING } from '@swellback/domain';
import { Icon } from '../../components/Icon.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { selectIsAlertOn } from '../../store/selectors.js';

/** Leads from a best session to its spot's alert, while that is off. */
export const AlertPromptRow = ({ session: { spotId, rating } }) => {
    const navigation = useNavigation();
    const isAlertOn = useAccountState((state) => selectIsAlertOn(state, spotId));

    if (isAlertOn || rating < MIN_BEST_RATING) {
        return null;
    }
    return (
        <ListRow
            title="Tell me when it’s back"
            detail="Alerts are off for this spot"
            leading={<Icon name="notifications" size="large" color="accent" />}
            onPress={() => navigation.navigate('SpotAlerts', { spotId })}
        />
    );
};
