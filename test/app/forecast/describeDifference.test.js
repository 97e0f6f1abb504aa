import { describeDifference } from '../../../app/forecast/describeDifference.js';
import { METRIC_UNITS } from '../../support/fixtures.js';

test.each([
    ['waveHeight', 0.3, '0.3 m bigger'],
    ['swellPeriod', -2, '2 s shorter'],
    ['swellDirection', 30.4, '30° apart'],
    ['windSpeed', -2.5, '9 km/h lighter'],
    ['tideHeight', -0.2, '0.2 m lower'],
    ['tideHeight', -0.04, 'Same'],
    ['windDirection', 4, 'Same'],
])('a %s difference of %d reads "%s"', (term, difference, expectedText) => {
    expect(describeDifference({ term, difference }, METRIC_UNITS).text).toBe(expectedText);
});

test('a difference is given in the user’s units', () => {
    expect(
        describeDifference({ term: 'waveHeight', difference: 0.3048 }, { height: 'ft' }),
    ).toEqual({ label: 'Wave height', text: '1.0 ft bigger' });
});
