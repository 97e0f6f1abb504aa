import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { formatCount } from '../../utils/formatting.js';
import { SKIP_SPOT } from './importPlan.js';
import { MappingRow } from './MappingRow.jsx';
import { PagedList } from './PagedList.jsx';

const NEW_SPOT = 'new';

export const SpotMappingCard = ({ spots, spotMappings, onChooseSpot }) => {
    const navigation = useNavigation();
    const { system } = useServices();
    const options = [
        { value: NEW_SPOT, label: 'Add as a new spot', detail: 'Drop its pin on the map' },
        ...spots.map((spot) => ({ value: spot.id, label: spot.name })),
        { value: SKIP_SPOT, label: 'Skip', detail: 'Leave these sessions out' },
    ];

    const handleChange = ({ key, name }, value) => {
        if (value !== NEW_SPOT) {
            onChooseSpot(key, value);
            return;
        }
        // The mapping takes effect once a spot with this id exists.
        const newSpotId = system.createId();
        onChooseSpot(key, newSpotId);
        navigation.navigate('SpotEditor', { newSpotId, suggestedName: name });
    };

    return (
        <Card title="Spots">
            <PagedList
                gap="xs"
                items={spotMappings}
                renderItem={(mapping) => (
                    <MappingRow
                        key={mapping.key}
                        title={mapping.name}
                        detail={formatCount(mapping.rowCount, 'session')}
                        options={options}
                        value={mapping.isSkipped ? SKIP_SPOT : mapping.spot?.id}
                        onChange={(value) => handleChange(mapping, value)}
                    />
                )}
            />
        </Card>
    );
};
