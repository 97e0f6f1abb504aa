import { HOUR_MS } from '@swellback/domain';
import range from 'lodash/range.js';

/** Returns epoch milliseconds at one-hour steps from `startMs` to `endMs` inclusive. */
export function listHoursMs(startMs, endMs) {
    return range(startMs, endMs + 1, HOUR_MS);
}
