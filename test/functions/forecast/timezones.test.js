import lookUpTimezone from '@photostructure/tz-lookup';
import { findTimezone } from '../../../functions/forecast/timezones.js';

test("a pin just inside a nautical zone takes the coast's zone", () => {
    expect(lookUpTimezone(39.33, -11.3)).toBe('Etc/GMT+1');
    expect(findTimezone({ lat: 39.33, lon: -11.3 })).toBe('Europe/Lisbon');
});

test('a pin in the open ocean keeps its nautical zone', () => {
    expect(findTimezone({ lat: 30, lon: -40 })).toBe('Etc/GMT+3');
});
