/** Records a failure that the app retries, skips or has already shown to the user. */
export function logHandledError(error) {
    console.info(`Handled ${error.name}: ${error.message}`);
}
