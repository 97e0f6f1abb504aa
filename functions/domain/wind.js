import { computeAngleDifference } from './angles.js';

/** Returns 'onshore', 'cross' or 'offshore'. `windDirDeg` is "from"; `facingDeg` points out to sea. */
export function getWindType(windDirDeg, facingDeg) {
    const angleDeg = computeAngleDifference(windDirDeg, facingDeg);
    if (angleDeg < 60) {
        return 'onshore';
    }
    return angleDeg > 120 ? 'offshore' : 'cross';
}
