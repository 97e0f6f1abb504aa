import { geoArea, geoMercator, geoPath } from 'd3-geo';
import once from 'lodash/once.js';
import { feature } from 'topojson-client';

/** Wider views use the coarse coastline. */
const MAX_DETAILED_SPAN_DEG = 25;

function decodeLand(topology) {
    const polygons = feature(topology, topology.objects.land).features[0].geometry.coordinates;
    // A few islets are wound the wrong way, which on a sphere makes them cover everything else.
    const isWoundCorrectly = (coordinates) => geoArea({ type: 'Polygon', coordinates }) < Math.PI;
    return { type: 'MultiPolygon', coordinates: polygons.filter(isWoundCorrectly) };
}

const getDetailedLand = once(() => decodeLand(require('world-atlas/land-10m.json')));
const getCoarseLand = once(() => decodeLand(require('world-atlas/land-110m.json')));

export function createProjection({ lat, lon, spanDeg }, { width, height, topInset }) {
    return geoMercator()
        .rotate([-lon, 0])
        .center([0, lat])
        .scale((width / spanDeg) * (180 / Math.PI))
        .translate([width / 2, (height + topInset) / 2])
        .precision(0);
}

/** Returns the land as an SVG path that covers the viewport and one more on each side. */
export function buildLandPath(region, viewport) {
    const projection = createProjection(region, viewport).clipExtent([
        [-viewport.width, -viewport.height],
        [2 * viewport.width, 2 * viewport.height],
    ]);
    const land = region.spanDeg > MAX_DETAILED_SPAN_DEG ? getCoarseLand() : getDetailedLand();
    return geoPath(projection).digits(1)(land);
}
