import { buildActivityWeeks } from '../../../app/history/activityWeeks.js';
import { buildSession, buildSpot } from '../../support/fixtures.js';

function buildTwoWeeks(sessionFields, timezone = 'Europe/Lisbon') {
    return buildActivityWeeks({
        sessions: sessionFields.map(buildSession),
        spotsById: { 'spot-1': buildSpot({ timezone }) },
        todayDate: '2026-01-13',
        weekCount: 2,
    });
}

test('the weeks run from a Monday to today', () => {
    expect(buildTwoWeeks([]).map((week) => [week[0].localDate, week.length])).toEqual([
        ['2026-01-05', 7],
        ['2026-01-12', 2],
    ]);
});

test('a day shows its best rating, or 0 without a session', () => {
    const [, currentWeek] = buildTwoWeeks([
        { startAt: '2026-01-12T15:00Z', rating: 9 },
        { startAt: '2026-01-12T08:00Z', rating: 4 },
    ]);
    expect(currentWeek.map(({ rating }) => rating)).toEqual([9, 0]);
});

test('the first Monday includes a session that began on Sunday in UTC', () => {
    const [[firstDay]] = buildTwoWeeks(
        [{ startAt: '2026-01-04T18:00Z', rating: 7 }],
        'Pacific/Auckland',
    );
    expect(firstDay).toEqual({ localDate: '2026-01-05', rating: 7 });
});
