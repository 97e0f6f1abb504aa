export const MAX_CSV_BYTES = 5 * 1024 * 1024;
export const CSV_TOO_LARGE_MESSAGE =
    'This file is over the 5 MB limit. Split it into smaller files.';

export const MAX_CSV_ROWS = 10_000;
export const TOO_MANY_ROWS_MESSAGE =
    'This file is over the limit of 10,000 rows. Split it into smaller files.';
