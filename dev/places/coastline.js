import { createRequire } from 'node:module';
import { computeDistanceKm } from '@swellback/domain';
import { geoInterpolate } from 'd3-geo';
import times from 'lodash/times.js';
import { mesh } from 'topojson-client';
import { createPointGrid } from './pointGrid.js';

const require = createRequire(import.meta.url);

const SAMPLE_SPACING_KM = 2;

const convertToPoint = ([lon, lat]) => ({ lat, lon });

function sampleSegment(start, end) {
    const lengthKm = computeDistanceKm(convertToPoint(start), convertToPoint(end));
    const sampleCount = Math.ceil(lengthKm / SAMPLE_SPACING_KM);
    const interpolatePosition = geoInterpolate(start, end);
    return times(sampleCount, (index) => convertToPoint(interpolatePosition(index / sampleCount)));
}

/** Loads Natural Earth's 1:10 million coastline. */
export function loadCoastline() {
    const topology = require('world-atlas/land-10m.json');
    const grid = createPointGrid(
        mesh(topology, topology.objects.land).coordinates.flatMap((line) =>
            line.slice(1).flatMap((end, index) => sampleSegment(line[index], end)),
        ),
    );
    return { isNearPoint: (point, radiusKm) => grid.findPointsWithin(point, radiusKm).length > 0 };
}
