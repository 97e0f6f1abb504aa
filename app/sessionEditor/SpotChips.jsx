import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { Chip, ChipRow } from '../../components/Chip.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { useServices } from '../../context/ServicesContext.js';

/** Chooses one of `selectableSpots`, or adds a spot and then selects it. */
export const SpotChips = ({ selectableSpots, selectedSpotId, onSelect }) => {
    const navigation = useNavigation();
    const { system } = useServices();
    const lockedSpots = useAccountState((state) => state.spots).filter(
        (spot) => !selectableSpots.includes(spot),
    );
    const [initialSpotId] = useState(selectedSpotId);
    const [newSpotId, setNewSpotId] = useState(null);
    const hasNewSpot = selectableSpots.some((spot) => spot.id === newSpotId);
    // A spot that was not selected by its chip comes first, so that it is visible without scrolling.
    const firstSpotId = hasNewSpot ? newSpotId : initialSpotId;

    const selectNewSpot = useEffectEvent(() => onSelect(newSpotId));
    useEffect(() => {
        if (hasNewSpot) {
            selectNewSpot();
        }
    }, [hasNewSpot]);

    const addSpot = () => {
        const spotId = system.createId();
        setNewSpotId(spotId);
        navigation.navigate('SpotEditor', { newSpotId: spotId });
    };

    return (
        <ChipRow key={firstSpotId}>
            {sortBy(selectableSpots, (spot) => spot.id !== firstSpotId).map((spot) => (
                <Chip
                    key={spot.id}
                    role="radio"
                    label={spot.name}
                    isSelected={spot.id === selectedSpotId}
                    onPress={() => onSelect(spot.id)}
                />
            ))}
            {lockedSpots.map((spot) => (
                <Chip
                    key={spot.id}
                    label={spot.name}
                    icon="lock-closed"
                    onPress={() => navigation.navigate('Plan', { limit: 'spots' })}
                />
            ))}
            <Chip label="New spot" icon="add" onPress={addSpot} />
        </ChipRow>
    );
};
