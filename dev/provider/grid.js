import { computeDistanceKm, computeRotation } from '@swellback/domain';
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import round from 'lodash/round.js';
import { getSurfaceType } from './coastline.js';
import { computeBearing, sumVectors } from './vectors.js';

const CELLS_PER_DEGREE = 12;
const COAST_RADIUS_CELLS = 5;

function getCellCenter(coordinateDeg, cellOffset) {
    return (Math.floor(coordinateDeg * CELLS_PER_DEGREE) + cellOffset + 0.5) / CELLS_PER_DEGREE;
}

function listCellsAround(point, radiusCells) {
    const offsets = range(-radiusCells, radiusCells + 1);
    return offsets
        .flatMap((rowOffset) =>
            offsets.map((columnOffset) => {
                const lat = round(getCellCenter(point.lat, rowOffset), 6);
                const lon = round(computeRotation(0, getCellCenter(point.lon, columnOffset)), 6);
                return { lat, lon, rowOffset, columnOffset, surface: getSurfaceType({ lat, lon }) };
            }),
        )
        .filter(({ lat }) => Math.abs(lat) < 90);
}

/** Returns the nearest water cell of the nine around `point`, otherwise its own land cell. */
export function selectCell(point) {
    const cells = listCellsAround(point, 1);
    const waterCells = cells.filter(({ surface }) => surface !== 'land');
    return minBy(waterCells.length > 0 ? waterCells : cells, (cell) =>
        computeDistanceKm(point, cell),
    );
}

/** Returns the bearing that points away from the land around `cell`; west in the open ocean. */
export function computeSeawardBearing(cell) {
    const vectors = listCellsAround(cell, COAST_RADIUS_CELLS)
        .filter(({ surface }) => surface === 'land')
        .map(({ rowOffset, columnOffset }) => ({
            magnitude: 1,
            bearingDeg: computeBearing(-columnOffset, -rowOffset),
        }));
    return vectors.length > 0 ? sumVectors(vectors).bearingDeg : 270;
}
