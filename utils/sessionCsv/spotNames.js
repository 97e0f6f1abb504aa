/** Spot names with the same key are the same spot. */
export function getSpotNameKey(spotName) {
    return spotName.trim().normalize().toLowerCase();
}

/** Returns `spots` with a number after each repeated name, as in 'Main Beach (2)'. */
export function deduplicateSpotNames(spots) {
    const originalKeys = spots.map((spot) => getSpotNameKey(spot.name));
    const usedKeys = new Set(originalKeys);
    return spots.map((spot, index) => {
        if (originalKeys.indexOf(originalKeys[index]) === index) {
            return spot;
        }
        let { name } = spot;
        for (let suffix = 2; usedKeys.has(getSpotNameKey(name)); suffix += 1) {
            name = `${spot.name} (${suffix})`;
        }
        usedKeys.add(getSpotNameKey(name));
        return { ...spot, name };
    });
}
