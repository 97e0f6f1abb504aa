// A map region is `{ lat, lon, spanDeg }`, where `spanDeg` is the visible range of longitude.

export const WORLD_REGION = { lat: 20, lon: -30, spanDeg: 140 };

export function getSpotRegion({ lat, lon }) {
    return { lat, lon, spanDeg: 0.08 };
}

/** Returns a region wide enough to show the coast around a town or a neighbouring spot. */
export function getSurroundingRegion({ lat, lon }) {
    return { lat, lon, spanDeg: 0.9 };
}
