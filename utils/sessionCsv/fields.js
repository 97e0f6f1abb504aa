/** The fields that a column can hold. `key` is the field's key in `columns`. */
export const SESSION_CSV_FIELDS = [
    { key: 'spotName', label: 'Spot', isRequired: true },
    { key: 'date', label: 'Date', isRequired: true },
    { key: 'startTime', label: 'Start time', isRequired: false },
    { key: 'durationMin', label: 'Duration', isRequired: false },
    { key: 'endTime', label: 'End time', isRequired: false },
    { key: 'rating', label: 'Rating', isRequired: true },
    { key: 'board', label: 'Board', isRequired: false },
    { key: 'notes', label: 'Notes', isRequired: false },
];

export function getFieldLabel(fieldKey) {
    return SESSION_CSV_FIELDS.find(({ key }) => key === fieldKey).label;
}
