import lookUpTimezone from '@photostructure/tz-lookup';
import { buildLattice } from './lattice.js';

/** Returns the nearest civil time zone, or the nautical one ('Etc/…') in the open ocean. */
export function findTimezone(pin) {
    const timezones = buildLattice(pin).map(({ lat, lon }) => lookUpTimezone(lat, lon));
    return timezones.find((timezone) => !timezone.startsWith('Etc/')) ?? timezones[0];
}
