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
export function describeWrite({ collectionName, documentId, operation, fields, formInput }, spots) {
    const spotId = formInput?.spotId ?? documentId;
    const detail = joinDetails(
        fields?.name ?? spots.find((spot) => spot.id === spotId)?.name,
        formInput && formatLocalDate(formInput.date, 'd MMM yyyy'),
        formInput && `${formInput.rating}/10`,
        formInput?.notes ?? fields?.notes,
    );
    return { title: TITLES[`${collectionName}/${operation}`], detail: detail || null };
}
