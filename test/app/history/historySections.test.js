import { buildMonthSections } from '../../../app/history/historySections.js';
import { buildSession, buildSpot } from '../../support/fixtures.js';

function countSessionsByMonth(startTimes, { timezone = 'Europe/Lisbon', minCount = 60 } = {}) {
    const sessions = startTimes.map((startAt) => buildSession({ startAt }));
    const sections = buildMonthSections({
        sessions,
        spotsById: { 'spot-1': buildSpot({ timezone }) },
        minCount,
    });
    return sections.map(({ month, data }) => [month, data.length]);
}

test('no sessions give no sections', () => {
    expect(countSessionsByMonth([])).toEqual([]);
});

test('a session belongs to its spot’s month', () => {
    expect(
        countSessionsByMonth(['2025-10-31T18:00Z', '2025-10-31T06:00Z'], {
            timezone: 'Pacific/Auckland',
        }),
    ).toEqual([
        ['2025-11', 1],
        ['2025-10', 1],
    ]);
});

test('minCount is extended to a whole month and no further', () => {
    expect(
        countSessionsByMonth(['2025-11-20T09:00Z', '2025-11-01T09:00Z', '2025-10-31T09:00Z'], {
            minCount: 1,
        }),
    ).toEqual([['2025-11', 2]]);
});
