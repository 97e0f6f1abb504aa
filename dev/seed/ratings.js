import { convertToRadians, getWindType, MIN_BEST_RATING } from '@swellback/domain';
import orderBy from 'lodash/orderBy.js';

/** Ratings from the best sessions at a spot to its worst, in equal shares. */
const RATING_DISTRIBUTION = [10, 9, 9, 8, 8, 8, 7, 7, 7, 7, 6, 6, 6, 5, 5, 4, 3, 2];

const MAX_POOR_RATING = 5;

const NOTES = {
    best: [
        'Lines to the horizon and only six of us out.',
        'Best wave in months, all the way to the inside.',
        '',
        'Stayed in until my arms gave up.',
        'Proper sets with time to breathe between them.',
        'Two cover-ups, came out of one.',
        '',
    ],
    average: [
        'A few fun ones between long waits.',
        '',
        'Busy on the main peak, so I sat wide.',
        '',
        'Good for working on cutbacks.',
    ],
    onshore: ['Wind was on it the whole time.', '', 'Choppy and hard to read.'],
    poor: ['More paddling than surfing.', 'Should have gone for coffee.', ''],
};

/** Higher for long-period swell near the ideal size and tide, with little or offshore wind. */
function computeQuality(snapshot, { facingDeg, idealConditions }) {
    const onshoreWindMs =
        snapshot.windSpeedMs * Math.cos(convertToRadians(snapshot.windDirDeg - facingDeg));
    return (
        0.3 * snapshot.swellPeriodS -
        3 * Math.abs(Math.log(snapshot.waveHeightM / idealConditions.waveHeightM)) -
        0.2 * (snapshot.windSpeedMs + onshoreWindMs) -
        0.6 * Math.abs(snapshot.tideHeightM - idealConditions.tideHeightM)
    );
}

function selectBoard({ waveHeightM }) {
    if (waveHeightM < 1.2) {
        return '5′8″ fish';
    }
    return waveHeightM < 2.3 ? '6′0″ shortboard' : '6′6″ step-up';
}

function selectNotes(rating, snapshot, facingDeg) {
    if (rating > MAX_POOR_RATING) {
        return rating >= MIN_BEST_RATING ? NOTES.best : NOTES.average;
    }
    return getWindType(snapshot.windDirDeg, facingDeg) === 'onshore' ? NOTES.onshore : NOTES.poor;
}

/** Adds `rating`, `board` and `notes`. Rating by rank gives the same spread for any provider. */
export function addRatings(sessions, spotProfile) {
    const getQuality = (session) => computeQuality(session.snapshot, spotProfile);
    return orderBy(sessions, getQuality, 'desc').map((session, rank) => {
        const rating =
            RATING_DISTRIBUTION[Math.floor((rank / sessions.length) * RATING_DISTRIBUTION.length)];
        const notes = selectNotes(rating, session.snapshot, spotProfile.facingDeg);
        return {
            ...session,
            rating,
            board: selectBoard(session.snapshot),
            notes: notes[rank % notes.length],
        };
    });
}
