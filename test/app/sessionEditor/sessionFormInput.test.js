import {
    convertSessionToInput,
    getJustEndedStart,
    getNewSessionInput,
    getRecentBoards,
} from '../../../app/sessionEditor/sessionFormInput.js';
import { buildSession, buildSpot, NOW_MS } from '../../support/fixtures.js';

const spots = [buildSpot(), buildSpot({ id: 'spot-2' })];
const LAST_SESSION_FIELDS = { spotId: 'spot-2', durationMin: 60, board: 'Fish' };
const sessions = [buildSession(LAST_SESSION_FIELDS)];

test('a new session repeats the last spot, duration and board, but no rating', () => {
    expect(getNewSessionInput({ spots, sessions, nowMs: NOW_MS })).toMatchObject({
        ...LAST_SESSION_FIELDS,
        rating: null,
    });
});

test('the spot in view takes precedence', () => {
    expect(
        getNewSessionInput({ spots, sessions, spotIdInView: 'spot-1', nowMs: NOW_MS }).spotId,
    ).toBe('spot-1');
});

test('a session that has just ended starts in the spot’s zone, rounded down to 5 minutes', () => {
    expect(
        getJustEndedStart({ durationMin: 90, timezone: 'Pacific/Honolulu', nowMs: NOW_MS }),
    ).toEqual({ date: '2026-01-12', startTime: '19:40' });
});

test('a stored session becomes spot-local input', () => {
    expect(convertSessionToInput(buildSession(), 'Europe/Lisbon')).toMatchObject({
        date: '2025-10-14',
        startTime: '08:00',
        board: '',
    });
});

test('recent boards are the four latest distinct names', () => {
    const boards = ['Fish', null, 'Log', 'Fish', 'Gun', 'Egg', 'Foamie'];
    expect(getRecentBoards(boards.map((board) => ({ board })))).toEqual([
        'Fish',
        'Log',
        'Gun',
        'Egg',
    ]);
});
