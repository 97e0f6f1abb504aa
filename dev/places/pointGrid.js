import { computeDistanceKm, convertToRadians } from '@swellback/domain';
import range from 'lodash/range.js';

const CELL_SIZE_DEG = 0.1;
const COLUMN_COUNT = 3600;
const KM_PER_DEG = 111;

const getCellIndex = (degrees) => Math.floor(degrees / CELL_SIZE_DEG);

const getCellKey = (rowIndex, columnIndex) =>
    rowIndex * COLUMN_COUNT + ((columnIndex + COLUMN_COUNT) % COLUMN_COUNT);

const getCellRange = (centerDeg, radiusDeg) =>
    range(getCellIndex(centerDeg - radiusDeg), getCellIndex(centerDeg + radiusDeg) + 1);

/** A spatial hash of `{ lat, lon }` points for radius queries. */
export function createPointGrid(initialPoints = []) {
    const cells = new Map();

    function addPoint(point) {
        const key = getCellKey(getCellIndex(point.lat), getCellIndex(point.lon));
        if (!cells.has(key)) {
            cells.set(key, []);
        }
        cells.get(key).push(point);
    }

    function getCandidates({ lat, lon }, radiusKm) {
        const latRadiusDeg = radiusKm / KM_PER_DEG;
        const columnIndexes = getCellRange(lon, latRadiusDeg / Math.cos(convertToRadians(lat)));
        return getCellRange(lat, latRadiusDeg).flatMap((rowIndex) =>
            columnIndexes.flatMap(
                (columnIndex) => cells.get(getCellKey(rowIndex, columnIndex)) ?? [],
            ),
        );
    }

    function findPointsWithin(center, radiusKm) {
        return getCandidates(center, radiusKm).filter(
            (point) => computeDistanceKm(center, point) <= radiusKm,
        );
    }

    initialPoints.forEach(addPoint);
    return { addPoint, findPointsWithin };
}
