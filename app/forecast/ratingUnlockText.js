import { isReadySession, MIN_TRAINING_SESSION_COUNT } from '@swellback/domain';
import { formatCount } from '../../utils/formatting.js';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity.js';

/** Returns 'Log 2 more sessions' until a spot has enough sessions for predictions, then null. */
export const getRatingUnlockText = memoizeByIdentity((sessions) => {
    const missingCount = MIN_TRAINING_SESSION_COUNT - sessions.filter(isReadySession).length;
    return missingCount > 0 ? `Log ${formatCount(missingCount, 'more session')}` : null;
});
