import { formatLocalDate } from '@swellback/domain';
import { joinDetails } from '../../utils/formatting.js';

const TITLES = {
    'sessions/create': 'New session',
    'sessions/update': 'Edited session',
    'sessions/delete': 'Deleted session',
    'spots/update': 'Edited spot',
    'alertRules/update': 'Alert settings',
    'users/update': 'Settings',
};

/** Returns `{ title, detail }` for a pending or refused write. */
export function describeWrite(write, spots) {
    if (write.isUnreadable) {
        return { title: 'Unreadable change', detail: null };
    }
    const { collectionName, documentId, operation, fields, formInput } = write;
    const spotId = formInput?.spotId ?? documentId;
    const detail = joinDetails(
        fields?.name ?? spots.find((spot) => spot.id === spotId)?.name,
        formInput && formatLocalDate(formInput.date, 'd MMM yyyy'),
        formInput && `${formInput.rating}/10`,
        formInput?.notes ?? fields?.notes,
    );
    return { title: TITLES[`${collectionName}/${operation}`], detail: detail || null };
}
