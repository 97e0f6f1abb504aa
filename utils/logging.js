/** Records the failure of background work that is retried or can be skipped. */
export function logBackgroundError(error) {
    console.info(`Background task failed: ${error.message}`);
}
