import { useEffect, useState } from 'react';
import { useAccountState } from '../../context/AccountContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { logHandledError } from '../../utils/logging.js';
import { getSpotRegion, getSurroundingRegion, WORLD_REGION } from './mapRegions.js';

/**
 * Returns `[region, setRegion]`. The map opens on the edited `spot`, else the phone's position if
 * location is already allowed, else the last spot added, else the world.
 */
export function useMapRegion(spot) {
    const { location } = useServices();
    const lastSpot = useAccountState((state) => state.spots.at(-1));
    const fallbackRegion = lastSpot ? getSurroundingRegion(lastSpot) : WORLD_REGION;
    const [region, setRegion] = useState(spot ? getSpotRegion(spot) : fallbackRegion);

    useEffect(() => {
        if (!spot) {
            location
                .getKnownPoint()
                .then((point) => point && setRegion(getSurroundingRegion(point)), logHandledError);
        }
    }, [location, spot]);

    return [region, setRegion];
}
