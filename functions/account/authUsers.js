/** A rejection handler for Admin Auth calls: a missing user resolves to null. */
export function ignoreMissingAuthUser(error) {
    if (error.code !== 'auth/user-not-found') {
        throw error;
    }
    return null;
}
