/** The failures that the fake provider simulates. The app bundles this file: import nothing. */
export const PROVIDER_FAULTS = [
    'timeout',
    'rate-limit',
    'server-error',
    'truncated-json',
    'nulls',
    'null-wind',
    'wrong-unit',
    'slow',
];
