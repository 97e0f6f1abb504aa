import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { computeRotation } from '@swellback/domain';
import inRange from 'lodash/inRange.js';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import { feature } from 'topojson-client';

// world-atlas draws lakes as land, so the Great Lakes are approximated by boxes.
const LAKE_BOUNDS = [
    { south: 46.7, north: 48.5, west: -91, east: -85 },
    { south: 41.7, north: 45.8, west: -87.8, east: -86.2 },
    { south: 43.2, north: 45.8, west: -83.2, east: -81.7 },
    { south: 41.5, north: 42.6, west: -83, east: -79.8 },
    { south: 43.3, north: 43.9, west: -79.5, east: -76.3 },
];

const loadLandRings = once(() => {
    const path = createRequire(import.meta.url).resolve('world-atlas/land-10m.json');
    const topology = JSON.parse(readFileSync(path, 'utf8'));
    const { features } = feature(topology, topology.objects.land);
    return features.flatMap(({ geometry }) => geometry.coordinates.flat());
});

// One scan of the coastline serves a whole grid column; d3's geoContains scans it for each point.
const findCrossingLatitudes = memoize((lon) => {
    const latitudes = [];
    for (const ring of loadLandRings()) {
        for (let index = 1; index < ring.length; index += 1) {
            const startLon = ring[index - 1][0];
            const endLon = ring[index][0];
            const isBetweenEnds = startLon <= lon !== endLon <= lon;
            const crossesAntimeridian = endLon - startLon > 180 || startLon - endLon > 180;
            if (isBetweenEnds !== crossesAntimeridian) {
                const fraction = computeRotation(startLon, lon) / computeRotation(startLon, endLon);
                const startLat = ring[index - 1][1];
                latitudes.push(startLat + fraction * (ring[index][1] - startLat));
            }
        }
    }
    return latitudes;
});

/** Returns 'sea', 'lake' or 'land'. */
export function getSurfaceType({ lat, lon }) {
    const isLake = LAKE_BOUNDS.some(
        ({ south, north, west, east }) => inRange(lat, south, north) && inRange(lon, west, east),
    );
    if (isLake) {
        return 'lake';
    }
    // The North Pole is at sea, and each coastline between it and the point swaps sea and land.
    const crossings = findCrossingLatitudes(lon).filter((crossingLat) => crossingLat > lat);
    return crossings.length % 2 === 0 ? 'sea' : 'land';
}
