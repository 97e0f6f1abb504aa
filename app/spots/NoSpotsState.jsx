import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';

export const NoSpotsState = ({ icon = 'location', title = 'Add your first spot', message }) => {
    const navigation = useNavigation();
    return (
        <EmptyState icon={icon} title={title} message={message}>
            <Button
                label="Add a spot"
                icon="add"
                onPress={() => navigation.navigate('SpotEditor')}
            />
        </EmptyState>
    );
};
