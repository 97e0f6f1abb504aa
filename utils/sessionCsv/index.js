export { DATE_ORDERS } from './dates.js';
export { SESSION_CSV_FIELDS } from './fields.js';
export { formatSessionCsv } from './formatSessionCsv.js';
export { CSV_TOO_LARGE_MESSAGE, MAX_CSV_BYTES, MAX_CSV_ROWS } from './limits.js';
export { parseSessionCsv, parseSessionCsvInChunks } from './parseSessionCsv.js';
export { getSpotNameKey } from './spotNames.js';
