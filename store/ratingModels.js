import { fitRatingModel } from '@swellback/domain';
import { memoizeByIdentity } from '../utils/memoizeByIdentity.js';
import { selectSpotSessions } from './selectors.js';

/** Longer than a screen transition, so that a fit never delays a first paint. */
const FIT_DELAY_MS = 500;

const getRatingModel = memoizeByIdentity((sessions, facingDeg) =>
    fitRatingModel({ sessions, facingDeg }),
);

/** Refits a spot's model after its sessions or facing change. Returns a stop function. */
export function startRatingModelUpdates(store) {
    let fitTimer;

    /** Fits one spot per event-loop turn, which keeps touches responsive. */
    function fitModelAtIndex(spotIndex) {
        const state = store.getState();
        const spot = state.spots[spotIndex];
        if (!spot) {
            return;
        }
        const model = getRatingModel(selectSpotSessions(state, spot.id), spot.facingDeg);
        store.setState({
            ratingModelsBySpotId: { ...state.ratingModelsBySpotId, [spot.id]: model },
        });
        fitTimer = setTimeout(() => fitModelAtIndex(spotIndex + 1));
    }

    function scheduleFits() {
        clearTimeout(fitTimer);
        fitTimer = setTimeout(() => fitModelAtIndex(0), FIT_DELAY_MS);
    }

    const unsubscribe = store.subscribe((state, previousState) => {
        if (state.sessions !== previousState.sessions || state.spots !== previousState.spots) {
            scheduleFits();
        }
    });
    scheduleFits();

    return () => {
        unsubscribe();
        clearTimeout(fitTimer);
    };
}
